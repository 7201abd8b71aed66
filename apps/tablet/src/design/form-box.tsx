import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { TextBox, type TextBoxProps } from "./text-box";

/** A `TextBox` whose value and problem are those of a field in the form around it. */
export function FormBox({ name, ...box }: { name: string } & Omit<TextBoxProps, "onChangeText">): ReactNode {
  const { field, fieldState } = useController({ name });
  return <TextBox {...box} value={field.value} onChangeText={field.onChange} problem={fieldState.error?.message} />;
}
