"use client";

import type { MenuCategory, MenuCategoryDetails, MenuItem } from "@houselights/core/kitchen/menu-schemas";
import type { Station } from "@houselights/core/kitchen/station-schemas";
import type { Region } from "@houselights/core/venues/formats";
import { Plus } from "lucide-react";
import type { ReactNode } from "react";
import { saveMenuItemAction } from "@/actions/menu";
import { FieldRow, type Option, SelectField, TextField } from "@/components/ui/fields";
import { FormDialog } from "@/components/ui/form-dialog";
import { MoneyField } from "@/components/ui/money-field";
import { onDemand } from "@/components/ui/on-demand";

const OptionGroupsField = onDemand(async () => (await import("./option-groups-field")).OptionGroupsField);

export interface MenuSetting {
  stations: Station[];
  categories: MenuCategoryDetails[];
  region: Region;
}

const optionsFrom = (named: MenuCategoryDetails[]): Option[] =>
  named.map((each) => ({ value: each.id, label: each.name }));

function ItemFields({ stations, categories, region }: MenuSetting): ReactNode {
  return (
    <>
      <FieldRow>
        <TextField name="name" label="Name" />
        <MoneyField name="priceMinor" label="Price" region={region} />
      </FieldRow>
      <FieldRow>
        <SelectField name="stationId" label="Station" options={optionsFrom(stations)} />
        <SelectField name="categoryId" label="Category" options={optionsFrom(categories)} />
      </FieldRow>
      <OptionGroupsField region={region} />
    </>
  );
}

export function AddItem({ category, setting }: { category: MenuCategory; setting: MenuSetting }): ReactNode {
  const stationId = category.items[0]?.stationId ?? setting.stations[0]?.id;
  return (
    <FormDialog
      wide
      button={{ size: "small", look: "dark", icon: <Plus />, children: "Add an item" }}
      title={`Add to ${category.name}`}
      action={saveMenuItemAction}
      defaults={{ name: "", categoryId: category.id, stationId, optionGroups: [] }}
      withNewId
      submitLabel="Add item"
      done="Item added"
    >
      <ItemFields {...setting} />
    </FormDialog>
  );
}

export function EditItem({ item, setting }: { item: MenuItem; setting: MenuSetting }): ReactNode {
  return (
    <FormDialog
      wide
      button={{ size: "small", children: "Edit" }}
      title={`Edit ${item.name}`}
      action={saveMenuItemAction}
      defaults={item}
      submitLabel="Save"
      done="Item saved"
    >
      <ItemFields {...setting} />
    </FormDialog>
  );
}
