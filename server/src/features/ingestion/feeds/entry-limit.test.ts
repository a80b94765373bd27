import { expect, test } from "vitest";

import { buildRss, buildRssItem } from "../../../../test/test-feeds.ts";
import { readJsonFeed } from "./read-json-feed.ts";
import { readXmlFeed } from "./read-xml-feed.ts";

const EXPECTED_ERROR = "Document has 20001 entries; the limit is 20000";

test("an XML feed with too many entries is rejected", () => {
  expect(() => readXmlFeed(buildRss(buildRssItem().repeat(20_001)))).toThrow(EXPECTED_ERROR);
});

test("a JSON feed with too many entries is rejected", () => {
  const items = Array.from({ length: 20_001 }, () => ({ title: "Article" }));

  expect(() => readJsonFeed(JSON.stringify({ items }))).toThrow(EXPECTED_ERROR);
});
