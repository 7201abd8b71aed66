import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: { alias: { "@dev": folder("dev"), "@": folder("src"), "~": folder("apps/tablet/src") } },
  test: {
    // Tests that render React Native end in .tsx, and run under Jest.
    include: ["{src,packages,apps,dev,scripts}/**/__tests__/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker holds a dozen connections, and PostgreSQL allows a hundred by default.
    maxWorkers: 3,
  },
});
