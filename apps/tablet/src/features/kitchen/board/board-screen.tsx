import type { Ticket } from "@houselights/core/kitchen/ticket-schemas";
import ChefHat from "lucide-react-native/icons/chef-hat";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Statement } from "~/design/statement";
import { Page } from "~/design/surfaces";
import { dark, PaletteContext } from "~/design/theme";
import { useBoard, useKitchen } from "../use-kitchen";
import { BoardClock } from "./board-clock";
import { BoardHeader } from "./board-header";
import { GUTTER } from "./measures";
import { OfflineBanner } from "./offline-banner";
import { TapShield } from "./tap-shield";
import { TicketRail } from "./ticket-rail";

export function BoardScreen(): ReactNode {
  const [isLoaded, isEmpty] = useBoard((board) => [board.isLoaded, board.openTickets === 0]);
  const kitchen = useKitchen();
  const [recalled, setRecalled] = useState<Ticket>();

  function recall(ticket: Ticket): void {
    kitchen.recall(ticket.id);
    setRecalled(ticket);
  }

  return (
    <PaletteContext value={dark}>
      <BoardClock>
        <Page style={styles.page}>
          <BoardHeader onRecall={recall} />
          {!isLoaded && <Statement icon="spinner" tint="neutral" title="Fetching tickets" />}
          {isLoaded && isEmpty && (
            <Statement
              icon={ChefHat}
              tint="positive"
              title="All clear"
              detail="New orders from the till appear here."
            />
          )}
          {!isEmpty && <TicketRail recalled={recalled} />}
          <OfflineBanner />
        </Page>
      </BoardClock>
      <TapShield />
    </PaletteContext>
  );
}

const styles = StyleSheet.create({ page: { padding: GUTTER, gap: GUTTER } });
