import type { NextConfig } from "next";

const config: NextConfig = {
  poweredByHeader: false,
  devIndicators: false,
  agentRules: false,
  // `npm run typecheck` does this for every workspace.
  typescript: { ignoreBuildErrors: true },
  images: { unoptimized: true },
  logging: { incomingRequests: false, serverFunctions: false },
  experimental: {
    agentUpgrade: false,
    optimizePackageImports: ["radix-ui"],
    serverActions: { bodySizeLimit: "6mb" },
  },
};

export default config;
