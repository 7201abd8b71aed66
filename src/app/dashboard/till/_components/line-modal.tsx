import type { OptionGroup } from "@houselights/core/kitchen/menu-schemas";
import { ORDER_LIMITS } from "@houselights/core/kitchen/order-limits";
import type { Choice } from "@houselights/core/kitchen/order-schemas";
import { isChosen, offeredChoices, quote } from "@houselights/core/kitchen/pricing";
import { formatMoney, type Region } from "@houselights/core/venues/formats";
import { type ReactNode, type SyntheticEvent, useState } from "react";
import { Button } from "@/components/ui/button";
import { Tick } from "@/components/ui/choice-fields";
import { CONTROL_STYLES } from "@/components/ui/fields";
import { ModalWindow } from "@/components/ui/modal-window";
import type { BasketLine } from "./basket";
import { Stepper } from "./stepper";

interface LineModalProps {
  first: BasketLine;
  isNew: boolean;
  region: Region;
  onSave: (line: BasketLine) => void;
  onClose: () => void;
}

function toggle(choices: Choice[], choice: Choice, pick: OptionGroup["pick"]): Choice[] {
  if (isChosen(choices, choice)) return choices.filter((other) => !isChosen([choice], other));
  return [...choices.filter(({ group }) => pick === "several" || group !== choice.group), choice];
}

export function LineModal({ first, isNew, region, onSave, onClose }: LineModalProps): ReactNode {
  const { key, item } = first;
  // An option that has left the menu since it was chosen would have no box to untick.
  const [choices, setChoices] = useState(offeredChoices(item).filter((choice) => isChosen(first.choices, choice)));
  const [qty, setQty] = useState(first.qty);
  const [note, setNote] = useState(first.note);

  function save(event: SyntheticEvent): void {
    event.preventDefault();
    onSave({ key, item, qty, choices, note: note.trim() });
    onClose();
  }

  return (
    <ModalWindow title={item.name} onClose={onClose}>
      <form onSubmit={save} className="grid grid-cols-1 gap-x4">
        {item.optionGroups.map(({ name: group, pick, options }, place) => (
          <fieldset key={group} className="grid min-w-0 grid-cols-2 gap-x2">
            <legend className="mb-x1_5 t4-medium">{group}</legend>
            {options.map(({ name: option, priceMinor }) => (
              <Tick
                key={option}
                type={pick === "one" ? "radio" : "checkbox"}
                name={`group-${place}`}
                label={option}
                hint={priceMinor > 0 && `+${formatMoney(priceMinor, region)}`}
                checked={isChosen(choices, { group, option })}
                onChange={() => setChoices(toggle(choices, { group, option }, pick))}
              />
            ))}
          </fieldset>
        ))}
        <label className="grid gap-x1_5 t4-medium">
          Note for the kitchen
          <input
            className={CONTROL_STYLES}
            maxLength={ORDER_LIMITS.note}
            value={note}
            onChange={({ target }) => setNote(target.value)}
          />
        </label>
        <div className="flex flex-wrap items-center gap-x4">
          <Stepper of={item.name} value={qty} min={1} max={ORDER_LIMITS.qty} onChange={setQty} />
          <Button type="submit" look="brand" size="large" className="grow tabular-nums">
            {isNew ? "Add" : "Update"} · {formatMoney(qty * quote(item, choices).priceMinor, region)}
          </Button>
        </div>
      </form>
    </ModalWindow>
  );
}
