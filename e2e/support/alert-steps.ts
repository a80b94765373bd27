import { expect, type Page } from "@playwright/test";

import { unwrapData, type ApiClient } from "@/lib/api/client";

import { publishItem } from "./dev-controls";
import { JOB_TIMEOUT_MS } from "./environment";
import { buildUniqueTitle, generateKeyword } from "./item-steps";
import { createRules } from "./rule-steps";

/** Publishes a critical item that matches only a new push rule of `api`, and returns its title. */
export async function publishMatchingItem(api: ApiClient): Promise<string> {
  const keyword = generateKeyword();
  const title = buildUniqueTitle(`Authentication bypass in ${keyword}`);
  await createRules(api, [{ name: "Watchlist", keywords: [keyword] }]);
  await publishItem({ title, severity: "critical" });
  return title;
}

export async function waitForUnreadCount(api: ApiClient, expectedCount: number): Promise<void> {
  const getUnreadCount = async () => (await unwrapData(api.GET("/alerts/unread-count"))).count;
  await expect.poll(getUnreadCount, { timeout: JOB_TIMEOUT_MS }).toBe(expectedCount);
}

/** Waits until the newest inbox entry has the fields of `expectedEntry`. */
export async function waitForInboxEntry(
  api: ApiClient,
  expectedEntry: Record<string, unknown>,
): Promise<void> {
  const getEntry = async () => (await unwrapData(api.GET("/alerts"))).items[0];
  await expect.poll(getEntry, { timeout: JOB_TIMEOUT_MS }).toMatchObject(expectedEntry);
}

/** Call it before the page loads, because the app registers its device at launch. */
export function waitForDeviceRegistration(page: Page): Promise<unknown> {
  return page.waitForResponse((response) => response.url().endsWith("/devices") && response.ok(), {
    timeout: JOB_TIMEOUT_MS,
  });
}
