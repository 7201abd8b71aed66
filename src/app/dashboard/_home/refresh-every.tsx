"use client";

import { SECOND } from "@houselights/core/common/time";
import { useRouter } from "next/navigation";
import { useEffect } from "react";

/** For what changes with no event to announce it, such as a ticket turning red. */
export function RefreshEvery({ seconds }: { seconds: number }): null {
  const router = useRouter();
  useEffect(() => {
    const timer = setInterval(async () => {
      // Next answers a refresh that fails with a full page load, which would leave the browser's error page.
      const health = !document.hidden && (await fetch("/healthz").catch(() => undefined));
      if (health && health.ok) router.refresh();
    }, seconds * SECOND);
    return (): void => clearInterval(timer);
  }, [router, seconds]);
  return null;
}
