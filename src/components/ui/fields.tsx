"use client";

import { clsx } from "clsx";
import { ChevronDown } from "lucide-react";
import { type ComponentProps, type ReactNode, useId } from "react";
import { useEnclosingForm } from "./form-context";

export const CONTROL_STYLES = clsx(
  "min-h-11 w-full min-w-0 rounded-r2 border border-fg-neutral-subtle bg-bg-layer-default px-x3 t5-regular -outline-offset-1 sm:t4-regular",
  "placeholder:text-fg-neutral-subtle disabled:bg-bg-disabled aria-invalid:border-stroke-critical-solid",
);

export interface FieldProps {
  name: string;
  label: string;
  hint?: ReactNode;
}

interface ControlLinks {
  id: string;
  "aria-invalid": boolean;
  "aria-describedby": string;
}

export function FieldNote({ id, problem, hint }: { id?: string; problem?: string; hint?: ReactNode }): ReactNode {
  return (
    <p
      id={id}
      role={problem ? "alert" : undefined}
      className={clsx("mt-x1_5 t3-regular empty:hidden", problem ? "text-fg-critical" : "text-fg-neutral-muted")}
    >
      {problem ?? hint}
    </p>
  );
}

/** A label above a control, and its hint or its problem below. */
export function Labelled(props: FieldProps & { children: (links: ControlLinks) => ReactNode }): ReactNode {
  const { name, label, hint, children } = props;
  const id = useId();
  const problem = useEnclosingForm().problemWith(name);
  return (
    <div className="min-w-0">
      <label htmlFor={id} className="mb-x1_5 block t4-medium">
        {label}
      </label>
      {children({ id, "aria-invalid": problem !== undefined, "aria-describedby": `${id}-note` })}
      <FieldNote id={`${id}-note`} problem={problem} hint={hint} />
    </div>
  );
}

/** Fields side by side, where there is room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return <div className="grid gap-x4 sm:auto-cols-fr sm:grid-flow-col">{children}</div>;
}

const numberOrNull = (typed: unknown): number | null => (typed === "" || typed == null ? null : Number(typed));

/** With `type="number"` its value is a number, or null when blank. */
export function TextField({ name, label, hint, ...input }: FieldProps & ComponentProps<"input">): ReactNode {
  const registered = useEnclosingForm().register(name, input.type === "number" ? { setValueAs: numberOrNull } : {});
  return (
    <Labelled name={name} label={label} hint={hint}>
      {(links) => <input autoComplete="off" className={CONTROL_STYLES} {...links} {...input} {...registered} />}
    </Labelled>
  );
}

export function LongTextField({ name, label, hint, ...area }: FieldProps & ComponentProps<"textarea">): ReactNode {
  const { register } = useEnclosingForm();
  return (
    <Labelled name={name} label={label} hint={hint}>
      {(links) => (
        <textarea className={clsx(CONTROL_STYLES, "block py-x2_5")} {...links} {...area} {...register(name)} />
      )}
    </Labelled>
  );
}

export interface Option {
  value: string;
  label: string;
}

export function SelectField({ options, ...field }: FieldProps & { options: Option[] }): ReactNode {
  const { register, getValues } = useEnclosingForm();
  return (
    <Labelled {...field}>
      {(links) => (
        <div className="relative">
          <select
            className={clsx(CONTROL_STYLES, "appearance-none truncate pr-x9")}
            defaultValue={getValues(field.name) ?? ""}
            {...links}
            {...register(field.name)}
          >
            {options.map(({ value, label }) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
          <ChevronDown className="pointer-events-none absolute top-3.5 right-3 size-4 text-fg-neutral-muted" />
        </div>
      )}
    </Labelled>
  );
}
