"use client";

import { Plus } from "lucide-react";
import { useRouter } from "next/navigation";
import type { ReactNode } from "react";
import { createGuestAction } from "@/actions/guests";
import { FormDialog } from "@/components/ui/form-dialog";
import { GuestFields } from "./guest-fields";

export function AddGuest(): ReactNode {
  const router = useRouter();
  return (
    <FormDialog
      button={{ look: "brand", icon: <Plus />, children: "Add a guest" }}
      title="Add a guest"
      description="Only the name is needed."
      action={createGuestAction}
      withNewId
      defaults={{ name: "" }}
      submitLabel="Add guest"
      done="Guest added"
      onDone={({ id }) => router.push(`/dashboard/guests/${id}`)}
    >
      <GuestFields memberNumberHint="Leave it empty to get a new one." />
    </FormDialog>
  );
}
