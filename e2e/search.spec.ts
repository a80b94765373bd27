import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";
import { subDays } from "date-fns";

import { unwrapData } from "@/lib/api/client";

import { publishItem, setSubscription } from "./support/dev-controls";
import { expect, test } from "./support/fixtures";

/** Exactly 25 sample items contain this word, all from the last 30 days. */
const CAMPAIGN_WORD = "Glassmoth";

test.use({ timezoneId: "UTC" });

function getIsoDateDaysAgo(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString().slice(0, 10);
}

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

test("Acceptance check 6: A Free user searches from 60 days ago. The date clamps to 30 days ago.", async ({
  page,
  signInAs,
}) => {
  await signInAs("Free", `/search?q=${CAMPAIGN_WORD}`);
  await getButton(page, "Filters").click();
  await page.getByRole("checkbox", { name: "Custom" }).click();
  const fromField = page.getByLabel("From", { exact: true });
  await fromField.fill(getIsoDateDaysAgo(5));

  await fromField.fill(getIsoDateDaysAgo(60));

  await expect(fromField).toHaveValue(getIsoDateDaysAgo(30));
  await getButton(page, "Show 25 results").click();
  await expect(fromField).toBeHidden();
  await expect(
    page.getByText("Your plan searches the last 30 days, so results start"),
  ).toBeVisible();
});

test("Acceptance check 7: A Pro user with 10 saved searches tries to save another. An error says the limit is reached.", async ({
  page,
  signUp,
}) => {
  const { email, api } = await signUp();
  await setSubscription(email, "pro_monthly", "active");
  for (let index = 0; index < 10; index += 1) {
    const body = { name: `Search ${index}`, query: `word${index}` };
    await unwrapData(api.POST("/searches", { body }));
  }
  await page.goto(`/search?q=${CAMPAIGN_WORD}`);

  await getButton(page, "Save search").click();
  await getButton(page, "Save").click();

  await expect(page.getByText("Limit reached: you can keep 10 saved searches.")).toBeVisible();
  await getButton(page, "Manage").click();
  await expect(page.getByText("10/10 used")).toBeVisible();
});

test("Acceptance check 8: A Pro user taps Export CSV on 25 results. A file with a header plus 25 rows opens the share sheet.", async ({
  page,
  signInAs,
}) => {
  await signInAs("Pro", "/search");
  await page.getByRole("searchbox").fill(CAMPAIGN_WORD);
  await expect(page.getByText("25 results")).toBeVisible();
  // The preview's share sheet is a download.
  const downloadEvent = page.waitForEvent("download");

  await getButton(page, "Export CSV").click();

  const download = await downloadEvent;
  const [header, ...rows] = (await readFile(await download.path(), "utf8")).trimEnd().split("\r\n");
  expect(download.suggestedFilename()).toBe(`sevline-search-${getIsoDateDaysAgo(0)}.csv`);
  expect(header).toBe("\uFEFFpublishedAt,severity,title,source,cveIds,cvss,epss,kev,url");
  expect(rows).toHaveLength(25);
});

test("a saved search counts a new match until it is run", async ({ page, signUp }) => {
  const { email } = await signUp();
  await setSubscription(email, "pro_monthly", "active");
  const word = `w${Date.now()}`;
  await page.goto(`/search?q=${word}`);
  await getButton(page, "Save search").click();
  await getButton(page, "Save").click();
  await expect(getButton(page, "Saved")).toBeVisible();
  await publishItem({ title: `Flaw in ${word}`, severity: "low" });
  await page.goto("/search/saved");

  await getButton(page, /, 1 new$/).click();

  await expect(getButton(page, new RegExp(`^Flaw in ${word}`))).toBeVisible();
  await getButton(page, "Saved searches").click();
  await expect(getButton(page, `${word}, “${word}”`)).toBeVisible();
});

test("a tag on an item in the feed replaces the current search", async ({ page, signInAs }) => {
  const title = `Ransomware attack on plant ${Date.now()}`;
  await publishItem({ title, severity: "low" });
  await signInAs("Free", "/search?q=openssl");
  await page.getByRole("tab", { name: "Feed" }).click();
  await getButton(page, new RegExp(`^${title}`)).click();

  await getButton(page, "Ransomware").click();

  await expect(getButton(page, "Remove Ransomware")).toBeVisible();
  await expect(page.getByRole("searchbox")).toHaveValue("");
});
