import type { Product } from "@houselights/core/sales/product-schemas";
import { describeProduct } from "@houselights/core/sales/product-wording";
import { formatMoney } from "@houselights/core/venues/formats";
import { Plus, Ticket } from "lucide-react";
import type { Metadata } from "next";
import type { ReactNode } from "react";
import { archiveProductAction, createProductAction } from "@/actions/products";
import { staffWhoMay } from "@/actions/support/current-staff";
import { ActionButton } from "@/components/ui/action-button";
import { Aside, type Column, DataTable } from "@/components/ui/data-table";
import { EmptyHint } from "@/components/ui/empty-hint";
import { FormDialog } from "@/components/ui/form-dialog";
import { PageHeading } from "@/components/ui/page-heading";
import { Panel } from "@/components/ui/panel";
import { listArchivedProducts, listProducts } from "@/lib/sales/products";
import { ProductActions } from "./_components/product-actions";
import { ProductFields } from "./_components/product-fields";

export const metadata: Metadata = { title: "Products" };

export default async function ProductsPage(): Promise<ReactNode> {
  const staff = await staffWhoMay("products.manage");
  const region = staff.venue;
  const [{ items: onSale }, { items: archived }] = await Promise.all([
    listProducts(staff),
    listArchivedProducts(staff),
  ]);
  const ids = onSale.map(({ id }) => id);

  const columnsWith = (actions: (product: Product) => ReactNode): Column<Product>[] => [
    {
      heading: "Product",
      cell: (product) => (
        <>
          <b className="wrap-anywhere">{product.name}</b>
          <Aside>{describeProduct(product)}</Aside>
        </>
      ),
    },
    { heading: "Price", kind: "number", cell: ({ priceMinor }) => formatMoney(priceMinor, region) },
    { heading: "Actions", kind: "actions", cell: actions },
  ];

  return (
    <>
      <PageHeading
        title="Products"
        description="The visits and packs that guests can buy, in the order that the kiosk shows them."
      >
        <FormDialog
          button={{ look: "brand", icon: <Plus />, children: "Add a product" }}
          title="Add a product"
          action={createProductAction}
          withNewId
          defaults={{ name: "", kind: "visit", visits: 1, validDays: 90 }}
          submitLabel="Add product"
          done="Product added"
        >
          <ProductFields region={region} />
        </FormDialog>
      </PageHeading>
      <div className="grid grid-cols-1 gap-x5">
        <Panel flush title="On sale" count={onSale.length}>
          <DataTable
            label="Products on sale"
            rows={onSale}
            rowKey={({ id }) => id}
            empty={
              <EmptyHint
                icon={Ticket}
                title="Nothing is on sale"
                hint="Add a product, or the kiosk will send walk-ins to the front desk."
              />
            }
            onPhone={["Product", "Price", "Actions"]}
            columns={columnsWith((product) => (
              <ProductActions product={product} ids={ids} region={region} />
            ))}
          />
        </Panel>
        {archived.length > 0 && (
          <Panel flush title="Archived" count={archived.length}>
            <DataTable
              label="Archived products"
              rows={archived}
              rowKey={({ id }) => id}
              empty={null}
              columns={columnsWith(({ id, name }) => (
                <ActionButton
                  size="small"
                  action={archiveProductAction}
                  input={{ id, archived: false }}
                  done={`${name} is on sale again`}
                >
                  Put on sale
                </ActionButton>
              ))}
            />
          </Panel>
        )}
      </div>
    </>
  );
}
