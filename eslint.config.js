const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const { configs: typescriptConfigs } = require("typescript-eslint");

const PURE_LAYERS = ["types", "domain", "constants", "utils"];
const SERVICE_LAYERS = ["api", "device"];
const STATE_LAYERS = ["stores", "context"];

/** The top-level directories that each one may import besides itself. docs/architecture.md draws this table. */
const ALLOWED_IMPORTS = {
  types: ["domain"],
  domain: ["types"],
  constants: PURE_LAYERS,
  utils: PURE_LAYERS,
  api: PURE_LAYERS,
  device: PURE_LAYERS,
  stores: PURE_LAYERS,
  context: [...PURE_LAYERS, "stores"],
  hooks: [...PURE_LAYERS, ...STATE_LAYERS],
  components: [...PURE_LAYERS, ...STATE_LAYERS, "hooks"],
  app: [...PURE_LAYERS, ...STATE_LAYERS, "hooks", "components"],
  functions: ["types", "domain"],
};

/** These receive api/ and device/ through the services argument, so they may import only the types. */
const SERVICE_CONSUMERS = [...STATE_LAYERS, "hooks", "components"];

const DEV_PATTERN = { regex: "^(@|\\.)/(dev|__tests__)/", message: "Only tests and benchmarks import dev/." };
const PARENT_PATTERN = { regex: "^\\.\\./", message: 'Import from another directory with "@/".' };
const CLIENT_SDK_PATTERN = { regex: "^@?firebase(/|$)", message: "Only api/ imports the Firebase SDK." };
const SERVER_SDK_PATTERN = { regex: "^firebase-", message: "Only functions/ imports the server SDKs." };
const FRAMEWORK_PATTERN = { regex: "^@?(react|expo)", message: "The app and the functions share this code." };

function listRestrictedPatterns(layer) {
  const forbiddenLayers = Object.keys(ALLOWED_IMPORTS).filter(
    (other) => other !== layer && !ALLOWED_IMPORTS[layer].includes(other),
  );
  return [
    ...forbiddenLayers.map((other) => ({
      regex: `^@/${other}(/|$)`,
      allowTypeImports: SERVICE_LAYERS.includes(other) && SERVICE_CONSUMERS.includes(layer),
      message: `${layer}/ must not depend on ${other}/.`,
    })),
    DEV_PATTERN,
    PARENT_PATTERN,
    ...(layer === "api" ? [] : [CLIENT_SDK_PATTERN]),
    ...(layer === "functions" ? [] : [SERVER_SDK_PATTERN]),
    ...(["types", "domain", "functions"].includes(layer) ? [FRAMEWORK_PATTERN] : []),
  ];
}

function restrictImports(files, patterns) {
  return { files, rules: { "@typescript-eslint/no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig(
  globalIgnores(["dist/", "**/.cache/", "**/.expo/", "android/", "ios/", "**/expo-env.d.ts"]),
  expoConfig,
  {
    // The compiler reports these, and the rules would parse every imported package again.
    rules: {
      "import/named": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["__tests__/**"],
    extends: [typescriptConfigs.recommended],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-require-imports": ["error", { allow: ["\\.(png|ttf|wav)$"] }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly", __filename: "readonly" } } },
  {
    files: ["__tests__/**"],
    // Playwright fixtures take a parameter named use, and an empty pattern when they need no other fixture.
    rules: { "no-undef": "off", "no-empty-pattern": "off", "react-hooks/rules-of-hooks": "off" },
  },
  ...Object.keys(ALLOWED_IMPORTS).map((layer) =>
    restrictImports([`${layer}/**/*.{ts,tsx}`], listRestrictedPatterns(layer)),
  ),
  restrictImports(["*.{ts,tsx}", "scripts/**/*.ts"], [DEV_PATTERN, CLIENT_SDK_PATTERN]),
  {
    files: ["domain/**", "types/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Take now as a parameter instead of reading the clock.",
        },
      ],
    },
  },
);
