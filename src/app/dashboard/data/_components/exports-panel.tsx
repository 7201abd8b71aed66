import { Download, History, ReceiptText, Trophy, Users } from "lucide-react";
import type { ReactNode } from "react";
import { buttonStyles } from "@/components/ui/button";
import { Aside } from "@/components/ui/data-table";
import { Panel } from "@/components/ui/panel";

const EXPORTS = [
  {
    name: "guests",
    icon: Users,
    label: "Guests",
    holds: "Contact details, memberships and passes. It can be imported again.",
  },
  { name: "check-ins", icon: History, label: "Check-ins", holds: "Every arrival, with its result and who decided it." },
  { name: "orders", icon: ReceiptText, label: "Orders", holds: "Visits and packs ordered at the kiosk or the desk." },
  { name: "tables", icon: Trophy, label: "League tables", holds: "Each league's table as it stands now." },
];

export function ExportsPanel(): ReactNode {
  return (
    <Panel flush title="Export" description="CSV files that open in any spreadsheet. Times are the venue's own.">
      <ul>
        {EXPORTS.map(({ name, icon: Icon, label, holds }) => (
          <li key={name} className="flex items-center gap-x3 border-t px-x5 py-x3">
            <div className="grid size-10 shrink-0 place-items-center rounded-r2_5 bg-bg-neutral-weak text-fg-neutral-muted max-sm:hidden">
              <Icon className="size-5" />
            </div>
            <div className="min-w-0 grow">
              <div className="font-bold">{label}</div>
              <Aside>{holds}</Aside>
            </div>
            <a
              href={`/dashboard/data/export/${name}`}
              aria-label={`Download ${label.toLowerCase()}`}
              className={buttonStyles({ size: "small" })}
            >
              <Download /> Download
            </a>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
