import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import {
  insertItem,
  listStoredItems,
  storeTestEntries,
  takeItemChanges,
} from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { buildSource } from "../../../test/test-sources.ts";
import { reclassifyItems } from "./reclassify-items.ts";

const server = setUpTestServer();

const runReclassification = () => reclassifyItems(server.context, new AbortController().signal);

describe("reclassifyItems", () => {
  it("applies a source's new vendor to every stored item", async () => {
    await storeTestEntries(
      server,
      range(300).map(() => ({})),
    );
    await runReclassification();
    await server.setSources([buildSource({ id: "news", vendor: "Acme" })]);

    await runReclassification();

    const productNames = (await listStoredItems(server)).flatMap((item) => item.productNames);
    expect(productNames).toEqual(range(300).map(() => "Acme"));
  });

  it("alerts no one", async () => {
    await insertItem(server, { title: "Ransomware closes county offices", severity: "unknown" });

    await runReclassification();

    expect(await listStoredItems(server)).toMatchObject([{ severity: "high" }]);
    expect(await takeItemChanges(server)).toEqual([]);
  });

  it("does not run again while the classifiers and sources are unchanged", async () => {
    await runReclassification();
    await insertItem(server, { title: "Ransomware closes county offices", severity: "unknown" });

    await runReclassification();

    expect(await listStoredItems(server)).toMatchObject([{ severity: "unknown" }]);
  });
});
