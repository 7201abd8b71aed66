import { parseInput } from "@houselights/core/common/parse-input";
import type { Permission } from "@houselights/core/venues/permissions";
import type { z } from "zod";
import { type Actor, authorise } from "@/lib/venues/actor";

interface Description<Input extends z.ZodObject, Reply> {
  method: "get" | "post" | "patch" | "delete";
  path: string;
  summary: string;
  /** The path's parameters, together with the query (GET) or the body. */
  input: Input;
  reply: z.ZodType<Reply>;
  /** Takes a multipart form of up to this size in place of JSON. */
  uploadMegabytes?: number;
}

/** What a route can ask about its request. Nothing is read until it asks. */
export interface Call<Caller extends Actor> {
  authenticate: () => Promise<Caller>;
  address: () => string;
  input: () => Promise<unknown>;
}

/** Routes are data, so that one list is served, documented and walked by the access test. */
export interface Route<Caller extends Actor = Actor> extends Description<z.ZodObject, unknown> {
  /** Null for a route that needs no credential. */
  permission: Permission | null;
  answer: (call: Call<Caller>) => Promise<unknown>;
}

export function route<Caller extends Actor, Input extends z.ZodObject, Reply>({
  run,
  ...description
}: Description<Input, Reply> & {
  permission: Permission;
  run: (caller: Caller, input: z.output<Input>) => Promise<NoInfer<Reply>>;
}): Route<Caller> {
  return {
    ...description,
    async answer(call): Promise<Reply> {
      const caller = await call.authenticate();
      authorise(caller, description.permission);
      return run(caller, parseInput(description.input, await call.input()));
    },
  };
}

/** A route for callers who are known only by their network address. */
export function openRoute<Input extends z.ZodObject, Reply>({
  run,
  ...description
}: Description<Input, Reply> & { run: (address: string, input: z.output<Input>) => Promise<NoInfer<Reply>> }): Route {
  return {
    ...description,
    permission: null,
    answer: async (call) => run(call.address(), parseInput(description.input, await call.input())),
  };
}
