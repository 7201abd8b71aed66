import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { FORGETFUL_INPUT } from "~/design/text-box";
import { onKeyboardPutAway } from "./keyboard-put-away";
import { createShowingFilter } from "./showings";

interface HandheldScannerProps {
  /** Changes whenever another field may have had the focus and gone. */
  turn: string;
  onScan: (code: string) => void;
}

/** A USB or Bluetooth scanner is a keyboard that types a code and Enter. This unseen field is where that lands. */
export function HandheldScanner({ turn, onScan }: HandheldScannerProps): ReactNode {
  const field = useRef<TextInput>(null);
  const [isNewShowing] = useState(createShowingFilter);
  const isOnTop = useIsFocused();

  useEffect(() => {
    if (!isOnTop) return undefined;
    const listen = (): void => field.current?.focus();
    listen();
    return onKeyboardPutAway(listen);
  }, [turn, isOnTop]);

  return (
    <TextInput
      ref={field}
      aria-label="Code from a handheld scanner"
      {...FORGETFUL_INPUT}
      autoCapitalize="none"
      inputMode="none"
      blurOnSubmit={false}
      onSubmitEditing={({ nativeEvent }) => {
        const code = nativeEvent.text.trim();
        field.current?.clear();
        if (code && isNewShowing(code, Date.now())) onScan(code);
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", top: 0, right: 0, width: 1, height: 1, opacity: 0 },
});
