import { getItemAsync, setItemAsync } from "expo-secure-store";

import { createSecureTokenStore } from "@/services/device/secure-token-store";

jest.mock("expo-secure-store", () => ({
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const tokens = { accessToken: "access", refreshToken: "refresh" };

test("stored tokens are loaded", async () => {
  jest.mocked(getItemAsync).mockResolvedValueOnce(JSON.stringify(tokens));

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
