import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import {
  insertItem,
  listStoredItems,
  storeTestEntries,
  takeItemChanges,
} from "../../../test/test-items.ts";
import { searchTitles } from "../../../test/test-search.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { buildSource } from "../../../test/test-sources.ts";
import { createTestUser } from "../../../test/test-users.ts";
import { searchDocuments } from "../search/tables.ts";
import { DERIVATION_REVISION } from "./derive-item.ts";
import { reclassifyItems, requestReclassification } from "./reclassify-items.ts";
import { reclassifications } from "./tables.ts";

const server = setUpTestServer();

const OUTDATED_ITEM = { title: "Ransomware closes county offices", severity: "unknown" } as const;

const runJob = (context = server.context) => reclassifyItems(context, new AbortController().signal);

async function startWorker() {
  await requestReclassification(server.context);
  await runJob();
}

describe("reclassifyItems", () => {
  it("applies a source's new vendor to every stored item", async () => {
    await storeTestEntries(
      server,
      range(300).map(() => ({})),
    );
    await startWorker();
    await server.setSources([buildSource({ id: "news", vendor: "Acme" })]);

    await startWorker();

    const productNames = (await listStoredItems(server)).flatMap((item) => item.productNames);
    expect(productNames).toEqual(range(300).map(() => "Acme"));
  });

  it("alerts no one", async () => {
    await insertItem(server, OUTDATED_ITEM);

    await startWorker();

    expect(await listStoredItems(server)).toMatchObject([{ severity: "high" }]);
    expect(await takeItemChanges(server)).toEqual([]);
  });

  it("does not run again while the classifiers and sources are unchanged", async () => {
    await startWorker();
    await insertItem(server, OUTDATED_ITEM);

    await startWorker();

    expect(await listStoredItems(server)).toMatchObject([{ severity: "unknown" }]);
  });

  it("applies settings that return to earlier values", async () => {
    await storeTestEntries(server, [{}]);
    for (const vendor of ["Acme", "Globex", "Acme"]) {
      await server.setSources([buildSource({ id: "news", vendor })]);
      await startWorker();
    }

    expect(await listStoredItems(server)).toMatchObject([{ productNames: ["Acme"] }]);
  });

  it("tokenises an otherwise unchanged item again", async () => {
    await storeTestEntries(server, [{ title: "Router flaw" }]);
    await server.context.db.update(searchDocuments).set({ searchVector: "outdated:1" });

    await startWorker();

    const user = await createTestUser(server);
    expect(await searchTitles(user, { q: "router" })).toEqual(["Router flaw"]);
  });
});

describe("in a rolling deploy", () => {
  it("an old worker does not apply its settings again", async () => {
    await storeTestEntries(server, [{}]);
    await startWorker();
    const outgoingContext = { ...server.context };
    await server.setSources([buildSource({ id: "news", vendor: "Acme" })]);
    await startWorker();

    await runJob(outgoingContext);

    expect(await listStoredItems(server)).toMatchObject([{ productNames: ["Acme"] }]);
  });

  it("a restarted worker of a lower revision leaves the items to the higher one", async () => {
    await startWorker();
    const newer = { version: "newer", revision: DERIVATION_REVISION + 1 };
    await server.context.db.update(reclassifications).set(newer);
    await insertItem(server, OUTDATED_ITEM);

    await startWorker();

    expect(await listStoredItems(server)).toMatchObject([{ severity: "unknown" }]);
    expect(await server.context.db.select().from(reclassifications)).toMatchObject([
      { ...newer, completedPassCount: 0 },
    ]);
  });

  it("an item that an old worker stores is corrected an hour later", async () => {
    await startWorker();
    await insertItem(server, OUTDATED_ITEM);
    server.clock.advance({ hours: 1 });

    await runJob();

    expect(await listStoredItems(server)).toMatchObject([{ severity: "high" }]);
  });
});
