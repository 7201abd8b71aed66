"use client";

import { formatStopwatch } from "@houselights/core/common/time";
import { clockReading } from "@houselights/core/leagues/match-clock";
import type { Match } from "@houselights/core/leagues/match-schemas";
import type { ReactNode } from "react";
import { useServerTime } from "@/components/live/server-clock";

export function ClockFace({ match }: { match: Match }): ReactNode {
  return (
    <div className="flex items-baseline gap-x3">
      <span role="timer" aria-label="Match clock" className="text-4xl font-bold tabular-nums">
        {formatStopwatch(clockReading(match, useServerTime()))}
      </span>
      {match.status === "live" && !match.clockRunning && <span className="t5-bold text-fg-neutral-muted">Paused</span>}
    </div>
  );
}
