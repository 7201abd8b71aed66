import type { Guest } from "@houselights/core/guests/schemas";
import { Printer, RefreshCw } from "lucide-react";
import type { ReactNode } from "react";
import { reissueQrCodeAction } from "@/actions/guests";
import { ActionButton } from "@/components/ui/action-button";
import { ButtonLink } from "@/components/ui/button";
import { Panel } from "@/components/ui/panel";
import { QrCode } from "@/components/ui/qr-code";

export function CardPanel({ guest }: { guest: Guest }): ReactNode {
  return (
    <Panel title="QR card">
      <div className="flex items-center gap-x4">
        <QrCode value={guest.qrCode} label="The guest's QR code" size={136} />
        <div className="grid grow gap-x2">
          <ButtonLink href={`/dashboard/guests/${guest.id}/card`}>
            <Printer /> Print card
          </ButtonLink>
          <ActionButton
            action={reissueQrCodeAction}
            input={{ id: guest.id }}
            done="New code issued"
            confirm={{
              title: "Issue a new code?",
              description: "The old card, and any photo of it, stops working at once.",
              label: "Reissue",
            }}
          >
            <RefreshCw /> Reissue
          </ActionButton>
        </div>
      </div>
    </Panel>
  );
}
