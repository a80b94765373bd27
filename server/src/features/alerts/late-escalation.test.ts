import { beforeEach, describe, expect, it } from "vitest";

import {
  changeCve,
  createSubscriber,
  listInbox,
  publishEntries,
  setUpAlertServer,
} from "../../../test/test-alerts.ts";
import { takeItemChanges } from "../../../test/test-items.ts";
import type { TestUser } from "../../../test/test-users.ts";
import { saveCves } from "../ingestion/save-cves.ts";
import { matchItems } from "./match-items.ts";

const CVE_ID = "CVE-2027-1001";

const { server } = setUpAlertServer();

describe("an escalation after the list was loaded", () => {
  const expectedInbox = [{ read: false, escalation: "exploited" }];
  let user: TestUser;
  let alertId: string;
  let seenAt: string;

  beforeEach(async () => {
    user = await createSubscriber(server);
    await publishEntries(server, [{ cveIds: [CVE_ID] }]);
    [{ id: alertId, createdAt: seenAt }] = await listInbox(user);
    server.clock.advance({ minutes: 5 });
    await changeCve(server, { id: CVE_ID, kev: true });
  });

  it("stays unread when all are marked as read", async () => {
    await user.api.post("/alerts/read-all").query({ newestAlertId: alertId, seenAt }).expect(204);

    expect(await listInbox(user)).toMatchObject(expectedInbox);
  });

  it("stays unread when its card is marked as read", async () => {
    await user.api.patch(`/alerts/${alertId}`).query({ seenAt }).send({ read: true }).expect(200);

    expect(await listInbox(user)).toMatchObject(expectedInbox);
  });

  it("stays in the inbox when its card is removed", async () => {
    await user.api.delete(`/alerts/${alertId}`).query({ seenAt }).expect(204);

    expect(await listInbox(user)).toMatchObject(expectedInbox);
  });
});

it("keeps the reason of a newer escalation when an older change is matched after it", async () => {
  const user = await createSubscriber(server);
  await changeCve(server, { id: CVE_ID, cvssScore: 5.3 });
  await publishEntries(server, [{ cveIds: [CVE_ID] }]);
  server.clock.advance({ seconds: 1 });
  await saveCves(server.context, [{ id: CVE_ID, cvssScore: 9.8 }], { shouldAlert: true });
  const olderChanges = await takeItemChanges(server);
  server.clock.advance({ seconds: 1 });
  await changeCve(server, { id: CVE_ID, kev: true });

  await matchItems(server.context, olderChanges);

  expect(await listInbox(user)).toMatchObject([{ matchReason: "Now known exploited" }]);
});
