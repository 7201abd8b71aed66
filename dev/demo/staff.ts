import { inviteStaff } from "@/lib/staff/invitations";
import { hire } from "../open-venue";
import type { Demo } from "./context";

const PASSWORD = "northgate-demo";

/** With the owner in dev/logins.json, that is one login for each role. */
const TEAM = [
  { role: "manager", name: "Priya Nair", email: "manager@northgate.example" },
  { role: "front_desk", name: "Callum Boyd", email: "desk@northgate.example" },
  { role: "scorer", name: "Jo Mensah", email: "scorer@northgate.example" },
] as const;

export async function seedStaff({ owner }: Demo): Promise<void> {
  for (const { role, ...person } of TEAM) await hire(owner, role, { ...person, password: PASSWORD });
  await inviteStaff(owner, { name: "Tess Lindqvist", role: "front_desk" });
}
