import { describeRemainder } from "@houselights/core/guests/entitlement-standing";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import IdCard from "lucide-react-native/icons/id-card";
import Ticket from "lucide-react-native/icons/ticket";
import User from "lucide-react-native/icons/user";
import type { ReactNode } from "react";
import { OptionRow, Rows } from "~/design/option-row";
import { useConfig } from "~/lib/tablet";
import { useVisit, useVisitState } from "../use-visit";
import type { StepNamed } from "../visit/steps";
import { ResultCard } from "./result-card";

const ENTITLEMENT_ICONS = { booking: CalendarCheck, membership: IdCard, pass: Ticket };

function Question({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <ResultCard title={title} leaveLabel="Start again">
      <Rows>{children}</Rows>
    </ResultCard>
  );
}

export function WhoIsCheckingIn({ guests }: StepNamed<"who">): ReactNode {
  const { checkIn } = useVisit();
  const busy = useVisitState((visit) => visit.busy);
  return (
    <Question title="Who's checking in?">
      {guests.map((guest) => (
        <OptionRow
          key={guest.id}
          icon={User}
          title={guest.displayName}
          disabled={busy}
          onPress={() => checkIn(guest)}
        />
      ))}
    </Question>
  );
}

export function WhichPass({ guest, choices }: StepNamed<"choose">): ReactNode {
  const { checkIn } = useVisit();
  const busy = useVisitState((visit) => visit.busy);
  const { region } = useConfig();
  return (
    <Question title="Which would you like to use?">
      {choices.map((choice) => (
        <OptionRow
          key={choice.id}
          icon={ENTITLEMENT_ICONS[choice.type]}
          title={choice.label}
          detail={describeRemainder(choice, region)}
          disabled={busy}
          onPress={() => checkIn(guest, choice.id)}
        />
      ))}
    </Question>
  );
}
