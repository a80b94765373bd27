import type { Tokens, TokenStore } from "@/services/token-store";

export function createMemoryTokenStore(initialTokens: Tokens | null): TokenStore {
  let tokens = initialTokens;
  let pendingSignOuts: string[] = [];
  return {
    loadTokens: async () => tokens,
    saveTokens: async (nextTokens) => {
      tokens = nextTokens;
    },
    clearTokens: async () => {
      tokens = null;
    },
    loadPendingSignOuts: async () => pendingSignOuts,
    savePendingSignOuts: async (refreshTokens) => {
      pendingSignOuts = refreshTokens;
    },
  };
}
