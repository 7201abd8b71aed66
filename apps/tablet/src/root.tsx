import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useState } from "react";
import { CrashGuard } from "~/features/upkeep/crash-guard";
import { useIgnoredBackButton } from "~/features/upkeep/use-ignored-back-button";
import type { Platform } from "~/lib/platform";
import { createTablet, TabletContext } from "~/lib/tablet";
import { routes } from "~/routes";

void preventAutoHideAsync();

export function Root({ platform }: { platform: Platform }): ReactNode {
  const [tablet] = useState(() => createTablet(platform));
  useIgnoredBackButton();
  return (
    <TabletContext value={tablet}>
      <CrashGuard tablet={tablet}>
        <ExpoRoot context={routes} />
      </CrashGuard>
    </TabletContext>
  );
}
