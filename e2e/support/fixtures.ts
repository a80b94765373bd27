import { randomUUID } from "node:crypto";

import { test as baseTest, expect, type Page } from "@playwright/test";
import createClient from "openapi-fetch";

import { unwrapData, type ApiClient } from "@/lib/api/client";
import type { paths } from "@/lib/api/schema";
import type { StoreEntitlement } from "@/services/billing-service";
import type { Tokens } from "@/services/token-store";

import testLogins from "../../server/dev/test-logins.json";
import { setSubscription } from "./dev-controls";
import { API_URL } from "./environment";

export interface Account {
  email: string;
  password: string;
  tokens: Tokens;
  /** A client that calls the server as this account, to arrange and check data. */
  api: ApiClient;
}

interface Fixtures {
  /** Signs in as the test login with `label` and opens `route`. Test logins are shared by all tests. */
  signInAs(label: string, route?: string): Promise<Account>;
  /** Signs in as a new account from `createAccount` and opens `route`. */
  signUp(route?: string, product?: StoreEntitlement["product"]): Promise<Account>;
  failOnPageError: void;
}

const anonymousApi = createClient<paths>({ baseUrl: API_URL });

function createApiClient(tokens: Tokens): ApiClient {
  return createClient<paths>({
    baseUrl: API_URL,
    headers: { authorization: `Bearer ${tokens.accessToken}` },
  });
}

export async function openSession(page: Page, tokens: Tokens, route: string): Promise<ApiClient> {
  // Any document on the preview's origin gives access to its local storage.
  await page.goto("/metadata.json");
  await page.evaluate(
    (json) => localStorage.setItem("sevline.tokens", json),
    JSON.stringify(tokens),
  );
  await page.goto(route);
  return createApiClient(tokens);
}

/** Creates an account that skips the product picker. It is Free unless it subscribes to `product`. */
export async function createAccount(product?: StoreEntitlement["product"]): Promise<Account> {
  const credentials = {
    email: `user-${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
  };
  const tokens = await unwrapData(
    anonymousApi.POST("/auth/signup", { body: { ...credentials, timezone: "UTC" } }),
  );
  const api = createApiClient(tokens);
  await unwrapData(api.PATCH("/me", { body: { hasSeenProductPicker: true } }));
  if (product) await setSubscription(credentials.email, product, "active");
  return { ...credentials, api, tokens };
}

export const test = baseTest.extend<Fixtures>({
  signInAs: ({ page }, provide) =>
    provide(async (label, route = "/feed") => {
      const login = testLogins.find((candidate) => candidate.label === label);
      if (!login) throw new Error(`No test login has the label "${label}".`);
      const credentials = { email: login.email, password: login.password };
      const session = await unwrapData(anonymousApi.POST("/auth/signin", { body: credentials }));
      if (!("accessToken" in session))
        throw new Error(`The test login "${label}" has 2FA turned on.`);
      return { ...credentials, tokens: session, api: await openSession(page, session, route) };
    }),
  signUp: ({ page }, provide) =>
    provide(async (route = "/feed", product) => {
      const account = await createAccount(product);
      await openSession(page, account.tokens, route);
      return account;
    }),
  failOnPageError: [
    async ({ page }, provide) => {
      const errorMessages: string[] = [];
      page.on("pageerror", (error) => errorMessages.push(error.message));
      await provide();
      expect(errorMessages, "uncaught errors in the page").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
