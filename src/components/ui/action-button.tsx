"use client";

import { type ReactNode, useState } from "react";
import type { Action } from "@/actions/support/define";
import { Button, type ButtonProps } from "./button";
import { ButtonRow, Modal } from "./modal";
import { useAction } from "./use-action";

interface ActionButtonProps<Input, Value> extends Omit<ButtonProps, "onClick" | "busy"> {
  action: Action<Input, Value>;
  input: NoInfer<Input>;
  /** The toast on success. */
  done?: string;
  onDone?: (value: Value) => void;
  /** Asks first. Anything destructive has this. */
  confirm?: { title: string; description: string; label: string };
}

export function ActionButton<Input, Value>(props: ActionButtonProps<Input, Value>): ReactNode {
  const { action, input, done, onDone, confirm, ...button } = props;
  const [asking, setAsking] = useState(false);
  const { run, busy } = useAction(action, done);

  async function act(): Promise<void> {
    const outcome = await run(input);
    setAsking(false);
    if (outcome.ok) onDone?.(outcome.value);
  }

  if (!confirm) return <Button {...button} busy={busy} onClick={act} />;
  return (
    <>
      <Button {...button} aria-haspopup="dialog" onClick={() => setAsking(true)} />
      {asking && (
        <Modal title={confirm.title} description={confirm.description} onClose={() => setAsking(false)}>
          <ButtonRow>
            <Button onClick={() => setAsking(false)}>Go back</Button>
            <Button look="danger" busy={busy} onClick={act}>
              {confirm.label}
            </Button>
          </ButtonRow>
        </Modal>
      )}
    </>
  );
}
