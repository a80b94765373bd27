import type { Config } from "../config.ts";
import { createHttpClient, type HttpClient } from "./http-client.ts";
import { createMailer, type Mailer } from "./mailer.ts";

/** The server's connections to other systems. */
export interface Gateways {
  http: HttpClient;
  mailer: Mailer;
}

export function createGateways(config: Config): Gateways {
  return {
    http: createHttpClient(config),
    mailer: createMailer(config),
  };
}
