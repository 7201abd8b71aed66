"use client";

import { type ReactNode, useState } from "react";
import { switchVenueAction } from "@/actions/account";
import type { Outcome } from "@/actions/support/define";
import { NewPasswordField } from "@/app/_components/new-password-field";
import { authClient, toOutcome } from "@/components/layout/auth-client";
import { ActionForm } from "@/components/ui/action-form";
import { TextField } from "@/components/ui/fields";
import { callAction } from "@/components/ui/use-action";

const BLANK = { currentPassword: "", newPassword: "" };

export function PasswordForm({ email, venueId }: { email: string; venueId: string }): ReactNode {
  const [timesChanged, setTimesChanged] = useState(0);

  async function changePassword(passwords: typeof BLANK): Promise<Outcome<void>> {
    const outcome = toOutcome(await authClient.changePassword(passwords));
    // The change starts a new session, which would otherwise open at the account's first venue.
    if (outcome.ok) await callAction(switchVenueAction, { id: venueId });
    return outcome;
  }

  return (
    <ActionForm
      key={timesChanged}
      action={changePassword}
      defaults={BLANK}
      submitLabel="Change password"
      done="Password changed"
      onDone={() => setTimesChanged(timesChanged + 1)}
    >
      <input hidden readOnly autoComplete="username" value={email} />
      <TextField name="currentPassword" label="Current password" type="password" autoComplete="current-password" />
      <NewPasswordField name="newPassword" label="New password" />
    </ActionForm>
  );
}
