import { clsx } from "clsx";
import { X } from "lucide-react";
import { Dialog } from "radix-ui";
import { type ReactNode, useState } from "react";
import { buttonStyles } from "./button";

export interface ModalProps {
  title: string;
  description?: ReactNode;
  wide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. A stray click outside doesn't close it. */
export function ModalWindow({ title, description, wide, onClose, children }: ModalProps): ReactNode {
  const [opener] = useState(() => document.activeElement);
  return (
    <Dialog.Root open onOpenChange={onClose}>
      <Dialog.Portal>
        <Dialog.Overlay className="fixed inset-0 z-40 grid grid-cols-1 place-items-center overflow-y-auto bg-bg-overlay p-x4">
          <Dialog.Content
            {...(!description && { "aria-describedby": undefined })}
            onInteractOutside={(event) => event.preventDefault()}
            onCloseAutoFocus={() => opener instanceof HTMLElement && opener.focus()}
            className={clsx(
              "relative w-full rounded-r5 bg-bg-layer-floating p-x6 shadow-s3 outline-none",
              wide ? "max-w-3xl" : "max-w-lg",
            )}
          >
            <Dialog.Title className="pr-x8 t7-bold">{title}</Dialog.Title>
            {description && (
              <Dialog.Description className="mt-x1 text-fg-neutral-muted">{description}</Dialog.Description>
            )}
            <div className="mt-x5">{children}</div>
            <Dialog.Close
              aria-label="Close"
              className={buttonStyles({ look: "plain", size: "icon", className: "absolute top-5 right-4" })}
            >
              <X />
            </Dialog.Close>
          </Dialog.Content>
        </Dialog.Overlay>
      </Dialog.Portal>
    </Dialog.Root>
  );
}
