import { may, type Permission, type StaffRole } from "@houselights/core/venues/permissions";
import {
  ArrowDownUp,
  BookOpenText,
  CalendarDays,
  ChartColumn,
  ChefHat,
  ConciergeBell,
  History,
  House,
  IdCard,
  type LucideIcon,
  ReceiptText,
  ScrollText,
  Settings,
  Store,
  TabletSmartphone,
  Ticket,
  Timer,
  Trophy,
  Users,
} from "lucide-react";

export interface Destination {
  href: string;
  label: string;
  icon: LucideIcon;
  permission: Permission;
  /** Daily pages have none, and come first. */
  group?: string;
}

/** The sidebar, the breadcrumb and the Ctrl-K palette are all drawn from this. */
const DESTINATIONS: Destination[] = [
  { href: "/dashboard", label: "Home", icon: House, permission: "reports.view" },
  { href: "/dashboard/desk", label: "Front desk", icon: ConciergeBell, permission: "desk.operate" },
  { href: "/dashboard/till", label: "Till", icon: Store, permission: "till.operate" },
  { href: "/dashboard/scoring", label: "Scoring", icon: Timer, permission: "matches.score" },
  { href: "/dashboard/guests", label: "Guests", icon: Users, permission: "guests.manage" },
  { href: "/dashboard/screens", label: "Screens", icon: TabletSmartphone, permission: "screens.manage" },
  ...inGroup("Front door", [
    { href: "/dashboard/bookings", label: "Bookings", icon: CalendarDays, permission: "desk.operate" },
    { href: "/dashboard/checkins", label: "Check-in log", icon: History, permission: "desk.operate" },
    { href: "/dashboard/orders", label: "Orders", icon: ReceiptText, permission: "desk.operate" },
    { href: "/dashboard/products", label: "Products", icon: Ticket, permission: "products.manage" },
    { href: "/dashboard/terms", label: "Terms", icon: ScrollText, permission: "venue.manage" },
  ]),
  ...inGroup("Kitchen", [
    { href: "/dashboard/menu", label: "Menu", icon: BookOpenText, permission: "kitchen.manage" },
    { href: "/dashboard/stations", label: "Stations", icon: ChefHat, permission: "kitchen.manage" },
  ]),
  ...inGroup("Venue", [
    { href: "/dashboard/leagues", label: "Leagues", icon: Trophy, permission: "leagues.manage" },
    { href: "/dashboard/reports", label: "Reports", icon: ChartColumn, permission: "reports.view" },
    { href: "/dashboard/data", label: "Import and export", icon: ArrowDownUp, permission: "data.transfer" },
    { href: "/dashboard/staff", label: "Staff", icon: IdCard, permission: "staff.manage" },
    { href: "/dashboard/settings", label: "Settings", icon: Settings, permission: "venue.manage" },
  ]),
];

function inGroup(group: string, destinations: Destination[]): Destination[] {
  return destinations.map((destination) => ({ ...destination, group }));
}

export function destinationsFor(role: StaffRole): Destination[] {
  return DESTINATIONS.filter(({ permission }) => may(role, permission));
}

/** The destination that a page is, or is under. */
export function destinationAt(pathname: string): Destination | undefined {
  const section = pathname.split("/", 3).join("/");
  return DESTINATIONS.find(({ href }) => href === section);
}
