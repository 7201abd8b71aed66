"use client";

import type { MenuCategory, MenuItem } from "@houselights/core/kitchen/menu-schemas";
import { usualChoices } from "@houselights/core/kitchen/pricing";
import type { Region } from "@houselights/core/venues/formats";
import { BookOpenText } from "lucide-react";
import { type ReactNode, useState } from "react";
import { v4 as uuid } from "uuid";
import { ButtonLink } from "@/components/ui/button";
import { EmptyHint } from "@/components/ui/empty-hint";
import { Panel } from "@/components/ui/panel";
import type { OpenOrder } from "@/lib/kitchen/open-orders";
import type { BasketLine } from "./basket";
import { DraftPanel } from "./draft-panel";
import { LineModal } from "./line-modal";
import { MenuTiles } from "./menu-tiles";
import { OpenOrders } from "./open-orders";
import { useDraft } from "./use-draft";

interface TillProps {
  menu: MenuCategory[];
  orders: OpenOrder[];
  stationNames: Record<string, string>;
  region: Region;
  mayEditMenu: boolean;
}

export function Till({ menu, orders, stationNames, region, mayEditMenu }: TillProps): ReactNode {
  const draft = useDraft(menu.flatMap(({ items }) => items));
  const [editing, setEditing] = useState<BasketLine>();
  // Whatever was added while an order is on its way would be cleared along with it.
  const isSending = draft.progress.step === "sending";

  function choose(item: MenuItem): void {
    const line = { key: uuid(), item, qty: 1, choices: usualChoices(item), note: "" };
    if (item.optionGroups.length > 0) setEditing(line);
    else draft.put(line);
  }

  function addTo(order: OpenOrder): void {
    if (isSending) return;
    draft.addTo(order);
    window.scrollTo({ top: 0 });
  }

  return (
    <>
      {menu.length > 0 ? (
        <div className="grid grid-cols-1 items-start gap-x5 md:grid-cols-[minmax(0,1fr)_22rem]">
          <MenuTiles menu={menu} lines={draft.lines} region={region} disabled={isSending} onChoose={choose} />
          <DraftPanel draft={draft} region={region} onEdit={setEditing} />
        </div>
      ) : (
        <Panel>
          <EmptyHint icon={BookOpenText} title="Nothing on the menu" hint="Items appear here once a manager adds them.">
            {mayEditMenu && (
              <ButtonLink href="/dashboard/menu" look="brand">
                Set up the menu
              </ButtonLink>
            )}
          </EmptyHint>
        </Panel>
      )}
      <OpenOrders
        orders={orders}
        stationNames={stationNames}
        region={region}
        onAddTo={menu.length > 0 ? addTo : undefined}
      />
      {editing && (
        <LineModal
          first={editing}
          isNew={!draft.lines.some(({ key }) => key === editing.key)}
          region={region}
          onSave={draft.put}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
