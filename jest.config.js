const transformedPackages = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "standard-navigation",
  "uniwind",
  "@shopify/flash-list",
  "@gorhom",
  "double-metaphone",
  "p-map",
  "@zip.js",
];

const sharedConfig = {
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/support/style-sheet.js",
    "^@/(.*)$": "<rootDir>/$1",
    // Metro bundles this source too; the worklets of the compiled build capture whole modules.
    "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src/index.ts",
    // The package exports this entry point to `import` only.
    "^@zip.js/zip.js/(.*)$": "<rootDir>/node_modules/@zip.js/zip.js/$1",
  },
  modulePathIgnorePatterns: ["<rootDir>/.cache", "<rootDir>/dev/dist"],
  setupFilesAfterEnv: ["<rootDir>/test/support/set-up-tests.ts"],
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
    setupFilesAfterEnv: [...sharedConfig.setupFilesAfterEnv, "<rootDir>/test/support/set-up-phone-tests.ts"],
    // The preset's transform, plus React Compiler, so that components re-render as they do on a phone.
    transform: {
      "^(?!.*/node_modules/).*\\.tsx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "jest", platform: platformName, supportsReactCompiler: true } },
      ],
    },
    testMatch: ["<rootDir>/test/{flows,adapters}/**/*.test.{ts,tsx}"],
  };
}

module.exports = {
  // The first test of a file transforms the whole app when the cache is cold.
  testTimeout: 300_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    { ...sharedConfig, displayName: "unit", testMatch: ["<rootDir>/test/unit/**/*.test.ts"] },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
