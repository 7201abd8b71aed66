"use client";

import type { PairingCode, Screen } from "@houselights/core/screens/schemas";
import { createContext, type ReactNode, use, useState } from "react";
import { toast } from "sonner";
import { createPairingCodeAction } from "@/actions/screens";
import { Button } from "@/components/ui/button";
import { useAction } from "@/components/ui/use-action";
import { PairingCodeModal } from "./pairing-code-modal";

const StartReplacing = createContext<(screen: Screen) => void>(() => undefined);

/** The code is shown from above the cards, because the old tablet's card goes as soon as the new one pairs. */
export function ReplacementFlow({ children }: { children: ReactNode }): ReactNode {
  const [replacing, setReplacing] = useState<{ screen: Screen; code: PairingCode }>();
  const { run } = useAction(createPairingCodeAction);
  const close = (): void => setReplacing(undefined);

  async function showNewCode(screen: Screen): Promise<void> {
    const outcome = await run({ replacesId: screen.deviceId });
    if (outcome.ok) setReplacing({ screen, code: outcome.value });
  }

  function finish({ deviceId }: Screen): void {
    close();
    toast.success("Tablet replaced", { id: deviceId });
  }

  return (
    <StartReplacing value={showNewCode}>
      {children}
      {replacing && (
        <PairingCodeModal
          title={`Replace ${replacing.screen.name}`}
          description="Scan or type this code on the new tablet. It takes over this screen's name and job. The old tablet is then unpaired, and loses anything that it hasn't sent."
          code={replacing.code}
          onRenew={() => showNewCode(replacing.screen)}
          onPaired={finish}
          onClose={close}
        />
      )}
    </StartReplacing>
  );
}

export function ReplaceTablet({ screen }: { screen: Screen }): ReactNode {
  const startReplacing = use(StartReplacing);
  return (
    <Button size="small" look="plain" onClick={() => startReplacing(screen)}>
      Replace
    </Button>
  );
}
