import { describe, expect, test } from "vitest";

import {
  createDigestSteps,
  FIRST_SEND_TIME,
  SECOND_SEND_TIME,
} from "../../../test/test-digests.ts";
import { receiveMailedCode } from "../../../test/test-mail.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, setTier } from "../../../test/test-users.ts";
import { users } from "../auth/tables.ts";
import { enqueueDueDigests } from "./enqueue-due-digests.ts";
import { sendDigest } from "./send-digest.ts";

const server = setUpTestServer();
const { createSubscriber, runScheduleAt } = createDigestSteps(server);

describe("settings", () => {
  test("a Free user cannot enable the digest", async () => {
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

  test("an hour that the caller has not seen is not overwritten", async () => {
    const user = await createSubscriber({ hour: 6 });

    const response = await user.api.put("/digest").send({ hour: 18, expected: { hour: 8 } });

    expect(response.body).toMatchObject({ code: "edit_conflict", currentValues: { hour: 6 } });
  });

  test("a change of the hour alone does not re-enable an unsubscribed digest", async () => {
    const user = await createSubscriber();
    await user.api.put("/digest").send({ frequency: "off" });

    const response = await user.api.put("/digest").send({ hour: 18 });

    expect(response.body).toMatchObject({ frequency: "off", hour: 18 });
  });
});

describe("an unconfirmed address", () => {
  async function createUnconfirmedSubscriber() {
    const user = await createSubscriber();
    await server.context.db.update(users).set({ isEmailConfirmed: false });
    await user.insertAlert();
    return user;
  }

  test("gets no digest", async () => {
    await createUnconfirmedSubscriber();

    expect(await runScheduleAt(FIRST_SEND_TIME)).toEqual([]);
  });

  test("gets the next digest once it is confirmed", async () => {
    const user = await createUnconfirmedSubscriber();
    await user.api.post("/me/email/code");
    await user.api
      .post("/me/email/confirm")
      .send({ code: await receiveMailedCode(server, user.email) });

    expect((await runScheduleAt(FIRST_SEND_TIME)).at(-1)!.subject).toContain("daily digest");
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
  test("a daily digest at hour 8 mails the last 24 hours of matches at 08:00 local time", async () => {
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
  test("when two workers claim it concurrently", async () => {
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

  test("when the hour is moved to later on a day that had one", async () => {
    const user = await createSubscriber();
    await user.insertAlert();
    await runScheduleAt(FIRST_SEND_TIME);
    await user.insertAlert({ fetchedAt: new Date("2027-01-11T12:00Z") });

    await user.api.put("/digest").send({ hour: 18 });

    expect(await runScheduleAt("2027-01-11T18:00Z")).toHaveLength(1);
  });

  test("when the hour is moved to later after an empty digest", async () => {
    const user = await createSubscriber();
    await runScheduleAt(FIRST_SEND_TIME);
    await user.insertAlert({ fetchedAt: new Date("2027-01-11T12:00Z") });

    await user.api.put("/digest").send({ hour: 18 });

    expect(await runScheduleAt("2027-01-11T18:00Z")).toHaveLength(1);
  });

  test("when the hour is moved while an empty digest is queued", async () => {
    const user = await createSubscriber();
    server.clock.set(FIRST_SEND_TIME);
    await enqueueDueDigests(server.context);

    await user.api.put("/digest").send({ hour: 18 });
    await server.runJobs();

    expect((await user.api.get("/digest")).body.nextSendAt).toBe("2027-01-11T18:00:00.000Z");
  });

  test("when an empty digest leaves the hour unchanged", async () => {
    const user = await createSubscriber();

    await runScheduleAt(FIRST_SEND_TIME);

    expect((await user.api.get("/digest")).body.nextSendAt).toBe(SECOND_SEND_TIME);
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

  test("the items of a rejected digest are included in the next one", async () => {
    await (await createSubscriber()).insertAlert({ title: "Refused once" });
    server.smtpSink.failureCode = 554;
    await runScheduleAt(FIRST_SEND_TIME);

    server.smtpSink.failureCode = null;
    const [message] = await runScheduleAt(SECOND_SEND_TIME);

    expect(message!.text).toContain("Refused once");
  });
});
