import { formatDay, formatTime } from "@houselights/core/venues/formats";
import type { ReactNode } from "react";
import { View } from "react-native";
import { VenueLogo } from "~/features/venue/venue-banner";
import { useConfig } from "~/lib/tablet";
import { layout } from "../stage/layout";
import { Lettering } from "../stage/lettering";
import { ReconnectingBadge } from "../stage/masthead";
import { GAP, useCanvas } from "../stage/use-canvas";

/** For a scoreboard with nothing to show. */
export function Standby({ now }: { now: number }): ReactNode {
  const { unit, width } = useCanvas();
  const { venueName, region } = useConfig();
  return (
    <View style={[layout.fill, layout.centre, { gap: GAP * unit }]}>
      <VenueLogo height={18 * unit} />
      <Lettering role="heading" size={6} within={{ width, height: 15 }} centred>
        {venueName}
      </Lettering>
      <Lettering size={26} within={{ width, height: 32 }} tabular>
        {formatTime(now, region)}
      </Lettering>
      <Lettering size={5} weight="medium" ink="neutralSubtle">
        {formatDay(now, region)}
      </Lettering>
      <ReconnectingBadge now={now} />
    </View>
  );
}
