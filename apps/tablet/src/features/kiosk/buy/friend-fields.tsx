import type { Basket } from "@houselights/core/sales/order-schemas";
import { MAX_FRIENDS } from "@houselights/core/sales/totals";
import UserPlus from "lucide-react-native/icons/user-plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useFieldArray } from "react-hook-form";
import { Button } from "~/design/button";
import { FormBox } from "~/design/form-box";
import { Rows } from "~/design/option-row";
import { Text } from "~/design/text";

export function FriendFields(): ReactNode {
  const { fields, append, remove } = useFieldArray<Basket>({ name: "friends" });
  return (
    <>
      {fields.length === 0 && (
        <Text ink="neutralMuted">Add up to {MAX_FRIENDS} friends. Each gets the same as you.</Text>
      )}
      {fields.map(({ id }, index) => (
        <Rows key={id}>
          <FormBox
            name={`friends.${index}.name`}
            next={`friends.${index}.contact`}
            label={`Friend ${index + 1}: name`}
            autoCapitalize="words"
            autoFocus
            button={<Button iconOnly icon={X} label={`Remove friend ${index + 1}`} onPress={() => remove(index)} />}
          />
          <FormBox
            name={`friends.${index}.contact`}
            label={`Friend ${index + 1}: email or phone`}
            keyboardType="email-address"
            autoCapitalize="none"
          />
        </Rows>
      ))}
      {fields.length < MAX_FRIENDS && (
        <Button icon={UserPlus} label="Add a friend" onPress={() => append({ name: "", contact: "" })} />
      )}
    </>
  );
}
