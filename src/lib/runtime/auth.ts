import { DAY, SECOND } from "@houselights/core/common/time";
import { MIN_PASSWORD_LENGTH } from "@houselights/core/venues/passwords";
import { type Auth as BetterAuth, betterAuth, type BetterAuthOptions } from "better-auth";
import { prismaAdapter } from "better-auth/adapters/prisma";
import type { Logger } from "pino";
import type { PrismaClient } from "@/generated/prisma/client";

export interface AuthSettings {
  appUrl: string;
  authSecret: string;
  signUpOpen: boolean;
}

export type Auth = BetterAuth;

export function createAuth({ appUrl, authSecret, signUpOpen }: AuthSettings, prisma: PrismaClient, log: Logger): Auth {
  return betterAuth<BetterAuthOptions>({
    appName: "Houselights",
    baseURL: appUrl,
    secret: authSecret,
    database: prismaAdapter(prisma, { provider: "postgresql", transaction: true }),
    emailAndPassword: { enabled: true, minPasswordLength: MIN_PASSWORD_LENGTH, disableSignUp: !signUpOpen },
    session: { expiresIn: (14 * DAY) / SECOND },
    // The server limits these routes itself, counting only failures and across all its processes.
    rateLimit: { enabled: false },
    telemetry: { enabled: false },
    logger: { level: "error", log: (_level, _message, error: unknown) => log.warn({ error }, "sign-in refused") },
  });
}
