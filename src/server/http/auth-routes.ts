import { parseInput } from "@houselights/core/common/parse-input";
import { newAccountSchema, passwordChangeSchema } from "@houselights/core/staff/schemas";
import type { Context } from "hono";
import { allowance } from "@/lib/runtime/limits";
import { runtime } from "@/lib/runtime/runtime";
import type { Api, ApiEnv } from "./api";
import { readJson } from "./request-body";

function passOn({ req }: Context<ApiEnv>, body?: object): Promise<Response> {
  const request = new Request(req.url, { method: req.method, headers: req.header(), body: JSON.stringify(body) });
  return runtime().auth.handler(request);
}

async function passOnPassword(context: Context<ApiEnv>, body: object): Promise<Response> {
  const guesses = allowance("wrongPasswords", context.var.address());
  await guesses.check();
  const response = await passOn(context, body);
  if (!response.ok) await guesses.spend();
  return response;
}

/** Only these of better-auth's routes are served. */
export function serveAuth(api: Api): void {
  api.get("/api/auth/get-session", (context) => passOn(context));
  api.post("/api/auth/sign-out", (context) => passOn(context, {}));
  api.post("/api/auth/sign-in/email", async (context) => passOnPassword(context, await readJson(context.env.incoming)));

  api.post("/api/auth/change-password", async (context) => {
    const change = parseInput(passwordChangeSchema, await readJson(context.env.incoming));
    return passOnPassword(context, { ...change, revokeOtherSessions: true });
  });

  api.post("/api/auth/sign-up/email", async (context) => {
    const account = parseInput(newAccountSchema, await readJson(context.env.incoming));
    const signUps = allowance("signUps", context.var.address());
    await signUps.check();
    await signUps.spend();
    return passOn(context, account);
  });
}
