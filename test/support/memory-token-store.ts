import type { Tokens, TokenStore } from "@/services/token-store";

export function createMemoryTokenStore(initialTokens: Tokens | null): TokenStore {
  let tokens = initialTokens;
  return {
    loadTokens: async () => tokens,
    saveTokens: async (nextTokens) => {
      tokens = nextTokens;
    },
    clearTokens: async () => {
      tokens = null;
    },
  };
}
