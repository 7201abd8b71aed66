"use client";

import { createAttemptIds } from "@houselights/core/common/attempt-ids";
import { type ReactNode, useId, useState } from "react";
import { type DefaultValues, type FieldValues, type Path, useForm } from "react-hook-form";
import { toast } from "sonner";
import { v4 as uuid } from "uuid";
import type { Action } from "@/actions/support/define";
import { Button, type ButtonProps } from "./button";
import { Callout } from "./callout";
import { FormScope } from "./form-scope";
import { callAction } from "./use-action";

export interface ActionFormProps<Input extends FieldValues, Value> {
  action: Action<Input, Value>;
  /** The fields' first values, and any part of the input that has no field. */
  defaults: NoInfer<DefaultValues<Input>>;
  /** Sends an `id` made here, so that a retry after a lost reply adds nothing twice. */
  withNewId?: boolean;
  submitLabel: string;
  submitLook?: Pick<ButtonProps, "look" | "size" | "className">;
  /** The toast on success. */
  done?: string;
  onDone?: (value: Value) => void;
  onCancel?: () => void;
  children: ReactNode;
}

/** A form whose rules are the action's own schema: what the server refuses shows beside its field. */
export function ActionForm<Input extends FieldValues, Value>(props: ActionFormProps<Input, Value>): ReactNode {
  const { action, defaults, withNewId, submitLabel, submitLook, done, onDone, onCancel, children } = props;
  const form = useForm<Input>({ defaultValues: defaults });
  const formId = useId();
  const [attempts] = useState(() => createAttemptIds(uuid));
  const { errors, isSubmitting } = form.formState;

  async function submit(values: Input): Promise<void> {
    const outcome = await callAction(action, withNewId ? { ...values, id: attempts.idFor(values) } : values);
    if (outcome.ok) {
      attempts.settle();
      if (done) toast.success(done);
      return onDone?.(outcome.value);
    }
    const problems = Object.entries(outcome.failure.fields ?? {});
    if (problems.length === 0) form.setError("root", { message: outcome.failure.message });
    problems.forEach(([name, message], index) => {
      const hasField = document.forms.namedItem(formId)?.elements.namedItem(name);
      form.setError(hasField ? (name as Path<Input>) : "root", { message }, { shouldFocus: index === 0 });
    });
  }

  return (
    <FormScope form={form}>
      {/* POST keeps a password out of the address if the form is sent before its script has loaded. */}
      <form id={formId} method="post" noValidate onSubmit={form.handleSubmit(submit)} className="flex flex-col gap-x4">
        {children}
        {errors.root && <Callout tint="critical">{errors.root.message}</Callout>}
        <div className="mt-x1 flex justify-end gap-x2">
          {onCancel && <Button onClick={onCancel}>Cancel</Button>}
          <Button type="submit" look="brand" busy={isSubmitting} {...submitLook}>
            {submitLabel}
          </Button>
        </div>
      </form>
    </FormScope>
  );
}
