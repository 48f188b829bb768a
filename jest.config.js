const transformedPackages = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "uniwind",
  "@shopify/flash-list",
  "@gorhom",
];

const sharedConfig = {
  moduleNameMapper: { "\\.css$": "<rootDir>/test/support/style-sheet.js", "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/dev/dist"],
  transformIgnorePatterns: [
    `/node_modules/(?!(${transformedPackages.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

function createPhoneProject(platformName) {
  return {
    ...sharedConfig,
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    resolver: "react-native-worklets/jest/resolver",
    setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/support/set-up-phone-tests.ts"],
    testMatch: ["<rootDir>/test/{flows,adapters}/**/*.test.{ts,tsx}"],
  };
}

module.exports = {
  // The first test of a file transforms the whole app when the cache is cold.
  testTimeout: 180_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    { ...sharedConfig, displayName: "unit", testMatch: ["<rootDir>/test/unit/**/*.test.ts"] },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
