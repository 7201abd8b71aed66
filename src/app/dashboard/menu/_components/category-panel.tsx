import type { MenuCategory, MenuItem } from "@houselights/core/kitchen/menu-schemas";
import { formatMoney } from "@houselights/core/venues/formats";
import type { ReactNode } from "react";
import { removeMenuItemAction, setSoldOutAction } from "@/actions/menu";
import { ActionButton } from "@/components/ui/action-button";
import { Aside, DataTable } from "@/components/ui/data-table";
import { Panel } from "@/components/ui/panel";
import { Tag } from "@/components/ui/tag";
import { CategoryControls } from "./category-controls";
import { AddItem, EditItem, type MenuSetting } from "./item-form";

function ItemName({ name, soldOut, optionGroups }: MenuItem): ReactNode {
  return (
    <div className="min-w-24 wrap-anywhere xl:w-96">
      <b className="mr-x2">{name}</b>
      {soldOut && <Tag tint="critical">Sold out</Tag>}
      <Aside>{optionGroups.map((group) => group.name).join(", ")}</Aside>
    </div>
  );
}

function ItemActions({ item, setting }: { item: MenuItem; setting: MenuSetting }): ReactNode {
  const { id, name, soldOut } = item;
  const confirm = { title: `Remove ${name}?`, description: "Orders already sent keep it.", label: "Remove" };
  return (
    <>
      <ActionButton size="small" className="w-28" action={setSoldOutAction} input={{ id, soldOut: !soldOut }}>
        {soldOut ? "Back on sale" : "Mark sold out"}
      </ActionButton>
      <EditItem item={item} setting={setting} />
      <ActionButton size="small" action={removeMenuItemAction} input={{ id }} done="Item removed" confirm={confirm}>
        Remove
      </ActionButton>
    </>
  );
}

export function CategoryPanel({ category, setting }: { category: MenuCategory; setting: MenuSetting }): ReactNode {
  const { stations, categories, region } = setting;
  const actions = (
    <>
      <CategoryControls category={category} order={categories.map(({ id }) => id)} />
      <AddItem category={category} setting={setting} />
    </>
  );
  return (
    <Panel flush title={category.name} count={category.items.length} actions={actions}>
      <DataTable
        label={`${category.name} items`}
        rows={category.items}
        rowKey={({ id }) => id}
        empty={<p className="px-x5 pb-x5 text-fg-neutral-muted">Add an item, and this category appears on the till.</p>}
        onPhone={["Item", "Price", "Actions"]}
        columns={[
          { heading: "Item", cell: (item) => <ItemName {...item} /> },
          {
            heading: "Station",
            minor: true,
            cell: (item) => <div className="w-32">{stations.find(({ id }) => id === item.stationId)?.name}</div>,
          },
          {
            heading: "Price",
            kind: "number",
            cell: ({ priceMinor }) => <div className="md:min-w-20">{formatMoney(priceMinor, region)}</div>,
          },
          { heading: "Actions", kind: "actions", cell: (item) => <ItemActions item={item} setting={setting} /> },
        ]}
      />
    </Panel>
  );
}
