import { clsx } from "clsx";
import { Check } from "lucide-react";
import type { ReactNode } from "react";
import { ButtonLink } from "@/components/ui/button";
import { TextLink } from "@/components/ui/link";
import { Panel } from "@/components/ui/panel";
import { Tag, TINTS } from "@/components/ui/tag";
import type { SetUpProgress } from "@/lib/reports/set-up";

interface Step {
  doneWhen: keyof SetUpProgress;
  title: string;
  hint: ReactNode;
  button: { href: string; children: string };
}

const STEPS: Step[] = [
  {
    doneWhen: "movedIn",
    title: "Bring in your members",
    hint: (
      <>
        Import your old system&apos;s spreadsheet, and their cards keep working. No members? Start with a{" "}
        <TextLink href="/dashboard/stations">kitchen station</TextLink> or a{" "}
        <TextLink href="/dashboard/leagues">league</TextLink>.
      </>
    ),
    button: { href: "/dashboard/data", children: "Import members" },
  },
  {
    doneWhen: "paired",
    title: "Pair a tablet",
    hint: "Set a staff PIN, show the tablet a code, and choose what the screen is for.",
    button: { href: "/dashboard/screens", children: "Go to Screens" },
  },
  {
    doneWhen: "opened",
    title: "Check in your first guest",
    hint: "Scan a card or type a member number at the kiosk. A first till order, or a league on a scoreboard, counts too.",
    button: { href: "/dashboard/guests", children: "Find a member number" },
  },
];

export function SetUpChecklist({ progress }: { progress: SetUpProgress }): ReactNode {
  const remaining = STEPS.filter(({ doneWhen }) => !progress[doneWhen]);
  return (
    <Panel flush title="Set up your venue" description={`${STEPS.length - remaining.length} of ${STEPS.length} done`}>
      <ol>
        {STEPS.map((step, index) => {
          const isDone = progress[step.doneWhen];
          const isNext = step === remaining[0];
          return (
            <li key={step.title} className="flex gap-x4 border-t p-x5">
              <span
                aria-hidden
                className={clsx(
                  "grid size-9 shrink-0 place-items-center rounded-full t5-bold",
                  TINTS[isDone ? "positive" : isNext ? "brand" : "neutral"],
                )}
              >
                {isDone ? <Check className="size-4.5" /> : index + 1}
              </span>
              <div className="flex min-w-0 grow flex-wrap items-center justify-between gap-x3">
                <div className="max-w-xl grow basis-64">
                  <h3 className="t5-bold">{step.title}</h3>
                  <p className="mt-x0_5 text-fg-neutral-muted">{step.hint}</p>
                </div>
                {isDone ? (
                  <Tag tint="positive">Done</Tag>
                ) : (
                  <ButtonLink look={isNext ? "brand" : "grey"} {...step.button} />
                )}
              </div>
            </li>
          );
        })}
      </ol>
      <p className="border-t bg-bg-layer-fill px-x5 py-x4 text-fg-neutral-muted">
        When you have a moment, add <TextLink href="/dashboard/products">visits and packs</TextLink> for walk-ins, read
        over your <TextLink href="/dashboard/terms">terms</TextLink>, upload a{" "}
        <TextLink href="/dashboard/settings">logo</TextLink> and invite your{" "}
        <TextLink href="/dashboard/staff">staff</TextLink>.
      </p>
    </Panel>
  );
}
