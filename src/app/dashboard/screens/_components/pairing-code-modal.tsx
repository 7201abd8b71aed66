"use client";

import { formatPairingCode } from "@houselights/core/screens/pairing-code";
import type { PairingCode, Screen } from "@houselights/core/screens/schemas";
import { TimerOff } from "lucide-react";
import type { ReactNode } from "react";
import { findScreenPairedByAction } from "@/actions/screens";
import { useLiveTopics } from "@/components/live/live-topics";
import { TimeLeft, useServerTime } from "@/components/live/server-clock";
import { Button } from "@/components/ui/button";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Modal, type ModalProps } from "@/components/ui/modal";
import { QrCode } from "@/components/ui/qr-code";
import { callAction } from "@/components/ui/use-action";

interface PairingCodeModalProps extends Omit<ModalProps, "children"> {
  code: PairingCode;
  onRenew: () => void;
  onPaired: (screen: Screen) => void;
}

export function PairingCodeModal({ code, onRenew, onPaired, ...modal }: PairingCodeModalProps): ReactNode {
  const hasExpired = useServerTime() >= Date.parse(code.expiresAt);
  useLiveTopics(["screens"], async () => {
    const outcome = await callAction(findScreenPairedByAction, { id: code.id });
    if (outcome.ok && outcome.value) onPaired(outcome.value);
  });

  return (
    <Modal {...modal}>
      {hasExpired ? (
        <EmptyHint icon={TimerOff} title="This code has expired" hint="A code works once, for 10 minutes.">
          <Button look="brand" onClick={onRenew}>
            Make a new code
          </Button>
        </EmptyHint>
      ) : (
        <div className="flex flex-col items-center gap-x2 pb-x2">
          <QrCode value={code.code} label="The pairing code, to scan" size={224} />
          <output aria-label="Pairing code" className="t12-bold tracking-widest select-all">
            {formatPairingCode(code.code)}
          </output>
          <p className="text-fg-neutral-muted">
            Waiting for the tablet. Expires in <TimeLeft until={code.expiresAt} />
          </p>
        </div>
      )}
    </Modal>
  );
}
