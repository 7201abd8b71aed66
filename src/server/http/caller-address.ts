import ipAddress from "ipaddr.js";
import type { IncomingMessage } from "node:http";
import type { Logger } from "pino";
import proxyAddress from "proxy-addr";

// One IPv6 customer is commonly given a whole /56.
const IPV6_NETWORK_BYTES = 7;

function networkOf(address: string): string {
  const bytes = ipAddress.process(address).toByteArray();
  return bytes.slice(0, IPV6_NETWORK_BYTES).join(".");
}

/** Gives the function that says whose allowance a request draws on. */
export function callerAddresses(trustedProxies: string[], log: Logger): (request: IncomingMessage) => string {
  const isTrusted = proxyAddress.compile(trustedProxies);
  let hasWarned = false;

  return (request) => {
    const hops = proxyAddress.all(request, isTrusted);
    if (hops.length === 1 && request.headers["x-forwarded-for"] && !hasWarned) {
      hasWarned = true;
      log.warn("X-Forwarded-For was ignored. If a proxy sent it, add the proxy to TRUSTED_PROXIES.");
    }
    const furthest = hops.findLast((hop) => ipAddress.isValid(hop));
    return furthest ? networkOf(furthest) : "unknown";
  };
}
