"use client";

import { Dialog } from "radix-ui";
import { type ReactNode, useState } from "react";
import { Sidebar, type SidebarProps } from "./sidebar";

/** Left alone, the dialog passes over links and starts on Sign out. */
function focusCurrentPage(event: Event): void {
  event.preventDefault();
  const sheet = event.target;
  if (sheet instanceof HTMLElement) (sheet.querySelector<HTMLElement>("[aria-current]") ?? sheet).focus();
}

export default function SidebarSheet({ onClose, ...sidebar }: SidebarProps & { onClose: () => void }): ReactNode {
  const [opener] = useState(() => document.activeElement);
  return (
    <Dialog.Root open onOpenChange={onClose}>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-40 bg-bg-overlay" />
        <Dialog.Content
          aria-describedby={undefined}
          onOpenAutoFocus={focusCurrentPage}
          onCloseAutoFocus={() => opener instanceof HTMLElement && opener.focus()}
          className="fixed inset-y-0 left-0 z-40 shadow-s3"
        >
          <Dialog.Title className="sr-only">Pages</Dialog.Title>
          <Sidebar {...sidebar} onNavigate={onClose} />
        </Dialog.Content>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
