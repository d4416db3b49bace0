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
  "home",
  "settings",
];

const featureZones = FEATURE_ORDER.map((feature, index) => ({
  target: `./src/features/${feature}`,
  from: "./src/features",
  except: FEATURE_ORDER.slice(0, index + 1).map((allowedFeature) => `./${allowedFeature}`),
}));

const layerZones = [
  { target: ["./src", "./index.ts"], from: ["./dev", "./test", "./e2e"] },
  { target: ["./src/app", "./src/features", "./src/shared"], from: "./src/platform" },
  { target: ["./src/features", "./src/shared", "./src/platform"], from: "./src/app" },
  { target: ["./src/shared", "./src/platform"], from: "./src/features" },
];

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
      // tsc checks these, and each rule parses every imported package.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["index.ts", "src/**/*.ts", "src/**/*.tsx"],
    ignores: ["**/*.test.*"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-restricted-paths": ["error", { zones: [...layerZones, ...featureZones] }],
    },
  },
]);
