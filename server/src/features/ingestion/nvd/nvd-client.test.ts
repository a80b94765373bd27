import { delay, range } from "es-toolkit";
import { beforeEach, expect, test, vi } from "vitest";

import { buildNvdPage } from "../../../../dev/nvd-api.ts";
import { setUpLoopbackHost } from "../../../../test/loopback-host.ts";
import { setUpTestServer } from "../../../../test/test-server.ts";
import { buildSource } from "../../../../test/test-sources.ts";
import { createNvdClient } from "./nvd-client.ts";

vi.mock(import("es-toolkit"), async (importOriginal) => ({
  ...(await importOriginal()),
  delay: vi.fn(),
}));

const server = setUpTestServer();
const host = setUpLoopbackHost();

beforeEach(() => {
  vi.mocked(delay).mockClear();
});

test.each([
  ["without an API key", undefined, 6000],
  ["with an API key", "test-key", 600],
])("concurrent clients share one rate limit %s", async (_name, NVD_API_KEY, expectedMs) => {
  const url = host.serve("/nvd", { body: buildNvdPage([]) });
  const source = buildSource({ id: "nvd", parserId: "nvd", url, requestIntervalSeconds: 6 });
  await server.setSources([source]);
  const context = { ...server.context, config: { ...server.context.config, NVD_API_KEY } };

  await Promise.all(range(3).map(() => createNvdClient(context, source).fetchPage({})));

  const delays = vi.mocked(delay).mock.calls.map(([delayMs]) => delayMs);
  expect(new Set(delays)).toEqual(new Set([0, expectedMs, 2 * expectedMs]));
});

test("NVD's own host is limited to at most 5 requests in 30 seconds by default", () => {
  const url = "https://services.nvd.nist.gov/rest/json/cves/2.0";

  expect(buildSource({ id: "nvd", url }).requestIntervalSeconds).toBeGreaterThanOrEqual(6);
});
