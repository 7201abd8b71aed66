import type { Ticket } from "@houselights/core/kitchen/ticket-schemas";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "~/design/button";
import { space } from "~/design/theme";
import { useBoard } from "../use-kitchen";
import { AllDayStrip } from "./all-day-strip";
import { GUTTER, railLayout } from "./measures";
import { TicketCard } from "./ticket-card";

/** The cards, oldest on the left, above the all-day strip and a count of those off each edge. A recall scrolls into view. */
export function TicketRail({ recalled }: { recalled: Ticket | undefined }): ReactNode {
  const tickets = useBoard((board) => board.open);
  const { left, right } = useSafeAreaInsets();
  const { columns, pitch } = railLayout(useWindowDimensions().width - left - right - 2 * GUTTER);
  const list = useRef<FlatList<Ticket>>(null);
  const [scrolledPast, setScrolledPast] = useState(0);

  const offScreen = Math.max(0, tickets.length - columns);
  const older = Math.max(0, Math.min(scrolledPast, offScreen));
  const newer = offScreen - older;
  const startAt = (index: number): void => list.current?.scrollToOffset({ offset: index * pitch, animated: false });

  const reveal = useEffectEvent((ticket: Ticket | undefined) => {
    const index = tickets.findIndex(({ id }) => id === ticket?.id);
    startAt(index < 0 ? older : Math.max(index - columns + 1, Math.min(older, index)));
  });
  useEffect(() => reveal(recalled), [recalled]);
  // Turning the tablet changes the cards' width.
  useEffect(() => reveal(undefined), [pitch]);

  return (
    <>
      <FlatList
        ref={list}
        horizontal
        data={tickets}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TicketCard ticket={item} width={pitch - GUTTER} />}
        getItemLayout={(_tickets, index) => ({ index, length: pitch, offset: index * pitch })}
        initialNumToRender={columns}
        windowSize={3}
        snapToInterval={pitch}
        showsHorizontalScrollIndicator={false}
        onScroll={({ nativeEvent }) => setScrolledPast(Math.round(nativeEvent.contentOffset.x / pitch))}
        style={styles.rail}
      />
      <View style={styles.foot}>
        {older > 0 && (
          <Button look="contrast" icon={ChevronsLeft} label={`${older} older`} onPress={() => startAt(0)} />
        )}
        <AllDayStrip />
        {newer > 0 && (
          <Button
            look="brand"
            icon={ChevronRight}
            label={`${newer} more`}
            onPress={() => startAt(Math.min(older + columns, offScreen))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  rail: { flex: 1, marginRight: -GUTTER },
  foot: { minHeight: space.x16, flexDirection: "row", gap: GUTTER },
});
