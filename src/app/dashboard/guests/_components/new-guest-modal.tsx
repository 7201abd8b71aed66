import { useRouter } from "next/navigation";
import type { ReactNode } from "react";
import { createGuestAction } from "@/actions/guests";
import { FormModal } from "@/components/ui/form-dialog";
import { GuestFields } from "./guest-fields";

export default function NewGuestModal({ onClose }: { onClose: () => void }): ReactNode {
  const router = useRouter();
  return (
    <FormModal
      title="Add a guest"
      description="Only the name is needed."
      action={createGuestAction}
      withNewId
      defaults={{ name: "" }}
      submitLabel="Add guest"
      done="Guest added"
      onClose={onClose}
      onDone={({ id }) => router.push(`/dashboard/guests/${id}`)}
    >
      <GuestFields memberNumberHint="Leave it empty to get a new one." />
    </FormModal>
  );
}
