import { expect, test, vi } from "vitest";
import { callerAddresses } from "../caller-address";

const from = (remoteAddress, forwarded) => ({ socket: { remoteAddress }, headers: { "x-forwarded-for": forwarded } });
const behindProxy = callerAddresses(["10.0.0.1"], { warn: vi.fn() });

test("with no proxy configured a forwarded address is ignored, and the operator is told once", () => {
  const log = { warn: vi.fn() };
  const addressOf = callerAddresses([], log);
  for (const claimed of ["192.0.2.1", "192.0.2.2"]) expect(addressOf(from("127.0.0.1", claimed))).toBe("127.0.0.1");
  expect(log.warn).toHaveBeenCalledExactlyOnceWith(expect.stringContaining("TRUSTED_PROXIES"));
});

test.for([
  ["the proxy's word is taken", from("10.0.0.1", "192.0.2.1"), "192.0.2.1"],
  ["what the caller told the proxy is not", from("10.0.0.1", "203.0.113.9, 192.0.2.1"), "192.0.2.1"],
  ["nor is the word of someone who goes round it", from("192.0.2.1", "203.0.113.9"), "192.0.2.1"],
  ["text that is no address counts as the proxy", from("10.0.0.1", "somewhere"), "10.0.0.1"],
  ["IPv4 written as IPv6 is the same caller", from("::ffff:192.0.2.1"), "192.0.2.1"],
])("%s", ([, request, address]) => {
  expect(behindProxy(request)).toBe(address);
});

test("the addresses of one IPv6 network are one caller", () => {
  const home = behindProxy(from("2001:db8:0:100::1"));
  expect(behindProxy(from("10.0.0.1", "2001:DB8:0:1ff:a:b:c:d"))).toBe(home);
  expect(behindProxy(from("2001:db8:0:200::1"))).not.toBe(home);
});
