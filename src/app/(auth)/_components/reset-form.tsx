"use client";

import type { ReactNode } from "react";
import { resetPasswordAction } from "@/actions/account";
import type { Outcome } from "@/actions/support/define";
import { NewPasswordField } from "@/app/_components/new-password-field";
import { signIn } from "@/components/layout/auth-client";
import { EntryForm } from "./entry-form";

export function ResetForm({ token, email }: { token: string; email: string }): ReactNode {
  async function reset({ password }: { password: string }): Promise<Outcome<void>> {
    const outcome = await resetPasswordAction({ token, password });
    return outcome.ok ? signIn({ email, password }) : outcome;
  }

  return (
    <EntryForm action={reset} defaults={{ password: "" }} submitLabel="Save and sign in" leadsTo="/dashboard">
      {/* Tells a password manager whose password this is. */}
      <input hidden readOnly autoComplete="username" value={email} />
      <NewPasswordField name="password" label="New password" />
    </EntryForm>
  );
}
