import { GUEST_COLUMNS } from "@houselights/core/imports/guest-columns";
import { MATCH_COLUMNS } from "@houselights/core/imports/match-columns";
import type { Layout, Mapping } from "@houselights/core/imports/schemas";
import { clsx } from "clsx";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { Callout } from "@/components/ui/callout";
import { SelectField } from "@/components/ui/fields";
import { FormScope } from "@/components/ui/form-scope";

interface ColumnChoicesProps extends Pick<Layout, "columns" | "mapping"> {
  forMatches: boolean;
  onChange: (mapping: Mapping) => void;
}

export function ColumnChoices({ columns, mapping, forMatches, onChange }: ColumnChoicesProps): ReactNode {
  const [proposed] = useState(mapping);
  const rules = Object.entries((forMatches ? MATCH_COLUMNS : GUEST_COLUMNS).fields);
  const fields = rules.filter(([name, { isRare }]) => !isRare || name in proposed);
  const form = useForm({
    defaultValues: Object.fromEntries(fields.map(([name]) => [name, String(proposed[name] ?? "")])),
  });
  const options = [
    { value: "", label: "None" },
    ...columns.map(({ heading }, at) => ({ value: String(at), label: heading })),
  ];
  const unused = columns.filter(({ example }, at) => example && !Object.values(mapping).includes(at));

  function change(): void {
    const chosen = Object.entries(form.getValues()).filter(([, column]) => column !== "");
    onChange(Object.fromEntries(chosen.map(([name, column]) => [name, Number(column)])));
  }

  return (
    <FormScope form={form}>
      <div onChange={change} className="grid grid-cols-2 items-end gap-x-x4 gap-y-x3 md:grid-cols-3 xl:grid-cols-5">
        {fields.map(([name, { label }]) => (
          <div key={name} className={clsx(name in mapping ? "[&_select]:font-bold" : "text-fg-neutral-muted")}>
            <SelectField
              name={name}
              label={label}
              options={options}
              hint={<span className="block min-h-lh truncate">{columns[mapping[name] ?? -1]?.example}</span>}
            />
          </div>
        ))}
        {unused.length > 0 && (
          <div className="col-span-full">
            <Callout>Columns that won't be imported: {unused.map(({ heading }) => heading).join(", ")}.</Callout>
          </div>
        )}
      </div>
    </FormScope>
  );
}
