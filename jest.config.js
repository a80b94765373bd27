/** Packages that ship untranspiled code, in addition to those that jest-expo lists. */
const UNTRANSPILED_PACKAGES = "immer|react-redux|@reduxjs|@shopify/flash-list|@gorhom";

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["src", "dev", "test"],
    testMatch: ["**/*.test.ts?(x)"],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "react-native-unistyles/mocks",
      "./src/unistyles.ts",
      "./test/support/native-mocks.ts",
    ],
    setupFilesAfterEnv: ["./test/support/setup-tests.ts"],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      "^react-native-gesture-handler/ReanimatedSwipeable$":
        "react-native-gesture-handler/src/components/ReanimatedSwipeable",
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES}|`),
    ),
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // A file's first test loads every route, which is slow with a cold transform cache.
  testTimeout: 300_000,
};
