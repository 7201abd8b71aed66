import type { Ticket } from "@houselights/core/kitchen/ticket-schemas";
import { memo, type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "~/design/text";
import { dark, radius, space } from "~/design/theme";
import { ItemRow } from "./item-row";
import { GUTTER } from "./measures";
import { ScrollingItems } from "./scrolling-items";
import { TicketHeader } from "./ticket-header";

export const TicketCard = memo(function TicketCard({ ticket, width }: { ticket: Ticket; width: number }): ReactNode {
  // Each bump brings a new card into the list, out of sight. Drawing that one mustn't hold up the bump.
  const isDrawn = useDeferredValue(true, false);
  if (!isDrawn) return <View style={[styles.card, { width }]} />;

  const remarks = [ticket.status === "recalled" && "Recalled", ticket.isAddition && "Added to order"].filter(Boolean);
  return (
    <View role="group" aria-label={`Order ${ticket.orderNumber}`} style={[styles.card, { width }]}>
      <TicketHeader ticket={ticket} />
      {remarks.length > 0 && (
        <Text kind="action" ink="informativeContrast" style={styles.remarks}>
          {remarks.join(" · ")}
        </Text>
      )}
      <ScrollingItems>
        {ticket.items.map((item) => (
          <ItemRow key={item.id} ticketId={ticket.id} item={item} />
        ))}
      </ScrollingItems>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { marginRight: GUTTER, borderRadius: radius.r4, overflow: "hidden", backgroundColor: dark.bg.layerFill },
  remarks: { paddingHorizontal: space.x3_5, paddingVertical: space.x1_5, backgroundColor: dark.bg.brandWeakPressed },
});
