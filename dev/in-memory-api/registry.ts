import { createDigestState, digestHandlers } from "./features/digest";
import { createSessionState, sessionHandlers } from "./features/session";
import { createSourcesState, sourcesHandlers } from "./features/sources";
import type { Handlers } from "./handler";

export function createApiState() {
  return {
    ...createSessionState(),
    ...createDigestState(),
    ...createSourcesState(),
  };
}

export type ApiState = ReturnType<typeof createApiState>;

export const apiHandlers: Handlers<ApiState> = {
  ...sessionHandlers,
  ...digestHandlers,
  ...sourcesHandlers,
};
