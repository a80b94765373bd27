import { parseConfig } from "./config.ts";
import { loadCatalogue } from "./features/sources/catalogue.ts";
import { createGateways } from "./gateways/gateways.ts";
import { systemClock } from "./lib/clock.ts";
import { createLogger } from "./lib/logger.ts";
import { openContext } from "./open-context.ts";
import { startServer } from "./start-server.ts";

const logger = createLogger();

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

  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, async () => {
      logger.info({ signal }, "Server stopping");
      await server.stop();
      process.exit(0);
    });
  }
} catch (error) {
  logger.fatal({ error }, "Server failed to start");
  process.exit(1);
}
