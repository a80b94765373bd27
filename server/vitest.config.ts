import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{src,dev,test}/**/*.test.ts"],
    globalSetup: "./test/global-setup.ts",
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
