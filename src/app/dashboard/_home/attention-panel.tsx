import { counted } from "@houselights/core/common/wording";
import { clsx } from "clsx";
import {
  ChefHat,
  ChevronRight,
  ConciergeBell,
  type LucideIcon,
  ReceiptText,
  TabletSmartphone,
  Timer,
} from "lucide-react";
import type { ReactNode } from "react";
import { Aside } from "@/components/ui/data-table";
import { Link } from "@/components/ui/link";
import { Panel } from "@/components/ui/panel";
import { Tag, type Tint, TINTS } from "@/components/ui/tag";
import type { Attention } from "@/lib/reports/attention";

interface Concern {
  icon: LucideIcon;
  tint: Tint;
  title: string;
  detail: string;
  href: string;
}

/** Most pressing first. */
function concernsIn(attention: Attention): Concern[] {
  const { waitingGuests, lateTickets, screenAlerts, matchesLeftRunning, unpaidOrders } = attention;
  const concerns: (Concern | false)[] = [
    waitingGuests > 0 && {
      icon: ConciergeBell,
      tint: "critical",
      title: `${counted(waitingGuests, "guest is", "guests are")} waiting for staff`,
      detail: "Approve or reject them at the front desk.",
      href: "/dashboard/desk",
    },
    lateTickets > 0 && {
      icon: ChefHat,
      tint: "critical",
      title: `${counted(lateTickets, "ticket is", "tickets are")} late`,
      detail: "Still open, and red on the kitchen display.",
      href: "/dashboard/till",
    },
    ...screenAlerts.map(({ name, message }): Concern => ({
      icon: TabletSmartphone,
      tint: "warning",
      title: name,
      detail: message,
      href: "/dashboard/screens",
    })),
    ...matchesLeftRunning.map(({ id, home, away }): Concern => ({
      icon: Timer,
      tint: "warning",
      title: `${home} v ${away} is still live`,
      detail: "It counts in the table only once it is finished.",
      href: `/dashboard/scoring/${id}`,
    })),
    unpaidOrders > 0 && {
      icon: ReceiptText,
      tint: "brand",
      title: `${counted(unpaidOrders, "order is", "orders are")} unpaid`,
      detail: "Take payment at the front desk, or cancel.",
      href: "/dashboard/desk",
    },
  ];
  return concerns.filter((concern) => concern !== false);
}

export function AttentionPanel({ attention }: { attention: Attention }): ReactNode {
  const concerns = concernsIn(attention);
  if (concerns.length === 0) {
    return (
      <Panel
        title="Needs attention"
        description="Nobody is waiting, nothing is late or unpaid, and no screen is in trouble."
        actions={<Tag tint="positive">All clear</Tag>}
      />
    );
  }
  return (
    <Panel flush title="Needs attention" count={concerns.length}>
      <ul>
        {concerns.map(({ icon: Icon, tint, title, detail, href }, index) => (
          <li key={index} className="border-t">
            <Link href={href} className="flex items-center gap-x3 px-x5 py-x3 -outline-offset-2 hover:bg-bg-layer-fill">
              <Icon className={clsx("size-9 shrink-0 rounded-r2_5 p-x2", TINTS[tint])} />
              <div className="min-w-0 grow">
                <b>{title}</b>
                <Aside>{detail}</Aside>
              </div>
              <ChevronRight className="size-4 shrink-0 text-fg-neutral-muted" />
            </Link>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
