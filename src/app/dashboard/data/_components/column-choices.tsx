import { GUEST_COLUMNS } from "@houselights/core/imports/guest-columns";
import { MATCH_COLUMNS } from "@houselights/core/imports/match-columns";
import type { Layout, Mapping } from "@houselights/core/imports/schemas";
import type { ReactNode } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { SelectField } from "@/components/ui/fields";

interface ColumnChoicesProps extends Pick<Layout, "columns" | "mapping"> {
  forMatches: boolean;
  onChange: (mapping: Mapping) => void;
}

export function ColumnChoices({ columns, mapping, forMatches, onChange }: ColumnChoicesProps): ReactNode {
  const fields = Object.entries((forMatches ? MATCH_COLUMNS : GUEST_COLUMNS).fields);
  const form = useForm({
    defaultValues: Object.fromEntries(fields.map(([name]) => [name, String(mapping[name] ?? "")])),
  });
  const options = [
    { value: "", label: "Not in the file" },
    ...columns.map(({ heading }, at) => ({ value: String(at), label: heading })),
  ];

  function change(): void {
    const chosen = Object.entries(form.getValues()).filter(([, column]) => column !== "");
    onChange(Object.fromEntries(chosen.map(([name, column]) => [name, Number(column)])));
  }

  return (
    <FormProvider {...form}>
      <div onChange={change} className="grid grid-cols-2 items-end gap-x-x4 gap-y-x3 md:grid-cols-3 xl:grid-cols-5">
        {fields.map(([name, { label }]) => (
          <SelectField
            key={name}
            name={name}
            label={label}
            options={options}
            hint={<span className="block min-h-lh truncate">{columns[mapping[name] ?? -1]?.example}</span>}
          />
        ))}
      </div>
    </FormProvider>
  );
}
