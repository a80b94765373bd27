import { subDays } from "date-fns";
import { beforeEach } from "vitest";

import { buildNvdResponse, buildNvdPage, type NvdRecordFields } from "../dev/nvd-api.ts";
import { pollSource } from "../src/features/ingestion/poll-source.ts";
import { setUpLoopbackHost } from "./loopback-host.ts";
import { listStoredItems } from "./test-items.ts";
import type { TestServer } from "./test-server.ts";
import { buildSource } from "./test-sources.ts";

const PAGE_SIZE = 2;

interface Reply {
  status?: number;
  headers?: Record<string, string>;
  body?: string | object;
}

export function isHistoryQuery(query: URLSearchParams) {
  return !["cveIds", "pubStartDate", "lastModStartDate"].some((name) => query.has(name));
}

/**
 * Gives each test an `nvd` source that serves `records` on loopback, two to a page. Without
 * `hasHistory`, the history load gets an empty page and is omitted of `requests`.
 */
export function setUpNvdHost(server: TestServer, { hasHistory = false } = {}) {
  const host = setUpLoopbackHost();
  const records: NvdRecordFields[] = [];

  /** `intercept` can replace the reply, or change `records` before it is built. */
  function serveRecords(intercept?: (query: URLSearchParams) => Reply | void | Promise<void>) {
    return host.serve("/nvd", async ({ url: { searchParams } }) => {
      if (!hasHistory && isHistoryQuery(searchParams)) {
        host.requests.pop();
        return { body: buildNvdPage([]) };
      }
      const reply = await intercept?.(searchParams);
      return reply ?? { body: buildNvdResponse(records, searchParams, PAGE_SIZE) };
    });
  }

  beforeEach(async () => {
    records.length = 0;
    const nvdSource = buildSource({ id: "nvd", parserId: "nvd", url: serveRecords() });
    await server.setSources([nvdSource, buildSource({ id: "news" })]);
  });

  function addRecord(ageDays: number, fields: Partial<NvdRecordFields> = {}) {
    const id = `CVE-2026-${1000 + records.length}`;
    const record = { id, published: subDays(server.clock.now(), ageDays), ...fields };
    records.push(record);
    return record;
  }

  return {
    requests: host.requests,
    serveRecords,
    addRecord,
    pollNvd: () => pollSource(server.context, "nvd"),
    listParameterValues: (name: string) =>
      host.requests.flatMap(({ url }) => url.searchParams.get(name) ?? []),
    listItemCveIds: async () =>
      (await listStoredItems(server)).flatMap((item) => item.cveIds).toSorted(),
  };
}
