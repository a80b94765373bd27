import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    hookTimeout: 60_000,
    // Parser threads load TypeScript outside Vitest, and inherit these arguments.
    execArgv: ["--import", "tsx"],
    projects: [
      {
        extends: true,
        test: {
          name: "features",
          include: ["{src,dev,test}/**/*.test.ts"],
          exclude: ["test/faults/**"],
          globalSetup: "./test/global-setup.ts",
          testTimeout: 60_000,
        },
      },
      {
        extends: true,
        test: {
          name: "faults",
          include: ["test/faults/*.test.ts"],
          globalSetup: "./test/faults/build-server.ts",
          testTimeout: 300_000,
          // These tests mostly wait, so they run in parallel on any number of cores. They run after
          // the others, because each server uses about 15 of PostgreSQL's 100 connections.
          maxWorkers: 4,
          sequence: { groupOrder: 1 },
        },
      },
    ],
  },
});
