import { unwrapData } from "@/lib/api/client";

import { captureLoadedScreen, captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { goOffline } from "../support/offline";

const LIST_ROUTE = "/feed?view=bookmarks";

test("bookmarks", async ({ page, signUp }) => {
  const { api } = await signUp();
  const { items } = await unwrapData(api.GET("/items", { params: { query: { limit: 2 } } }));
  for (const { id } of items) {
    await api.PUT("/me/bookmarks/items/{id}", { params: { path: { id } } });
  }
  await page.goto("/cves/CVE-2021-22506");
  await page.getByRole("button", { name: "Bookmark", exact: true }).click();
  await captureLoadedScreen(page, "bookmark-added");

  await page.goto(LIST_ROUTE);
  await expect(page.getByText("3 of 200 bookmarks")).toBeVisible();
  await captureLoadedScreen(page, "bookmarks");

  await goOffline(page);
  await page.getByRole("button", { name: /^CVE-2021-22506/ }).click({ delay: 700 });
  await page.getByRole("dialog").getByText("Remove bookmark").click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, "bookmarks-offline");
});

test("bookmarks, empty", async ({ page, signUp }) => {
  await signUp(LIST_ROUTE);
  await expect(page.getByText("No bookmarks yet")).toBeVisible();
  await captureScreen(page, "bookmarks-empty");
});

test("bookmarks, loading", async ({ page, signUp }) => {
  await page.route(`${API_URL}/me/bookmarks`, () => {});
  await signUp(LIST_ROUTE);
  await captureScreen(page, "bookmarks-loading");
});

test("bookmarks, error", async ({ page, signUp }) => {
  await page.route(`${API_URL}/me/bookmarks`, (route) => route.fulfill({ status: 500, json: {} }));
  await signUp(LIST_ROUTE);
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "bookmarks-error");
});
