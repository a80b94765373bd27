/** Packages that ship untranspiled code, in addition to those that jest-expo lists. */
const UNTRANSPILED_PACKAGES = "immer|react-redux|@reduxjs|@shopify/flash-list|@gorhom";

const COMPILED_TEST_PATTERN = "**/*.compiled.test.tsx";

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["src", "dev", "test"],
    testMatch: ["**/*.test.ts?(x)", `!${COMPILED_TEST_PATTERN}`],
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

/** Runs the React Compiler, as Metro does, for tests that count renders. */
function createCompiledProject() {
  const caller = { name: "metro", bundler: "metro", platform: "ios", supportsReactCompiler: true };
  return {
    ...createProject("ios"),
    displayName: "compiled",
    testMatch: [COMPILED_TEST_PATTERN],
    transform: { "/(src|test)/.+\\.tsx?$": ["babel-jest", { caller }] },
  };
}

module.exports = {
  projects: [createProject("ios"), createProject("android"), createCompiledProject()],
  // A file's first test loads every route, which is slow with a cold transform cache.
  testTimeout: 300_000,
  // A worker grows by about 100 MB per screen test file. With a heap of several GB, its exit can
  // exceed Jest's 500 ms limit, which Jest reports as a worker that failed to exit.
  workerIdleMemoryLimit: "1GB",
};
