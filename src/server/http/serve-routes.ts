import { Refusal } from "@houselights/core/common/refusal";
import type { Context } from "hono";
import type { Actor } from "@/lib/venues/actor";
import type { Api, ApiEnv } from "./api";
import { readForm, readJson } from "./request-body";
import type { Route } from "./route";

export interface RouteSet<Caller extends Actor> {
  basePath: string;
  routes: Route<Caller>[];
  authenticate: (bearerToken: string) => Promise<Caller | undefined>;
}

export function serveRoutes<Caller extends Actor>(
  api: Api,
  { basePath, routes, authenticate }: RouteSet<Caller>,
): void {
  async function identify(context: Context<ApiEnv>): Promise<Caller> {
    const token = /^Bearer +(\S+)$/i.exec(context.req.header("authorization") ?? "")?.[1];
    const caller = token && (await authenticate(token));
    if (!caller) throw new Refusal("unauthorised", "The bearer token is missing, unknown or revoked.");
    return caller;
  }

  for (const { method, path, uploadMegabytes, answer } of routes) {
    const readFields: typeof readJson = uploadMegabytes
      ? (request): Promise<object> => readForm(request, uploadMegabytes)
      : readJson;
    api.on(method, basePath + path, async (context) => {
      const reply = await answer({
        authenticate: () => identify(context),
        address: context.var.address,
        input: async () => ({
          ...(method === "get" ? context.req.query() : await readFields(context.env.incoming)),
          ...context.req.param(),
        }),
      });
      return context.json(reply);
    });
  }
}
