import type { ReactNode } from "react";
import { Button } from "~/design/button";
import { Card, GROW } from "~/design/surfaces";
import { useVisit } from "../use-visit";

interface ResultCardProps {
  /** The words on the button that hands the kiosk to the next guest. */
  leaveLabel: string;
  mainButton?: ReactNode;
  children: ReactNode;
}

export function ResultCard({ leaveLabel, mainButton, children }: ResultCardProps): ReactNode {
  const { reset } = useVisit();
  return (
    <Card
      buttons={
        <>
          <Button label={leaveLabel} onPress={reset} style={GROW} />
          {mainButton}
        </>
      }
    >
      {children}
    </Card>
  );
}
