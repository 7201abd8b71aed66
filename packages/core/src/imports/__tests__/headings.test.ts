import { expect, test } from "vitest";
import { GUEST_COLUMNS } from "../guest-columns";
import { proposeMapping } from "../headings";

const HEADINGS = {
  name: ["Name", "Full Name", "Client name", "NAME (CUSTOMER)", "Member", "member's name"],
  firstName: ["First Name", "firstname", "Forename", "Given names", "name_first"],
  lastName: ["Last Name", "SURNAME", "Family name", "ClientLastName"],
  memberNumber: ["Member No.", "Member #", "Client ID", "customer_number", "ID Member", "Membership number", "ID"],
  qrCode: ["Barcode", "Barcode ID", "QR code", "Card number", "Key tag"],
  email: ["E-mail Address", "Customer email", "email"],
  phone: ["Mobile", "Cell phone", "Phone (mobile)", "Tel.", "Telephone number", "Contact number"],
  dateOfBirth: ["D.O.B.", "Birth date", "Date of birth (dd/mm/yyyy)", "Birthday"],
  plan: ["Membership", "Membership type", "Plan name", "Pass", "Pricing Option"],
  status: ["Status", "Membership status", "Status (client)"],
  validFrom: ["Start Date", "Date start", "Valid from", "Membership start", "Date joined"],
  validTo: ["Expiry", "Expiry date", "Date of expiry", "End", "Membership end date", "Expires on", "Paid until"],
  visitsLeft: ["Visits left", "Remaining visits", "Sessions remaining", "Credit balance"],
};

test.each(Object.entries(HEADINGS))("knows the headings for %s", (field, headings) => {
  for (const heading of headings) expect(proposeMapping([heading], GUEST_COLUMNS), heading).toEqual({ [field]: 0 });
});

test("leaves alone the columns that only sound like a guest's own", () => {
  const others = [
    "Emergency contact phone",
    "Emergency contact name",
    "Parent email",
    "Email opt-in",
    "Last visit",
    "Total visits",
    "Visits",
    "State",
    "Balance",
    "Terms accepted",
    "Credit card number",
    "Card expiry",
  ];
  expect(proposeMapping(others, GUEST_COLUMNS)).toEqual({});
});

test("prefers the surer of two headings, wherever it stands", () => {
  const headings = ["ID", "Home phone", "Join date", "Member number", "Mobile", "Start date"];
  expect(proposeMapping(headings, GUEST_COLUMNS)).toEqual({ memberNumber: 3, phone: 4, otherPhone: 1, validFrom: 5 });
});
