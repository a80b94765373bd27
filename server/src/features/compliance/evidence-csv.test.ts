import { randomUUID } from "node:crypto";

import { range } from "es-toolkit";
import { beforeEach, describe, expect, test } from "vitest";

import {
  acknowledgeItem,
  addTask,
  insertFrameworkItem,
  reopenItem,
  resolveTasks,
} from "../../../test/test-compliance.ts";
import { createTestOrg } from "../../../test/test-orgs.ts";
import { followProducts, FORTIOS, JENKINS, saveProductCve } from "../../../test/test-products.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import type { TestUser } from "../../../test/test-users.ts";
import { upsertRows } from "../../db/bulk-rows.ts";
import { recordDecisionEvents } from "../decisions/decision-events.ts";
import { indexItems, unindexItems } from "../items/index-items.ts";
import { items } from "../items/tables.ts";

const NOW = "2027-01-10T12:00:00.000Z";
const JANUARY = { from: "2027-01-01", to: "2027-01-31" };

const server = setUpTestServer();
let admin: TestUser;
let orgId: string;

beforeEach(async () => {
  ({ admin, orgId } = await createTestOrg(server));
});

/** The records, without the header. Cells hold LF, and only records end in CRLF. */
async function exportRows(query: object = {}): Promise<string[]> {
  const { text } = await admin.api.get("/compliance/export").query(query).expect(200);
  return text.trim().split("\r\n").slice(1);
}

describe("a record", () => {
  test("keeps the earlier columns first", async () => {
    expect((await admin.api.get("/compliance/export")).text.trim()).toBe(
      "publishedAt,severity,title,source,cveIds,kevDueDate,url,frameworks,status,resolution,note,acknowledgedBy,acknowledgedAt,products,fixedVersion,daysToResolve,history",
    );
  });

  test("of an open item has no decision", async () => {
    await insertFrameworkItem(server);

    expect(await exportRows()).toEqual([expect.stringMatching(/,open,{8}$/)]);
  });

  test("of a resolved task has who, when, the product, the fix and the days to resolve", async () => {
    const cveId = "CVE-2027-1001";
    await saveProductCve(server, { id: cveId, fixedIn: "7.4.3" });
    await followProducts(admin, [FORTIOS.id]);
    await insertFrameworkItem(server, {
      cveIds: [cveId],
      products: [JENKINS, FORTIOS],
      ageDays: 3,
    });
    await resolveTasks(admin, [await addTask(admin, cveId, FORTIOS.id)], "remediated", "Patched");

    expect(await exportRows()).toEqual([
      expect.stringContaining(
        `,acknowledged,remediated,Patched,${admin.email},${NOW},FortiOS,7.4.3,3,`,
      ),
    ]);
  });

  test("has its history, oldest first", async () => {
    const { id } = await insertFrameworkItem(server);
    await acknowledgeItem(admin, id, "reviewed", "Seen");
    await reopenItem(admin, id);

    expect((await exportRows())[0]).toContain(
      `${NOW} ${admin.email}: resolved as reviewed, note: ""Seen""\n${NOW} ${admin.email}: reopened`,
    );
  });

  test("is repeated for a history that one cell cannot hold", async () => {
    const { id } = await insertFrameworkItem(server);
    const events = range(40).map(() => ({
      itemId: id,
      type: "resolved" as const,
      note: "x".repeat(1000),
    }));
    const change = { listId: orgId, authorId: admin.id, at: server.clock.now() };
    await recordDecisionEvents(server.context.db, change, events);

    const rows = await exportRows();

    expect(rows.map((row) => row.split("\n").length)).toEqual([29, 11]);
  });

  test("escapes a formula in a note", async () => {
    await acknowledgeItem(admin, (await insertFrameworkItem(server)).id, "reviewed", "=1+1");

    expect((await exportRows())[0]).toContain(",'=1+1,");
  });
});

describe("a range of dates", () => {
  test("can be older than 90 days, and includes its last day", async () => {
    await insertFrameworkItem(server, {
      title: "Inside",
      publishedAt: new Date("2025-12-31T23:00Z"),
    });
    await insertFrameworkItem(server, { publishedAt: new Date("2026-01-01T00:00Z") });

    expect(await exportRows({ from: "2025-01-01", to: "2025-12-31" })).toEqual([
      expect.stringContaining("Inside"),
    ]);
  });

  test("includes an older item that was decided within it", async () => {
    await insertFrameworkItem(server, { ageDays: 200 });
    await acknowledgeItem(
      admin,
      (await insertFrameworkItem(server, { title: "Decided", ageDays: 200 })).id,
    );

    expect(await exportRows(JANUARY)).toEqual([expect.stringContaining("Decided")]);
  });

  test("keeps the decision about a product that is not followed", async () => {
    await followProducts(admin, [FORTIOS.id]);
    await acknowledgeItem(admin, (await insertFrameworkItem(server, { products: [JENKINS] })).id);

    expect(await exportRows(JANUARY)).toHaveLength(1);
  });

  test("keeps the decision about an item that was hidden", async () => {
    const { id } = await insertFrameworkItem(server);
    await acknowledgeItem(admin, id);
    await unindexItems(server.context.db, [id]);

    expect(await exportRows({ ...JANUARY, status: "acknowledged" })).toHaveLength(1);
  });

  test.each([
    ["pinned", 1],
    ["all", 2],
  ])("with the framework scope %s has %i rows", async (frameworkScope, rowCount) => {
    await insertFrameworkItem(server, { frameworks: ["gdpr"] });
    await insertFrameworkItem(server, { frameworks: ["hipaa"] });
    await admin.api.put("/frameworks/gdpr/pin");

    expect(await exportRows({ ...JANUARY, frameworkScope })).toHaveLength(rowCount);
  });

  test("that ends before it starts is rejected", async () => {
    await admin.api
      .get("/compliance/export")
      .query({ from: "2027-01-02", to: "2027-01-01" })
      .expect(400);
  });
});

test("the cursor of a full file gives the remaining item", async () => {
  const { db, clock } = server.context;
  const template = await insertFrameworkItem(server);
  const rows = range(5000).map(() => ({ ...template, id: randomUUID() }));
  await upsertRows(db, items, ["id"], rows);
  await indexItems(db, rows, clock.now());

  const first = await admin.api.get("/compliance/export").query(JANUARY);
  const second = await admin.api
    .get("/compliance/export")
    .query({ ...JANUARY, cursor: first.headers["x-next-cursor"] });

  expect(first.headers).toMatchObject({ "x-row-count": "5000", "x-truncated": "true" });
  expect(second.headers).toMatchObject({ "x-row-count": "1", "x-truncated": "false" });
});
