import { EventEmitter, once } from "node:events";
import { setTimeout } from "node:timers/promises";

import { expect, onTestFinished, test } from "vitest";

import { startSmtpSink } from "../../dev/smtp-sink.ts";
import { setUpLoopbackHost } from "../loopback-host.ts";
import { ACCOUNT, createInstallation, DELIVERED_ONCE, DEVICE_TOKEN } from "./installation.ts";
import { startTcpProxy } from "./tcp-proxy.ts";
import { waitUntil } from "./wait-until.ts";

const host = setUpLoopbackHost();

/** Starts a server whose relay and SMTP server are down, and makes a push and a mail fail. */
async function startOutage() {
  const installation = await createInstallation(host);
  const smtpSink = await startSmtpSink();
  onTestFinished(smtpSink.close);
  const smtp = await startTcpProxy(smtpSink.url);
  const relay = await startTcpProxy(installation.serveRelay());
  smtp.disconnect();
  relay.disconnect();
  const server = await installation.startServer({ SMTP_URL: smtp.url, PUSH_RELAY_URL: relay.url });
  await installation.createSubscriber(server);

  installation.publishArticles();
  await server.waitForLog("Push failed");
  await server.api.post("/auth/reset/request").send({ email: ACCOUNT.email }).expect(204);
  await server.waitForLog("SMTP error");
  return { installation, server, relay, smtp, smtpSink };
}

test("pushes resume when the relay recovers, while SMTP is still down", async () => {
  const { installation, relay } = await startOutage();

  relay.reconnect();

  expect(await installation.waitForOutcome()).toEqual(DELIVERED_ONCE);
});

test("a relay that responds after 20 seconds gets each push once", async () => {
  const installation = await createInstallation(host);
  await installation.createSubscriber(await installation.startServer());
  const relayGate = new EventEmitter();
  installation.serveRelay(once(relayGate, "open"));
  installation.publishArticles();
  await waitUntil(installation.countRelayRequests).toBe(1);

  await setTimeout(20_000);
  relayGate.emit("open");

  expect(await installation.waitForOutcome()).toEqual(DELIVERED_ONCE);
});

test("mail is sent once when SMTP recovers", async () => {
  const { installation, smtp, smtpSink } = await startOutage();

  smtp.reconnect();

  await waitUntil(() =>
    installation.database.selectValues(
      "select state from pgboss.job where name = 'send-reset-code'",
    ),
  ).toEqual(["completed"]);
  expect(smtpSink.messages).toMatchObject([{ to: { text: ACCOUNT.email } }]);
});

test("an outage leaves no address or token in the log or in job rows", async () => {
  const { installation, server } = await startOutage();

  const jobRows = await installation.database.selectValues("select job::text from pgboss.job");

  const text = [...server.logLines, ...jobRows].join("\n");
  for (const secret of [ACCOUNT.email, DEVICE_TOKEN, "127.0.0.1"]) {
    expect(text).not.toContain(secret);
  }
});
