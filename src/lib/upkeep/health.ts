import { rows, sql } from "@/lib/runtime/sql";

export async function checkDatabase(): Promise<{ status: "ok" }> {
  await rows(sql`SELECT 1`);
  return { status: "ok" };
}
