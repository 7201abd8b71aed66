import type { ReactNode } from "react";
import { Button } from "~/design/button";
import { Problem } from "~/design/problem";
import { GROW } from "~/design/surfaces";
import { useVisitState } from "./use-visit";

interface FormButtonsProps {
  backLabel: string;
  onBack: () => void;
  sendLabel: string;
  onSend: () => void;
  canSend?: boolean;
}

/** The foot of a kiosk form: why it wasn't sent, a way out, and the button that sends it or tries again. */
export function FormButtons({ backLabel, onBack, sendLabel, onSend, canSend = true }: FormButtonsProps): ReactNode {
  const busy = useVisitState((visit) => visit.busy);
  const problem = useVisitState((visit) => visit.problem);
  return (
    <>
      <Problem message={problem} />
      <Button label={backLabel} disabled={busy} onPress={onBack} />
      <Button
        look="brand"
        label={problem ? "Try again" : sendLabel}
        busy={busy}
        disabled={!canSend}
        onPress={onSend}
        style={GROW}
      />
    </>
  );
}
