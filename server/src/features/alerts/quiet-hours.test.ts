import { describe, expect, it } from "vitest";

import {
  buildUnrelatedEntries,
  changeCve,
  createSubscriber,
  listInbox,
  publishEntries,
  setUpAlertServer,
} from "../../../test/test-alerts.ts";
import { endQuietHours } from "./quiet-hours.ts";

const { server, pushGateway } = setUpAlertServer();

const CVE_ID = "CVE-2027-1001";
const END = "2027-01-10T12:10:00.000Z";

const listPushTitles = () => pushGateway.sends.map(({ payload }) => payload.title);

/** The clock starts at 12:00 UTC, which is 06:00 in Chicago: ten minutes before the end. */
async function createUserWithQuietHours(fields: object = {}) {
  const user = await createSubscriber(server, { name: "All" });
  await user.api.patch("/me").send({ timezone: "America/Chicago" }).expect(200);
  await user.api
    .put("/me/quiet-hours")
    .send({ enabled: true, endTime: "06:10", ...fields })
    .expect(200);
  return user;
}

async function runSchedule(time: Date | string = server.clock.now()) {
  server.clock.set(time);
  await endQuietHours(server.context);
  await server.runJobs({ withRetries: true });
}

describe("the setting", () => {
  it("is off until it is set", async () => {
    const user = await createSubscriber(server);

    expect((await user.api.get("/me/quiet-hours")).body).toMatchObject({
      enabled: false,
      startTime: "22:00",
      endTime: "07:00",
      allowsExploited: true,
    });
  });

  it("keeps the fields that a request omits", async () => {
    const user = await createUserWithQuietHours();
    const { body } = await user.api.put("/me/quiet-hours").send({ startTime: "23:30" });

    expect(body).toMatchObject({ enabled: true, startTime: "23:30", endTime: "06:10" });
  });

  it.each(["24:00", "7", "07:00:00", "22:00"])("rejects the end time %s", async (endTime) => {
    const user = await createSubscriber(server);
    const { body } = await user.api.put("/me/quiet-hours").send({ endTime }).expect(400);

    expect(body.fieldErrors).toHaveProperty("endTime");
  });

  it("does not overwrite a value that the caller has not seen", async () => {
    const user = await createUserWithQuietHours();
    const changes = { endTime: "08:00", expected: { endTime: "07:00" } };
    const { body } = await user.api.put("/me/quiet-hours").send(changes).expect(409);

    expect(body.currentValues).toEqual({ endTime: "06:10" });
  });
});

describe("a push in quiet hours", () => {
  it("is held until their end in the user's time zone", async () => {
    const user = await createUserWithQuietHours();
    await publishEntries(server, [{}]);
    await runSchedule("2027-01-10T12:09:00Z");

    expect(pushGateway.sends).toEqual([]);
    expect((await listInbox(user))[0].deliveries).toMatchObject([
      { status: "pending", reason: "Held until 06:10", heldUntil: END },
    ]);
  });

  it("is sent individually if it is the only one", async () => {
    const user = await createUserWithQuietHours();
    await publishEntries(server, [{ statedSeverity: "high" }]);
    await runSchedule(END);

    expect(listPushTitles()).toEqual(["High · All"]);
    expect((await listInbox(user))[0].deliveries).toMatchObject([{ status: "sent" }]);
  });

  it("joins one summary, which is sent once", async () => {
    await createUserWithQuietHours();
    await publishEntries(server, [{}]);
    await publishEntries(server, buildUnrelatedEntries(1, { statedSeverity: "critical" }));
    await runSchedule(END);
    await runSchedule();

    expect(listPushTitles()).toEqual(["2 alerts during quiet hours, 1 Critical"]);
  });

  it("counts once for its story", async () => {
    await createUserWithQuietHours();
    await publishEntries(server, [
      ...buildUnrelatedEntries(1),
      { cveIds: [CVE_ID] },
      { cveIds: [CVE_ID] },
    ]);
    await runSchedule(END);

    expect(listPushTitles()).toEqual(["2 alerts during quiet hours"]);
  });

  it("is held if it is part of a burst", async () => {
    await createUserWithQuietHours();
    await publishEntries(server, buildUnrelatedEntries(25, { statedSeverity: "critical" }));
    await runSchedule();
    await runSchedule(END);

    expect(listPushTitles()).toEqual(["25 alerts during quiet hours, 25 Critical"]);
  });

  it("is sent by a server that was down at their end", async () => {
    await createUserWithQuietHours();
    await publishEntries(server, [{}]);
    await runSchedule("2027-01-10T15:00:00Z");

    expect(pushGateway.sends).toHaveLength(1);
  });

  it("does not delay another user's", async () => {
    await createUserWithQuietHours();
    const otherUser = await createSubscriber(server);
    await publishEntries(server, [{}]);

    expect(pushGateway.sends).toMatchObject([{ userId: otherUser.id }]);
  });
});

describe("an exploited flaw", () => {
  async function publishExploitedFlaw() {
    await changeCve(server, { id: CVE_ID, kev: true });
    await publishEntries(server, [{ cveIds: [CVE_ID] }]);
  }

  it("is pushed immediately", async () => {
    await createUserWithQuietHours();
    await publishExploitedFlaw();

    expect(listPushTitles()).toEqual(["High, exploited · All"]);
  });

  it("is held if allowsExploited is false", async () => {
    await createUserWithQuietHours({ allowsExploited: false });
    await publishExploitedFlaw();

    expect(pushGateway.sends).toEqual([]);
  });

  it("is pushed when a held one becomes exploited, and not again at the end", async () => {
    await createUserWithQuietHours();
    await publishEntries(server, [{ cveIds: [CVE_ID] }]);
    await changeCve(server, { id: CVE_ID, kev: true });
    await runSchedule(END);

    expect(listPushTitles()).toEqual(["Known exploited · All"]);
  });
});

describe("a change while a push is held", () => {
  it("sends it when quiet hours are disabled", async () => {
    const user = await createUserWithQuietHours();
    await publishEntries(server, [{}]);
    await user.api.put("/me/quiet-hours").send({ enabled: false }).expect(200);
    await server.runJobs();

    expect(pushGateway.sends).toHaveLength(1);
  });

  it("holds it until a later end time", async () => {
    const user = await createUserWithQuietHours();
    await publishEntries(server, [{}]);
    await user.api.put("/me/quiet-hours").send({ endTime: "08:00" }).expect(200);
    await runSchedule(END);

    expect((await listInbox(user))[0].deliveries).toMatchObject([{ reason: "Held until 08:00" }]);
  });

  it("sends it when it is daytime in the new time zone", async () => {
    const user = await createUserWithQuietHours();
    await publishEntries(server, [{}]);
    await user.api.patch("/me").send({ timezone: "Europe/London" }).expect(200);
    await runSchedule();

    expect(pushGateway.sends).toHaveLength(1);
  });
});
