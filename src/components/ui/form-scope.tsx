import type { ReactNode } from "react";
import { type FieldError, type FieldValues, FormProvider, get, type UseFormReturn } from "react-hook-form";
import { FormContext } from "./form-context";

interface FormScopeProps<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  children: ReactNode;
}

/** Gives the fields inside it their form. */
export function FormScope<Values extends FieldValues>({ form, children }: FormScopeProps<Values>): ReactNode {
  const { errors } = form.formState;

  function problemWith(name: string): string | undefined {
    return (get(errors, name) as FieldError | undefined)?.message;
  }

  return (
    <FormProvider {...form}>
      <FormContext value={{ ...(form as UseFormReturn), problemWith }}>{children}</FormContext>
    </FormProvider>
  );
}
