const ESM_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "msw",
  "@mswjs",
  "@open-draft",
  "openapi-msw",
  "rettime",
  "until-async",
];

function createProject(platform, testMatch) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/support/nativeMocks.tsx",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/support/setUpTests.ts"],
    transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES.join("|")}))`,
      "/node_modules/(react-native-worklets/plugin|@react-native/babel-preset)/",
    ],
  };
}

// Screen and adapter tests (.tsx) run on both platforms; logic tests (.ts) run once.
module.exports = {
  projects: [
    createProject("android", ["<rootDir>/test/**/*.test.ts?(x)"]),
    createProject("ios", ["<rootDir>/test/**/*.test.tsx"]),
  ],
  testTimeout: 60_000,
  workerIdleMemoryLimit: "1500MB",
};
