"use client";

import type { ReactNode } from "react";
import { authClient, toOutcome } from "@/components/layout/auth-client";
import { TextField } from "@/components/ui/fields";
import { EntryForm } from "./entry-form";

const BLANK = { email: "", password: "" };

export function SignInForm({ leadsTo }: { leadsTo: string }): ReactNode {
  return (
    <EntryForm
      action={async (login: typeof BLANK) => toOutcome(await authClient.signIn.email(login))}
      defaults={BLANK}
      submitLabel="Sign in"
      leadsTo={leadsTo}
    >
      <TextField name="email" label="Email" type="email" autoComplete="username" />
      <TextField name="password" label="Password" type="password" autoComplete="current-password" />
    </EntryForm>
  );
}
