import { parseInput } from "@houselights/core/common/parse-input";
import type { Failure } from "@houselights/core/common/refusal";
import type { Permission } from "@houselights/core/venues/permissions";
import { refresh } from "next/cache";
import type { z } from "zod";
import { toFailure } from "@/lib/runtime/failure";
import { runtime } from "@/lib/runtime/runtime";
import { authorise } from "@/lib/venues/actor";
import { type Account, signedOut, type StaffActor } from "@/lib/venues/staff-sessions";
import { currentAccount, currentStaff } from "./current-staff";

export type Outcome<Value> = { ok: true; value: Value } | { ok: false; failure: Failure };
export type Action<Input, Value> = (input: Input) => Promise<Outcome<Value>>;

type Run<Caller, Schema extends z.ZodType, Value> = (caller: Caller, input: z.output<Schema>) => Promise<Value>;

/** Next hides a thrown error's message in production, so failures travel as values. */
export async function outcomeOf<Value>(work: () => Promise<Value>): Promise<Outcome<Value>> {
  try {
    return { ok: true, value: await work() };
  } catch (error) {
    return { ok: false, failure: toFailure(error, runtime().log) };
  }
}

function signedIn<Caller>(caller: Caller | undefined): Caller {
  if (!caller) throw signedOut();
  return caller;
}

export async function authorisedStaff(permission: Permission): Promise<StaffActor> {
  const staff = signedIn(await currentStaff());
  authorise(staff, permission);
  return staff;
}

/** An action that leaves the page as it is: it authorises, validates and calls `lib`. */
export function quietAction<Schema extends z.ZodType, Value>(
  permission: Permission,
  schema: Schema,
  run: Run<StaffActor, Schema, Value>,
): Action<z.input<Schema>, Value> {
  return async (input) => outcomeOf(async () => run(await authorisedStaff(permission), parseInput(schema, input)));
}

/** An action whose reply also brings the page up to date. */
export function action<Schema extends z.ZodType, Value>(
  permission: Permission,
  schema: Schema,
  run: Run<StaffActor, Schema, Value>,
): Action<z.input<Schema>, Value> {
  return quietAction(permission, schema, async (staff, input) => {
    const value = await run(staff, input);
    refresh();
    return value;
  });
}

/** An action on someone's own account, which needs no role at any venue. */
export function accountAction<Schema extends z.ZodType, Value>(
  schema: Schema,
  run: Run<Account, Schema, Value>,
): Action<z.input<Schema>, Value> {
  return async (input) => outcomeOf(async () => run(signedIn(await currentAccount()), parseInput(schema, input)));
}
