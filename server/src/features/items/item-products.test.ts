import { describe, expect, it } from "vitest";

import { buildRss, buildRssItem } from "../../../test/test-feeds.ts";
import {
  insertItem,
  listStoredItems,
  storeTestEntries,
  takeItemChanges,
} from "../../../test/test-items.ts";
import { saveTestRecord } from "../../../test/test-records.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { TEST_SOURCES } from "../../../test/test-sources.ts";
import { parseFeedDocument } from "../ingestion/feeds/parse-feed-document.ts";
import { reclassifyItems, requestReclassification } from "./reclassify-items.ts";

const server = setUpTestServer();

const INTRODUCTION = "We publish this notice every month. ".repeat(20);

async function publishText(sourceId: string, text: string) {
  const source = TEST_SOURCES.find(({ id }) => id === sourceId);
  const item = buildRssItem({ title: "Monthly notice", description: INTRODUCTION + text });
  const document = { body: Buffer.from(buildRss(item)), url: source.url, contentType: null };
  const { entries } = parseFeedDocument(document, source, server.context.clock.now());
  await storeTestEntries(server, entries, { sourceId });
}

async function listProductIds() {
  return (await listStoredItems(server)).map((item) => item.products.map(({ id }) => id));
}

describe("an item's products", () => {
  it("come from beyond the summary of an advisory without a CVE id", async () => {
    await publishText("cert", "There are vulnerabilities in NetScaler ADC.");

    expect(await listProductIds()).toEqual([["netscaler"]]);
  });

  it("do not come from beyond the summary of a news article", async () => {
    await publishText("news", "There are vulnerabilities in NetScaler ADC.");

    expect(await listProductIds()).toEqual([[]]);
  });

  it("follow an edit beyond the summary", async () => {
    await publishText("cert", "There is a flaw in FortiWeb.");

    await publishText("cert", "There is a flaw in FortiMail.");

    expect(await listProductIds()).toEqual([["fortimail"]]);
  });

  it("come from every source of a merged item", async () => {
    await publishText("news", "");

    await publishText("cert", "There is a flaw in FortiWeb.");

    expect(await listProductIds()).toEqual([["fortiweb"]]);
  });

  it("are the union of those in the text and those of the CVEs", async () => {
    const affected = [{ vendor: "Acme", product: "Widget", versions: [] }];
    await saveTestRecord(server, { id: "CVE-2027-1001", affected });

    await storeTestEntries(server, [{ title: "Tomcat flaw", cveIds: ["CVE-2027-1001"] }]);

    expect(await listProductIds()).toContainEqual(["tomcat", "acme.widget"]);
  });

  it.each([
    ["Mail Server", "Halvern Mail Server has a flaw.", "Halvern Mail Server"],
    ["Mail Server", "The scanner has a flaw.", "Halvern Mail Server"],
    ["Postwright", "Postwright has a flaw.", "Postwright"],
  ])("name the uncurated %j, described as %j, %j", async (product, description, expectedName) => {
    const affected = [{ vendor: "Halvern", product, versions: [] }];
    await saveTestRecord(server, { id: "CVE-2027-1001", description, affected });

    await storeTestEntries(server, [{ cveIds: ["CVE-2027-1001"] }]);

    expect((await listStoredItems(server)).at(-1).products).toMatchObject([{ name: expectedName }]);
  });

  it("come from the text of a KEV listing whose CVE has none", async () => {
    const summary = "Apple iOS and macOS contain an out-of-bounds write vulnerability.";

    await storeTestEntries(server, [{ kind: "kev_listing", summary }], { sourceId: "cisa-kev" });

    expect(await listProductIds()).toEqual([["ios", "macos"]]);
  });

  it("are found in stored statements by reclassification, without an alert", async () => {
    await insertItem(server, { sourceId: "cert", flawStatements: ["A flaw affects FortiWeb."] });

    await requestReclassification(server.context);
    await reclassifyItems(server.context, new AbortController().signal);

    expect(await listProductIds()).toEqual([["fortiweb"]]);
    expect(await takeItemChanges(server)).toEqual([]);
  });
});
