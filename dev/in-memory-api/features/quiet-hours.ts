import { omit } from "es-toolkit";

import type { Schemas } from "@/lib/api/types";

import type { Handlers } from "../handler";

export interface QuietHoursState {
  quietHours: Schemas["QuietHours"];
}

export function createQuietHoursState(): QuietHoursState {
  return {
    quietHours: {
      enabled: false,
      startTime: "22:00",
      endTime: "07:00",
      allowsExploited: true,
      timezone: "UTC",
    },
  };
}

export const quietHoursHandlers: Handlers<QuietHoursState> = {
  "GET /me/quiet-hours": ({ state }) => state.quietHours,
  "PUT /me/quiet-hours": ({ state, body }) =>
    Object.assign(state.quietHours, omit(body, ["expected"])),
};
