import { test as base } from "vitest";
import { startTestServer, type TestServer } from "./server";
import { createTestVenue, type TestVenue } from "./venue";

/** Vitest's `test`, with one real server for each file and a new venue for each test. */
export const test = base.extend<{ server: TestServer; venue: TestVenue }>({
  server: [
    async ({}, provide): Promise<void> => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: "file" },
  ],
  venue: async ({ server }, provide) => {
    server.clock.reset();
    await provide(await createTestVenue(server));
  },
});
