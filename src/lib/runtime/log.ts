import { type Logger, pino } from "pino";

/** Database errors quote the rows that they were given, so only their cause and place are kept. */
function withoutValues(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const lastLine = error.message.trim().split("\n").at(-1) ?? "";
  return {
    type: error.name,
    code: "code" in error ? error.code : undefined,
    cause: lastLine.replace(/: ["`].*/, ""),
    stack: error.stack?.split("\n").filter((line) => line.startsWith("    at ")),
  };
}

export function createLog(level: string): Logger {
  return pino({ level, serializers: { error: withoutValues } });
}
