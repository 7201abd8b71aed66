import type { NewEntitlement } from "@houselights/core/guests/entitlement-schemas";
import type { NewGuest } from "@houselights/core/guests/schemas";
import { daysFromToday } from "./context";

export type Holding = Omit<NewEntitlement, "guestId">;

export interface GuestSketch extends NewGuest {
  holds?: Holding[];
}

export function membership(change: Partial<Holding> = {}): Holding {
  return {
    type: "membership",
    label: "Annual membership",
    validFrom: daysFromToday(-120),
    validTo: daysFromToday(244),
    ...change,
  };
}

export function pack(visitsLeft: number, change: Partial<Holding> = {}): Holding {
  return membership({ type: "pass", label: "10-visit pack", visitsLeft, ...change });
}

export function lapsedMembership(): Holding {
  return membership({ validFrom: daysFromToday(-377), validTo: daysFromToday(-12) });
}

/** A guest for every outcome at the kiosk. The tour in dev/README.md names them. */
export function cast(): GuestSketch[] {
  const okafors = { email: "okafors@example.com", phone: "07700 900108" };
  const sketches: GuestSketch[] = [
    { name: "Maya Thompson", email: "maya@example.com", phone: "07700 900101", holds: [pack(10)] },
    { name: "Daniel Kowalski", email: "daniel@example.com", phone: "07700 900102", holds: [membership()] },
    {
      name: "Sofia Marchetti",
      email: "sofia@example.com",
      holds: [membership(), pack(3, { label: "Climbing 5-visit pack" })],
    },
    { name: "Ewan Fraser", email: "ewan@example.com", holds: [lapsedMembership()] },
    { name: "Hannah Whitlock", email: "hannah@example.com", holds: [membership({ status: "suspended" })] },
    { name: "Omar Haddad", email: "omar@example.com", holds: [pack(0)] },
    { name: "Grace Adeyemi", email: "grace@example.com", holds: [membership({ validFrom: daysFromToday(14) })] },
    { name: "Leo Brandt", email: "leo@example.com" },
    { name: "Chidi Okafor", ...okafors, holds: [membership({ label: "Family membership" })] },
    { name: "Amara Okafor", ...okafors, holds: [membership({ label: "Family membership" })] },
    { name: "Zara Okafor", ...okafors, holds: [pack(6, { label: "Junior 10-visit pack" })] },
    {
      name: "김서연",
      email: "seoyeon@example.com",
      phone: "+82 10 5550 0112",
      holds: [
        pack(1, { type: "booking", label: "Open climbing", validFrom: daysFromToday(0), validTo: daysFromToday(0) }),
      ],
    },
  ];
  return sketches.map((sketch, index) => ({ ...sketch, memberNumber: String(1001 + index) }));
}
