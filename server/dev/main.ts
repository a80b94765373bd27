import { parseConfig } from "../src/config.ts";
import { createUser } from "../src/features/auth/credentials.ts";
import { createGateways } from "../src/gateways/gateways.ts";
import { systemClock } from "../src/lib/clock.ts";
import { createLogger } from "../src/lib/logger.ts";
import { openContext } from "../src/open-context.ts";
import { startServer } from "../src/start-server.ts";
import { DATABASE_URL, ensureDatabase, getDatabaseName } from "./databases.ts";
import { loadSamples } from "./samples/load-samples.ts";
import { startSampleHost } from "./samples/sample-host.ts";
import testLogins from "./test-logins.json" with { type: "json" };

const port = process.env.PORT ?? "4000";
const config = parseConfig({
  DATABASE_URL: await ensureDatabase(getDatabaseName(DATABASE_URL)),
  APP_SECRET: "development-secret-development-secret",
  PUBLIC_URL: `http://localhost:${port}`,
  CONTACT_EMAIL: "support@example.com",
  CORS_ORIGINS: "*",
  OUTBOUND_ALLOWED_HOSTS: "127.0.0.1",
  PORT: port,
});
const sampleHost = await startSampleHost();
const context = await openContext({
  config,
  clock: systemClock,
  logger: createLogger("warn"),
  gateways: createGateways(config),
  catalogue: sampleHost.catalogue,
});
await loadSamples(context);
for (const login of testLogins)
  await createUser(context, { ...login, timezone: "UTC" }).catch(() => {});
await startServer(context);
