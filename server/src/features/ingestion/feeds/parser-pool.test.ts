import { expect, test } from "vitest";

import { TEST_START_TIME } from "../../../../test/test-clock.ts";
import { buildRss, buildRssItem } from "../../../../test/test-feeds.ts";
import { buildSource } from "../../../../test/test-sources.ts";
import { parseFeedInThread } from "./parser-pool.ts";

function parseTitle(title: string, timeoutSeconds?: number) {
  const body = Buffer.from(buildRss(buildRssItem({ title })));
  const document = { body, url: "https://news.example/rss", contentType: null };
  const source = buildSource({ id: "news", severityPattern: "(a+)+b" });
  return parseFeedInThread([document, source, TEST_START_TIME], timeoutSeconds);
}

/** The source's pattern backtracks exponentially on this title. */
const BACKTRACKING_TITLE = "a".repeat(100);

test("a non-terminating parse fails at the timeout", async () => {
  await expect(parseTitle(BACKTRACKING_TITLE, 1)).rejects.toThrow("Parsing exceeds 1 s");
});

test("a feed is parsed after every thread has timed out", async () => {
  const timedOutParses = [1, 2, 3, 4].map(() => parseTitle(BACKTRACKING_TITLE, 1));

  const results = await Promise.allSettled([...timedOutParses, parseTitle("Proxy fix")]);

  expect(results.at(-1)).toMatchObject({ value: { entries: [{ title: "Proxy fix" }] } });
});
