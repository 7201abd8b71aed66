const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Tests of plain logic end in .ts, and run under Vitest.
  testMatch: ["<rootDir>/**/__tests__/**/*.test.tsx"],
  fakeTimers: { enableGlobally: true },
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["<rootDir>/__tests__/native-modules.ts"],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
    ],
  },
  moduleNameMapper: {
    "\\.(otf|wav)$": "<rootDir>/__tests__/asset.ts",
    "^~/(.*)$": "<rootDir>/src/$1",
    "^lucide-react-native/icons/(.*)$": "<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000, maxWorkers: 2 };
