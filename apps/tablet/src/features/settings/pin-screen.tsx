import { counted } from "@houselights/core/common/wording";
import Delete from "lucide-react-native/icons/delete";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "~/design/button";
import { Problem } from "~/design/problem";
import { Card, GROW } from "~/design/surfaces";
import { Text } from "~/design/text";
import { light, radius, space } from "~/design/theme";
import { useShape } from "~/design/use-shape";
import { useLockedSeconds } from "~/lib/use-locked-seconds";
import { useStaffAccess } from "./use-staff-access";

const SHORTEST_PIN = 4;
const LONGEST_PIN = 6;

function Dots({ typed }: { typed: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={`${counted(typed, "digit")} typed`} style={styles.dots}>
      {Array.from({ length: Math.max(typed, SHORTEST_PIN) }, (_, index) => (
        <View key={index} style={[styles.dot, index < typed && styles.filled]} />
      ))}
    </View>
  );
}

export function PinScreen(): ReactNode {
  const access = useStaffAccess();
  const lockedSeconds = useLockedSeconds(access.limit);
  const [{ pin, state }, setEntry] = useState<{ pin: string; state?: "checking" | "wrong" }>({ pin: "" });
  const keyStyle = [styles.key, !useShape().isShort && styles.tallKey];
  const isLocked = lockedSeconds > 0;
  const wrong = state === "wrong" ? "That isn't the PIN." : undefined;
  const problem = isLocked ? `Too many wrong PINs. Try again in ${counted(lockedSeconds, "second")}.` : wrong;

  async function submit(): Promise<void> {
    setEntry({ pin, state: "checking" });
    if (!(await access.unlock(pin))) setEntry({ pin: "", state: "wrong" });
  }

  const buttons = (
    <>
      <Button label="Cancel" onPress={access.close} style={GROW} />
      <Button
        look="brand"
        label="Unlock"
        disabled={isLocked || pin.length < SHORTEST_PIN}
        busy={state === "checking"}
        onPress={submit}
        style={GROW}
      />
    </>
  );
  return (
    <Card buttons={buttons}>
      <View style={styles.centre}>
        <Text role="heading" kind="title">
          Staff PIN
        </Text>
        <View style={styles.progress}>
          {problem ? <Problem message={problem} centred /> : <Dots typed={pin.length} />}
        </View>
        <View style={styles.keys}>
          {[..."1234567890"].map((digit) => (
            <Button
              key={digit}
              label={digit}
              textKind="title"
              disabled={isLocked}
              onPress={() => setEntry({ pin: (pin + digit).slice(0, LONGEST_PIN) })}
              style={keyStyle}
            />
          ))}
          <Button
            look="plain"
            iconOnly
            icon={Delete}
            label="Delete a digit"
            onPress={() => setEntry({ pin: pin.slice(0, -1) })}
            style={keyStyle}
          />
        </View>
      </View>
    </Card>
  );
}

const KEY_WIDTH = 120;

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.x3 },
  progress: { minHeight: space.x10, justifyContent: "center" },
  dots: { flexDirection: "row", gap: space.x4 },
  dot: { width: space.x5, height: space.x5, borderRadius: radius.full, backgroundColor: light.stroke.neutralWeak },
  filled: { backgroundColor: light.fg.neutral },
  keys: {
    width: 3 * KEY_WIDTH + 2 * space.x3,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: space.x3,
  },
  key: { width: KEY_WIDTH },
  tallKey: { minHeight: 88 },
});
