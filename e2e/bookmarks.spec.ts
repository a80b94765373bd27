import { unwrapData } from "@/lib/api/client";

import { expect, test } from "./support/fixtures";
import { goOffline, goOnline } from "./support/offline";

const CVE_ID = "CVE-2021-22506";

test("a bookmark created offline is sent after a restart and a reconnection", async ({
  page,
  signUp,
}) => {
  const { api } = await signUp(`/cves/${CVE_ID}`);
  const bookmarkButton = page.getByRole("button", { name: "Bookmark", exact: true });
  await expect(bookmarkButton).toBeVisible();
  await goOffline(page);
  await bookmarkButton.click();
  await page.waitForFunction(() =>
    localStorage.getItem("sevline.queries")?.includes('"isBookmarked":true'),
  );

  await page.goto("/feed?view=bookmarks");
  await page.getByRole("button", { name: new RegExp(`^${CVE_ID}`) }).click();
  await expect(page.getByRole("button", { name: "Remove bookmark" })).toBeVisible();
  await goOnline(page);

  await expect
    .poll(async () => (await unwrapData(api.GET("/me/bookmarks"))).items)
    .toMatchObject([{ cve: { id: CVE_ID } }]);
});
