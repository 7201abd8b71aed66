import js from "@eslint/js";
import next from "@next/eslint-plugin-next";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/__tests__/**", "e2e/**"];

/** A feature imports only those before it. Folders that aren't listed span them, and none of these imports one. */
const LIB_LAYERS = [["runtime"], ["venues"], ["screens"], ["guests"], ["checkins"], ["sales"], ["kitchen", "leagues"]];

const layerZones = LIB_LAYERS.flatMap((features, depth) =>
  features.map((feature) => ({
    target: `src/lib/${feature}`,
    from: "src/lib",
    except: [feature, ...LIB_LAYERS.slice(0, depth).flat()],
    message: "A feature imports only the features below it.",
  })),
);

const zones = [
  {
    target: ["src", "packages", "apps", "scripts"],
    from: ["dev", "e2e", "bench"],
    message: "The product stands without its dev tooling.",
  },
  { target: "packages", from: ["src", "apps"], message: "Core depends on nothing of ours." },
  { target: "apps", from: "src", message: "The tablet shares only packages/core with the server." },
  { target: "src", from: "apps", message: "The server shares only packages/core with the tablet." },
  {
    target: "src/lib",
    from: ["src/server", "src/actions", "src/app", "src/components"],
    message: "lib doesn't know its callers.",
  },
  { target: ["src/actions", "src/app", "src/components"], from: "src/server", message: "The dashboard calls lib." },
  ...layerZones,
];

const forbidImports = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.next",
    "**/.expo",
    "**/*-env.d.ts",
    "src/generated",
    "cache",
    "test-results",
    "apps/tablet/{ios,android}",
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/resolver-next": [createTypeScriptImportResolver({ project: "tsconfig.json" })],
    },
    rules: {
      eqeqeq: ["error", "smart"],
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-invalid-void-type": "off",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
      "import-x/no-restricted-paths": ["error", { zones }],
    },
  },
  { files: ["{src,apps/tablet,dev/tablet}/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  // Logos are resized when they are uploaded, so next/image would only add to each page's script.
  { files: ["src/**/*.tsx"], extends: [next.configs.recommended], rules: { "@next/next/no-img-element": "off" } },
  {
    // Expo's tools load their own configuration as CommonJS.
    files: ["{apps,dev}/tablet/**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: { __dirname: "readonly", process: "readonly" } },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  forbidImports(["packages/**"], { regex: "^(node:|pg$|react)", message: "Core is pure: no I/O and no UI." }),
  forbidImports(["src/lib/**"], {
    regex: "^(next|hono|@hono|socket\\.io|@socket\\.io)(/|$)",
    message: "lib knows neither Next, Hono nor Socket.IO.",
  }),
  forbidImports(
    ["src/{actions,app,components,server}/**"],
    { regex: "^@/(generated/|lib/runtime/(sql|transaction)$)", message: "Only lib talks to the database." },
    { regex: "^@/lib/runtime/runtime$", importNames: ["db"], message: "Only lib talks to the database." },
  ),
  forbidImports(
    ["apps/tablet/**"],
    {
      regex: "^lucide-react-native$",
      allowTypeImports: true,
      message: "Import each icon by its path: the whole set is 2.4 MB.",
    },
    {
      regex: "^@date-fns/tz|venues/calendar$",
      message: "This needs parts of Intl that Hermes lacks. Use venues/formats, or ask the server.",
    },
  ),
);
