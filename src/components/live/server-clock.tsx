"use client";

import { formatStopwatch, SECOND } from "@houselights/core/common/time";
import { createContext, type ReactNode, use, useEffect, useState } from "react";

const ServerTime = createContext(0);

/** Ticks on from the server's time, so that a desk computer's wrong clock changes no countdown. */
export function ServerClock({ serverTime, children }: { serverTime: number; children: ReactNode }): ReactNode {
  const [ticked, setTicked] = useState(serverTime);
  useEffect(() => {
    const offset = serverTime - Date.now();
    const timer = setInterval(() => setTicked(Date.now() + offset), SECOND);
    return (): void => clearInterval(timer);
  }, [serverTime]);
  return <ServerTime value={Math.max(ticked, serverTime)}>{children}</ServerTime>;
}

/** The server's time in milliseconds. The caller renders again each second. */
export function useServerTime(): number {
  return use(ServerTime);
}

export function TimeLeft({ until }: { until: string | Date }): ReactNode {
  return <span className="tabular-nums">{formatStopwatch(new Date(until).getTime() - useServerTime())}</span>;
}
