import { unwrapData } from "@/lib/api/client";

import { expect, test } from "./support/fixtures";
import { dropNextResponse } from "./support/offline";
import { getButton } from "./support/page-steps";

test("a rule that is edited and saved again after a dropped response is stored once", async ({
  page,
  signUp,
}) => {
  const { api } = await signUp("/alerts");
  await dropNextResponse(page, "/rules");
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
