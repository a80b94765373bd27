import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";
import { range } from "es-toolkit";
import { beforeEach, describe, expect, it } from "vitest";

import { createTestRule, listInbox } from "../../../test/test-alerts.ts";
import { insertItem } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import { items } from "../items/tables.ts";
import type { InboxEntry } from "./inbox-schemas.ts";
import { alertDeliveries, alerts } from "./tables.ts";

const STORY_A = randomUUID();
const STORY_B = randomUUID();
const STORY_C = randomUUID();

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { tier: "pro" });
});

type AlertFields = Partial<typeof alerts.$inferInsert>;

/** Each alert is a second newer than the previous one. */
async function insertItemAlert(itemId: string, fields: AlertFields = {}) {
  server.clock.advance({ seconds: 1 });
  const defaults = { ruleName: "My rule", matchReason: "Matched", createdAt: server.clock.now() };
  const [alert] = await server.context.db
    .insert(alerts)
    .values({ ...defaults, userId: user.id, itemId, ...fields })
    .returning();
  return alert!;
}

async function insertAlert(itemFields: Partial<typeof items.$inferInsert>, fields?: AlertFields) {
  return insertItemAlert((await insertItem(server, itemFields)).id, fields);
}

async function insertAlerts(storyIds: string[]) {
  const insertedAlerts = [];
  for (const storyId of storyIds) insertedAlerts.push(await insertAlert({ storyId }));
  return insertedAlerts;
}

async function getPage(query: object): Promise<{ items: InboxEntry[]; nextCursor: string | null }> {
  return (await user.api.get("/alerts").query(query).expect(200)).body;
}

const listStoryIds = (entries: InboxEntry[]) => entries.map(({ storyId }) => storyId);

const getUnreadCount = async () => (await user.api.get("/alerts/unread-count")).body.count;

describe("a story's entry", () => {
  it("is its newest alert, with the others in earlierAlerts", async () => {
    const [first, second, third] = await insertAlerts([STORY_A, STORY_A, STORY_A]);

    expect(await listInbox(user)).toMatchObject([
      { id: third!.id, earlierAlerts: [{ id: second!.id }, { id: first!.id }] },
    ]);
  });

  it("counts alerts, items and rules", async () => {
    const rules = [await createTestRule(user), await createTestRule(user)];
    for (const storyId of [STORY_A, STORY_A, STORY_A]) {
      const item = await insertItem(server, { storyId });
      for (const rule of rules) await insertItemAlert(item.id, { ruleId: rule.id });
    }

    expect(await listInbox(user)).toMatchObject([{ alertCount: 6, itemCount: 3, ruleCount: 2 }]);
  });

  it("has its worst item as lead item", async () => {
    const critical = await insertAlert({ storyId: STORY_A, severity: "critical" });
    await insertAlert({ storyId: STORY_A, severity: "medium" });

    expect(await listInbox(user)).toMatchObject([{ leadAlert: { id: critical.id } }]);
  });

  it("prefers a KEV listing as lead item to a newer advisory whose title names no product", async () => {
    const listing = await insertAlert({ storyId: STORY_A, kind: "kev_listing" });
    const products = [{ id: "fortios", name: "FortiOS" }];
    await insertAlert({ storyId: STORY_A, sourceId: "nvd", title: "One flaw added", products });

    expect(await listInbox(user)).toMatchObject([{ leadAlert: { id: listing.id } }]);
  });

  it("names an escalation that a later alert followed", async () => {
    const matchReason = "Now known exploited";
    await insertAlert({ storyId: STORY_A }, { escalation: "exploited", matchReason });
    await insertAlert({ storyId: STORY_A });

    expect(await listInbox(user)).toMatchObject([
      { latestEscalation: { code: "exploited", reason: matchReason } },
    ]);
  });

  it("reports the push that was sent, not the later one that was skipped", async () => {
    for (const status of ["sent", "skipped"] as const) {
      const { id: alertId, itemId } = await insertAlert({ storyId: STORY_A });
      await server.context.db
        .insert(alertDeliveries)
        .values({ alertId, itemId, userId: user.id, channel: "push", status });
    }

    expect(await listInbox(user)).toMatchObject([{ push: { status: "sent" } }]);
  });

  it("includes the alerts of an item that moves to the story", async () => {
    const [moved] = await insertAlerts([STORY_A, STORY_B]);
    await server.context.db
      .update(items)
      .set({ storyId: STORY_B })
      .where(eq(items.id, moved!.itemId));

    expect(await listInbox(user)).toMatchObject([{ storyId: STORY_B, alertCount: 2 }]);
  });

  it("holds 10 earlier alerts, and the rest can be paged", async () => {
    const [first, second] = await insertAlerts(range(13).map(() => STORY_A));
    const [{ earlierAlerts }] = await listInbox(user);
    const path = `/alerts/${earlierAlerts[9].id}/earlier`;

    const firstPage = (await user.api.get(path).query({ limit: 1 })).body;
    const lastPage = (await user.api.get(path).query({ cursor: firstPage.nextCursor })).body;

    expect(earlierAlerts).toHaveLength(10);
    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { id: second!.id },
      { id: first!.id },
    ]);
  });
});

describe("paging", () => {
  it("fills a page although one story has more alerts than the page has entries", async () => {
    await insertAlerts([STORY_C, STORY_B, ...range(7).map(() => STORY_A)]);

    expect(listStoryIds((await getPage({ limit: 2 })).items)).toEqual([STORY_A, STORY_B]);
  });

  it("does not repeat a story at its older alert", async () => {
    await insertAlerts([STORY_C, STORY_A, STORY_B, STORY_A]);
    const { nextCursor: cursor } = await getPage({ limit: 2 });

    expect(listStoryIds((await getPage({ cursor })).items)).toEqual([STORY_C]);
  });

  it("neither repeats nor skips a story that gains an alert between pages", async () => {
    await insertAlerts([STORY_A, STORY_C, STORY_B, STORY_A]);
    const { nextCursor: cursor } = await getPage({ limit: 1 });
    await insertAlerts([STORY_A, STORY_C]);

    expect(listStoryIds((await getPage({ cursor })).items)).toEqual([STORY_B, STORY_C]);
  });

  it("does not repeat a story whose newest alert escalates between pages", async () => {
    const [, , newest] = await insertAlerts([STORY_A, STORY_B, STORY_A]);
    const { nextCursor: cursor } = await getPage({ limit: 1 });
    server.clock.advance({ minutes: 1 });
    await server.context.db
      .update(alerts)
      .set({ escalation: "severity", createdAt: server.clock.now() })
      .where(eq(alerts.id, newest!.id));

    expect(listStoryIds((await getPage({ cursor })).items)).toEqual([STORY_B]);
  });
});

describe("read state", () => {
  it("counts stories", async () => {
    await insertAlerts([STORY_A, STORY_A, STORY_B]);

    expect(await getUnreadCount()).toBe(2);
  });

  it("counts the stories beyond one with hundreds of unread alerts", async () => {
    const { itemId, userId, ruleName, matchReason, createdAt } = await insertAlert({});
    const row = { itemId, userId, ruleName, matchReason, createdAt };
    await server.context.db.insert(alerts).values(range(500).map(() => row));
    await insertAlerts([STORY_A, STORY_B]);

    expect(await getUnreadCount()).toBe(3);
  });

  it("keeps a story unread while one of its alerts is", async () => {
    await insertAlert({ storyId: STORY_A });
    await insertAlert({ storyId: STORY_A }, { read: true });

    expect((await getPage({ unread: true })).items).toMatchObject([{ read: false, alertCount: 2 }]);
  });

  it("marks the whole story read", async () => {
    const [, newest] = await insertAlerts([STORY_A, STORY_A]);
    await user.api.patch(`/alerts/${newest!.id}`).send({ read: true }).expect(200);

    expect(await getUnreadCount()).toBe(0);
  });

  it("does not mark an alert that is newer than the marked one", async () => {
    const [shown] = await insertAlerts([STORY_A, STORY_A]);
    await user.api.patch(`/alerts/${shown!.id}`).send({ read: true }).expect(200);

    expect(await getUnreadCount()).toBe(1);
  });

  it("marks a story read when any of its items is opened", async () => {
    await insertAlerts([STORY_A, STORY_A, STORY_B]);
    const { id: itemId } = await insertItem(server, { storyId: STORY_A });
    await user.api.post("/alerts/read-all").query({ itemId }).expect(204);

    expect(listStoryIds((await getPage({ unread: true })).items)).toEqual([STORY_B]);
  });
});

describe("a deleted story", () => {
  beforeEach(async () => {
    const [, , newest] = await insertAlerts([STORY_B, STORY_A, STORY_A]);
    await user.api.delete(`/alerts/${newest!.id}`).expect(204);
  });

  it("is removed from the list", async () => {
    expect(listStoryIds(await listInbox(user))).toEqual([STORY_B]);
  });

  it("is removed from the unread count", async () => {
    expect(await getUnreadCount()).toBe(1);
  });

  it("reappears with only its new alert", async () => {
    await insertAlert({ storyId: STORY_A });

    expect((await listInbox(user))[0]).toMatchObject({ storyId: STORY_A, alertCount: 1 });
  });
});
