import { defineConfig } from "@playwright/test";

import { findChromiumPath } from "./e2e/support/chromium";
import { API_URL, PREVIEW_PORT, PREVIEW_URL } from "./e2e/support/environment";

const START_TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: "e2e",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  // The tests share one server, its test logins and its feed.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  projects: [
    { name: "e2e", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "*.shots.ts", use: { deviceScaleFactor: 2 } },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "UTC",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromiumPath() },
    storageState: {
      cookies: [],
      origins: [
        { origin: PREVIEW_URL, localStorage: [{ name: "sevline.apiUrl", value: API_URL }] },
      ],
    },
  },
  webServer: [
    {
      command: "node --import tsx e2e/support/start-server.ts",
      url: `${API_URL}/health`,
      timeout: START_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
      gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
    },
    {
      command: `npx serve dev/dist --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      url: PREVIEW_URL,
      env: { NO_UPDATE_CHECK: "1" },
      reuseExistingServer: !process.env.CI,
    },
  ],
});
