import { afterAll, beforeAll, beforeEach, describe } from "vitest";
import { pairWithCode } from "@dev/testing/clients";
import { startTestServer } from "@dev/testing/server";
import { createTestVenue } from "@dev/testing/venue";
import { startFakeServer } from "..";

/**
 * Runs one suite against the real server and the fake. `real` and `fake` each return the same helpers
 * for what a device can't do itself, and a test gets them, with the ones below, as `backend`.
 */
export function onBothServers({ real = () => ({}), fake = () => ({}) }, suite) {
  describe("on the real server", () => {
    let server;
    beforeAll(async () => void (server = await startTestServer()));
    afterAll(() => server.close());
    beforeEach(async (context) => {
      server.clock.reset();
      const venue = await createTestVenue(server);
      context.backend = {
        url: server.url,
        clock: server.clock,
        newPairingCode: venue.newPairingCode,
        pair: (role) => venue.pair({ role }),
        assign: (id, role) => venue.api.patch(`/screens/${id}`, { role }),
        unpair: (id) => venue.api.delete(`/screens/${id}`),
        ...(await real(venue, server)),
      };
    });
    suite();
  });

  describe("on the fake server", () => {
    beforeEach(async (context) => {
      const server = await startFakeServer();
      context.backend = {
        ...server.screens,
        url: server.url,
        clock: server.clock,
        pair: (role) => pairWithCode(server.url, server.screens.newPairingCode(role)),
        ...(await fake(server)),
      };
      return server.close;
    });
    suite();
  });
}
