"use client";

import { Plus } from "lucide-react";
import { lazy, type ReactNode, Suspense, useState } from "react";
import { Button } from "@/components/ui/button";

// Fetched when first opened, to keep the form's libraries out of the list's script.
const NewGuestModal = lazy(() => import("./new-guest-modal"));

export function AddGuest(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button look="brand" onClick={() => setOpen(true)}>
        <Plus /> Add a guest
      </Button>
      <Suspense>{open && <NewGuestModal onClose={() => setOpen(false)} />}</Suspense>
    </>
  );
}
