import { once, withTimeout } from "es-toolkit";

import { parseConfig } from "./config.ts";
import { loadCatalogue } from "./features/sources/catalogue.ts";
import { createGateways } from "./gateways/gateways.ts";
import { systemClock } from "./lib/clock.ts";
import { createLogger } from "./lib/logger.ts";
import { openContext } from "./open-context.ts";
import { type RunningServer, startServer } from "./start-server.ts";

/** Longer than draining requests and then jobs, and within the usual 30-second grace period. */
const STOP_TIMEOUT_MS = 29_000;

const logger = createLogger();

async function stopAndExit(server: RunningServer, signal: string): Promise<void> {
  logger.info({ signal }, "Server stopping");
  try {
    await withTimeout(() => server.stop(), STOP_TIMEOUT_MS);
    process.exit(0);
  } catch (error) {
    logger.error({ error }, "Server failed to stop cleanly");
    process.exit(1);
  }
}

try {
  const config = parseConfig(process.env);
  const context = await openContext({
    config,
    logger,
    clock: systemClock,
    gateways: createGateways(config),
    catalogue: loadCatalogue(config.SOURCES_FILE),
  });
  const server = await startServer(context);

  // `npm start` forwards a signal that the process group also receives, so it can arrive twice.
  const stopOnce = once((signal: string) => stopAndExit(server, signal));
  process.on("SIGINT", stopOnce).on("SIGTERM", stopOnce);
} catch (error) {
  logger.fatal({ error }, "Server failed to start");
  process.exit(1);
}
