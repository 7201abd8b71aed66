export const MANAGERS = ["owner", "manager"];
export const DESK = [...MANAGERS, "front_desk"];
export const SCORERS = [...MANAGERS, "scorer"];
export const STAFF = [...DESK, "scorer"];
export const SIGNED_IN = [...STAFF, "removed_staff"];

export const KIOSK = ["kiosk"];
export const ASSIGNED_SCREENS = [...KIOSK, "kitchen", "scoreboard"];
export const SCREENS = [...ASSIGNED_SCREENS, "unassigned"];

export const API_KEY = ["api_key"];

export const ANYONE = [...SIGNED_IN, ...SCREENS, ...API_KEY, "nobody", "signed_out", "unpaired_screen", "revoked_key"];

/** A credential of the right kind in the wrong role is forbidden. Any other is unknown. */
export function refusalOf(caller, { allowed, wrongRole, exceptions }) {
  const kind = [STAFF, SCREENS].find((members) => members.includes(caller)) ?? [];
  return exceptions?.[caller] ?? (kind.some((member) => allowed.includes(member)) ? wrongRole : 401);
}
