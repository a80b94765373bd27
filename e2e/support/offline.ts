import type { Page, Route } from "@playwright/test";

import { API_URL } from "./environment";

/** Aborts only API requests, because a phone loads the app bundle without a network. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"));
}

const CORS_HEADERS = { "access-control-allow-origin": "*" };

const FAULTS = {
  "a timeout": () => {},
  "an HTTP 500": (route: Route) =>
    route.fulfill({
      status: 500,
      headers: CORS_HEADERS,
      json: { status: 500, code: "internal_error", detail: "Something went wrong on our side." },
    }),
  "a captive portal": (route: Route) =>
    route.fulfill({
      headers: CORS_HEADERS,
      contentType: "text/html",
      body: "<h1>Guest Wi-Fi</h1>",
    }),
};

/** Responds to every API request with `fault`, until `goOnline`. */
export async function injectFault(page: Page, fault: keyof typeof FAULTS): Promise<void> {
  await page.route(`${API_URL}/**`, FAULTS[fault]);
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

/** Scrolls the list down until `text` is in the viewport. */
export async function scrollToText(page: Page, text: string): Promise<void> {
  const target = page.getByText(text).first();
  await page.mouse.move(200, 400);
  while ((await target.count()) === 0) {
    await page.mouse.wheel(0, 300);
    // Rows render one frame after a scroll, and an earlier wheel event could skip `target`.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await target.scrollIntoViewIfNeeded();
}

/** Forwards the next POST to `path` to the server, and drops its response. */
export async function dropNextResponse(page: Page, path: string): Promise<void> {
  let isDropped = false;
  await page.route(`${API_URL}${path}`, async (route) => {
    if (isDropped || route.request().method() !== "POST") return route.fallback();
    isDropped = true;
    await route.fetch();
    await route.abort("connectionreset");
  });
}
