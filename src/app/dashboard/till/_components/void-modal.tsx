import { counted } from "@houselights/core/common/wording";
import type { KitchenOrder } from "@houselights/core/kitchen/order-schemas";
import { wantedQty } from "@houselights/core/kitchen/ticket-state";
import { type ReactNode, useState } from "react";
import { voidOrderItemsAction, voidWholeOrderAction } from "@/actions/till";
import { ActionButton } from "@/components/ui/action-button";
import { Button } from "@/components/ui/button";
import { Aside } from "@/components/ui/data-table";
import { ButtonRow, Modal } from "@/components/ui/modal";
import { Stepper } from "./stepper";

export function VoidModal({ order, onClose }: { order: KitchenOrder; onClose: () => void }): ReactNode {
  const { id, number } = order;
  // The lines as they were on opening: counted from newer ones, a retry after a lost reply would void as many again.
  const [items] = useState(order.tickets.flatMap((ticket) => ticket.items).filter((item) => wantedQty(item) > 0));
  const [counts, setCounts] = useState<Record<string, number>>({});
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  const voids = items.flatMap((item) => {
    const count = counts[item.id];
    return count ? [{ id: item.id, voidedQty: item.voidedQty + count }] : [];
  });

  return (
    <Modal
      title={`Void from order #${number}`}
      description="Choose how many of each to take off, or void the whole order."
      onClose={onClose}
    >
      <ul className="mb-x5 border-t">
        {items.map((item) => (
          <li key={item.id} className="flex items-center gap-x3 border-b py-x2">
            <div className="min-w-0 grow">
              <b>
                {wantedQty(item)} × {item.name}
              </b>
              <Aside>{[...item.options, item.note, item.bumpedAt && "Already made"].filter(Boolean).join(" · ")}</Aside>
            </div>
            <Stepper
              of={`${item.name} to void`}
              value={counts[item.id] ?? 0}
              min={0}
              max={wantedQty(item)}
              onChange={(count) => setCounts({ ...counts, [item.id]: count })}
            />
          </li>
        ))}
      </ul>
      <ButtonRow>
        <Button onClick={onClose}>Go back</Button>
        {total > 0 ? (
          <ActionButton
            look="danger"
            action={voidOrderItemsAction}
            input={{ id, items: voids }}
            done={`Order #${number} changed`}
            onDone={onClose}
          >
            Void {counted(total, "item")}
          </ActionButton>
        ) : (
          <ActionButton
            look="danger"
            action={voidWholeOrderAction}
            input={{ id }}
            done={`Order #${number} voided`}
            onDone={onClose}
          >
            Void whole order
          </ActionButton>
        )}
      </ButtonRow>
    </Modal>
  );
}
