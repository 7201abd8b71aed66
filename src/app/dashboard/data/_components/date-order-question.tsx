import type { DateOrder } from "@houselights/core/imports/schemas";
import type { ReactNode } from "react";
import { Tick } from "@/components/ui/choice-fields";
import { Panel } from "@/components/ui/panel";

const QUESTION = "Which comes first, the day or the month?";

const ANSWERS: { order: DateOrder; label: string; hint: string }[] = [
  { order: "dmy", label: "Day first", hint: "03/04/2030 is 3 April" },
  { order: "mdy", label: "Month first", hint: "03/04/2030 is March 4" },
];

interface DateOrderQuestionProps {
  doubt: string;
  answer?: DateOrder | null;
  onAnswer: (order: DateOrder) => void;
}

export function DateOrderQuestion({ doubt, answer, onAnswer }: DateOrderQuestionProps): ReactNode {
  return (
    <Panel title={QUESTION} description={doubt}>
      <div role="radiogroup" aria-label={QUESTION} className="grid gap-x3 sm:grid-cols-2">
        {ANSWERS.map(({ order, ...wording }) => (
          <Tick
            key={order}
            type="radio"
            name="dateOrder"
            checked={answer === order}
            onChange={() => onAnswer(order)}
            {...wording}
          />
        ))}
      </div>
    </Panel>
  );
}
