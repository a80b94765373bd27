import { delay } from "es-toolkit";

import type { Context } from "../../../context.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import { type NvdPage, parseNvdPage } from "./parse-nvd-page.ts";

/** A page holds up to 2,000 records, and one record can list a thousand CPEs. */
const MAX_PAGE_BYTES = 200_000_000;
const PAGE_TIMEOUT_MS = 120_000;

/** NVD allows 5 requests in 30 seconds, or 50 with an API key. */
const API_KEY_RATE_FACTOR = 10;

export interface NvdClient {
  fetchPage(parameters: Record<string, string>): Promise<NvdPage>;
}

/** The client waits `source.requestIntervalSeconds` before each request but its first. */
export function createNvdClient(
  { config, clock, gateways }: Context,
  source: SourceDefinition,
  timeoutMs: number = PAGE_TIMEOUT_MS,
): NvdClient {
  const apiKey = config.NVD_API_KEY;
  const intervalMs = (source.requestIntervalSeconds * 1000) / (apiKey ? API_KEY_RATE_FACTOR : 1);
  let isFirstRequest = true;

  return {
    async fetchPage(parameters) {
      const url = new URL(source.url);
      for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);

      if (!isFirstRequest) await delay(intervalMs);
      isFirstRequest = false;
      const document = await gateways.http.fetchDocument(url.href, {
        headers: { apiKey },
        timeoutMs,
        maxBytes: MAX_PAGE_BYTES,
      });
      if (document === null) throw new Error("HTTP 304 for an unconditional request");
      return parseNvdPage(document.body, clock.now());
    },
  };
}
