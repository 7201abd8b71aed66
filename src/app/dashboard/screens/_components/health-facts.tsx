import { counted } from "@houselights/core/common/wording";
import type { ScreenHealth } from "@houselights/core/diagnostics/health";
import type { Screen } from "@houselights/core/screens/schemas";
import { formatDateTime, type Region } from "@houselights/core/venues/formats";
import type { ReactNode } from "react";
import { Facts } from "@/components/ui/facts";
import { Tag } from "@/components/ui/tag";

const LOW_BATTERY_PERCENT = 20;

const UNREPORTED = <span className="t4-regular text-fg-neutral-muted">Not reported</span>;

const UPDATE_TAGS: Record<ScreenHealth["updates"], ReactNode> = {
  current: null,
  off: <Tag>Takes no updates</Tag>,
  waiting: <Tag tint="brand">Update waiting</Tag>,
  failing: <Tag tint="warning">Can’t get updates</Tag>,
};

function Tagged({ tag, children }: { tag: ReactNode; children: ReactNode }): ReactNode {
  return (
    <span className="flex flex-wrap items-center gap-x2">
      <span className="min-w-0">{children}</span>
      {tag && <span className="-my-1 flex">{tag}</span>}
    </span>
  );
}

function Battery({ percent, pluggedIn }: NonNullable<ScreenHealth["battery"]>): ReactNode {
  if (pluggedIn) return `${percent}%, ${percent < 100 ? "charging" : "plugged in"}`;
  const tint = percent <= LOW_BATTERY_PERCENT ? "critical" : "warning";
  return <Tagged tag={<Tag tint={tint}>Unplugged</Tag>}>{percent}%</Tagged>;
}

export function HealthFacts({ screen, region }: { screen: Screen; region: Region }): ReactNode {
  const { online, lastSeenAt, health } = screen;
  const queued = health?.queuedTaps ? <Tag tint="warning">{counted(health.queuedTaps, "bump")} queued</Tag> : null;
  return (
    <Facts
      facts={{
        "Last seen": <Tagged tag={queued}>{online ? "Now" : formatDateTime(lastSeenAt, region)}</Tagged>,
        Battery: health?.battery ? <Battery {...health.battery} /> : UNREPORTED,
        Tablet: health ? `${health.model}, ${health.os}` : UNREPORTED,
        App: health ? (
          <Tagged tag={UPDATE_TAGS[health.updates]}>
            {health.appVersion}
            {health.updatePublishedAt && `, update of ${formatDateTime(health.updatePublishedAt, region)}`}
          </Tagged>
        ) : (
          UNREPORTED
        ),
      }}
    />
  );
}
