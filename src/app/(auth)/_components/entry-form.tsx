"use client";

import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { ActionForm, type ActionFormProps } from "@/components/ui/action-form";

type EntryFormProps<Input extends FieldValues, Value> = Omit<ActionFormProps<Input, Value>, "onDone"> & {
  leadsTo: string;
};

/** A step on the way in. It ends in a full page load, since who is signed in has changed. */
export function EntryForm<Input extends FieldValues, Value>({
  leadsTo,
  ...form
}: EntryFormProps<Input, Value>): ReactNode {
  return (
    <ActionForm
      {...form}
      submitLook={{ size: "large", className: "grow" }}
      onDone={() => window.location.assign(leadsTo)}
    />
  );
}
