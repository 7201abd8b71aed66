import type { Failure } from "@houselights/core/common/refusal";
import { SECOND } from "@houselights/core/common/time";
import axios, { isAxiosError } from "axios";

export const REQUEST_TIMEOUT = 10 * SECOND;

const UNREACHABLE: Failure = { code: "unavailable", message: "The server can't be reached." };

/** A call never throws. No network, a timeout and a server fault are all the failure `unavailable`. */
export type Reply<Value> = { ok: true; value: Value } | { ok: false; failure: Failure };

export type Api = <Value>(method: "get" | "post" | "delete", path: string, body?: object) => Promise<Reply<Value>>;

export interface Credential {
  current: () => string | undefined;
  /** The server has said that this token is dead. */
  reject: (token: string) => void;
}

export function createApi(serverUrl: string, credential: Credential): Api {
  const http = axios.create({
    baseURL: serverUrl,
    responseType: "json",
    // A Wi-Fi sign-in page answers 200 too, and mustn't pass for a reply.
    transitional: { silentJSONParsing: false },
  });

  return async <Value>(method: string, url: string, data?: object): Promise<Reply<Value>> => {
    const token = credential.current();
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), REQUEST_TIMEOUT);
    try {
      const headers = token ? { authorization: `Bearer ${token}` } : {};
      const response = await http.request<Value>({ method, url, data, headers, signal: deadline.signal });
      // A reply to an earlier pairing belongs to a venue that this tablet has left.
      return token === credential.current() ? { ok: true, value: response.data } : { ok: false, failure: UNREACHABLE };
    } catch (error) {
      const response = isAxiosError<{ error?: Failure } | null>(error) ? error.response : undefined;
      if (token && response?.status === 401) credential.reject(token);
      return { ok: false, failure: response?.data?.error ?? UNREACHABLE };
    } finally {
      clearTimeout(timer);
    }
  };
}
