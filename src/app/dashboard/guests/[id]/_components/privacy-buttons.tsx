"use client";

import type { ById } from "@houselights/core/common/schemas";
import type { GuestMerge } from "@houselights/core/privacy/schemas";
import { Download, Merge, Trash2 } from "lucide-react";
import { useRouter } from "next/navigation";
import type { ReactNode } from "react";
import { eraseGuestAction, mergeGuestsAction, readGuestFileAction } from "@/actions/privacy";
import { ActionButton } from "@/components/ui/action-button";
import { saveFile } from "@/components/ui/save-file";
import type { GuestFile } from "@/lib/privacy/guest-file";

function save(file: GuestFile): void {
  saveFile(new File([JSON.stringify(file, null, 2)], `${file.guest.name}.json`, { type: "application/json" }));
}

/** Moves on from a record that has gone. The refresh stops Back from showing it out of the browser's memory. */
function useMoveOn(): (href: string) => void {
  const router = useRouter();
  return (href) => {
    router.replace(href);
    router.refresh();
  };
}

export function ExportButton({ id }: ById): ReactNode {
  return (
    <ActionButton action={readGuestFileAction} input={{ id }} onDone={save}>
      <Download /> Export their data
    </ActionButton>
  );
}

export function EraseButton({ id, name }: ById & { name: string }): ReactNode {
  const moveOn = useMoveOn();
  return (
    <ActionButton
      action={eraseGuestAction}
      input={{ id }}
      done="Guest erased"
      onDone={() => moveOn("/dashboard/guests")}
      confirm={{
        title: `Erase ${name}?`,
        description:
          "Their details go for good, from other people's orders too. Their card and passes stop working, and their " +
          "unpaid orders are cancelled. Past visits and sales stay in your totals, under no name.",
        label: "Erase for good",
      }}
    >
      <Trash2 /> Erase this guest
    </ActionButton>
  );
}

export function MergeButton(merge: GuestMerge): ReactNode {
  const moveOn = useMoveOn();
  return (
    <ActionButton
      look="brand"
      action={mergeGuestsAction}
      input={merge}
      done="Records merged"
      onDone={({ id }) => moveOn(`/dashboard/guests/${id}`)}
      confirm={{
        title: "Are these the same person?",
        description: "Families often share an email or phone. Merged records can't be split again.",
        label: "Merge for good",
      }}
    >
      <Merge /> Merge
    </ActionButton>
  );
}
