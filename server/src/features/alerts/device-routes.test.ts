import { range } from "es-toolkit";
import { describe, expect, it, vi } from "vitest";

import { registerTestDevice, setUpAlertServer } from "../../../test/test-alerts.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";
import { devices } from "./tables.ts";

const { server, pushGateway } = setUpAlertServer();

const sendTestPush = async (user: TestUser) => (await user.api.post("/devices/test")).body;
const listDevices = () => server.context.db.select().from(devices);

describe("device tokens", () => {
  it("belong to the last user who registered them", async () => {
    const [firstUser, lastUser] = [await createTestUser(server), await createTestUser(server)];
    await registerTestDevice(lastUser, await registerTestDevice(firstUser));
    await sendTestPush(firstUser);
    await sendTestPush(lastUser);

    expect(pushGateway.sends).toMatchObject([{ userId: lastUser.id }]);
  });

  it("replace the session's previous token", async () => {
    const user = await createTestUser(server);
    await registerTestDevice(user);
    const token = await registerTestDevice(user);

    expect(await listDevices()).toMatchObject([{ token }]);
  });

  it("are removed on sign-out", async () => {
    const user = await createTestUser(server);
    await registerTestDevice(user);
    await user.api.post("/auth/signout").send({ refreshToken: user.refreshToken }).expect(204);

    expect(await listDevices()).toEqual([]);
  });

  it("can be removed by their owner only", async () => {
    const [owner, otherUser] = [await createTestUser(server), await createTestUser(server)];
    const token = await registerTestDevice(owner);
    await otherUser.api.delete(`/devices/${token}`).expect(204);
    expect(await listDevices()).toHaveLength(1);

    await owner.api.delete(`/devices/${token}`).expect(204);
    expect(await listDevices()).toEqual([]);
  });
});

describe("POST /devices/test", () => {
  it("reports a push that the gateway accepted", async () => {
    const user = await createTestUser(server);
    await registerTestDevice(user);

    expect(await sendTestPush(user)).toEqual({ status: "sent", reason: null });
  });

  it("reports a push that the gateway rejected", async () => {
    const user = await createTestUser(server);
    pushGateway.failingTokens.add(await registerTestDevice(user));

    expect(await sendTestPush(user)).toMatchObject({ status: "failed" });
  });

  it("responds with a timeout reason when the gateway hangs", { timeout: 30_000 }, async () => {
    const user = await createTestUser(server);
    vi.spyOn(pushGateway, "send").mockReturnValueOnce(new Promise(() => {}));

    expect(await sendTestPush(user)).toMatchObject({ reason: expect.stringContaining("in time") });
  });

  it("is limited to 5 in 10 minutes", async () => {
    const user = await createTestUser(server);
    await Promise.all(range(5).map(() => sendTestPush(user)));

    expect(await sendTestPush(user)).toMatchObject({ status: 429 });
  });
});
