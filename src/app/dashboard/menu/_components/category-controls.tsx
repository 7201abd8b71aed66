"use client";

import { counted } from "@houselights/core/common/wording";
import type { MenuCategory } from "@houselights/core/kitchen/menu-schemas";
import { ArrowUp, Pencil, Plus, Trash2 } from "lucide-react";
import type { ReactNode } from "react";
import { orderCategoriesAction, removeCategoryAction, saveCategoryAction } from "@/actions/menu";
import { ActionButton } from "@/components/ui/action-button";
import type { ButtonProps } from "@/components/ui/button";
import { TextField } from "@/components/ui/fields";
import { FormDialog } from "@/components/ui/form-dialog";

const FORM = { action: saveCategoryAction, children: <TextField name="name" label="Name" /> };

function iconButton(label: string, icon: ReactNode): ButtonProps {
  return { look: "plain", size: "icon", icon, "aria-label": label, title: label };
}

export function AddCategory(): ReactNode {
  const title = "Add a category";
  const button: ButtonProps = { look: "brand", icon: <Plus />, children: title };
  return (
    <FormDialog
      {...FORM}
      button={button}
      title={title}
      defaults={{ name: "" }}
      withNewId
      submitLabel="Add category"
      done="Category added"
    />
  );
}

export function CategoryControls({ category, order }: { category: MenuCategory; order: string[] }): ReactNode {
  const { id, name, items } = category;
  const place = order.indexOf(id);
  const others = order.filter((other) => other !== id);
  return (
    <div className="flex">
      {place > 0 && (
        <ActionButton
          {...iconButton(`Move ${name} up`, <ArrowUp />)}
          action={orderCategoriesAction}
          input={{ ids: others.toSpliced(place - 1, 0, id) }}
        />
      )}
      <FormDialog
        {...FORM}
        button={iconButton(`Rename ${name}`, <Pencil />)}
        title={`Rename ${name}`}
        defaults={{ id, name }}
        submitLabel="Save"
        done="Category renamed"
      />
      <ActionButton
        {...iconButton(`Remove ${name}`, <Trash2 />)}
        action={removeCategoryAction}
        input={{ id }}
        done="Category removed"
        confirm={{
          title: `Remove ${name}?`,
          description:
            items.length > 0 ? `This also removes its ${counted(items.length, "item")}.` : "It has no items.",
          label: "Remove",
        }}
      />
    </div>
  );
}
