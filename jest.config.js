const defaultExpoPreset = require("jest-expo/jest-preset");

const BABEL_PATTERN = "\\.[jt]sx?$";
const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gluestack-ui",
  "@shopify/flash-list",
  "lucide-react-native",
];

const commonSettings = {
  roots: ["<rootDir>/__tests__"],
  cacheDirectory: "<rootDir>/.cache/jest",
};
const pathMapping = { "^@/(.*)$": "<rootDir>/$1" };

function matchTests(directories) {
  return directories.map((directory) => `<rootDir>/__tests__/${directory}/**/*.test.[jt]s?(x)`);
}

function createNodeProject(displayName, directories) {
  return {
    ...commonSettings,
    displayName,
    testEnvironment: "node",
    testMatch: matchTests(directories),
    moduleNameMapper: pathMapping,
    transform: { [BABEL_PATTERN]: "<rootDir>/__tests__/support/jest/esbuildTransformer.js" },
    // pitchy is published only as an ES module.
    transformIgnorePatterns: ["/node_modules/(?!pitchy/)"],
  };
}

function createPhoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  // The platform presets omit the default preset's Babel options, which a project without babel.config.js needs.
  const babelTransform = [
    "babel-jest",
    { ...defaultExpoPreset.transform[BABEL_PATTERN][1], ...preset.transform[BABEL_PATTERN][1] },
  ];
  return {
    ...preset,
    ...commonSettings,
    displayName: platform,
    testMatch: matchTests(["app", "components", "context", "device", "hooks"]),
    moduleNameMapper: { ...preset.moduleNameMapper, ...pathMapping },
    transform: { ...preset.transform, [BABEL_PATTERN]: babelTransform, "\\.mjs$": babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFilesAfterEnv: ["<rootDir>/__tests__/support/jest/mockNativeModules.js"],
  };
}

module.exports = {
  // The first test of a file also pays for transpiling React Native, or for a cold Cloud Function.
  testTimeout: 60_000,
  projects: [
    createNodeProject("node", ["api", "config", "constants", "dev", "domain", "stores", "types", "utils"]),
    createPhoneProject("ios"),
    createPhoneProject("android"),
    {
      ...createNodeProject("backend", ["functions", "rules"]),
      globalSetup: "<rootDir>/__tests__/support/jest/requireEmulators.js",
      setupFilesAfterEnv: ["<rootDir>/__tests__/support/jest/closeResources.ts"],
    },
  ],
};
