import { formatMoney, type Region } from "@houselights/core/venues/formats";
import type { ReactNode } from "react";
import { cancelOrderAction, payOrderAction } from "@/actions/desk";
import { ActionButton } from "@/components/ui/action-button";
import { CheckboxField } from "@/components/ui/choice-fields";
import { FormDialog } from "@/components/ui/form-dialog";
import type { NamedOrder } from "@/lib/sales/order-history";

/** The two things that can happen to an unpaid order. */
export function SettleOrder({ order, region }: { order: NamedOrder; region: Region }): ReactNode {
  const { id, number, productName, guestName, friends } = order;
  const names = [guestName, ...friends.map(({ name }) => name)];
  return (
    <>
      <ActionButton
        size="small"
        action={cancelOrderAction}
        input={{ id }}
        done={`Order ${number} cancelled`}
        confirm={{ title: `Cancel order ${number}?`, description: "Nobody on it gets a pass.", label: "Cancel order" }}
      >
        Cancel
      </ActionButton>
      <FormDialog
        button={{ size: "small", look: "dark", children: "Mark paid" }}
        title={`Take ${formatMoney(order.totalMinor, region)} for order ${number}`}
        description={`Each person gets their own ${productName}.`}
        action={payOrderAction}
        defaults={{ id, checkIn: names.map(() => true) }}
        submitLabel="Paid"
        done={`Order ${number} paid`}
      >
        <fieldset className="grid min-w-0 gap-x2">
          <legend className="mb-x1_5 t4-medium">Here now, so check in and use one visit</legend>
          {names.map((name, place) => (
            <CheckboxField key={place} name={`checkIn.${place}`} label={name || "Erased guest"} />
          ))}
        </fieldset>
      </FormDialog>
    </>
  );
}
