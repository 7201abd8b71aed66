"use client";

import { LogOut } from "lucide-react";
import type { ReactNode } from "react";
import { toast } from "sonner";
import { Button } from "@/components/ui/button";

async function signOut(): Promise<void> {
  try {
    const { authClient } = await import("./auth-client");
    await authClient.signOut({ fetchOptions: { throw: true } });
    // A full load leaves nothing of the venue in this tab's memory.
    window.location.replace("/sign-in");
  } catch {
    toast.error("Couldn't sign you out. Please try again.");
  }
}

export function SignOutButton({ compact }: { compact?: boolean }): ReactNode {
  return (
    <Button look="plain" size={compact ? "icon" : "medium"} aria-label="Sign out" title="Sign out" onClick={signOut}>
      <LogOut /> {!compact && "Sign out"}
    </Button>
  );
}
