import AsyncStorage from "@react-native-async-storage/async-storage";
import { getItemAsync, setItemAsync } from "expo-secure-store";

import { createSecureTokenStore } from "@/services/device/secure-token-store";

const mockKeychain = new Map<string, string>();

jest.mock("expo-secure-store", () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => mockKeychain.delete(key)),
}));

const tokens = { accessToken: "access", refreshToken: "refresh" };

async function launchAndSignIn() {
  const tokenStore = createSecureTokenStore();
  await tokenStore.loadTokens();
  await tokenStore.saveTokens(tokens);
}

beforeEach(() => mockKeychain.clear());

test("saved tokens are loaded at the next launch", async () => {
  await launchAndSignIn();

  expect(await createSecureTokenStore().loadTokens()).toEqual(tokens);
});

test("the tokens of a previous installation are deleted", async () => {
  await launchAndSignIn();
  await AsyncStorage.clear();

  expect(await createSecureTokenStore().loadTokens()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test("an upgrade from 1.0.0, which stored a cache and no marker, stays signed in", async () => {
  mockKeychain.set("sevline.tokens", JSON.stringify(tokens));
  await AsyncStorage.setItem("sevline.queries", "{}");

  expect(await createSecureTokenStore().loadTokens()).toEqual(tokens);
});

test("unreadable app storage does not delete the tokens", async () => {
  await launchAndSignIn();
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error("The device is locked."));

  await createSecureTokenStore().loadTokens();

  expect(await createSecureTokenStore().loadTokens()).toEqual(tokens);
});

test("an entry that cannot be decrypted loads as no session", async () => {
  jest.mocked(getItemAsync).mockRejectedValueOnce(new Error("Decryption failed."));

  expect(await createSecureTokenStore().loadTokens()).toBeNull();
});

test("rotated tokens stay in use when their write fails", async () => {
  const tokenStore = createSecureTokenStore();
  jest.mocked(setItemAsync).mockRejectedValueOnce(new Error("Encryption failed."));

  await expect(tokenStore.saveTokens(tokens)).rejects.toThrow("Encryption failed.");

  expect(await tokenStore.loadTokens()).toEqual(tokens);
});

test("cleared tokens are not loaded again", async () => {
  const tokenStore = createSecureTokenStore();
  await tokenStore.saveTokens(tokens);

  await tokenStore.clearTokens();

  expect(await tokenStore.loadTokens()).toBeNull();
});

test("a pending sign-out is loaded at the next launch", async () => {
  await createSecureTokenStore().savePendingSignOuts(["refresh"]);

  expect(await createSecureTokenStore().loadPendingSignOuts()).toEqual(["refresh"]);
});
