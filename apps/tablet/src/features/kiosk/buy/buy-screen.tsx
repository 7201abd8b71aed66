import { zodResolver } from "@hookform/resolvers/zod";
import { basketSchema } from "@houselights/core/sales/order-schemas";
import { describeProduct } from "@houselights/core/sales/product-wording";
import { orderTotal } from "@houselights/core/sales/totals";
import { formatMoney } from "@houselights/core/venues/formats";
import type { ReactNode } from "react";
import { FormProvider, useForm, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Rows, RowWords } from "~/design/option-row";
import { Card, Panes } from "~/design/surfaces";
import { Text } from "~/design/text";
import { space } from "~/design/theme";
import { TickRow } from "~/design/tick-row";
import { useConfig } from "~/lib/tablet";
import { FormButtons } from "../form-buttons";
import { useProducts, useVisit, useVisitState } from "../use-visit";
import type { StepNamed } from "../visit/steps";
import { FriendFields } from "./friend-fields";

function BuyForm({ guest, from }: StepNamed<"buy">): ReactNode {
  const visit = useVisit();
  const products = useProducts();
  const { region } = useConfig();
  const form = useForm({
    resolver: zodResolver(basketSchema),
    defaultValues: { productId: products[0]?.id, friends: [] },
  });
  const [productId, friends] = useWatch({ control: form.control, name: ["productId", "friends"] });
  const chosen = products.find(({ id }) => id === productId);

  const foot = (
    <>
      {chosen && (
        <View style={styles.total}>
          <RowWords title="Total" detail={`${1 + friends.length} × ${chosen.name}`} />
          <Text kind="title" tabular>
            {formatMoney(orderTotal(chosen.priceMinor, friends.length), region)}
          </Text>
        </View>
      )}
      <FormButtons
        backLabel="Not now"
        onBack={() => (from ? visit.returnTo(from) : visit.sendToDesk())}
        sendLabel="Confirm"
        canSend={chosen !== undefined}
        onSend={form.handleSubmit((basket) => visit.order(guest.id, basket))}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Panes>
        <Card title="What would you like?">
          <Rows>
            {products.map((product) => (
              <TickRow
                key={product.id}
                role="radio"
                title={product.name}
                detail={describeProduct(product)}
                figure={formatMoney(product.priceMinor, region)}
                checked={product === chosen}
                onPress={() => form.setValue("productId", product.id)}
              />
            ))}
          </Rows>
        </Card>
        <Card title="Anyone with you?" buttons={foot}>
          <FriendFields />
        </Card>
      </Panes>
    </FormProvider>
  );
}

export function BuyScreen(): ReactNode {
  const step = useVisitState((visit) => visit.step);
  return step.name === "buy" && <BuyForm {...step} />;
}

const styles = StyleSheet.create({
  total: { width: "100%", flexDirection: "row", alignItems: "center", gap: space.x4 },
});
