import type { ReactNode } from "react";
import { Button } from "~/design/button";
import { Card, GROW } from "~/design/surfaces";
import { useVisit } from "../use-visit";

interface ResultCardProps {
  title?: string;
  /** Buttons for what else this guest can do. */
  offers?: ReactNode;
  /** The words on the button that hands the kiosk to the next guest. */
  leaveLabel: string;
  children: ReactNode;
}

export function ResultCard({ title, offers, leaveLabel, children }: ResultCardProps): ReactNode {
  const { reset } = useVisit();
  const buttons = (
    <>
      {offers}
      <Button look="contrast" label={leaveLabel} onPress={reset} style={GROW} />
    </>
  );
  return (
    <Card title={title} buttons={buttons}>
      {children}
    </Card>
  );
}
