import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import type { Tokens, TokenStore } from "@/services/token-store";

/** One entry holds both tokens, so that a rotation is atomic. */
const TOKENS_KEY = "sevline.tokens";

export const secureTokenStore: TokenStore = {
  async loadTokens() {
    const json = await getItemAsync(TOKENS_KEY);
    return json ? (JSON.parse(json) as Tokens) : null;
  },
  saveTokens: (tokens) =>
    // A background push can start the app while the phone is locked.
    setItemAsync(TOKENS_KEY, JSON.stringify(tokens), {
      keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clearTokens: () => deleteItemAsync(TOKENS_KEY),
};
