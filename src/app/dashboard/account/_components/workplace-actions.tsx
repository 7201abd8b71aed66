"use client";

import type { ReactNode } from "react";
import { leaveVenueAction, switchVenueAction } from "@/actions/account";
import { ActionButton } from "@/components/ui/action-button";
import { Tag } from "@/components/ui/tag";
import type { Workplace } from "@/lib/staff/workplaces";

/** A full load leaves nothing of the other venue in this tab's memory. */
const startAfresh = (): void => window.location.replace("/dashboard");

export function WorkplaceActions({ id, name, isCurrent }: Workplace & { isCurrent: boolean }): ReactNode {
  return (
    <>
      {isCurrent ? (
        <Tag tint="brand">You are here</Tag>
      ) : (
        <ActionButton size="small" look="dark" action={switchVenueAction} input={{ id }} onDone={startAfresh}>
          Switch
        </ActionButton>
      )}
      <ActionButton
        size="small"
        action={leaveVenueAction}
        input={{ id }}
        onDone={startAfresh}
        confirm={{
          title: `Leave ${name}?`,
          description: "You will need a new invitation to come back.",
          label: "Leave",
        }}
      >
        Leave
      </ActionButton>
    </>
  );
}
