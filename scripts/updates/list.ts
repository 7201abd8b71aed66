import { listReleases } from "@/lib/updates/releases";
import { runDatabaseCommand } from "../database-command";

await runDatabaseCommand(async () => {
  const lines = (await listReleases()).map(({ id, createdAt, runtimeVersion, live, note }) =>
    [id, createdAt.toISOString(), runtimeVersion, live ? "live" : "past", note].join("  "),
  );
  console.log(lines.join("\n") || "Nothing has been published.");
});
