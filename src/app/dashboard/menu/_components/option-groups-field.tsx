"use client";

import type { OptionGroup } from "@houselights/core/kitchen/menu-schemas";
import type { Region } from "@houselights/core/venues/formats";
import { Plus, X } from "lucide-react";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { FieldRow, SelectField, TextField } from "@/components/ui/fields";
import { MoneyField } from "@/components/ui/money-field";

const BLANK_OPTION = { name: "", priceMinor: 0 };
const BLANK_GROUP: OptionGroup = { name: "", pick: "one", options: [BLANK_OPTION] };

const PICKS = [
  { value: "one", label: "Pick one (the first is the usual)" },
  { value: "several", label: "Pick several, or none" },
];

function GroupFields({ place, region, onRemove }: { place: number; region: Region; onRemove: () => void }): ReactNode {
  const path = `optionGroups.${place}`;
  const { fields, append, remove } = useFieldArray({ name: `${path}.options` });
  return (
    <fieldset aria-label={`Option group ${place + 1}`} className="grid min-w-0 gap-x3 rounded-r3 bg-bg-layer-fill p-x4">
      <FieldRow>
        <TextField name={`${path}.name`} label="Group name" />
        <SelectField name={`${path}.pick`} label="At the till" options={PICKS} />
      </FieldRow>
      {fields.map(({ id }, index) => (
        <div key={id} className="grid grid-cols-[3fr_2fr_auto] items-end gap-x2 sm:items-start">
          <TextField name={`${path}.options.${index}.name`} label={`Option ${index + 1}`} />
          <MoneyField name={`${path}.options.${index}.priceMinor`} label="Extra" region={region} />
          <Button
            look="plain"
            size="icon"
            className="sm:mt-7"
            icon={<X />}
            aria-label={`Remove option ${index + 1}`}
            disabled={fields.length === 1}
            onClick={() => remove(index)}
          />
        </div>
      ))}
      <div className="flex flex-wrap justify-between gap-x2">
        <Button look="plain" size="small" icon={<Plus />} onClick={() => append(BLANK_OPTION)}>
          Add an option
        </Button>
        <Button look="plain" size="small" onClick={onRemove}>
          Remove group
        </Button>
      </div>
    </fieldset>
  );
}

export function OptionGroupsField({ region }: { region: Region }): ReactNode {
  const { fields, append, remove } = useFieldArray({ name: "optionGroups" });
  return (
    <>
      {fields.map(({ id }, place) => (
        <GroupFields key={id} place={place} region={region} onRemove={() => remove(place)} />
      ))}
      <Button className="self-start" icon={<Plus />} onClick={() => append(BLANK_GROUP)}>
        Add a group of options
      </Button>
    </>
  );
}
