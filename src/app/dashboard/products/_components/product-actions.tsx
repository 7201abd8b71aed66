import type { Product } from "@houselights/core/sales/product-schemas";
import type { Region } from "@houselights/core/venues/formats";
import { ArrowDown, ArrowUp } from "lucide-react";
import type { ReactNode } from "react";
import { archiveProductAction, arrangeProductsAction, changeProductAction } from "@/actions/products";
import { ActionButton } from "@/components/ui/action-button";
import { FormDialog } from "@/components/ui/form-dialog";
import { ProductFields } from "./product-fields";

const MOVES = [
  { by: -1, word: "up", icon: <ArrowUp /> },
  { by: 1, word: "down", icon: <ArrowDown /> },
];

interface ProductActionsProps {
  product: Product;
  /** The ids of all that is on sale, in order. */
  ids: string[];
  region: Region;
}

export function ProductActions({ product, ids, region }: ProductActionsProps): ReactNode {
  const { id, name } = product;
  const place = ids.indexOf(id);
  return (
    <>
      {MOVES.map(({ by, word, icon }) => (
        <ActionButton
          key={word}
          size="small"
          look="plain"
          aria-label={`Move ${name} ${word}`}
          className={ids[place + by] ? "max-sm:order-last" : "invisible max-sm:order-last"}
          icon={icon}
          action={arrangeProductsAction}
          input={{ ids: ids.toSpliced(place, 1).toSpliced(place + by, 0, id) }}
        />
      ))}
      <FormDialog
        button={{ size: "small", children: "Edit" }}
        title={`Edit ${name}`}
        description="Orders that are already made keep what they were sold."
        action={changeProductAction}
        defaults={product}
        submitLabel="Save"
        done="Product saved"
      >
        <ProductFields region={region} />
      </FormDialog>
      <ActionButton
        size="small"
        action={archiveProductAction}
        input={{ id, archived: true }}
        done={`${name} is off sale`}
      >
        Archive
      </ActionButton>
    </>
  );
}
