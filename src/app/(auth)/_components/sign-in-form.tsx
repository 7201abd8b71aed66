"use client";

import type { ReactNode } from "react";
import { signIn } from "@/components/layout/auth-client";
import { TextField } from "@/components/ui/fields";
import { EntryForm } from "./entry-form";

const BLANK = { email: "", password: "" };

export function SignInForm({ leadsTo }: { leadsTo: string }): ReactNode {
  return (
    <EntryForm action={signIn} defaults={BLANK} submitLabel="Sign in" leadsTo={leadsTo}>
      <TextField name="email" label="Email" type="email" autoComplete="username" />
      <TextField name="password" label="Password" type="password" autoComplete="current-password" />
      <details className="t3-regular text-fg-neutral-muted">
        <summary className="w-fit cursor-pointer py-x1 t3-medium pointer-coarse:py-x3">
          Forgotten your password?
        </summary>
        Ask your venue&apos;s owner or a manager for a reset link. Owners get theirs from whoever runs this server.
      </details>
    </EntryForm>
  );
}
