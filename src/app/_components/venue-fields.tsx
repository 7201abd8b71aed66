import { supportedCountries, supportedCurrencies } from "@houselights/core/venues/regions";
import type { ReactNode } from "react";
import { type Option, SelectField, TextField } from "@/components/ui/fields";

function toOptions(values: string[], labelOf: (value: string) => string | undefined): Option[] {
  const options = values.map((value) => ({ value, label: labelOf(value) ?? value }));
  return [{ value: "", label: "Choose…" }, ...options.sort((a, b) => a.label.localeCompare(b.label, "en"))];
}

const countryNames = new Intl.DisplayNames("en", { type: "region" });
const currencyNames = new Intl.DisplayNames("en", { type: "currency" });

const COUNTRIES = toOptions(supportedCountries(), (code) => countryNames.of(code));
const CURRENCIES = toOptions(supportedCurrencies(), (code) => `${code} · ${currencyNames.of(code)}`);
const TIME_ZONES = toOptions([...new Set([...Intl.supportedValuesOf("timeZone"), "UTC"])], (zone) =>
  zone.replaceAll("_", " "),
);

export function VenueFields({ fixedCurrency }: { fixedCurrency?: string }): ReactNode {
  return (
    <>
      <TextField name="name" label="Venue name" autoComplete="organization" />
      <SelectField name="country" label="Country" options={COUNTRIES} />
      <SelectField name="timeZone" label="Time zone" options={TIME_ZONES} />
      <SelectField
        name="currency"
        label="Currency"
        options={CURRENCIES.filter(({ value }) => !fixedCurrency || value === fixedCurrency)}
        hint="The currency is fixed once something has been sold."
      />
    </>
  );
}
