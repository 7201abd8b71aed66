import type { HttpBindings } from "@hono/node-server";
import { Refusal, REFUSAL_STATUS } from "@houselights/core/common/refusal";
import { Hono } from "hono";
import { except } from "hono/combine";
import { cors } from "hono/cors";
import { routePath } from "hono/route";
import type { Logger } from "pino";
import { toFailure } from "@/lib/runtime/failure";
import { callerAddresses } from "./caller-address";

export interface ApiEnv {
  Bindings: HttpBindings;
  Variables: { address: () => string };
}

export type Api = Hono<ApiEnv>;

/** An API with no routes yet: what every reply, and every failure, has in common. */
export function createApi(log: Logger, trustedProxies: string[]): Api {
  const api = new Hono<ApiEnv>();
  const addressOf = callerAddresses(trustedProxies, log);

  api.use(async (context, next) => {
    context.set("address", () => addressOf(context.env.incoming));
    await next();
    // The route's pattern is logged, not its address, whose query can hold a guest's name.
    const { status } = context.res;
    log[status < 400 ? "debug" : "info"]({ method: context.req.method, route: routePath(context), status }, "request");
  });
  // Only signing in uses cookies. The rest takes bearer tokens, which another site's page doesn't have.
  api.use(
    except(
      (context) => context.req.path.startsWith("/api/auth/") || !context.req.header("origin"),
      cors({ maxAge: 7200, exposeHeaders: ["retry-after"] }),
    ),
  );

  api.notFound(() => {
    throw new Refusal("not_found", "There is no such route. /api/openapi.json lists them.");
  });
  api.onError((thrown, context) => {
    const { retryAfterSeconds, ...error } = toFailure(thrown, log);
    if (retryAfterSeconds) context.header("retry-after", String(retryAfterSeconds));
    return context.json({ error }, REFUSAL_STATUS[error.code]);
  });
  return api;
}
