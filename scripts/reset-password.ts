import { RESET_LINK_HOURS } from "@houselights/core/staff/links";
import { openRuntime } from "@/lib/runtime/open-runtime";
import { issueResetLinkAsOperator } from "@/lib/staff/reset-links";
import { readSettings } from "@/server/settings";
import { runCommand } from "./command";

await runCommand(async () => {
  const [email] = process.argv.slice(2);
  if (!email) throw new Error("Usage: npm run reset-password -- owner@example.com");

  const { pool } = openRuntime(readSettings(process.env));
  const { url } = await issueResetLinkAsOperator(email).finally(() => pool.end());
  console.log(`Give this link to ${email}. It works once, for ${RESET_LINK_HOURS} hours.\n${url}`);
});
