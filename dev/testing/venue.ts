import type { GuestRecord } from "@houselights/core/guests/schemas";
import type { ScreenChange } from "@houselights/core/screens/schemas";
import type { VenueDetails } from "@houselights/core/venues/schemas";
import { randomUUID } from "node:crypto";
import { createPairingCode } from "@/lib/screens/pairing";
import { changeScreen } from "@/lib/screens/screens";
import { createApiKey } from "@/lib/venues/api-keys";
import { setStaffPin } from "@/lib/venues/settings";
import type { StaffActor } from "@/lib/venues/staff-sessions";
import type { GuestSketch } from "../demo/cast";
import { addSketchedGuest } from "../demo/guests";
import { BRITAIN, openVenue, signUp } from "../open-venue";
import { type HttpClient, httpClient, pairWithCode, type TestScreen } from "./clients";

export const TEST_PIN = "4821";

export type Assignment = Omit<ScreenChange, "id">;

export interface TestVenue {
  owner: StaffActor;
  login: { email: string; password: string };
  /** The owner's session, as a Cookie header. */
  cookie: string;
  apiKey: string;
  /** The venue API. */
  api: HttpClient;
  newPairingCode: () => Promise<string>;
  pair: (assignment?: Assignment) => Promise<TestScreen>;
  addGuest: (sketch?: Partial<GuestSketch>) => Promise<GuestRecord>;
}

export async function createTestVenue(
  { url }: { url: string },
  details: Partial<VenueDetails> = {},
): Promise<TestVenue> {
  const login = { email: `${randomUUID().slice(0, 8)}@example.com`, password: "a test password" };
  const { account, cookie } = await signUp({ ...login, name: "Robin Hale" });
  const owner = await openVenue(account, { name: "Riverside Sports", ...BRITAIN, ...details });
  await setStaffPin(owner, { pin: TEST_PIN });
  const { key } = await createApiKey(owner, { name: "Booking system" });
  const newPairingCode = async (): Promise<string> => (await createPairingCode(owner)).code;

  return {
    owner,
    login,
    cookie,
    apiKey: key,
    api: httpClient(`${url}/api/v1`, key),
    newPairingCode,
    async pair(assignment): Promise<TestScreen> {
      const screen = await pairWithCode(url, await newPairingCode());
      if (assignment) await changeScreen(owner, { id: screen.id, ...assignment });
      return screen;
    },
    addGuest: (sketch) => addSketchedGuest(owner, { name: "Maya Thompson", ...sketch }),
  };
}
