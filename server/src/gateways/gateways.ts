import type { Config } from "../config.ts";
import { createHttpClient, type HttpClient } from "./http-client.ts";
import { createMailer, type Mailer } from "./mailer.ts";
import type { PushGateway } from "./push-gateway.ts";
import { createPushRelay } from "./push-relay.ts";

/** The server's connections to other systems. */
export interface Gateways {
  http: HttpClient;
  mailer: Mailer;
  /** Null when no relay is configured. */
  push: PushGateway | null;
}

export function createGateways(config: Config): Gateways {
  return {
    http: createHttpClient(config),
    mailer: createMailer(config),
    push: createPushRelay(config),
  };
}
