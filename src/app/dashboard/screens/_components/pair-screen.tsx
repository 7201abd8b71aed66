"use client";

import type { PairingCode, Screen } from "@houselights/core/screens/schemas";
import { Plus } from "lucide-react";
import { type ReactNode, useState } from "react";
import { createPairingCodeAction } from "@/actions/screens";
import { setStaffPinAction } from "@/actions/venues";
import { Button } from "@/components/ui/button";
import { FormModal } from "@/components/ui/form-dialog";
import { useAction } from "@/components/ui/use-action";
import type { AssignmentChoices } from "@/lib/screens/screens";
import { StaffPinField } from "../../_components/staff-pin-field";
import { PairingCodeModal } from "./pairing-code-modal";
import { ScreenFormModal } from "./screen-form";

type Step = { name: "pin" } | { name: "code"; code: PairingCode } | { name: "role"; screen: Screen };

/** The staff PIN if there is none yet, then a code, then the new screen's role. */
export function PairScreen({ hasStaffPin, choices }: { hasStaffPin: boolean; choices: AssignmentChoices }): ReactNode {
  const [step, setStep] = useState<Step>();
  const { run, busy } = useAction(createPairingCodeAction);
  const close = (): void => setStep(undefined);

  async function showNewCode(): Promise<void> {
    const outcome = await run({});
    if (outcome.ok) setStep({ name: "code", code: outcome.value });
  }

  return (
    <>
      <Button look="brand" busy={busy} onClick={() => (hasStaffPin ? showNewCode() : setStep({ name: "pin" }))}>
        <Plus /> Pair a screen
      </Button>
      {step?.name === "pin" && (
        <FormModal
          title="First, set a staff PIN"
          description="Staff type it on a screen to reach that screen's settings."
          action={setStaffPinAction}
          defaults={{ pin: "" }}
          submitLabel="Save PIN"
          onClose={close}
          onDone={showNewCode}
        >
          <StaffPinField />
        </FormModal>
      )}
      {step?.name === "code" && (
        <PairingCodeModal
          title="Pair a screen"
          description="Open Houselights on the tablet, then scan or type this code."
          code={step.code}
          onRenew={showNewCode}
          onPaired={(screen) => setStep({ name: "role", screen })}
          onClose={close}
        />
      )}
      {step?.name === "role" && (
        <ScreenFormModal
          title="Paired. What is this screen for?"
          screen={step.screen}
          choices={choices}
          onClose={close}
        />
      )}
    </>
  );
}
