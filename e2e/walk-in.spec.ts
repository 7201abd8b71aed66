import { SECOND } from "@houselights/core/common/time";
import { DAY_PASS, FIVE_PACK } from "@dev/demo/products";
import { startFakeServer } from "@dev/fake-server";
import { expect, openPage, test, typePairingCode } from "./support/fixtures";
import { acceptAndSubmit, fillRegistration, heading, lookUp, press } from "./support/kiosk";

const NOOR = { "Full name": "Noor Rahman", Email: "noor@example.com" };

async function addFriend(kiosk) {
  await press(kiosk, "Add a friend");
  await fillRegistration(kiosk, { "Friend 1: name": "Ivy Larsen", "Friend 1: email or phone": "07700 900555" });
}

test("Submit stays disabled until the terms are ticked, and a visit with a friend is an unpaid order of twice the price", async ({
  venue,
  pairTablet,
}) => {
  await venue.api.post("/products", DAY_PASS);
  const kiosk = await pairTablet({ role: "kiosk" });

  await press(kiosk, "New here?");
  await fillRegistration(kiosk, { ...NOOR, Phone: "+33612345678", "Date of birth": "31021990" });
  await expect(kiosk.getByLabel("Phone")).toHaveValue("+33 6 12 34 56 78");
  await expect(kiosk.getByRole("button", { name: "Submit" })).toBeDisabled();
  await acceptAndSubmit(kiosk);
  await expect(kiosk.getByRole("alert")).toContainText("date");
  await fillRegistration(kiosk, { "Date of birth": "03021990" });
  await press(kiosk, "Submit");

  await addFriend(kiosk);
  await expect(kiosk.getByText("£25.00")).toBeVisible();
  await press(kiosk, "Confirm");

  await expect(heading(kiosk, "Pay at the counter")).toBeVisible();
  const [guest] = (await venue.api.get("/guests")).body.items;
  expect(guest).toMatchObject({ phone: "+33612345678", dateOfBirth: "1990-02-03", termsVersion: 1 });
  await expect(kiosk.getByText(guest.memberNumber)).toBeVisible();
  await expect(kiosk.getByRole("img", { name: "Your QR code" })).toBeVisible();
  expect((await venue.api.get("/orders")).body.items).toMatchObject([
    { number: 1, status: "unpaid", totalMinor: 2 * DAY_PASS.priceMinor },
  ]);
});

test("a walk-in buys a pack with a friend and pays at the desk, and the friend comes back and is offered the terms", async ({
  venue,
  pairTablet,
  dashboard,
  server,
}) => {
  await venue.api.post("/products", DAY_PASS);
  await venue.api.post("/products", FIVE_PACK);
  await openPage(dashboard, "/dashboard/desk");
  const kiosk = await pairTablet({ role: "kiosk" });

  await lookUp(kiosk, "Email", NOOR.Email);
  await expect(heading(kiosk, "No match")).toBeVisible();
  await press(kiosk, "New here?");
  await expect(kiosk.getByLabel("Email")).toHaveValue(NOOR.Email);
  await fillRegistration(kiosk, NOOR);
  await acceptAndSubmit(kiosk);
  await kiosk.getByRole("radio", { name: "5-visit pack" }).click();
  await addFriend(kiosk);
  await press(kiosk, "Confirm");
  await press(kiosk, "Done");

  await expect(dashboard.getByText("With Ivy Larsen")).toBeVisible();
  await press(dashboard, "Mark paid");
  await press(dashboard.getByRole("dialog", { name: "Take £110.00 for order 1" }), "Paid");
  for (const name of ["Noor Rahman", "Ivy Larsen"])
    await expect(dashboard.getByRole("table", { name: "Arrivals" })).toContainText(name);

  server.clock.advance(3600 * SECOND);
  await lookUp(kiosk, "Phone", "+447700900555");
  await expect(kiosk.getByText("3 visits left")).toBeVisible();
  await press(kiosk, "Read our terms");
  await kiosk.getByRole("checkbox").click();
  await press(kiosk, "Accept");
  await expect(heading(kiosk, "Checked in")).toBeVisible();
  expect((await venue.api.get("/guests?q=ivy")).body.items).toMatchObject([{ termsVersion: 1 }]);
});

test("when replies are lost the forms stay filled, and retrying makes one guest and one order", async ({
  venue,
  pairTablet,
}) => {
  await venue.api.post("/products", DAY_PASS);
  const kiosk = await pairTablet({ role: "kiosk" });
  async function sendTwice(send, listPath) {
    kiosk.network.set("drop-replies");
    await send();
    await expect(kiosk.getByText("That didn't go through")).toBeVisible();
    expect((await venue.api.get(listPath)).body.items).toHaveLength(1);
    kiosk.network.set("open");
    await press(kiosk, "Try again");
  }

  await press(kiosk, "New here?");
  await fillRegistration(kiosk, NOOR);
  await sendTwice(() => acceptAndSubmit(kiosk), "/guests");
  await addFriend(kiosk);
  await sendTwice(() => press(kiosk, "Confirm"), "/orders");

  await expect(kiosk.getByRole("img", { name: "Your QR code" })).toBeVisible();
  expect((await venue.api.get("/guests")).body.items).toHaveLength(1);
  expect((await venue.api.get("/orders")).body.items).toHaveLength(1);
});

test("with nothing on sale, a new guest gets their code, time to photograph it, and the way to the desk", async ({
  pairTablet,
}) => {
  const kiosk = await pairTablet({ role: "kiosk" }, { time: new Date() });
  await press(kiosk, "New here?");
  await fillRegistration(kiosk, NOOR);
  await acceptAndSubmit(kiosk);

  await expect(heading(kiosk, "Please see the front desk")).toBeVisible();
  await kiosk.clock.fastForward(30 * SECOND);
  await expect(heading(kiosk, "Your code")).toBeVisible();
  await kiosk.clock.fastForward(30 * SECOND);
  await expect(heading(kiosk, "Your code")).toBeHidden();
});

test("against the fake server, a delay past 10 s sends the guest to the desk, and a 401 mid-form returns to Pairing", async ({
  openTablet,
}) => {
  const fake = await startFakeServer();
  const kiosk = await openTablet({ serverPort: fake.port, time: new Date() });
  await typePairingCode(kiosk, fake.screens.newPairingCode("kiosk"));
  await expect(heading(kiosk, "Scan your code")).toBeVisible();

  fake.setFaults({ delay: 60 * SECOND });
  await lookUp(kiosk, "Email", NOOR.Email);
  await expect(heading(kiosk, "One moment")).toBeVisible();
  await kiosk.clock.fastForward(10 * SECOND);
  await expect(heading(kiosk, "Please see the front desk")).toBeVisible();

  fake.setFaults({});
  await press(kiosk, "Done");
  await press(kiosk, "New here?");
  await fillRegistration(kiosk, NOOR);
  await kiosk.getByRole("checkbox").click();
  await kiosk.route("**/guests", (route) => {
    fake.setFaults({ unauthorised: true });
    return route.continue();
  });
  await press(kiosk, "Submit");
  await expect(heading(kiosk, "Pair this screen")).toBeVisible();
  await fake.close();
});

test("a guest who is waiting for staff buys a visit, and paying at the till lets them in", async ({
  venue,
  pairTablet,
  dashboard,
}) => {
  await venue.api.post("/products", DAY_PASS);
  await venue.addGuest({ memberNumber: "1008" });
  const kiosk = await pairTablet({ role: "kiosk" });

  await lookUp(kiosk, "Member number", "1008");
  await press(kiosk, "Buy a visit");
  await press(kiosk, "Confirm");
  await expect(heading(kiosk, "Pay at the counter")).toBeVisible();
  await expect(heading(kiosk, "Your code")).toBeHidden();

  await openPage(dashboard, "/dashboard/till");
  await press(dashboard, "Mark paid");
  await press(dashboard.getByRole("dialog"), "Paid");
  await expect(dashboard.getByText("Order 1 paid")).toBeVisible();
  expect((await venue.api.get("/checkins")).body.items).toMatchObject([{ status: "approved" }]);
});

test("a form that was walked away from is blank and unticked for the next guest", async ({ pairTablet }) => {
  const kiosk = await pairTablet({ role: "kiosk" }, { time: new Date() });
  await press(kiosk, "New here?");
  await fillRegistration(kiosk, NOOR);
  await kiosk.getByRole("checkbox").click();

  await kiosk.clock.fastForward(60 * SECOND);
  await press(kiosk, "New here?");

  await expect(kiosk.getByLabel("Full name")).toHaveValue("");
  await expect(kiosk.getByRole("checkbox")).not.toBeChecked();
});
