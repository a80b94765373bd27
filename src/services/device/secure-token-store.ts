import AsyncStorage from "@react-native-async-storage/async-storage";
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import type { Tokens, TokenStore } from "@/services/token-store";

/** One entry contains both tokens, so that a rotation is atomic. */
const TOKENS_KEY = "sevline.tokens";
const PENDING_SIGN_OUTS_KEY = "sevline.pendingSignOuts";

/** Keeps AsyncStorage non-empty from the first launch on. */
const INSTALLATION_KEY = "sevline.installation";

/** Uninstalling deletes AsyncStorage, but leaves the iOS keychain with the previous tokens. */
async function deleteTokensOfPreviousInstallation(): Promise<void> {
  const isNewInstallation = (await AsyncStorage.getAllKeys()).length === 0;
  if (isNewInstallation) await deleteItemAsync(TOKENS_KEY);
  // A full disk must not end the session.
  await AsyncStorage.setItem(INSTALLATION_KEY, "1").catch(() => {});
}

async function readEntry<Value>(key: string): Promise<Value | null> {
  const json = await getItemAsync(key);
  return json ? (JSON.parse(json) as Value) : null;
}

function writeEntry(key: string, value: unknown): Promise<void> {
  return setItemAsync(key, JSON.stringify(value), {
    // A background push can start the app while the phone is locked.
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

/**
 * An entry that cannot be decrypted is treated as no session, so that the user can sign in again.
 */
async function readStoredTokens(): Promise<Tokens | null> {
  try {
    await deleteTokensOfPreviousInstallation();
    return await readEntry<Tokens>(TOKENS_KEY);
  } catch {
    return null;
  }
}

async function readPendingSignOuts(): Promise<string[]> {
  return (await readEntry<string[]>(PENDING_SIGN_OUTS_KEY).catch(() => null)) ?? [];
}

/** Keeps the tokens in the keychain or keystore, with a copy in memory for each request to read. */
export function createSecureTokenStore(): TokenStore {
  let currentTokens: Promise<Tokens | null> | undefined;
  let pendingSignOuts: Promise<string[]> | undefined;
  return {
    loadTokens: () => (currentTokens ??= readStoredTokens()),
    async saveTokens(tokens) {
      // The server has already revoked the previous refresh token, even if the write fails.
      currentTokens = Promise.resolve(tokens);
      await writeEntry(TOKENS_KEY, tokens);
    },
    async clearTokens() {
      currentTokens = Promise.resolve(null);
      await deleteItemAsync(TOKENS_KEY);
    },
    loadPendingSignOuts: () => (pendingSignOuts ??= readPendingSignOuts()),
    async savePendingSignOuts(refreshTokens) {
      pendingSignOuts = Promise.resolve(refreshTokens);
      await writeEntry(PENDING_SIGN_OUTS_KEY, refreshTokens);
    },
  };
}
