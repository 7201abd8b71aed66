import TabletSmartphone from "lucide-react-native/icons/tablet-smartphone";
import type { ReactNode } from "react";
import { Statement } from "~/design/statement";
import { Card, Page } from "~/design/surfaces";
import { Tag } from "~/design/tag";
import { VenueBanner } from "~/features/venue/venue-banner";
import { useConfig, useIsOffline } from "~/lib/tablet";

export function WaitingScreen(): ReactNode {
  const { name } = useConfig();
  const isOffline = useIsOffline();
  return (
    <Page>
      <VenueBanner />
      <Card>
        <Statement
          icon={TabletSmartphone}
          tint="brand"
          title="Choose a role in the dashboard"
          detail={`This tablet is paired as “${name}”.`}
        >
          <Tag tint={isOffline ? "warning" : "positive"} label={isOffline ? "Reconnecting" : "Connected"} />
        </Statement>
      </Card>
    </Page>
  );
}
