import type { Page, Route } from "@playwright/test";

import { API_URL } from "./environment";

/** Cuts off only the server, because a phone needs no network to load the app itself. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort("internetdisconnected"));
}

const CORS_HEADERS = { "access-control-allow-origin": "*" };

const FAULTS = {
  "a hanging server": () => {},
  "a 500": (route: Route) =>
    route.fulfill({
      status: 500,
      headers: CORS_HEADERS,
      json: { status: 500, code: "internal_error", detail: "Something went wrong on our side." },
    }),
  "a login page": (route: Route) =>
    route.fulfill({
      headers: CORS_HEADERS,
      contentType: "text/html",
      body: "<h1>Guest Wi-Fi</h1>",
    }),
};

/** Answers every request to the server with `fault`, until `goOnline`. */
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
    // The list draws its rows a frame after the scroll; a further step could pass the target.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await target.scrollIntoViewIfNeeded();
}

/** Lets the next request to `path` reach the server, and drops its response. */
export async function loseNextResponse(page: Page, path: string): Promise<void> {
  await page.route(
    `${API_URL}${path}`,
    async (route) => {
      await route.fetch();
      await route.abort("connectionreset");
    },
    { times: 1 },
  );
}
