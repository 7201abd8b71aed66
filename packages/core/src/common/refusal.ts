/** Every way that a request can fail, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid_input: 400,
  invalid_pairing_code: 400,
  unauthorised: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  too_many_requests: 429,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A refusal as it is sent: a code for programs and a sentence for people. */
export interface Failure {
  code: RefusalCode;
  message: string;
  /** What is wrong with each field, by its dotted path. */
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** An expected failure whose message is safe to show to the caller. */
export class Refusal extends Error {
  override readonly name = "Refusal";
  readonly failure: Failure;

  constructor(code: RefusalCode, message: string, details: Omit<Failure, "code" | "message"> = {}) {
    super(message);
    this.failure = { code, message, ...details };
  }
}

/** Next bundles its own copy of the class, so `instanceof` would miss some. */
export function isRefusal(error: unknown): error is Refusal {
  return error instanceof Error && error.name === "Refusal";
}

export function notFound(thing: string): Refusal {
  return new Refusal("not_found", `That ${thing} doesn't exist here.`);
}

export function fieldRefusal(field: string, problem: string, code: RefusalCode = "invalid_input"): Refusal {
  return new Refusal(code, `${field}: ${problem}`, { fields: { [field]: problem } });
}
