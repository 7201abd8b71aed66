import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "e2e",
  // Tests run the built dashboard in their own process, and it needs no second compiling.
  build: { external: ["**/.next/**"] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only when tried again is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    viewport: { width: 1440, height: 900 },
    locale: "en-GB",
    screenshot: "only-on-failure",
    actionTimeout: 20_000,
  },
});
