import { omit } from "es-toolkit";

import type { Schemas } from "@/lib/api/types";

import type { Handlers } from "../handler";

export interface DigestState {
  digest: Schemas["Digest"];
}

export function createDigestState(): DigestState {
  return {
    digest: {
      frequency: "off",
      hour: 8,
      weekday: 1,
      timezone: "UTC",
      nextSendAt: null,
      nextSendDate: null,
      coversAllRules: true,
      coveredRules: [],
    },
  };
}

export const digestHandlers: Handlers<DigestState> = {
  "GET /digest": ({ state }) => state.digest,
  "PUT /digest": ({ state, body }) => Object.assign(state.digest, omit(body, ["expected"])),
};
