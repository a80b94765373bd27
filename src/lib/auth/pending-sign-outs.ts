import { without } from "es-toolkit";

import { createAnonymousClient, unwrapData } from "@/lib/api/client";
import type { Services } from "@/services/services";
import type { TokenStore } from "@/services/token-store";

const RETRY_INTERVAL_MS = 5000;

/** Records that the server must end the current session. */
export async function addPendingSignOut(tokenStore: TokenStore): Promise<void> {
  const tokens = await tokenStore.loadTokens();
  if (!tokens) return;
  const refreshTokens = await tokenStore.loadPendingSignOuts();
  await tokenStore.savePendingSignOuts([...refreshTokens, tokens.refreshToken]);
}

/** Ends the signed-out sessions on the server, which removes their push tokens. It never rejects. */
export async function finishSignOuts({ apiUrl, fetch, tokenStore }: Services): Promise<void> {
  const api = createAnonymousClient(apiUrl, fetch);
  try {
    for (const refreshToken of await tokenStore.loadPendingSignOuts()) {
      await unwrapData(api.POST("/auth/signout", { body: { refreshToken } }));
      const refreshTokens = await tokenStore.loadPendingSignOuts();
      await tokenStore.savePendingSignOuts(without(refreshTokens, refreshToken));
    }
  } catch {
    // The remaining tokens stay stored for the next attempt.
  }
}

/** Finishes the pending sign-outs now and while the app runs. Returns the unsubscriber. */
export function watchPendingSignOuts(services: Services): () => void {
  void finishSignOuts(services);
  const timer = setInterval(() => void finishSignOuts(services), RETRY_INTERVAL_MS);
  return () => clearInterval(timer);
}
