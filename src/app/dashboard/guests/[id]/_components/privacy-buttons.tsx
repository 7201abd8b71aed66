"use client";

import type { ById } from "@houselights/core/common/schemas";
import type { GuestMerge } from "@houselights/core/privacy/schemas";
import { Download, Merge, Trash2 } from "lucide-react";
import { useRouter } from "next/navigation";
import type { ReactNode } from "react";
import { eraseGuestAction, mergeGuestsAction, readGuestFileAction } from "@/actions/privacy";
import { ActionButton } from "@/components/ui/action-button";
import type { GuestFile } from "@/lib/privacy/guest-file";

function save(file: GuestFile): void {
  const href = URL.createObjectURL(new Blob([JSON.stringify(file, null, 2)], { type: "application/json" }));
  Object.assign(document.createElement("a"), { href, download: `${file.guest.name}.json` }).click();
  URL.revokeObjectURL(href);
}

export function ExportButton({ id }: ById): ReactNode {
  return (
    <ActionButton action={readGuestFileAction} input={{ id }} onDone={save}>
      <Download /> Export their data
    </ActionButton>
  );
}

export function EraseButton({ id, name }: ById & { name: string }): ReactNode {
  const router = useRouter();
  return (
    <ActionButton
      action={eraseGuestAction}
      input={{ id }}
      done="Guest erased"
      onDone={() => router.replace("/dashboard/guests")}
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
  const router = useRouter();
  return (
    <ActionButton
      look="brand"
      action={mergeGuestsAction}
      input={merge}
      done="Records merged"
      onDone={({ id }) => router.replace(`/dashboard/guests/${id}`)}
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
