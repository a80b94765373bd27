import type { Request } from "express";
import supertest from "supertest";
import { describe, expect, test } from "vitest";

import { createApp } from "../src/http/app.ts";
import { setUpTestServer } from "../test/test-server.ts";
import { createTestUser, signIn } from "../test/test-users.ts";
import { createControlRoutes } from "./control-routes.ts";
import { createDeviceRoutes } from "./device-routes.ts";
import { createFakePushGateway } from "./fake-push-gateway.ts";
import { assertLocalRequest, isLoopbackAddress } from "./local-requests.ts";
import type { StandIns } from "./stand-ins.ts";

const server = setUpTestServer();
const pushGateway = createFakePushGateway(server.clock);
const standIns = { pushGateway } as StandIns;
const controlRoutes = createControlRoutes(standIns);
const PHONE_HOST = "192.168.1.20:4000";

function createClient() {
  return supertest(createApp(server.context, [...controlRoutes, ...createDeviceRoutes(standIns)]));
}

test.each(["127.0.0.1", "127.8.0.1", "::1", "::ffff:127.0.0.1"])("%s is loopback", (address) => {
  expect(isLoopbackAddress(address)).toBe(true);
});

test.each(["192.168.1.20", "::ffff:10.0.0.1", "fe80::1", undefined])(
  "%s is not loopback",
  (address) => {
    expect(isLoopbackAddress(address)).toBe(false);
  },
);

describe("the dev controls", () => {
  test("accept a local request", async () => {
    await createClient().post("/dev/push-status").send({ status: "failing" }).expect(204);

    expect(pushGateway.isFailing).toBe(true);
  });

  test.each(controlRoutes)("reject $path under another host name", async ({ method, path }) => {
    const response = await createClient()[method](path).set("host", PHONE_HOST);

    expect(response.body).toMatchObject({ status: 403, code: "local_only" });
  });

  test.each([
    ["another site's page", { "sec-fetch-site": "cross-site" }],
    ["a tunnel", { "x-forwarded-for": "192.168.1.21" }],
  ])("reject %s", async (_name, headers) => {
    expect((await createClient().get("/dev/state").set(headers)).status).toBe(403);
  });

  test("reject another machine that sends the Host localhost", () => {
    const request = { socket: { remoteAddress: "192.168.1.21" }, headers: { host: "localhost" } };

    expect(() => assertLocalRequest(request as Request)).toThrow("localhost");
  });
});

describe("the device routes", () => {
  async function signInPhone() {
    const user = await createTestUser(server);
    const { accessToken } = (await signIn(server, user.email)).body;
    return { id: user.id, headers: { host: PHONE_HOST, authorization: `Bearer ${accessToken}` } };
  }

  test("list only the signed-in user's pushes", async () => {
    const { id, headers } = await signInPhone();
    pushGateway.sends = [{ userId: id }, { userId: "other" }] as typeof pushGateway.sends;

    const response = await createClient().get("/dev/pushes").set(headers);

    expect(response.body.items).toEqual([{ userId: id }]);
  });

  test("do not offer the Enterprise plan", async () => {
    const { headers } = await signInPhone();

    const response = await createClient()
      .post("/dev/store/purchases")
      .set(headers)
      .send({ product: "enterprise" });

    expect(response.status).toBe(400);
  });
});
