import type { PairedDevice } from "@houselights/core/device/config";
import { io, type Socket } from "socket.io-client";

export interface Answer<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

type Call = <Body = unknown>(path: string, body?: unknown) => Promise<Answer<Body>>;

export type HttpClient = Record<"get" | "post" | "patch" | "delete", Call>;

export function httpClient(baseUrl: string, token?: string): HttpClient {
  const calling =
    (method: string): Call =>
    async <Body>(path: string, body?: unknown): Promise<Answer<Body>> => {
      const isForm = body instanceof FormData;
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(!isForm && { "content-type": "application/json" }),
        },
        body: isForm ? body : JSON.stringify(body),
      });
      return { status: response.status, headers: response.headers, body: (await response.json()) as Body };
    };
  return { get: calling("GET"), post: calling("POST"), patch: calling("PATCH"), delete: calling("DELETE") };
}

/** The next payload of an event that passes the test. Ask for it before doing what causes it. */
export function nextEvent<Payload>(
  socket: Socket,
  name: string,
  test: (payload: Payload) => boolean = () => true,
): Promise<Payload> {
  return new Promise((resolve) => {
    socket.on(name, function hear(payload: Payload) {
      if (!test(payload)) return;
      socket.off(name, hear);
      resolve(payload);
    });
  });
}

/** Rejects with the server's refusal. The socket doesn't reconnect, so it ends with the server. */
export function openSocket(url: string, options: Parameters<typeof io>[1]): Promise<Socket> {
  const socket = io(url, { transports: ["websocket"], reconnection: false, forceNew: true, ...options });
  return new Promise((resolve, reject) => socket.once("connect", () => resolve(socket)).once("connect_error", reject));
}

/** A paired screen, as the wire sees it. */
export interface TestScreen extends HttpClient {
  id: string;
  token: string;
  connect: () => Promise<Socket>;
}

export async function pairWithCode(url: string, code: string): Promise<TestScreen> {
  const { status, body } = await httpClient(url).post<PairedDevice>("/pair", { code });
  if (status !== 200) throw new Error(`Pairing failed: ${JSON.stringify(body)}`);
  const token = body.deviceToken;
  return { ...httpClient(url, token), id: body.deviceId, token, connect: () => openSocket(url, { auth: { token } }) };
}
