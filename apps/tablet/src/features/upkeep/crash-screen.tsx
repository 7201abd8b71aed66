import { useKeepAwake } from "expo-keep-awake";
import { hide as hideSplash } from "expo-splash-screen";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { type ReactNode, useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Button } from "~/design/button";
import { Statement } from "~/design/statement";
import { Card, GROW, NARROW, Page } from "~/design/surfaces";
import { useAppFonts } from "~/design/use-app-fonts";
import { useTablet } from "~/lib/tablet";

/** The rest of the app is gone, or never started, so this does for itself what the shell would. */
export function CrashScreen(): ReactNode {
  const { updater } = useTablet().platform;
  const hasFonts = useAppFonts();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEffect(() => void hideSplash(), []);

  if (!hasFonts) return null;
  return (
    <SafeAreaProvider>
      <Page style={NARROW}>
        <Card buttons={<Button label="Restart now" style={GROW} onPress={updater.restart} />}>
          <Statement
            icon={RefreshCw}
            tint="brand"
            title="Back in a moment"
            detail="This screen ran into a problem and will restart by itself. If you need help now, please ask a member of staff."
          />
        </Card>
      </Page>
    </SafeAreaProvider>
  );
}
