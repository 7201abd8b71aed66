import { createAttemptIds } from "@houselights/core/common/attempt-ids";
import type { MenuItem } from "@houselights/core/kitchen/menu-schemas";
import type { OrderHead } from "@houselights/core/kitchen/orders";
import { totalOf } from "@houselights/core/kitchen/pricing";
import { useState } from "react";
import { v4 as uuid } from "uuid";
import { ringUpOrderAction } from "@/actions/till";
import { callAction } from "@/components/ui/use-action";
import { type BasketLine, type PricedLine, priceLines, withLine } from "./basket";

export type Progress =
  | { step: "editing" | "sending" }
  | { step: "failed"; message: string }
  | { step: "sent"; number: number; totalMinor: number; wasAddition: boolean };

/** The order that is being rung up. */
export interface Draft {
  lines: PricedLine[];
  totalMinor: number;
  label: string;
  addingTo: OrderHead | undefined;
  progress: Progress;
  put: (line: BasketLine) => void;
  setLabel: (label: string) => void;
  addTo: (order: OrderHead | undefined) => void;
  clear: () => void;
  send: () => Promise<void>;
}

const UNCONFIRMED = "The kitchen may not have this yet. Send it again as it is: it won't be made twice.";

export function useDraft(menu: MenuItem[]): Draft {
  const [basket, setBasket] = useState<BasketLine[]>([]);
  const [label, setLabel] = useState("");
  const [addingTo, setAddingTo] = useState<OrderHead>();
  const [progress, setProgress] = useState<Progress>({ step: "editing" });
  const [attempts] = useState(() => createAttemptIds(uuid));
  const lines = priceLines(basket, menu);
  const totalMinor = totalOf(lines);

  function addTo(order: OrderHead | undefined): void {
    setAddingTo(order);
    setProgress({ step: "editing" });
  }

  function put(line: BasketLine): void {
    setBasket((current) => withLine(current, line));
    setProgress({ step: "editing" });
  }

  function clear(): void {
    attempts.settle();
    setBasket([]);
    setLabel("");
    addTo(undefined);
  }

  async function send(): Promise<void> {
    const items = lines.map(({ item, qty, choices, note }) => ({ menuItemId: item.id, qty, choices, note }));
    const order = { orderId: addingTo?.id, label, items };
    setProgress({ step: "sending" });
    const outcome = await callAction(ringUpOrderAction, {
      ...order,
      id: attempts.idFor(order),
      shownTotalMinor: totalMinor,
    });
    if (!outcome.ok) {
      const { code, message, fields = {} } = outcome.failure;
      return setProgress({
        step: "failed",
        message: code === "unavailable" ? UNCONFIRMED : (Object.values(fields)[0] ?? message),
      });
    }
    clear();
    setProgress({ step: "sent", number: outcome.value.number, totalMinor, wasAddition: addingTo !== undefined });
  }

  return { lines, totalMinor, label, addingTo, progress, put, setLabel, addTo, clear, send };
}
