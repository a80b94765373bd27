import { describe, expect, test } from "vitest";

import { insertItem } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, setTier, type TestUser } from "../../../test/test-users.ts";
import { alerts } from "../alerts/tables.ts";
import { alertRules, type Channel } from "../rules/tables.ts";
import { enqueueDueDigests } from "./enqueue-due-digests.ts";
import { sendDigest } from "./send-digest.ts";

const server = setUpTestServer();

const FIRST_SEND_TIME = "2027-01-11T08:00:00.000Z";
const SECOND_SEND_TIME = "2027-01-12T08:00:00.000Z";

async function insertRule(user: TestUser, channels: Channel[] = ["push"]) {
  const fields = {
    ownerId: user.id,
    name: channels.join(),
    channels,
    createdAt: server.clock.now(),
  };
  const [rule] = await server.context.db.insert(alertRules).values(fields).returning();
  return rule!;
}

async function createSubscriber(setting = {}) {
  const user = await createTestUser(server, { tier: "pro" });
  await user.api.put("/digest").send({ frequency: "daily", hour: 8, ...setting });
  const defaultRule = await insertRule(user);

  async function insertAlert(itemFields = {}, rule = defaultRule) {
    const item = await insertItem(server, itemFields);
    const fields = {
      userId: user.id,
      ruleId: rule.id,
      ruleName: rule.name,
      matchReason: "Matched",
    };
    await server.context.db
      .insert(alerts)
      .values({ ...fields, itemId: item.id, createdAt: item.fetchedAt });
  }
  return { ...user, insertAlert };
}

async function runScheduleAt(time: string) {
  server.clock.set(time);
  await enqueueDueDigests(server.context);
  await server.runJobs();
  return server.smtpSink.messages;
}

describe("settings", () => {
  test("a Free user cannot turn the digest on", async () => {
    const user = await createTestUser(server);

    const response = await user.api.put("/digest").send({ frequency: "daily" });

    expect(response.body).toMatchObject({ status: 403, code: "tier_limit", featureId: "digests" });
  });

  test("a new time zone moves the next send", async () => {
    const user = await createSubscriber();

    await user.api.patch("/me").send({ timezone: "Asia/Kolkata" });

    expect((await user.api.get("/digest")).body.nextSendAt).toBe("2027-01-11T02:30:00.000Z");
  });

  test("the next send date is the day in the user's time zone", async () => {
    const user = await createSubscriber();

    await user.api.patch("/me").send({ timezone: "Pacific/Auckland" });

    expect((await user.api.get("/digest")).body).toMatchObject({
      nextSendAt: "2027-01-10T19:00:00.000Z",
      nextSendDate: "2027-01-11",
    });
  });

  test("only the rules with the email channel are listed as covered", async () => {
    const user = await createSubscriber();
    const { id, name } = await insertRule(user, ["email"]);

    const response = await user.api.get("/digest");

    expect(response.body).toMatchObject({ coversAllRules: false, coveredRules: [{ id, name }] });
  });
});

describe("the inbox", () => {
  test.each([
    ["sent", null, { status: "sent", deliveredAt: FIRST_SEND_TIME }],
    ["refused", 550, { status: "failed", reason: "The mail server did not accept the digest." }],
  ])("shows that an alert's digest was %s", async (_name, failureCode, expected) => {
    const user = await createSubscriber();
    await user.insertAlert();
    server.smtpSink.failureCode = failureCode;

    await runScheduleAt(FIRST_SEND_TIME);

    const { body } = await user.api.get("/alerts");
    expect(body.items).toMatchObject([{ deliveries: [{ channel: "email", ...expected }] }]);
  });
});

describe("content", () => {
  test("A Pro user sets the digest to daily at hour 8. At the next 08:00 local time, one email lists the matched items from the last 24 hours.", async () => {
    const user = await createSubscriber();
    await user.api.patch("/me").send({ timezone: "America/New_York" });
    await user.insertAlert({ title: "Within the day", fetchedAt: new Date("2027-01-09T13:30Z") });
    await user.insertAlert({ title: "Before the day", fetchedAt: new Date("2027-01-09T12:30Z") });

    expect(await runScheduleAt("2027-01-10T12:59Z")).toHaveLength(0);
    const messages = await runScheduleAt("2027-01-10T13:00Z");

    expect(messages).toHaveLength(1);
    expect(messages[0]!.text).toContain("Within the day");
    expect(messages[0]!.text).not.toContain("Before the day");
  });

  test("a weekly digest covers 7 days", async () => {
    const user = await createSubscriber({ frequency: "weekly", weekday: 1 });
    await user.insertAlert({ title: "Six days old", fetchedAt: new Date("2027-01-05T08:00Z") });

    const [message] = await runScheduleAt(FIRST_SEND_TIME);

    expect(message!.text).toContain("Six days old");
  });

  test("an item links to its share page", async () => {
    const id = "0b9d6f0e-5a53-4c55-9d0c-6f5b1f6f2a10";
    const user = await createSubscriber();
    await user.insertAlert({ id });

    const [message] = await runScheduleAt(FIRST_SEND_TIME);

    const expectedUrl = `https://sevline.example/share/items/${id}`;
    expect(message!.text).toContain(expectedUrl);
    expect(message!.html).toContain(`href="${expectedUrl}"`);
  });

  test("the worst item comes first", async () => {
    const user = await createSubscriber();
    await user.insertAlert({ title: "Third", severity: "low" });
    await user.insertAlert({ title: "Second", severity: "critical" });
    await user.insertAlert({ title: "First", severity: "critical", kev: true });

    const [message] = await runScheduleAt(FIRST_SEND_TIME);

    expect(message!.text).toMatch(/First.*Second.*Third/s);
  });

  test("a rule with the email channel excludes the other rules' alerts", async () => {
    const user = await createSubscriber();
    await user.insertAlert({ severity: "low" });
    await user.insertAlert({ severity: "high" }, await insertRule(user, ["email"]));

    const [message] = await runScheduleAt(FIRST_SEND_TIME);

    expect(message!.subject).toBe("Sevline daily digest: 1 high");
  });

  test("markup in a title stays text", async () => {
    const user = await createSubscriber();
    await user.insertAlert({ title: "<img src=x>" });

    const [message] = await runScheduleAt(FIRST_SEND_TIME);

    expect(message!.html).toContain("&lt;img src=x&gt;");
  });

  test("nothing is sent for an empty period", async () => {
    await createSubscriber();

    expect(await runScheduleAt(FIRST_SEND_TIME)).toEqual([]);
  });

  test("nothing is sent after a downgrade", async () => {
    const user = await createSubscriber();
    await user.insertAlert();

    await setTier(server, user.id, "free");

    expect(await runScheduleAt(FIRST_SEND_TIME)).toEqual([]);
  });
});

describe("one digest per period", () => {
  test("when two workers claim it at once", async () => {
    await (await createSubscriber()).insertAlert();
    server.clock.set(FIRST_SEND_TIME);

    await Promise.all([enqueueDueDigests(server.context), enqueueDueDigests(server.context)]);
    await Promise.all([server.runJobs(), server.runJobs()]);

    expect(server.smtpSink.messages).toHaveLength(1);
  });

  test("when the server restarts just after sending", async () => {
    const user = await createSubscriber();
    await user.insertAlert();
    await runScheduleAt(FIRST_SEND_TIME);
    await user.insertAlert({ fetchedAt: new Date("2027-01-11T08:00:30Z") });

    expect(await runScheduleAt("2027-01-11T08:01Z")).toHaveLength(1);
  });

  test("when the server was down at the send hour", async () => {
    await (await createSubscriber()).insertAlert();

    expect(await runScheduleAt("2027-01-11T09:40Z")).toHaveLength(1);
  });

  test("when its job runs a second time", async () => {
    const user = await createSubscriber();
    await user.insertAlert();
    await runScheduleAt(FIRST_SEND_TIME);

    await sendDigest(server.context, { userId: user.id, periodEnd: FIRST_SEND_TIME });

    expect(server.smtpSink.messages).toHaveLength(1);
  });
});

describe("SMTP failures", () => {
  test("a transient failure is retried", async () => {
    await (await createSubscriber()).insertAlert();
    server.smtpSink.failureCode = 451;
    await expect(runScheduleAt(FIRST_SEND_TIME)).rejects.toThrow("SMTP error 451");

    server.smtpSink.failureCode = null;
    await server.runJobs({ withRetries: true });

    expect(server.smtpSink.messages).toHaveLength(1);
  });

  test("the items of a refused digest go into the next one", async () => {
    await (await createSubscriber()).insertAlert({ title: "Refused once" });
    server.smtpSink.failureCode = 554;
    await runScheduleAt(FIRST_SEND_TIME);

    server.smtpSink.failureCode = null;
    const [message] = await runScheduleAt(SECOND_SEND_TIME);

    expect(message!.text).toContain("Refused once");
  });
});

describe("unsubscribe", () => {
  async function receiveUnsubscribePath() {
    const user = await createSubscriber();
    await user.insertAlert();
    const [message] = await runScheduleAt(FIRST_SEND_TIME);
    const header = message!.headerLines.find(({ key }) => key === "list-unsubscribe")!;
    const getFrequency = async () => (await user.api.get("/digest")).body.frequency;
    return { path: /<https:\/\/sevline\.example(.+)>/.exec(header.line)![1]!, getFrequency };
  }

  test("each unsubscribe header is one unfolded line", async () => {
    await receiveUnsubscribePath();

    expect(server.smtpSink.messages[0]!.headerLines.map(({ line }) => line)).toEqual(
      expect.arrayContaining([
        expect.stringMatching(/^List-Unsubscribe: <https:\S+>$/),
        "List-Unsubscribe-Post: List-Unsubscribe=One-Click",
      ]),
    );
  });

  test("a one-click POST turns the digest off", async () => {
    const { path, getFrequency } = await receiveUnsubscribePath();

    await server.api.post(path).field("List-Unsubscribe", "One-Click");

    expect(await getFrequency()).toBe("off");
  });

  test("following the link changes nothing", async () => {
    const { path, getFrequency } = await receiveUnsubscribePath();

    await server.api.get(path);

    expect(await getFrequency()).toBe("daily");
  });

  test("an altered token is refused", async () => {
    const { path } = await receiveUnsubscribePath();

    const response = await server.api.post(path.replace("token=ey", "token=ez"));

    expect(response.status).toBe(400);
  });
});
