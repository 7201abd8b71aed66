import { type ComponentProps, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "~/design/surfaces";
import { Text } from "~/design/text";
import { TickRow } from "~/design/tick-row";
import { useConfig } from "~/lib/tablet";
import { FormButtons } from "../form-buttons";

interface TermsCardProps extends Omit<ComponentProps<typeof FormButtons>, "onSend" | "canSend"> {
  onAccept: (termsVersion: number) => void;
}

export function TermsCard({ onAccept, ...buttons }: TermsCardProps): ReactNode {
  const { terms } = useConfig();
  // The tick is for one version: if the terms change under the reader, it clears.
  const [tickedVersion, setTickedVersion] = useState<number>();
  if (!terms) return null;

  const isTicked = tickedVersion === terms.version;
  return (
    <Card
      title="Our terms"
      buttons={
        <>
          <View style={styles.tick}>
            <TickRow
              role="checkbox"
              title="I accept the terms"
              checked={isTicked}
              onPress={() => setTickedVersion(isTicked ? undefined : terms.version)}
            />
          </View>
          <FormButtons {...buttons} canSend={isTicked} onSend={() => onAccept(terms.version)} />
        </>
      }
    >
      <Text ink="neutralMuted">{terms.body}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ tick: { width: "100%" } });
