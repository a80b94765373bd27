import type { Page } from "@playwright/test";

import { API_URL } from "./environment";

/** Cuts off only the server, because a phone needs no network to load the app itself. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"));
}

export function goOnline(page: Page): Promise<void> {
  return page.unroute(`${API_URL}/**`);
}

export async function waitForStoredItems(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      Object.keys(localStorage).some((key) => key.startsWith("sevline.offlineItem.")) &&
      localStorage.getItem("sevline.queries")?.includes('"tier"'),
  );
}
