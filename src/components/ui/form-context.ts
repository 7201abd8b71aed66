import { createContext, use } from "react";
import type { UseFormReturn } from "react-hook-form";

export interface EnclosingForm extends Pick<UseFormReturn, "register" | "getValues" | "setValue" | "watch"> {
  problemWith: (name: string) => string | undefined;
}

/** Fields reach their form through this, so that a page loads the form library only when it shows a form. */
export const FormContext = createContext<EnclosingForm | undefined>(undefined);

export function useEnclosingForm(): EnclosingForm {
  const form = use(FormContext);
  if (!form) throw new Error("A field needs a FormScope around it.");
  return form;
}

/** For a field whose value isn't what one input holds. */
export function useFieldValue<Value>(name: string): [Value, (value: Value) => void] {
  const { register, watch, setValue } = useEnclosingForm();
  register(name);
  return [watch(name), (value): void => setValue(name, value, { shouldValidate: true })];
}
