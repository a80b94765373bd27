import type { Page } from "@playwright/test";

import { unwrapData } from "@/lib/api/client";

import { API_URL } from "./support/environment";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/page-steps";

/** The server receives and applies the next POST to `path`, and the app gets no response. */
async function loseNextResponse(page: Page, path: string): Promise<void> {
  let isLost = false;
  await page.route(API_URL + path, async (route) => {
    if (isLost || route.request().method() !== "POST") return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

test("a rule that is edited and saved again after a lost response is stored once", async ({
  page,
  signUp,
}) => {
  const { api } = await signUp("/alerts");
  await loseNextResponse(page, "/rules");
  await getButton(page, "New rule").click();
  await page.getByLabel("Rule name").fill("First name");
  await getButton(page, "Save").click();
  await expect(page.getByText(/can't be reached/).first()).toBeVisible();

  await page.getByLabel("Rule name").fill("Second name");
  await expect(page.getByText(/You're offline/)).toHaveCount(0);
  await getButton(page, "Save").click();

  await expect(page.getByText("Rule saved")).toBeVisible();
  expect((await unwrapData(api.GET("/rules"))).items).toMatchObject([{ name: "Second name" }]);
});

test("renaming a rule keeps the keywords that another device has changed", async ({
  page,
  signUp,
}) => {
  const { api } = await signUp();
  const { id } = await unwrapData(api.POST("/rules", { body: { name: "Servers" } }));
  await page.goto("/alerts");
  await page.getByRole("button", { name: /^Servers/ }).click();
  await page.getByLabel("Rule name").fill("Web servers");
  await api.PATCH("/rules/{id}", { params: { path: { id } }, body: { keywords: ["nginx"] } });

  await getButton(page, "Save").click();

  await expect(page.getByText("Rule saved")).toBeVisible();
  expect((await unwrapData(api.GET("/rules"))).items).toMatchObject([
    { name: "Web servers", keywords: ["nginx"] },
  ]);
});
