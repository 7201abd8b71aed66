import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { TextBox, type TextBoxProps } from "./text-box";

interface FormBoxProps extends Omit<TextBoxProps, "onChangeText"> {
  name: string;
  /** The field that the keyboard's return key moves to. Without one, that key puts the keyboard away. */
  next?: string;
}

/** A `TextBox` whose value and problem are those of a field in the form around it. */
export function FormBox({ name, next, ...box }: FormBoxProps): ReactNode {
  const { field, fieldState } = useController({ name });
  const { ref, value, onChange } = field;
  const { setFocus } = useFormContext();
  return (
    <TextBox
      {...box}
      ref={ref}
      value={value}
      onChangeText={onChange}
      problem={fieldState.error?.message}
      returnKeyType={next ? "next" : "done"}
      blurOnSubmit={!next}
      onSubmitEditing={() => next && setFocus(next)}
    />
  );
}
