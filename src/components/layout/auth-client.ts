import type { Failure } from "@houselights/core/common/refusal";
import { createAuthClient } from "better-auth/client";
import type { Outcome } from "@/actions/support/define";

export const authClient = createAuthClient();

/** better-auth's refusals, each as the field at fault and what to say there. */
const FIELD_PROBLEMS: Record<string, Record<string, string>> = {
  INVALID_EMAIL: { email: "Enter an email such as name@example.com." },
  VALIDATION_ERROR: { root: "Fill in every field, with an email such as name@example.com." },
  INVALID_EMAIL_OR_PASSWORD: { root: "That email and password don't match." },
  USER_ALREADY_EXISTS_USE_ANOTHER_EMAIL: { email: "This email already has an account. Sign in instead." },
  INVALID_PASSWORD: { currentPassword: "That isn't your current password." },
  EMAIL_PASSWORD_SIGN_UP_DISABLED: { root: "Sign-up is closed. Ask your venue for an invitation link." },
};

interface AuthReply {
  /** The inner `error` is there when our own server refused before better-auth was asked. */
  error: { code?: string; message?: string; error?: Failure } | null;
}

/** Lets a call to better-auth stand where a form expects a Server Action. */
export function toOutcome({ error }: AuthReply): Outcome<void> {
  if (!error) return { ok: true, value: undefined };
  const message = error.message ?? "That didn't work. Please try again.";
  return {
    ok: false,
    failure: error.error ?? { code: "invalid_input", message, fields: FIELD_PROBLEMS[error.code ?? ""] },
  };
}

export async function signIn({ email, password }: { email: string; password: string }): Promise<Outcome<void>> {
  return toOutcome(await authClient.signIn.email({ email, password }));
}
