import { useState } from "react";
import { toast } from "sonner";
import type { Action, Outcome } from "@/actions/support/define";

/** Calls a Server Action. A broken connection comes back as a failure like any other. */
export async function callAction<Input, Value>(action: Action<Input, Value>, input: Input): Promise<Outcome<Value>> {
  try {
    return await action(input);
  } catch {
    return { ok: false, failure: { code: "unavailable", message: "Couldn't reach the server. Please try again." } };
  }
}

export interface ActionRunner<Input, Value> {
  run: Action<Input, Value>;
  busy: boolean;
}

/** For an action with no form around it: its failure, and its success if there is a `done`, show as a toast. */
export function useAction<Input, Value>(action: Action<Input, Value>, done?: string): ActionRunner<Input, Value> {
  const [busy, setBusy] = useState(false);
  async function run(input: Input): Promise<Outcome<Value>> {
    setBusy(true);
    const outcome = await callAction(action, input);
    setBusy(false);
    if (!outcome.ok) toast.error(Object.values(outcome.failure.fields ?? {})[0] ?? outcome.failure.message);
    else if (done) toast.success(done);
    return outcome;
  }
  return { run, busy };
}
