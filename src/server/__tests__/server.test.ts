import { expect, vi } from "vitest";
import { BRITAIN, openVenue, signUp } from "@dev/open-venue";
import { httpClient } from "@dev/testing/clients";
import { test } from "@dev/testing/fixtures";
import { runtime } from "@/lib/runtime/runtime";
import { createPairingCode } from "@/lib/screens/pairing";
import { venueApi } from "../venue-api";

test("the health check answers while the database does", async ({ server }) => {
  expect(await httpClient(server.url).get("/healthz")).toMatchObject({ status: 200, body: { status: "ok" } });
});

test("HEAD is answered as GET is", async ({ server }) => {
  expect((await fetch(`${server.url}/api/auth/get-session`, { method: "HEAD" })).status).toBe(200);
});

test("the OpenAPI document has every route, with its fields", async ({ server }) => {
  const { paths } = (await httpClient(server.url).get("/api/openapi.json")).body;

  const documented = Object.entries(paths)
    .filter(([path]) => path.startsWith("/api/v1"))
    .flatMap(([, methods]) => Object.keys(methods));
  expect(documented).toHaveLength(venueApi.routes.length);
  expect(paths["/checkins"].post.requestBody.content["application/json"].schema.required).toEqual(["id", "guestId"]);
  expect(paths["/api/v1/guests/{id}"].get.parameters).toMatchObject([{ in: "path", name: "id" }]);
});

test("an unknown route and a body that isn't JSON get the usual failure", async ({ server }) => {
  expect(await httpClient(server.url).get("/api/v1/nothing")).toMatchObject({
    status: 404,
    body: { error: { code: "not_found" } },
  });
  const answer = await fetch(`${server.url}/pair`, { method: "POST", body: "{" });
  expect([answer.status, (await answer.json()).error.code]).toEqual([400, "invalid_input"]);
});

test("tokens, keys and codes are stored only as hashes", async ({ venue }) => {
  const secrets = [(await venue.pair()).token, venue.apiKey, await venue.newPairingCode()];
  const tables = await Promise.all(
    ["Screen", "ApiKey", "PairingCode"].map((table) => runtime().pool.query(`TABLE "${table}"`)),
  );

  const stored = JSON.stringify(tables.map(({ rows }) => rows));
  expect(stored).toContain(venue.owner.venue.id);
  for (const secret of secrets) expect(stored).not.toContain(secret);
});

test("a request is logged by its route, without its token or query", async ({ venue }) => {
  const logged = vi.spyOn(runtime().log, "debug");
  await venue.api.get("/guests?q=Maya");
  expect(logged.mock.calls).toEqual([[{ method: "GET", route: "/api/v1/guests", status: 200 }, "request"]]);
});

test("there is no default PIN, so a new venue can't pair until it sets one", async ({ server }) => {
  const { account } = await signUp({
    name: "Sam",
    email: `sam-${server.port}@example.com`,
    password: "a test password",
  });
  await expect(createPairingCode(await openVenue(account, { name: "New", ...BRITAIN }))).rejects.toThrow(
    "Set the staff PIN",
  );
});
