import { DAY, SECOND } from "@houselights/core/common/time";
import { MAX_PASSWORD_LENGTH } from "@houselights/core/staff/schemas";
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
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
      disableSignUp: !signUpOpen,
    },
    databaseHooks: {
      // Someone who changes their password shuts out whoever holds a reset link too.
      account: {
        update: { after: async ({ userId }) => void (await prisma.resetLink.deleteMany({ where: { userId } })) },
      },
    },
    session: { expiresIn: (14 * DAY) / SECOND },
    // The server limits these routes itself, counting only failures and across all its processes.
    rateLimit: { enabled: false },
    // Left unset, the check is off wherever NODE_ENV or TEST says that tests are running.
    advanced: { disableOriginCheck: false },
    // Otherwise it prints a database error whole, with the values that it quotes.
    onAPIError: { throw: true },
    telemetry: { enabled: false },
    logger: { level: "error", log: (_level, _message, error: unknown) => log.warn({ error }, "sign-in refused") },
  });
}

/** Whether anyone may create an account. Invited staff always may. */
export function isSignUpOpen(auth: Auth): boolean {
  return !auth.options.emailAndPassword?.disableSignUp;
}

export async function hashPassword(auth: Auth, password: string): Promise<string> {
  return (await auth.$context).password.hash(password);
}
