import { REFUSAL_STATUS } from "@houselights/core/common/refusal";
import { Server, Socket } from "socket.io";
import { vi } from "vitest";
import { openSocket } from "@dev/testing/clients";
import { headersOf } from "./http";

const openNamespace = Server.prototype.of;
const namespaces = new Set();
vi.spyOn(Server.prototype, "of").mockImplementation(function (name, ...rest) {
  namespaces.add(name);
  return openNamespace.call(this, name, ...rest);
});

async function overSocket(server, namespace, caller, talk = async () => ({ status: 200 })) {
  const options = { auth: { token: caller.token }, extraHeaders: headersOf(server, caller) };
  return openSocket(server.url + namespace, options).then(
    (socket) => talk(socket).finally(() => socket.close()),
    ({ message }) => ({ status: REFUSAL_STATUS[message] }),
  );
}

async function emit(socket, event, input) {
  const body = await socket.timeout(10_000).emitWithAck(event, input);
  return { status: body.result === "applied" ? 200 : (body.result ?? REFUSAL_STATUS[body.error.code]), body };
}

/** Connects to every namespace as every caller, and notes what the server then listens for. */
export async function findSocketEvents(server, callers) {
  const found = [];
  for (const namespace of namespaces) {
    found.push([`CONNECT ${namespace}`, (caller) => overSocket(server, namespace, caller)]);
    const listen = vi.spyOn(Socket.prototype, "on");
    for (const caller of callers) await overSocket(server, namespace, caller);
    const events = listen.mock.calls
      .map(([event]) => event)
      .filter((event) => !["error", "disconnect"].includes(event));
    listen.mockRestore();
    for (const event of new Set(events)) {
      const send = (caller, input) => overSocket(server, namespace, caller, (socket) => emit(socket, event, input));
      found.push([`EMIT ${namespace} ${event}`, send]);
    }
  }
  return found;
}
