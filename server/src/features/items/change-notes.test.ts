import { expect, it } from "vitest";

import notes from "../../../data/change-notes.json" with { type: "json" };
import { insertItem, listStoredItems, storeTestEntries } from "../../../test/test-items.ts";
import { saveTestRecord } from "../../../test/test-records.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { deriveArticleSummary } from "./change-notes.ts";
import { reclassifyItems, requestReclassification } from "./reclassify-items.ts";

const server = setUpTestServer();

const DESCRIPTION = "A use after free in the kernel gives a local user root.";
const NOTE = {
  summary: "Updated an acknowledgement. This is an informational change only.",
  cveIds: ["CVE-2027-0001"],
};

it.each(notes)("drops “$example”", ({ example }) => {
  expect(deriveArticleSummary(example, [])).toBe("");
});

it.each([
  "Updated packages fix a heap overflow in the parser.",
  "Information published by the vendor shows that attacks began in May.",
])("keeps “%s”", (summary) => {
  expect(deriveArticleSummary(summary, [])).toBe(summary);
});

it("a note is not shown while the description is unknown", async () => {
  await storeTestEntries(server, [NOTE]);

  expect(await listStoredItems(server)).toMatchObject([{ summary: "" }]);
});

it("the item gets the description when the record arrives", async () => {
  await storeTestEntries(server, [NOTE]);
  await saveTestRecord(server, { description: DESCRIPTION });

  expect(await listStoredItems(server)).toMatchObject([{ summary: DESCRIPTION }]);
});

it("an item about several CVEs takes no description", async () => {
  await saveTestRecord(server, { description: DESCRIPTION });
  await storeTestEntries(server, [{ ...NOTE, cveIds: ["CVE-2027-0001", "CVE-2027-0002"] }]);

  expect(await listStoredItems(server)).toMatchObject([{ summary: "" }]);
});

it("reclassification replaces a stored note", async () => {
  await saveTestRecord(server, { description: DESCRIPTION });
  await insertItem(server, NOTE);
  await requestReclassification(server.context);
  await reclassifyItems(server.context, new AbortController().signal);

  expect(await listStoredItems(server)).toMatchObject([{ summary: DESCRIPTION }]);
});
