import { z } from "zod";
import { requiredText } from "../common/schemas";
import { LOGO_TOO_LARGE, MAX_LOGO_BYTES } from "./logo";
import { isTimeZone, supportedCountries, supportedCurrencies } from "./regions";

export const venueDetailsSchema = z.object({
  name: requiredText(80, "Enter the venue's name."),
  timeZone: z.string().max(64).refine(isTimeZone, "Choose a time zone."),
  country: z.string().refine((code) => supportedCountries().includes(code), "Choose a country."),
  currency: z.string().refine((code) => supportedCurrencies().includes(code), "Choose a currency."),
});
export type VenueDetails = z.output<typeof venueDetailsSchema>;

export const staffPinSchema = z.object({ pin: z.string().regex(/^\d{4,6}$/, "Use 4 to 6 digits.") });
export type StaffPin = z.output<typeof staffPinSchema>;

export const logoUploadSchema = z.object({
  file: z.file("Choose an image.").max(MAX_LOGO_BYTES, LOGO_TOO_LARGE),
});
export type LogoUpload = z.output<typeof logoUploadSchema>;

export const newApiKeySchema = z.object({ name: requiredText(60, "Say what the key is for.") });
export type NewApiKey = z.output<typeof newApiKeySchema>;

export const newTermsSchema = z.object({ body: requiredText(20_000, "The terms can't be empty.") });
export type NewTerms = z.output<typeof newTermsSchema>;
