import { ORDER_LIMITS } from "@houselights/core/kitchen/order-limits";
import { formatMoney, type Region } from "@houselights/core/venues/formats";
import { CircleCheck, Send } from "lucide-react";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { CONTROL_STYLES } from "@/components/ui/fields";
import { Panel } from "@/components/ui/panel";
import type { BasketLine, PricedLine } from "./basket";
import { Stepper } from "./stepper";
import type { Draft, Progress } from "./use-draft";

interface DraftPanelProps {
  draft: Draft;
  region: Region;
  onEdit: (line: BasketLine) => void;
}

function Line({ line, draft, region, onEdit }: DraftPanelProps & { line: PricedLine }): ReactNode {
  const { item, qty, options, note, priceMinor, problem } = line;
  return (
    <li className="flex items-center gap-x2 border-b py-x2">
      <button type="button" className="grid min-h-11 min-w-0 grow text-left wrap-anywhere" onClick={() => onEdit(line)}>
        <span className="t4-bold">{item.name}</span>
        <span className="t3-regular text-fg-neutral-muted">
          {[formatMoney(qty * priceMinor, region), ...options].join(" · ")}
        </span>
        <span className={note ? "t3-medium text-fg-warning" : "t3-medium text-fg-brand"}>{note || "Add a note"}</span>
        {problem && <span className="t3-bold text-fg-critical">{problem}</span>}
      </button>
      <Stepper
        of={item.name}
        value={qty}
        min={0}
        max={ORDER_LIMITS.qty}
        onChange={(next) => draft.put({ ...line, qty: next })}
      />
    </li>
  );
}

/** The amount stays in view after sending, since that is when the money is asked for. */
function BetweenOrders({ progress, region }: { progress: Progress; region: Region }): ReactNode {
  if (progress.step !== "sent")
    return <p className="py-x10 text-center text-fg-neutral-muted">Tap an item to start.</p>;
  return (
    <div
      role="status"
      className="grid justify-items-center gap-x1 rounded-r3 bg-bg-positive-weak p-x4 text-fg-positive-contrast"
    >
      <p className="flex items-center gap-x1_5 t5-bold">
        <CircleCheck className="size-5" />
        {progress.wasAddition ? `Added to order #${progress.number}` : `Order #${progress.number} sent`}
      </p>
      <p className="t9-bold tabular-nums">Charge {formatMoney(progress.totalMinor, region)}</p>
    </div>
  );
}

export function DraftPanel(props: DraftPanelProps): ReactNode {
  const { draft, region } = props;
  const { lines, addingTo, progress } = draft;
  const isSending = progress.step === "sending";
  const wayOut = (addingTo || lines.length > 0) && (
    <Button
      look="plain"
      size="small"
      className="-my-x3"
      disabled={isSending}
      onClick={addingTo ? (): void => draft.addTo(undefined) : draft.clear}
    >
      {addingTo ? "Cancel" : "Clear"}
    </Button>
  );
  return (
    <div className="md:sticky md:top-18">
      <Panel
        title={addingTo ? `Adding to #${addingTo.number}` : "New order"}
        description={addingTo?.label}
        actions={wayOut}
      >
        <fieldset disabled={isSending} className="grid min-w-0 grid-cols-1 gap-x3">
          {!addingTo && (
            <label className="grid gap-x1_5 t4-medium">
              Table or name
              <input
                className={CONTROL_STYLES}
                autoComplete="off"
                maxLength={ORDER_LIMITS.label}
                value={draft.label}
                onChange={({ target }) => draft.setLabel(target.value)}
              />
            </label>
          )}
          {lines.length > 0 ? (
            <ul>
              {lines.map((line) => (
                <Line key={line.key} line={line} {...props} />
              ))}
            </ul>
          ) : (
            <BetweenOrders progress={progress} region={region} />
          )}
        </fieldset>
      </Panel>
      {lines.length > 0 && (
        <div className="bottom-0 z-10 grid gap-x2 bg-bg-layer-default py-x3 max-md:fixed max-md:inset-x-0 max-md:border-t max-md:px-x4 max-md:py-x1_5 md:sticky">
          {progress.step === "failed" && <Callout tint="critical">{progress.message}</Callout>}
          <div className="flex items-center gap-x4">
            <p className="grid pl-x1 t3-medium text-fg-neutral-muted">
              Total <b className="t8-bold text-fg-neutral tabular-nums">{formatMoney(draft.totalMinor, region)}</b>
            </p>
            <Button look="brand" size="large" className="grow" icon={<Send />} busy={isSending} onClick={draft.send}>
              Send to kitchen
            </Button>
          </div>
        </div>
      )}
    </div>
  );
}
