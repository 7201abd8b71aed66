import { fieldRefusal, Refusal } from "@houselights/core/common/refusal";
import { signedOut } from "@/lib/venues/staff-sessions";

function refusalFor(status: number, code: string = ""): Error {
  switch (code) {
    case "INVALID_EMAIL_OR_PASSWORD":
      return new Refusal("unauthorised", "That email and password don't match.");
    case "INVALID_PASSWORD":
      return fieldRefusal("currentPassword", "That isn't your current password.");
    case "USER_ALREADY_EXISTS_USE_ANOTHER_EMAIL":
      return fieldRefusal("email", "This email already has an account. Sign in instead.", "conflict");
    case "EMAIL_PASSWORD_SIGN_UP_DISABLED":
      return new Refusal("forbidden", "Sign-up is closed. Ask your venue for an invitation link.");
  }
  if (status >= 500 || code.startsWith("FAILED_")) return new Error(`better-auth failed with ${code || status}.`);
  if (status === 401) return signedOut();
  if (status === 403) return new Refusal("forbidden", "That can only be sent from the dashboard's own address.");
  return new Refusal("invalid_input", "Send the fields as application/json.");
}

/** Lets better-auth's reply through, or throws its failure in the form that every other route's has. */
export async function orRefusal(response: Response): Promise<Response> {
  if (response.ok) return response;
  const { code } = (await response.json()) as { code?: string };
  throw refusalFor(response.status, code);
}
