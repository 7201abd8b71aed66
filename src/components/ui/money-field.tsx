"use client";

import { minorUnitsPerMajor, type Region } from "@houselights/core/venues/formats";
import { type ReactNode, useState } from "react";
import { CONTROL_STYLES, type FieldProps, Labelled } from "./fields";
import { useFieldValue } from "./form-context";

/** Typed in pounds, held in pence, or whatever the venue's currency has. */
export function MoneyField({ region, ...labels }: FieldProps & { region: Region }): ReactNode {
  const [minor, setMinor] = useFieldValue<number | null>(labels.name);
  const perMajor = minorUnitsPerMajor(region);
  const [first] = useState(() => (minor == null ? "" : (minor / perMajor).toFixed(Math.log10(perMajor))));
  return (
    <Labelled {...labels} label={`${labels.label} (${region.currency})`}>
      {(links) => (
        <input
          type="number"
          inputMode="decimal"
          name={labels.name}
          min={0}
          step={1 / perMajor}
          defaultValue={first}
          onChange={({ target }) => setMinor(target.value ? Math.round(target.valueAsNumber * perMajor) : null)}
          className={CONTROL_STYLES}
          {...links}
        />
      )}
    </Labelled>
  );
}
