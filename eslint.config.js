const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// A feature may import only from the features before it, so features form no cycle.
const FEATURE_ORDER = [
  "auth",
  "projects",
  "members",
  "attachments",
  "comments",
  "notifications",
  "invoices",
  "billing",
  "jobs",
  "outbox",
  "home",
  "settings",
];

// The same rule holds in src/shared. Every directory may import the API's types and limits.
const SHARED_ORDER = [
  "config",
  "theme",
  "toast",
  "utils",
  "i18n",
  "navigation",
  "services",
  "session",
  "notifications",
  "api",
  "offline",
  "ui",
];
const API_DEFINITIONS = [
  "api/ApiError.ts",
  "api/frames.ts",
  "api/limits.generated.ts",
  "api/schema.generated.ts",
];

function buildOrderedZones(parentDirectory, order, alwaysAllowedPaths = []) {
  return order.map((directory, index) => ({
    target: `${parentDirectory}/${directory}`,
    from: parentDirectory,
    except: [...order.slice(0, index + 1), ...alwaysAllowedPaths],
  }));
}

const layerZones = [
  { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./e2e"] },
  { target: ["./src/app", "./src/features", "./src/shared"], from: "./src/platform" },
  { target: ["./src/features", "./src/shared", "./src/platform"], from: "./src/app" },
  { target: ["./src/shared", "./src/platform"], from: "./src/features" },
  ...buildOrderedZones("./src/features", FEATURE_ORDER),
  ...buildOrderedZones("./src/shared", SHARED_ORDER, API_DEFINITIONS),
];

// Node and Chromium have these built-ins, so only a phone would fail on them.
const MISSING_HERMES_PROPERTIES = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { property: "formatRange" },
  { object: "Array", property: "fromAsync" },
  { object: "Map", property: "groupBy" },
  { object: "Object", property: "groupBy" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "test-results", "**/*.generated.ts"]),
  expoConfig,
  {
    rules: {
      "no-nested-ternary": "error",
      "max-lines": ["error", 300],
      "import/order": [
        "error",
        {
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
        },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      // tsc checks these, and each rule resolves or parses every imported package.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      // These rules are slow and concern class components, of which the app has none.
      "react/no-direct-mutation-state": "off",
      "react/no-this-in-sfc": "off",
      "react/require-render-return": "off",
    },
  },
  {
    files: ["index.ts", "src/**/*.ts", "src/**/*.tsx"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-restricted-paths": ["error", { zones: layerZones }],
      "no-restricted-properties": ["error", ...MISSING_HERMES_PROPERTIES],
      "no-restricted-imports": [
        "error",
        {
          paths: [
            {
              name: "@shopify/flash-list",
              importNames: ["FlashList"],
              message: "Use VirtualList.",
            },
            {
              name: "date-fns",
              message: 'Import from "date-fns/<function>". Metro bundles all of an imported index.',
            },
          ],
          patterns: [{ group: ["@/shared/ui/*"], message: 'Import from "@/shared/ui".' }],
        },
      ],
    },
  },
  { files: ["src/shared/ui/layout/VirtualList.tsx"], rules: { "no-restricted-imports": "off" } },
]);
