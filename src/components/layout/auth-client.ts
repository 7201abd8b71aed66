import type { Failure } from "@houselights/core/common/refusal";
import { createAuthClient } from "better-auth/client";
import type { Outcome } from "@/actions/support/define";

export const authClient = createAuthClient();

const NO_ANSWER: Failure = { code: "unavailable", message: "That didn't work. Please try again." };

interface AuthReply {
  /** The inner `error` is missing when a proxy answered in the server's place. */
  error: { status: number; error?: Failure } | null;
}

/** Lets a call to better-auth stand where a form expects a Server Action. */
export function toOutcome({ error }: AuthReply): Outcome<void> {
  return error ? { ok: false, failure: error.error ?? NO_ANSWER } : { ok: true, value: undefined };
}

export async function signIn({ email, password }: { email: string; password: string }): Promise<Outcome<void>> {
  return toOutcome(await authClient.signIn.email({ email, password }));
}
