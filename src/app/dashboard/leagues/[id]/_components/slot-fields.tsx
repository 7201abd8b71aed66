"use client";

import { Plus, X } from "lucide-react";
import type { ReactNode } from "react";
import { type FieldError, useController } from "react-hook-form";
import { Button } from "@/components/ui/button";
import { CONTROL_STYLES, FieldNote, type FieldProps } from "@/components/ui/fields";
import { pillStyles } from "@/components/ui/list-controls";

const WEEKDAYS = { Mon: 1, Tue: 2, Wed: 3, Thu: 4, Fri: 5, Sat: 6, Sun: 0 };

export function WeekdaysField({ name, label, hint }: FieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const chosen: number[] = field.value;
  return (
    <fieldset name={name} className="min-w-0">
      <legend className="mb-x1_5 t4-medium">{label}</legend>
      <div className="flex flex-wrap gap-x1_5">
        {Object.entries(WEEKDAYS).map(([dayName, day]) => (
          <button
            key={day}
            type="button"
            aria-pressed={chosen.includes(day)}
            className={pillStyles(chosen.includes(day))}
            onClick={() =>
              field.onChange(chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day])
            }
          >
            {dayName}
          </button>
        ))}
      </div>
      <FieldNote problem={fieldState.error?.message} hint={hint} />
    </fieldset>
  );
}

interface ListFieldProps extends FieldProps {
  /** What one entry is called. */
  entry: string;
  type: "time" | "text";
  suggestNext: (entries: string[]) => string;
}

export function ListField({ name, label, hint, entry, type, suggestNext }: ListFieldProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const entries: string[] = field.value;
  // The error is the list's own, or a list of its entries' errors.
  const errors: (FieldError | undefined)[] = [fieldState.error].flat();
  return (
    <fieldset name={name} className="min-w-0">
      <legend className="mb-x1_5 t4-medium">{label}</legend>
      {entries.map((value, index) => (
        <div key={index} className="mb-x2 flex items-center gap-x1">
          <input
            type={type}
            name={`${name}.${index}`}
            aria-label={`${entry} ${index + 1}`}
            className={CONTROL_STYLES}
            value={value}
            onChange={(event) => field.onChange(entries.with(index, event.target.value))}
          />
          {entries.length > 1 && (
            <Button
              look="plain"
              size="icon"
              icon={<X />}
              aria-label={`Remove ${entry} ${index + 1}`}
              onClick={() => field.onChange(entries.toSpliced(index, 1))}
            />
          )}
        </div>
      ))}
      <Button size="small" icon={<Plus />} onClick={() => field.onChange([...entries, suggestNext(entries)])}>
        Add a {entry}
      </Button>
      <FieldNote problem={errors.find(Boolean)?.message} hint={hint} />
    </fieldset>
  );
}
