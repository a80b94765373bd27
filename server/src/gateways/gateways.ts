import type { Config } from "../config.ts";
import { createMailer, type Mailer } from "./mailer.ts";

/** The server's connections to other systems. */
export interface Gateways {
  mailer: Mailer;
}

export function createGateways(config: Config): Gateways {
  return {
    mailer: createMailer(config),
  };
}
