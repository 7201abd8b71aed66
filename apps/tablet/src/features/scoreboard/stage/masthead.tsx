import { formatTime } from "@houselights/core/venues/formats";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { dark } from "~/design/theme";
import { VenueLogo } from "~/features/venue/venue-banner";
import { useConfig, useTablet } from "~/lib/tablet";
import { isStale } from "../feed/running-order";
import { scoresOf } from "../scoreboard-status";
import { Dial } from "./graphics";
import { layout } from "./layout";
import { Lettering } from "./lettering";
import { GAP, MASTHEAD_HEIGHT, useCanvas } from "./use-canvas";
import { type Turn, TURN_SECONDS } from "./use-turn";

export function ReconnectingBadge({ now }: { now: number }): ReactNode {
  const tablet = useTablet();
  const { unit } = useCanvas();
  const savedAt = useStore(scoresOf(tablet), (scores) => scores.savedAt);
  if (!useStore(tablet.device.link.store, (link) => isStale(link, savedAt, now))) return null;
  const shape = { gap: unit, paddingVertical: unit, paddingHorizontal: 1.6 * unit, borderRadius: 1.2 * unit };
  return (
    <View role="alert" style={[layout.row, shape, { backgroundColor: dark.bg.warningSolid }]}>
      <WifiOff size={3 * unit} color={dark.fg.neutralInverted} />
      <Lettering size={2.8} ink="neutralInverted">
        Reconnecting
      </Lettering>
    </View>
  );
}

function ProgressMark({ index, count, seconds }: Turn): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Panel ${index + 1} of ${count}`}
      aria-valuemin={0}
      aria-valuemax={TURN_SECONDS}
      aria-valuenow={seconds}
    >
      <Dial size={4.6} colour={dark.fg.brand} filled={(seconds + 1) / TURN_SECONDS} />
    </View>
  );
}

interface MastheadProps {
  title: string;
  subtitle: string;
  turn: Turn;
  now: number;
}

export function Masthead({ title, subtitle, turn, now }: MastheadProps): ReactNode {
  const { unit, isPortrait } = useCanvas();
  const { region } = useConfig();
  return (
    <View style={[layout.row, { height: MASTHEAD_HEIGHT * unit, gap: GAP * unit }]}>
      <VenueLogo height={(isPortrait ? 5 : 7) * unit} />
      <View style={[layout.fill, !isPortrait && { flexDirection: "row", alignItems: "baseline", gap: 2.5 * unit }]}>
        <Lettering role="heading" size={isPortrait ? 5 : 7} style={{ flexShrink: 0 }}>
          {title}
        </Lettering>
        <Lettering size={isPortrait ? 2.8 : 4.4} weight="medium" ink="neutralSubtle" style={{ flexShrink: 1 }}>
          {subtitle}
        </Lettering>
      </View>
      <ReconnectingBadge now={now} />
      {turn.count > 1 && <ProgressMark {...turn} />}
      <Lettering size={4.4} ink="neutralMuted" tabular>
        {formatTime(now, region)}
      </Lettering>
    </View>
  );
}
