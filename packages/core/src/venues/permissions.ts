export const STAFF_ROLES = ["owner", "manager", "front_desk", "scorer"] as const;
export const SCREEN_ROLES = ["unassigned", "kiosk", "kitchen", "scoreboard"] as const;

export type StaffRole = (typeof STAFF_ROLES)[number];
export type ScreenRole = (typeof SCREEN_ROLES)[number];
export type Role = StaffRole | ScreenRole | "api_key";

export const STAFF_ROLE_NAMES: Record<StaffRole, string> = {
  owner: "Owner",
  manager: "Manager",
  front_desk: "Front desk",
  scorer: "Scorer",
};

export const SCREEN_ROLE_NAMES: Record<ScreenRole, string> = {
  unassigned: "No role yet",
  kiosk: "Check-in kiosk",
  kitchen: "Kitchen display",
  scoreboard: "Scoreboard",
};

const MANAGERS = ["owner", "manager"] as const;
const DESK = [...MANAGERS, "front_desk"] as const;

/** Who may do what. Every page, action, route, socket event and menu entry names one of these. */
const PERMISSIONS = {
  "dashboard.open": STAFF_ROLES,
  "venue.manage": MANAGERS,
  "staff.manage": MANAGERS,
  "reports.view": MANAGERS,
  "screens.manage": [...MANAGERS, "api_key"],
  "guests.manage": [...DESK, "api_key"],
  "guests.erase": [...MANAGERS, "api_key"],
  "data.transfer": [...MANAGERS, "api_key"],
  "desk.operate": [...DESK, "api_key"],
  "products.manage": [...MANAGERS, "api_key"],
  "till.operate": [...DESK, "api_key"],
  "kitchen.manage": [...MANAGERS, "api_key"],
  "leagues.manage": [...MANAGERS, "api_key"],
  "matches.score": [...MANAGERS, "scorer", "api_key"],

  "screen.self": SCREEN_ROLES,
  "screen.approvals": ["kiosk", "kitchen", "scoreboard"],
  "screen.kiosk": ["kiosk"],
  "screen.kitchen": ["kitchen"],
  "screen.scoreboard": ["scoreboard"],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSIONS;

export function may(role: Role, permission: Permission): boolean {
  const allowed: readonly Role[] = PERMISSIONS[permission];
  return allowed.includes(role);
}
