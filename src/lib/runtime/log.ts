import { type DestinationStream, type Logger, pino } from "pino";

/** What `pg` and Prisma add to an error. Prisma wraps PostgreSQL's own. */
interface DatabaseError extends Error {
  code?: string;
  constraint?: string;
  meta?: { driverAdapterError?: Error };
}

/** Errors quote the values that they were given, so a message is kept only as far as its first quotation. */
function withoutValues(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { name, message, stack = "", code, constraint, meta }: DatabaseError = error;
  const [cause] = (meta?.driverAdapterError?.message ?? message).trim().split(/:? ?["'`(\n]/, 1);
  const trace = stack.replace(message, "").split("\n");
  return { type: name, code, constraint, cause, stack: trace.filter((line) => line.startsWith("    at ")) };
}

export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { error: withoutValues } }, destination);
}
