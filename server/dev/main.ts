import { randomUUID } from "node:crypto";

import { parseConfig } from "../src/config.ts";
import { createGateways } from "../src/gateways/gateways.ts";
import { systemClock } from "../src/lib/clock.ts";
import { getErrorMessage } from "../src/lib/error-message.ts";
import { createLogger } from "../src/lib/logger.ts";
import { openContext } from "../src/open-context.ts";
import { startServer } from "../src/start-server.ts";
import { startChatMocks } from "./chat-mocks.ts";
import { createControlRoutes } from "./control-routes.ts";
import { createDeviceRoutes } from "./device-routes.ts";
import { createFakePushGateway } from "./fake-push-gateway.ts";
import { createFakeStore } from "./fake-store.ts";
import { createReplayPlayer, pollDueSources } from "./replay/replay-player.ts";
import { rewindCveList } from "./rewind-cve-list.ts";
import { loadSamples } from "./samples/load-samples.ts";
import { seedAccounts } from "./seed-accounts.ts";
import { seedAlerts } from "./seed-alerts.ts";
import { seedAcknowledgements } from "./seed-organisation.ts";
import { seedTasks } from "./seed-tasks.ts";
import { startSmtpSink } from "./smtp-sink.ts";
import { startSourceMode } from "./source-mode.ts";
import testLogins from "./test-logins.json" with { type: "json" };

const port = Number(process.env.PORT ?? 4000);
const sourceMode = await startSourceMode(process.argv.slice(2)).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
const { databaseUrl, catalogue, sampleHost, replayHost } = sourceMode;
const clock = replayHost?.clock ?? systemClock;

const smtpSink = await startSmtpSink();
// Stored webhook URLs contain this port, so it must be the same after a restart.
const chatMocks = await startChatMocks({ port: port + 1 });
const pushGateway = createFakePushGateway(clock);

const config = parseConfig({
  DATABASE_URL: databaseUrl,
  APP_SECRET: "development-secret-development-secret",
  // Random, so that only the fake store can call the billing webhook, which changes any account's
  // plan.
  BILLING_WEBHOOK_SECRET: randomUUID(),
  PUBLIC_URL: `http://localhost:${port}`,
  CONTACT_EMAIL: process.env.CONTACT_EMAIL ?? "support@example.com",
  NVD_API_KEY: process.env.NVD_API_KEY,
  SMTP_URL: smtpSink.url,
  CORS_ORIGINS: "*",
  OUTBOUND_ALLOWED_HOSTS: "127.0.0.1",
  PORT: String(port),
});
const context = await openContext({
  config,
  clock,
  logger: createLogger(sourceMode.logLevel),
  gateways: { ...createGateways(config), push: pushGateway },
  catalogue,
});
const replayPlayer = replayHost && createReplayPlayer(context, replayHost.clock);
const store = createFakeStore(context);
const standIns = { chatMocks, pushGateway, replayPlayer, sampleHost, smtpSink, store };

if (replayHost !== null) await rewindCveList(context);
const hasNewSamples = sampleHost !== null && (await loadSamples(context));
await seedAccounts(context, chatMocks);
if (hasNewSamples) {
  await seedAlerts(context);
  await seedTasks(context);
  await seedAcknowledgements(context);
}
await startServer(context, [...createControlRoutes(standIns), ...createDeviceRoutes(standIns)]);
if (replayHost !== null) await pollDueSources(context);

console.log(`
Sevline is running on ${sourceMode.description}.
  Browser preview  http://localhost:8081
  Dev controls     ${config.PUBLIC_URL}/dev
Test logins:`);
for (const { label, email, password } of testLogins) {
  console.log(`  ${label.padEnd(19)}${email.padEnd(20)}${password}`);
}
