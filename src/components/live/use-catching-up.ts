import { SECOND } from "@houselights/core/common/time";
import { useEffect, useState } from "react";
import { announceChange } from "./live-topics";

const CATCH_UP_INTERVAL = 20 * SECOND;
const OUTAGE_INTERVAL = 3 * SECOND;

/**
 * Reads the page again now and then: a message between servers can be lost, and a ticket turns red without one.
 * Says whether the server can be read. It can't while its database is down, though its socket stays open.
 */
export function useCatchingUp(): boolean {
  const [isHealthy, setHealthy] = useState(true);
  useEffect(() => {
    async function catchUp(): Promise<void> {
      if (document.hidden) return;
      const health = await fetch("/healthz").catch(() => undefined);
      setHealthy(Boolean(health?.ok));
      if (health?.ok) announceChange();
    }
    const timer = setInterval(catchUp, isHealthy ? CATCH_UP_INTERVAL : OUTAGE_INTERVAL);
    return (): void => clearInterval(timer);
  }, [isHealthy]);
  return isHealthy;
}
