import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ReactNode, useState } from "react";
import type { Platform } from "~/lib/platform";
import { createTablet, TabletContext } from "~/lib/tablet";
import { routes } from "~/routes";

void preventAutoHideAsync();

export function Root({ platform }: { platform: Platform }): ReactNode {
  const [tablet] = useState(() => createTablet(platform));
  return (
    <TabletContext value={tablet}>
      <ExpoRoot context={routes} />
    </TabletContext>
  );
}
