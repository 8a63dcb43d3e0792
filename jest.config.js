const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify/flash-list",
];

const sharedConfig = {
  testEnvironment: "<rootDir>/test/support/jest/environment.js",
  modulePathIgnorePatterns: ["<rootDir>/build"],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@domain/(.*)$": "<rootDir>/domain/$1",
    "^@gorhom/bottom-sheet$": "<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts",
  },
  setupFilesAfterEnv: [
    "<rootDir>/test/support/jest/setupGrpc.js",
    "<rootDir>/test/support/jest/setupCleanup.ts",
  ],
};

function createScreenProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx"],
    testEnvironmentOptions: { customExportConditions: ["node", "require", "react-native"] },
    resolver: "react-native-worklets/jest/resolver",
    setupFilesAfterEnv: [
      ...sharedConfig.setupFilesAfterEnv,
      "<rootDir>/test/support/jest/setupScreens.js",
    ],
  };
}

// *.test.ts runs in plain Node. *.test.tsx runs under both phone presets.
module.exports = {
  testTimeout: 240_000,
  workerIdleMemoryLimit: "1500MB",
  projects: [
    { ...sharedConfig, displayName: "node", testMatch: ["**/*.test.ts"] },
    createScreenProject("ios"),
    createScreenProject("android"),
  ],
};
