import type { Ticket } from "@houselights/core/kitchen/ticket-schemas";
import { DEFAULT_THRESHOLDS, type TicketColour, ticketColour } from "@houselights/core/kitchen/ticket-state";
import { createContext, type ReactNode, use } from "react";
import { useConfig } from "~/lib/tablet";
import { useNow } from "~/lib/use-now";

interface BoardTime {
  now: number;
  colourOf: (ticket: Ticket) => TicketColour;
}

const BoardTimeContext = createContext<BoardTime>({ now: 0, colourOf: () => "green" });

/** One tick for the whole board, so that every timer turns over together and nothing else is drawn again. */
export function BoardClock({ children }: { children: ReactNode }): ReactNode {
  const now = useNow();
  const thresholds = useConfig().station ?? DEFAULT_THRESHOLDS;
  const time: BoardTime = { now, colourOf: (ticket) => ticketColour(ticket, thresholds, now) };
  return <BoardTimeContext value={time}>{children}</BoardTimeContext>;
}

export function useBoardTime(): BoardTime {
  return use(BoardTimeContext);
}
