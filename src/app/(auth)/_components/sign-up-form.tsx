"use client";

import { fieldRefusal } from "@houselights/core/common/refusal";
import { MIN_PASSWORD_LENGTH } from "@houselights/core/venues/passwords";
import type { ReactNode } from "react";
import type { Outcome } from "@/actions/support/define";
import { authClient, toOutcome } from "@/components/layout/auth-client";
import { TextField } from "@/components/ui/fields";
import { EntryForm } from "./entry-form";

const BLANK = { name: "", email: "", password: "" };

async function signUp(account: typeof BLANK): Promise<Outcome<void>> {
  if (!account.name.trim()) return { ok: false, failure: fieldRefusal("name", "Enter your name.").failure };
  return toOutcome(await authClient.signUp.email(account));
}

export function SignUpForm({ leadsTo }: { leadsTo: string }): ReactNode {
  return (
    <EntryForm action={signUp} defaults={BLANK} submitLabel="Create account" leadsTo={leadsTo}>
      <TextField name="name" label="Your name" autoComplete="name" maxLength={80} />
      <TextField name="email" label="Email" type="email" autoComplete="username" />
      <TextField
        name="password"
        label="Password"
        type="password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      />
    </EntryForm>
  );
}
