import { type Failure, isRefusal } from "@houselights/core/common/refusal";
import type { Logger } from "pino";

// PostgreSQL's code and Prisma's.
const UNIQUE_VIOLATIONS: unknown[] = ["23505", "P2002"];

/** What to tell the caller about any error. A fault of our own is logged, and is always worth retrying. */
export function toFailure(error: unknown, log: Logger): Failure {
  if (isRefusal(error)) return error.failure;
  if (error instanceof Error && "code" in error && UNIQUE_VIOLATIONS.includes(error.code)) {
    return { code: "conflict", message: "That id, number or name is already in use." };
  }
  log.error({ error }, "request failed");
  return { code: "unavailable", message: "The server couldn't do that just now. Please try again." };
}
