import { DAY, SECOND } from "@houselights/core/common/time";
import type { Context } from "hono";
import { generateSignedCookie, getSignedCookie } from "hono/cookie";
import { allowance } from "@/lib/runtime/limits";
import { runtime } from "@/lib/runtime/runtime";
import { hashSecret } from "@/lib/runtime/secrets";
import type { ApiEnv } from "./api";

const KNOWN_BROWSER_LIFETIME = 365 * DAY;

type Attempt = () => Promise<Response>;

// better-auth answers a wrong password with 401 at sign-in, and with 400 when it is being changed.
const isWrong = ({ status }: Response): boolean => status === 400 || status === 401;

/** The narrowest limit is met first, so one person's mistakes use up neither an account's nor a network's. */
function guessAsStranger(email: string, address: string, attempt: Attempt): Promise<Response> {
  const forAccount: Attempt = () => allowance("wrongPasswordsForAccount", email).guess(attempt, isWrong);
  const fromAddress: Attempt = () => allowance("wrongPasswordsFromAddress", address).guess(forAccount, isWrong);
  return allowance("wrongPasswords", `${email} at ${address}`).guess(fromAddress, isWrong);
}

/** For someone who has been signed in to the account. Strangers can't use up their allowance. */
export function guessAsHolder(email: string, attempt: Attempt): Promise<Response> {
  return allowance("wrongPasswords", email).guess(attempt, isWrong);
}

/** A desk's computer serves several accounts, so each has a cookie of its own. */
const cookieNameOf = (email: string): string => `houselights.known.${hashSecret(email)}`;

/** Marks the browser that a session is given to. The mark opens nothing: it only chooses an allowance. */
export async function rememberBrowser(email: string, response: Response): Promise<Response> {
  const { appUrl, auth } = runtime();
  const name = cookieNameOf(email);
  const cookie = await generateSignedCookie(name, name, (await auth.$context).secret, {
    path: "/api/auth/sign-in",
    maxAge: KNOWN_BROWSER_LIFETIME / SECOND,
    httpOnly: true,
    sameSite: "strict",
    secure: appUrl.startsWith("https:"),
  });
  response.headers.append("set-cookie", cookie);
  return response;
}

export async function guessAtSignIn(context: Context<ApiEnv>, email: string, attempt: Attempt): Promise<Response> {
  const name = cookieNameOf(email);
  const isKnown = (await getSignedCookie(context, (await runtime().auth.$context).secret, name)) === name;
  return isKnown ? guessAsHolder(email, attempt) : guessAsStranger(email, context.var.address(), attempt);
}
