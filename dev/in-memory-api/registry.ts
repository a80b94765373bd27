import { createSessionState, sessionHandlers } from "./features/session";
import type { Handlers } from "./handler";

export function createApiState() {
  return {
    ...createSessionState(),
  };
}

export type ApiState = ReturnType<typeof createApiState>;

export const apiHandlers: Handlers<ApiState> = {
  ...sessionHandlers,
};
