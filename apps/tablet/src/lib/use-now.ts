import { SECOND } from "@houselights/core/common/time";
import { useEffect, useState } from "react";
import { useTablet } from "./tablet";

/** The server's time, kept in state: React Compiler would freeze a clock that is read during render. */
export function useNow(every: number = SECOND): number {
  const { clock } = useTablet().device;
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), every);
    return (): void => clearInterval(timer);
  }, [clock, every]);
  return now;
}
