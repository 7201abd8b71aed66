"use client";

import { type ReactNode, useSyncExternalStore } from "react";
import type { FieldValues } from "react-hook-form";
import { ActionForm, type ActionFormProps } from "@/components/ui/action-form";
import type { ButtonProps } from "@/components/ui/button";

type EntryFormProps<Input extends FieldValues, Value> = Omit<ActionFormProps<Input, Value>, "onDone"> & {
  leadsTo: string;
};

const neverChanges = (): (() => void) => () => undefined;

/** A step on the way in. It ends in a full page load, since who is signed in has changed. */
export function EntryForm<Input extends FieldValues, Value>({
  leadsTo,
  ...form
}: EntryFormProps<Input, Value>): ReactNode {
  // Sent before its script has loaded, the form would only reload the page and lose what was typed.
  const isLoading = useSyncExternalStore(
    neverChanges,
    () => false,
    () => true,
  );
  const submit: ButtonProps = { size: "large", className: "grow", disabled: isLoading };
  return <ActionForm {...form} submitLook={submit} onDone={() => window.location.assign(leadsTo)} />;
}
