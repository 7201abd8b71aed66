import { act, fireEvent, screen } from "@testing-library/react-native";
import { hashSync } from "bcryptjs";
import { launch } from "./launch";

const MAYA = { id: "maya", displayName: "Maya T." };
const PACK = { id: "pack", type: "pass", label: "10-visit pack", validTo: "2030-08-31T12:00:00Z", visitsLeft: 9 };
const PRODUCT = {
  id: "0b8f6a52-6d1e-4c7a-9f3b-2a5c8d9e1f40",
  name: "Day pass",
  visits: 1,
  validDays: 1,
  priceMinor: 1250,
};
const REFERRAL = { id: "referral", status: "pending_staff", reason: "no_visits", createdAt: new Date().toISOString() };

const press = async (name, role = "button") => {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
};
const scan = (data) => act(async () => void screen.UNSAFE_getByType("CameraView").props.onBarcodeScanned({ data }));

test("a scan leads through the family and the choice of pass to a result, and on to the terms", async () => {
  await launch({
    paired: { role: "kiosk" },
    replies: {
      "post /lookup": { items: [MAYA, { id: "omar", displayName: "Omar H." }] },
      "post /checkins": ({ entitlementId }) =>
        entitlementId ? { checkIn: { status: "done" }, entitlement: PACK, needsTerms: true } : { choices: [PACK] },
    },
  });

  await scan("CARD");
  await press("Maya T.");
  await press(/10-visit pack/);
  expect(await screen.findByText("9 visits left · Valid until 31 Aug 2030")).toBeVisible();

  await press("Read our terms");
  expect(await screen.findByText("Be kind.")).toBeVisible();
});

test("a walk-in goes from no match through Register and Buy to their order number and code", async () => {
  await launch({
    paired: { role: "kiosk" },
    replies: {
      "post /lookup": { items: [] },
      "get /products": { items: [PRODUCT] },
      "post /guests": { ...MAYA, qrCode: "CARD", memberNumber: "48210377" },
      "post /orders": { number: 17, productName: PRODUCT.name, friends: [], totalMinor: 1250 },
    },
  });

  await press("Phone", "tab");
  expect(screen.getByLabelText("Your phone number")).toHaveProp("keyboardType", "phone-pad");
  fireEvent.changeText(screen.getByLabelText("Your phone number"), "07700900123");
  await press("Check in");
  await press("New here?");
  expect(await screen.findByLabelText("Phone")).toHaveDisplayValue("07700 900123");
  fireEvent.changeText(screen.getByLabelText("Full name"), "Maya Thompson");
  await press("I accept the terms", "checkbox");
  await press("Submit");
  await press("Confirm");

  for (const text of ["Pay at the counter", "17", "48210377"]) expect(await screen.findByText(text)).toBeVisible();
});

test("the PIN opens every part of Settings, and approving the guest on screen closes it", async () => {
  await launch({
    paired: { role: "kiosk", staffPinHash: hashSync("4821", 4) },
    replies: {
      "post /lookup": { items: [MAYA] },
      "post /checkins": { checkIn: REFERRAL },
      "get /checkins?status=pending_staff": { items: [{ ...MAYA, ...REFERRAL }] },
      "post /checkins/referral/decision": { checkIn: { ...REFERRAL, status: "approved" } },
    },
  });
  await scan("CARD");
  expect(await screen.findByText("Waiting for staff")).toBeVisible();

  fireEvent(screen.getByLabelText("Staff settings"), "longPress");
  for (const key of [..."4821", "Unlock"]) await press(key);
  for (const [section, text] of [
    ["This screen", "https://venue.example"],
    ["Unpair", "Unpair this screen?"],
    ["Approvals", "No visits left"],
  ]) {
    await press(section, "tab");
    expect(await screen.findByText(text)).toBeVisible();
  }
  await press("Approve");

  expect(await screen.findByText("Checked in")).toBeVisible();
  expect(screen.queryByText("Settings")).toBeNull();
});
