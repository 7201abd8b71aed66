import { type ReactNode, type Ref, use, useEffect, useRef, useState } from "react";
import { StyleSheet, type TextInput, View } from "react-native";
import MaskInput, { type MaskInputProps } from "react-native-mask-input";
import { ActivityContext } from "./activity-sensor";
import { KeepInViewContext } from "./field-scroller";
import { Problem } from "./problem";
import { MAX_TEXT_SCALE, Text } from "./text";
import { FONTS, radius, space, TOUCH_TARGET, usePalette } from "./theme";

/** A tablet is shared, so its keyboard must neither offer nor learn what people type. */
export const FORGETFUL_INPUT = {
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  textContentType: "none",
  importantForAutofill: "no",
  contextMenuHidden: true,
  // The iPad's bar of Undo and Paste, which shows even for a field that asks for no keyboard.
  disableKeyboardShortcuts: true,
} as const;

export interface TextBoxProps extends Omit<MaskInputProps, "onChangeText"> {
  ref?: Ref<TextInput>;
  label: string;
  onChangeText: (text: string) => void;
  problem?: string;
  /** Sits beside the box, where the keyboard can't cover it. */
  button?: ReactNode;
}

export function TextBox({
  label,
  problem,
  button,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...input
}: TextBoxProps): ReactNode {
  const { bg, fg, stroke } = usePalette();
  const reportActivity = use(ActivityContext);
  const [focused, setFocused] = useState(false);
  const restingBorder = focused ? bg.brandSolid : fg.neutralSubtle;

  const whole = useRef<View>(null);
  const keepInView = use(KeepInViewContext);
  useEffect(() => {
    if (!focused) return undefined;
    keepInView(whole.current);
    return (): void => keepInView(null);
  }, [focused, keepInView]);

  return (
    <View ref={whole} collapsable={false} style={styles.field}>
      <Text kind="label">{label}</Text>
      <View style={styles.row}>
        <MaskInput
          aria-label={label}
          placeholder=""
          placeholderTextColor={fg.neutralSubtle}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          disableFullscreenUI
          {...FORGETFUL_INPUT}
          {...input}
          onChangeText={(text) => {
            reportActivity();
            onChangeText(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: fg.neutral, borderColor: problem ? stroke.criticalSolid : restingBorder },
            input.readOnly && { backgroundColor: bg.disabled },
            style,
          ]}
        />
        {button}
      </View>
      <Problem message={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.x2 },
  row: { flexDirection: "row", gap: space.x3 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET + space.x2,
    paddingHorizontal: space.x4,
    borderWidth: 2,
    borderRadius: radius.r3_5,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: FONTS.medium,
    fontSize: 22,
  },
});
