import type { Context } from "hono";
import { allowance } from "@/lib/runtime/limits";
import { runtime } from "@/lib/runtime/runtime";
import type { Api, ApiEnv } from "./api";
import { readJson } from "./request-body";

const at = (...paths: string[]): string[] => paths.map((path) => `/api/auth/${path}`);

async function passOn({ req, env }: Context<ApiEnv>): Promise<Response> {
  const body = req.method === "POST" ? JSON.stringify(await readJson(env.incoming)) : undefined;
  return runtime().auth.handler(new Request(req.url, { method: req.method, headers: req.header(), body }));
}

/** Only these of better-auth's routes are served. */
export function serveAuth(api: Api): void {
  api.on("post", at("sign-in/email", "change-password", "reset-password"), async (context) => {
    const guesses = allowance("wrongPasswords", context.var.address());
    await guesses.check();
    const response = await passOn(context);
    if (!response.ok) await guesses.spend();
    return response;
  });

  api.on("post", at("sign-up/email"), async (context) => {
    const signUps = allowance("signUps", context.var.address());
    await signUps.check();
    await signUps.spend();
    return passOn(context);
  });

  api.on(["get", "post"], at("get-session", "sign-out"), passOn);
}
