"use client";

import type { ComponentProps, ReactNode } from "react";
import { FieldNote, type FieldProps, type Option } from "./fields";
import { useEnclosingForm, useFieldValue } from "./form-context";

type TickProps = ComponentProps<"input"> & { label: ReactNode; hint?: ReactNode };

/** A checkbox or radio button whose whole row can be pressed. */
export function Tick({ label, hint, ...input }: TickProps): ReactNode {
  return (
    <label className="flex min-h-11 cursor-pointer items-center gap-x3 rounded-r2_5 border border-stroke-neutral-weak px-x3 py-x2 has-checked:border-stroke-brand-weak has-checked:bg-bg-brand-weak">
      <input type="checkbox" className="size-4.5 shrink-0 accent-bg-brand-solid" {...input} />
      <span className="min-w-0 grow">
        <span className="block t4-medium">{label}</span>
        {hint && <span className="block t3-regular text-fg-neutral-muted">{hint}</span>}
      </span>
    </label>
  );
}

export function CheckboxField({ name, label, hint }: FieldProps): ReactNode {
  return <Tick label={label} hint={hint} {...useEnclosingForm().register(name)} />;
}

interface ChoiceFieldProps extends FieldProps {
  options: (Option & { hint?: string })[];
  /** The value is a list, in place of one option's. */
  several?: boolean;
}

export function ChoiceField({ name, label, hint, options, several }: ChoiceFieldProps): ReactNode {
  const [choice, setChoice] = useFieldValue<string | string[] | undefined>(name);
  const problem = useEnclosingForm().problemWith(name);
  const chosen = [choice ?? []].flat();
  const toggled = (value: string): string[] =>
    chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
  return (
    <fieldset className="min-w-0">
      <legend className="mb-x1_5 t4-medium">{label}</legend>
      <div className="grid gap-x2">
        {options.map(({ value, ...wording }) => (
          <Tick
            key={value}
            type={several ? "checkbox" : "radio"}
            name={name}
            checked={chosen.includes(value)}
            onChange={() => setChoice(several ? toggled(value) : value)}
            {...wording}
          />
        ))}
      </div>
      <FieldNote problem={problem} hint={hint} />
    </fieldset>
  );
}
