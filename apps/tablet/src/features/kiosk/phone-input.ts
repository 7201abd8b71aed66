import { groupPhoneDigits } from "@houselights/core/guests/phone";
import type { TextBoxProps } from "~/design/text-box";

/** A phone keypad, and a mask that follows what is typed: the venue's own grouping, or another country's after a plus. */
export function phoneInput(country: string): Pick<TextBoxProps, "mask" | "keyboardType"> {
  return {
    keyboardType: "phone-pad",
    mask: (typed = "") =>
      [...groupPhoneDigits(typed, country)].map((character) => (/\d/.test(character) ? /\d/ : character)),
  };
}
