import { counted } from "@houselights/core/common/wording";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Unplug from "lucide-react-native/icons/unplug";
import { type ReactNode, useEffect, useState } from "react";
import { useStore } from "zustand";
import { Button } from "~/design/button";
import { Statement } from "~/design/statement";
import { Card, GROW } from "~/design/surfaces";
import { Tag } from "~/design/tag";
import { flushTaps, kitchenStatusOf } from "~/features/kitchen/kitchen-status";
import { useConfig, useIsOffline, useTablet } from "~/lib/tablet";

export function UnpairScreen(): ReactNode {
  const tablet = useTablet();
  const { venueName } = useConfig();
  const isOffline = useIsOffline();
  const queuedTaps = useStore(kitchenStatusOf(tablet), (status) => status.queuedTaps);
  const [busy, setBusy] = useState(false);

  // The queue gets its chance now, so that the warning counts only what would really be lost.
  useEffect(() => void flushTaps(tablet), [tablet]);

  async function unpair(): Promise<void> {
    setBusy(true);
    await flushTaps(tablet);
    await tablet.device.api("delete", "/pair");
    await tablet.device.wipe();
  }

  return (
    <Card buttons={<Button look="danger" label="Unpair now" busy={busy} onPress={unpair} style={GROW} />}>
      <Statement
        icon={Unplug}
        tint="critical"
        title="Unpair this screen?"
        detail={`This tablet will forget ${venueName}. To use it again, you will need a new code from the dashboard.`}
      />
      {queuedTaps > 0 && (
        <Tag
          tint="critical"
          icon={TriangleAlert}
          label={`${counted(queuedTaps, "bump")} couldn't be sent and would be lost.`}
        />
      )}
      {isOffline && (
        <Tag
          tint="warning"
          icon={TriangleAlert}
          label="The server can't be reached, so unpair this screen in the dashboard too."
        />
      )}
    </Card>
  );
}
