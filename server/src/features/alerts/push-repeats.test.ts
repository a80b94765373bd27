import { range } from "es-toolkit";
import { afterEach, describe, expect, it, vi } from "vitest";

import {
  buildUnrelatedEntries,
  createSubscriber,
  listInbox,
  publishEntries,
  setUpAlertServer,
} from "../../../test/test-alerts.ts";
import { storeTestEntries, takeItemChanges } from "../../../test/test-items.ts";
import type { Entry } from "../items/entry.ts";
import { deliverPushes } from "./deliver-pushes.ts";
import { deliverPushesJob, type PushRequest } from "./jobs.ts";
import { matchItems } from "./match-items.ts";
import { acquireLease } from "./push-leases.ts";

const { server, pushGateway } = setUpAlertServer();

const CVE_ARTICLE = { cveIds: ["CVE-2027-1001"] };

afterEach(() => {
  vi.restoreAllMocks();
});

/** Stores and matches an entry, and returns the data of its push job without running it. */
async function preparePushJob(entry: Partial<Entry> = {}) {
  await storeTestEntries(server, [entry]);
  await matchItems(server.context, await takeItemChanges(server));
  const [pushJob] = await server.context.jobQueue.fetch<PushRequest>(deliverPushesJob.name);
  return pushJob!.data;
}

const runPushJob = (request: PushRequest) =>
  deliverPushes(server.context, request, { retryCount: 0 });

/** Calls `action` after the gateway has accepted the next messages, before it responds. */
function interceptSend(action: () => unknown) {
  const send = pushGateway.send;
  vi.spyOn(pushGateway, "send").mockImplementationOnce(async (messages) => {
    const results = await send(messages);
    await action();
    return results;
  });
}

describe("a push with an unknown result", () => {
  it("is not retried after a timeout", async () => {
    await createSubscriber(server);
    pushGateway.acceptedStatus = "timedOut";
    await storeTestEntries(server, [{}]);
    await server.runJobs({ withRetries: true });

    expect(pushGateway.attemptCount).toBe(1);
  });

  it.each([
    ["timedOut", "did not answer in time"],
    ["queued", "does not report"],
  ] as const)("is reported as unconfirmed when it is %s", async (acceptedStatus, expectedText) => {
    const user = await createSubscriber(server);
    pushGateway.acceptedStatus = acceptedStatus;
    await publishEntries(server, [{}]);

    expect((await listInbox(user))[0].deliveries).toMatchObject([
      { status: "sent", isUnconfirmed: true, reason: expect.stringContaining(expectedText) },
    ]);
  });
});

describe("a push job", () => {
  it("sends nothing when it runs again", async () => {
    await createSubscriber(server);
    const request = await preparePushJob();
    await runPushJob(request);
    await runPushJob(request);

    expect(pushGateway.sends).toHaveLength(1);
  });

  it("repeats a summary with the same collapse id", async () => {
    await createSubscriber(server);
    pushGateway.isFailing = true;
    const send = vi.spyOn(pushGateway, "send");
    await storeTestEntries(server, buildUnrelatedEntries(6));
    await server.runJobs({ withRetries: true });

    const collapseIds = send.mock.calls.map(([[message]]) => message!.payload.collapseId);
    expect(collapseIds).toEqual(range(4).map(() => expect.stringMatching(/^summary-/)));
    expect(new Set(collapseIds).size).toBe(1);
  });

  it("holds no database connection while it waits for the gateway", async () => {
    await createSubscriber(server);
    const pool = server.context.db.$client;
    let usedConnectionCount;
    interceptSend(() => (usedConnectionCount = pool.totalCount - pool.idleCount));
    await runPushJob(await preparePushJob());

    expect(usedConnectionCount).toBe(0);
  });

  it("records a push that it sent while the database was unavailable", async () => {
    const user = await createSubscriber(server);
    interceptSend(() =>
      vi.spyOn(server.context.db, "transaction").mockRejectedValueOnce(new Error("unavailable")),
    );
    await publishEntries(server, [{}]);

    expect(await listInbox(user)).toMatchObject([{ deliveries: [{ status: "sent" }] }]);
  });

  it("waits for another job that is sending the same CVE to the user", async () => {
    await createSubscriber(server);
    const [firstRequest, secondRequest] = [
      await preparePushJob(CVE_ARTICLE),
      await preparePushJob(CVE_ARTICLE),
    ];
    interceptSend(() => runPushJob(secondRequest));
    await runPushJob(firstRequest);
    await server.runJobs({ withRetries: true });

    expect(pushGateway.sends).toHaveLength(1);
  });

  it("sends to its other users while one is leased", async () => {
    const leasedUser = await createSubscriber(server);
    const otherUser = await createSubscriber(server);
    await acquireLease(server.context, [leasedUser.id]);
    await publishEntries(server, [{}]);

    expect(pushGateway.sends).toMatchObject([{ userId: otherUser.id }]);
  });

  it("acquires the lease of a crashed worker", async () => {
    const user = await createSubscriber(server);
    await acquireLease(server.context, [user.id]);
    await publishEntries(server, [{}]);
    server.clock.advance({ seconds: 45 });
    await server.runJobs({ withRetries: true });

    expect(pushGateway.sends).toHaveLength(1);
  });
});
