import { z } from "zod";
import type { RuntimeSettings } from "@/lib/runtime/open-runtime";

export interface Settings extends RuntimeSettings {
  host: string;
  port: number;
  /** The proxies whose X-Forwarded-For is believed. */
  trustedProxies: string[];
}

const STRONG_SECRET = "Set it to 32 or more random characters, such as the output of `openssl rand -base64 32`.";

const environmentSchema = z.object({
  DATABASE_URL: z
    .string("Set it to PostgreSQL's address.")
    .regex(/^postgres(ql)?:\/\//, "Use the form postgres://user:password@host:5432/database."),
  APP_URL: z.url({
    protocol: /^https?$/,
    error: "Set it to the address that people open, such as https://example.com.",
  }),
  BETTER_AUTH_SECRET: z
    .string(STRONG_SECRET)
    .refine((secret) => secret.length >= 32 && new Set(secret).size >= 10, STRONG_SECRET)
    .refine((secret) => !secret.startsWith("only-for-development"), `That one is public. ${STRONG_SECRET}`),
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  DATABASE_CONNECTIONS: z.coerce.number().int().min(2).default(16),
  TRUSTED_PROXIES: z.string().default(""),
  SIGN_UP: z.enum(["open", "closed"]).default("open"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const parsed = environmentSchema.safeParse(environment);
  if (!parsed.success)
    throw new Error(`Houselights can't start with these settings:\n${z.prettifyError(parsed.error)}`);

  const { data } = parsed;
  return {
    databaseUrl: data.DATABASE_URL,
    databaseConnections: data.DATABASE_CONNECTIONS,
    appUrl: new URL(data.APP_URL).origin,
    authSecret: data.BETTER_AUTH_SECRET,
    host: data.HOST,
    port: data.PORT,
    trustedProxies: data.TRUSTED_PROXIES.split(/[\s,]+/).filter(Boolean),
    signUpOpen: data.SIGN_UP === "open",
    logLevel: data.LOG_LEVEL,
  };
}
