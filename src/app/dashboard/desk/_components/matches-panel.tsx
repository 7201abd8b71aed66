import { describeProduct } from "@houselights/core/sales/product-wording";
import { formatMoney } from "@houselights/core/venues/formats";
import { SearchX } from "lucide-react";
import type { ReactNode } from "react";
import { sellAtDeskAction } from "@/actions/desk";
import { ButtonLink } from "@/components/ui/button";
import { CheckboxField, ChoiceField } from "@/components/ui/choice-fields";
import { DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { FormDialog } from "@/components/ui/form-dialog";
import { Panel } from "@/components/ui/panel";
import { searchGuests } from "@/lib/guests/search";
import { listProducts } from "@/lib/sales/products";
import type { Actor } from "@/lib/venues/actor";
import { GuestLink } from "../../_components/guest-link";
import { CheckInButton } from "./check-in-button";
import { Holdings } from "./holdings";

const SHOWN = 6;

export async function MatchesPanel({ staff, query }: { staff: Actor; query: string }): Promise<ReactNode> {
  const { venue } = staff;
  const [guests, products] = await Promise.all([searchGuests(staff, { q: query }), listProducts(staff)]);
  const productOptions = products.items.map((product) => ({
    value: product.id,
    label: `${product.name} · ${formatMoney(product.priceMinor, venue)}`,
    hint: describeProduct(product),
  }));
  return (
    <Panel
      flush
      title="Matching guests"
      description={guests.items.length > SHOWN && "There are more. Keep typing to narrow them down."}
    >
      <DataTable
        label="Matching guests"
        rows={guests.items.slice(0, SHOWN)}
        rowKey={({ id }) => id}
        empty={
          <EmptyHint
            icon={SearchX}
            title="Nobody matches that"
            hint="If they are new, they can register at the kiosk, or you can add them."
          >
            <ButtonLink href="/dashboard/guests">Go to Guests</ButtonLink>
          </EmptyHint>
        }
        columns={[
          {
            heading: "Guest",
            cell: ({ id, name, termsVersion, entitlements }) => (
              <>
                <GuestLink id={id} name={name} needsTerms={termsVersion !== venue.termsVersion} />
                <Holdings entitlements={entitlements} region={venue} />
              </>
            ),
          },
          { heading: "Contact", minor: true, cell: ({ email, phone, memberNumber }) => email ?? phone ?? memberNumber },
          {
            heading: "Actions",
            kind: "actions",
            cell: ({ id, name }) => (
              <>
                {productOptions.length > 0 && (
                  <FormDialog
                    button={{ size: "small", children: "Sell" }}
                    title={`Sell to ${name}`}
                    action={sellAtDeskAction}
                    withNewId
                    defaults={{ guestId: id, productId: productOptions[0]?.value, checkIn: true }}
                    submitLabel="Paid"
                    done="Sold"
                  >
                    <ChoiceField name="productId" label="Product" options={productOptions} />
                    <CheckboxField name="checkIn" label="Here now, so check in and use one visit" />
                  </FormDialog>
                )}
                <CheckInButton guestId={id} name={name} region={venue} />
              </>
            ),
          },
        ]}
      />
    </Panel>
  );
}
