"use client";

import { SECOND } from "@houselights/core/common/time";
import { CloudAlert } from "lucide-react";
import { useRouter } from "next/navigation";
import { type ReactNode, startTransition, useCallback, useEffect } from "react";
import { Button } from "@/components/ui/button";
import { EmptyHint } from "@/components/ui/empty-hint";

export default function DashboardError({ reset }: { reset: () => void }): ReactNode {
  const router = useRouter();
  const retry = useCallback(() => {
    startTransition(() => {
      router.refresh();
      reset();
    });
  }, [router, reset]);

  // A desk's screen is often left open, and should come back with nobody there.
  useEffect(() => {
    const timer = setInterval(async () => {
      const health = await fetch("/healthz").catch(() => undefined);
      if (health?.ok) retry();
    }, 5 * SECOND);
    return (): void => clearInterval(timer);
  }, [retry]);

  return (
    <EmptyHint
      icon={CloudAlert}
      level="h1"
      title="This page didn't load"
      hint="Nothing has been lost. It will try again by itself."
    >
      <Button onClick={retry}>Try again</Button>
    </EmptyHint>
  );
}
