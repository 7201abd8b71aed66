import type { Guest } from "@houselights/core/guests/schemas";
import { Aside, type Column } from "@/components/ui/data-table";

export const CONTACT_COLUMN: Column<Guest> = {
  heading: "Contact",
  minor: true,
  cell: ({ email, phone }) => (
    <>
      <span className="wrap-anywhere">{email}</span>
      <Aside>{phone}</Aside>
    </>
  ),
};

export const MEMBER_NUMBER_COLUMN: Column<Guest> = {
  heading: "Member number",
  kind: "number",
  minor: true,
  cell: ({ memberNumber }) => memberNumber,
};
