import { parseInput } from "@houselights/core/common/parse-input";
import { newAccountSchema, passwordChangeSchema, signInSchema } from "@houselights/core/staff/schemas";
import type { Context } from "hono";
import { allowance } from "@/lib/runtime/limits";
import { runtime } from "@/lib/runtime/runtime";
import { authenticateAccount, signedOut } from "@/lib/venues/staff-sessions";
import type { Api, ApiEnv } from "./api";
import { orRefusal } from "./auth-refusals";
import { guessAsHolder, guessAtSignIn, rememberBrowser } from "./password-guesses";
import { readJson } from "./request-body";

function passOn({ req }: Context<ApiEnv>, body?: object): Promise<Response> {
  const request = new Request(req.url, {
    method: body ? "POST" : "GET",
    headers: req.header(),
    body: JSON.stringify(body),
  });
  return runtime().auth.handler(request);
}

/** Only these of better-auth's routes are served. */
export function serveAuth(api: Api): void {
  api.get("/api/auth/get-session", (context) => passOn(context).then(orRefusal));
  api.post("/api/auth/sign-out", (context) => passOn(context, {}).then(orRefusal));

  api.post("/api/auth/sign-in/email", async (context) => {
    const login = parseInput(signInSchema, await readJson(context.env.incoming));
    const response = await guessAtSignIn(context, login.email, () => passOn(context, login)).then(orRefusal);
    return rememberBrowser(login.email, response);
  });

  api.post("/api/auth/change-password", async (context) => {
    const account = await authenticateAccount(new Headers(context.req.header()));
    if (!account) throw signedOut();
    const change = parseInput(passwordChangeSchema, await readJson(context.env.incoming));
    return guessAsHolder(account.email, () => passOn(context, { ...change, revokeOtherSessions: true })).then(
      orRefusal,
    );
  });

  api.post("/api/auth/sign-up/email", async (context) => {
    const account = parseInput(newAccountSchema, await readJson(context.env.incoming));
    await allowance("signUps", context.var.address()).spend();
    return rememberBrowser(account.email, await passOn(context, account).then(orRefusal));
  });
}
