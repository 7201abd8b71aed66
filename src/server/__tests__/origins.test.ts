import { expect } from "vitest";
import { openSocket } from "@dev/testing/clients";
import { test } from "@dev/testing/fixtures";
import { staffOf } from "@/lib/venues/staff-sessions";

// These are only named in a header. Nothing is sent to them.
const OTHER_ORIGINS = [
  { origin: "https://elsewhere.example" },
  { origin: "http://localhost:1" },
  { origin: "null" },
  {},
];

test.for(OTHER_ORIGINS)("a good session opens no staff socket with %j", async (headers, { server, venue }) => {
  const extraHeaders = { ...headers, cookie: venue.cookie };
  await expect(openSocket(`${server.url}/staff`, { extraHeaders })).rejects.toThrow("unauthorised");
});

test.for(OTHER_ORIGINS)(
  "nobody is signed in or out, or given a new password, with %j",
  async (headers, { server, venue }) => {
    const body = JSON.stringify({
      ...venue.login,
      currentPassword: venue.login.password,
      newPassword: "another password",
    });
    for (const path of ["sign-in/email", "sign-out", "change-password"]) {
      const response = await fetch(`${server.url}/api/auth/${path}`, {
        method: "POST",
        headers: { ...headers, cookie: venue.cookie, "content-type": "application/json" },
        body,
      });
      expect([response.status, response.headers.get("access-control-allow-origin")], path).toEqual([403, null]);
    }
    expect(await staffOf(venue.owner)).toBeDefined();
  },
);
