"use client";

import { LOGO_TOO_LARGE, MAX_LOGO_BYTES } from "@houselights/core/venues/logo";
import { type ReactNode, useRef } from "react";
import { toast } from "sonner";
import { removeLogoAction, setLogoAction } from "@/actions/venues";
import { ActionButton } from "@/components/ui/action-button";
import { Button } from "@/components/ui/button";
import { Panel } from "@/components/ui/panel";
import { useAction } from "@/components/ui/use-action";

export function LogoPanel({ logoPath }: { logoPath: string | null }): ReactNode {
  const picker = useRef<HTMLInputElement>(null);
  const upload = useAction(setLogoAction, "Logo saved");

  async function send(input: HTMLInputElement): Promise<void> {
    const file = input.files?.[0];
    if (file && file.size > MAX_LOGO_BYTES) toast.error(LOGO_TOO_LARGE);
    else if (file) await upload.run({ file });
    input.value = "";
  }

  return (
    <Panel
      title="Logo"
      description="Shown on the kiosk and on guests' cards."
      actions={
        <>
          {logoPath && (
            <ActionButton
              look="plain"
              action={removeLogoAction}
              input={{}}
              done="Logo removed"
              confirm={{
                title: "Remove the logo?",
                description: "Screens will show the Houselights mark in its place.",
                label: "Remove",
              }}
            >
              Remove
            </ActionButton>
          )}
          <Button busy={upload.busy} onClick={() => picker.current?.click()}>
            {logoPath ? "Replace" : "Upload a logo"}
          </Button>
          <input
            ref={picker}
            hidden
            type="file"
            accept="image/png,image/jpeg,image/webp,image/svg+xml"
            onChange={(event) => send(event.target)}
          />
        </>
      }
    >
      {logoPath && (
        <div className="rounded-r3 bg-bg-layer-fill p-x4">
          <img src={logoPath} alt="The venue's logo" className="mx-auto h-20 object-contain" />
        </div>
      )}
    </Panel>
  );
}
