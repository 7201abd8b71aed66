"use client";

import type { ReactNode } from "react";
import { joinWithNewAccountAction } from "@/actions/account";
import type { Outcome } from "@/actions/support/define";
import { NewPasswordField } from "@/app/_components/new-password-field";
import { authClient, signIn, toOutcome } from "@/components/layout/auth-client";
import { TextField } from "@/components/ui/fields";
import { EntryForm } from "./entry-form";

const BLANK = { name: "", email: "", password: "" };

/** With an invitation's token the new account joins that venue. Without one, it goes on to set up its own. */
export function SignUpForm({ token }: { token?: string }): ReactNode {
  async function signUp(account: typeof BLANK): Promise<Outcome<void>> {
    if (!token) return toOutcome(await authClient.signUp.email(account));
    const joined = await joinWithNewAccountAction({ ...account, token });
    return joined.ok ? signIn(account) : joined;
  }

  return (
    <EntryForm
      action={signUp}
      defaults={BLANK}
      submitLabel={token ? "Create account and join" : "Create account"}
      leadsTo={token ? "/dashboard" : "/new-venue"}
    >
      <TextField name="name" label="Your name" autoComplete="name" />
      <TextField name="email" label="Email" type="email" autoComplete="username" />
      <NewPasswordField name="password" label="Password" />
    </EntryForm>
  );
}
