import type { MenuCategory, MenuItem } from "@houselights/core/kitchen/menu-schemas";
import { formatMoney, type Region } from "@houselights/core/venues/formats";
import { clsx } from "clsx";
import { type ReactNode, useState } from "react";
import { setSoldOutAction } from "@/actions/menu";
import { Button } from "@/components/ui/button";
import { Callout } from "@/components/ui/callout";
import { pillStyles } from "@/components/ui/list-controls";
import { Tag } from "@/components/ui/tag";
import { useAction } from "@/components/ui/use-action";
import type { BasketLine } from "./basket";

interface MenuTilesProps {
  menu: MenuCategory[];
  lines: BasketLine[];
  region: Region;
  disabled: boolean;
  onChoose: (item: MenuItem) => void;
}

export function MenuTiles({ menu, lines, region, disabled, onChoose }: MenuTilesProps): ReactNode {
  const [categoryId, setCategoryId] = useState("");
  const [isMarking, setMarking] = useState(false);
  const setSoldOut = useAction(setSoldOutAction).run;
  const everything = { id: "", name: "All", items: menu.flatMap(({ items }) => items) };
  const shown = menu.find(({ id }) => id === categoryId) ?? everything;

  function tile(item: MenuItem): ReactNode {
    const { id, name, priceMinor, soldOut } = item;
    const ordered = lines.reduce((sum, line) => sum + (line.item.id === id ? line.qty : 0), 0);
    return (
      <button
        key={id}
        type="button"
        disabled={disabled || (soldOut && !isMarking)}
        onClick={() => (isMarking ? setSoldOut({ id, soldOut: !soldOut }) : onChoose(item))}
        className={clsx(
          "flex min-h-22 touch-manipulation flex-col justify-between gap-x2 rounded-r3 border p-x3 text-left select-none enabled:active:scale-[0.97]",
          ordered > 0
            ? "border-stroke-brand-weak bg-bg-brand-weak"
            : "bg-bg-layer-fill enabled:hover:bg-bg-neutral-weak-pressed",
          soldOut && "text-fg-neutral-muted",
        )}
      >
        <span className="t5-bold wrap-anywhere">{name}</span>
        <span className="flex h-6 items-center justify-between text-fg-neutral-muted tabular-nums">
          {soldOut ? <Tag tint="critical">Sold out</Tag> : formatMoney(priceMinor, region)}
          {ordered > 0 && <span className="t5-bold text-fg-brand">× {ordered}</span>}
        </span>
      </button>
    );
  }

  return (
    <section aria-label="Menu" className="grid grid-cols-1 gap-x3">
      <div className="flex flex-wrap items-center gap-x1_5">
        {[everything, ...menu].map(({ id, name }) => (
          <button
            key={id}
            type="button"
            aria-pressed={id === shown.id}
            className={pillStyles(id === shown.id)}
            onClick={() => setCategoryId(id)}
          >
            {name}
          </button>
        ))}
        <Button
          size="small"
          look={isMarking ? "dark" : "plain"}
          className="ml-auto"
          onClick={() => setMarking(!isMarking)}
        >
          {isMarking ? "Back to selling" : "Mark sold out"}
        </Button>
      </div>
      {isMarking && <Callout tint="brand">Tap an item to mark it sold out, or to put it back on sale.</Callout>}
      <div className="grid grid-cols-[repeat(auto-fill,minmax(8.5rem,1fr))] gap-x2">{shown.items.map(tile)}</div>
    </section>
  );
}
