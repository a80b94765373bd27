import { eq } from "drizzle-orm";

import { alerts } from "../src/features/alerts/tables.ts";
import { users } from "../src/features/auth/tables.ts";
import { enqueueDueDigests } from "../src/features/digests/enqueue-due-digests.ts";
import { alertRules, type Channel } from "../src/features/rules/tables.ts";
import { insertItem } from "./test-items.ts";
import type { TestServer } from "./test-server.ts";
import { createTestUser, type TestUser } from "./test-users.ts";

export const FIRST_SEND_TIME = "2027-01-11T08:00:00.000Z";
export const SECOND_SEND_TIME = "2027-01-12T08:00:00.000Z";

export function createDigestSteps(server: TestServer) {
  async function insertRule(user: TestUser, channels: Channel[] = ["push"]) {
    const fields = { ownerId: user.id, name: channels.join(), createdAt: server.clock.now() };
    const [rule] = await server.context.db
      .insert(alertRules)
      .values({ ...fields, channels })
      .returning();
    return rule!;
  }

  /** Gives `user` a confirmed address, a daily digest at 08:00 and one push rule. */
  async function subscribeUser(user: TestUser, setting = {}) {
    const { db } = server.context;
    await db.update(users).set({ isEmailConfirmed: true }).where(eq(users.id, user.id));
    await user.api.put("/digest").send({ frequency: "daily", hour: 8, ...setting });
    const defaultRule: { id: string; name: string } = await insertRule(user);

    async function insertAlert(itemFields = {}, rule = defaultRule) {
      const item = await insertItem(server, itemFields);
      await db.insert(alerts).values({
        userId: user.id,
        ruleId: rule.id,
        ruleName: rule.name,
        matchReason: "Matched",
        itemId: item.id,
        createdAt: item.fetchedAt,
      });
    }
    return { ...user, defaultRule, insertAlert };
  }

  async function createSubscriber(setting = {}) {
    return subscribeUser(await createTestUser(server, { tier: "pro" }), setting);
  }

  async function runScheduleAt(time: string) {
    server.clock.set(time);
    await enqueueDueDigests(server.context);
    await server.runJobs();
    return server.smtpSink.messages;
  }

  return { insertRule, subscribeUser, createSubscriber, runScheduleAt };
}
