import { type Columns, heading, mapsAny } from "./headings";

const PERSON = "member|client|customer|guest|user|person|student|athlete|player|contact|account";
const PLAN = "membership|plan|pass|package|pack|subscription|contract|product|entitlement|pricingoption";
const NUMBER = "number|num|no|nr";
const ID = `${NUMBER}|id|ref|reference`;
const PHONE = "phone|telephone|tel";
const VISITS = "visits?|sessions?|class|classes|credits?|entries|punches|uses|passes";
const OWN = `${PERSON}|primary|main|personal|1`;
const DATED = `${PLAN}|${PERSON}|date|of|on|at|current|period`;

const phones = [
  heading(["mobile|cell|mob|cellular"], `${OWN}|${PHONE}|${NUMBER}`),
  heading([PHONE], `${OWN}|${NUMBER}`),
  heading(["contact", NUMBER]),
  heading([PHONE, "home|other|2"], `${PERSON}|${NUMBER}`),
];

const fields = {
  name: {
    label: "Full name",
    headings: [
      heading(["full", "name"], PERSON),
      heading(["name"], PERSON),
      heading(["member|client|customer|guest|person"]),
    ],
  },
  firstName: { label: "First name", headings: [heading(["first|given|fore|christian|fname"], `${PERSON}|names?`)] },
  lastName: {
    label: "Last name",
    headings: [heading(["last|sur|lname"], `${PERSON}|name`), heading(["family|second", "name"], PERSON)],
  },
  memberNumber: {
    label: "Member number",
    headings: [
      heading(["member|membership|mem", NUMBER]),
      heading(["member|client|customer|guest", `${ID}|code`]),
      heading(["membership|user|person|student|athlete|player|account", ID]),
      heading(["id"], NUMBER),
    ],
  },
  qrCode: {
    label: "Barcode",
    headings: [
      heading(["barcode|qr|keytag|keyfob|fob"], `${PERSON}|${ID}|card|code`),
      heading(["card|scan|tag", `${ID}|code`], "member|membership|access"),
    ],
  },
  email: { label: "Email", headings: [heading(["e?mail"], `${OWN}|address|id`)] },
  phone: { label: "Phone", headings: phones },
  otherPhone: { label: "Fallback phone", headings: phones },
  dateOfBirth: { label: "Date of birth", headings: [heading(["dob|birth|birthday|born"], DATED)] },
  plan: {
    label: "Membership or pass",
    headings: [
      heading([PLAN, "name|title|label"], PLAN),
      heading([PLAN], `${PLAN}|current|or`),
      heading([`${PLAN}|member`, "type|level|tier|category|option|plan"]),
      heading(["label|type"]),
    ],
  },
  status: {
    label: "Status",
    headings: [heading([PLAN, "status|state"]), heading(["status"], `${PERSON}|current`), heading(["active"], "is")],
  },
  validFrom: {
    label: "Start date",
    headings: [
      heading(["starts?|started|starting|begins?|from|activation|effective"], `${DATED}|valid`),
      heading(["purchased?"], DATED),
      heading(["join|joined|joining|since"], DATED),
    ],
  },
  validTo: {
    label: "End date",
    headings: [
      heading(["ends?|ending|expiry|expires?|expiration|exp|finish"], `${DATED}|valid`),
      heading(["to|until|till|through|thru"], `${DATED}|valid|paid|good|active`),
    ],
  },
  visitsLeft: {
    label: "Visits left",
    headings: [
      heading(["left|remaining|unused"], `${VISITS}|${NUMBER}|of`),
      heading([VISITS, "balance|available"]),
      heading(["credits"]),
    ],
  },
  planKind: { label: "Plan kind", isRare: true, headings: [heading(["kind|type"], PLAN)] },
  planId: { label: "Plan reference", isRare: true, headings: [heading(["plan|pass|pack|entitlement", ID])] },
};

export type GuestField = keyof typeof fields;

export const GUEST_COLUMNS: Columns<GuestField> = {
  fields,
  dateFields: ["dateOfBirth", "validFrom", "validTo"],
  missingFrom(mapping) {
    if (mapsAny(mapping, "memberNumber")) return undefined;
    if (!mapsAny(mapping, "name", "firstName", "lastName")) return "The file needs a Name or a Member number column.";
    if (mapsAny(mapping, "email", "phone", "otherPhone", "qrCode")) return undefined;
    return "The file needs an Email, Phone, Member number or Barcode column.";
  },
};
