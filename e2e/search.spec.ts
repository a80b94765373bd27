import { readFile } from "node:fs/promises";

import { subDays } from "date-fns";

import { unwrapData } from "@/lib/api/client";

import { publishItem } from "./support/dev-controls";
import { expect, openSession, test, type Account } from "./support/fixtures";
import { buildUniqueTitle, generateKeyword } from "./support/item-steps";
import { clickButton, getButton } from "./support/page-steps";

/** Exactly 25 sample items contain this word, all from the last 30 days. */
const CAMPAIGN_WORD = "Glassmoth";

function getIsoDateDaysAgo(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString().slice(0, 10);
}

test("a Free user's start date of 60 days ago is clamped to 30 days ago", async ({
  page,
  signInAs,
}) => {
  await signInAs("Free", `/search?q=${CAMPAIGN_WORD}`);
  await clickButton(page, "Filters");
  await page.getByRole("checkbox", { name: "Custom" }).click();
  const fromField = page.getByLabel("From", { exact: true });
  await fromField.fill(getIsoDateDaysAgo(5));

  await fromField.fill(getIsoDateDaysAgo(60));

  await expect(fromField).toHaveValue(getIsoDateDaysAgo(30));
  await clickButton(page, "Show 25 results");
  await expect(fromField).toBeHidden();
  await expect(
    page.getByText("Your plan searches the last 30 days, so results start"),
  ).toBeVisible();
});

test("an eleventh saved search is rejected with the limit", async ({ page, signUp }) => {
  const { api } = await signUp("/search", "pro_monthly");
  for (let index = 0; index < 10; index += 1) {
    const body = { name: `Search ${index}`, query: `word${index}` };
    await unwrapData(api.POST("/searches", { body }));
  }
  await page.goto(`/search?q=${CAMPAIGN_WORD}`);

  await clickButton(page, "Save search");
  await clickButton(page, "Save");

  await expect(page.getByText("Limit reached: you can keep 10 saved searches.")).toBeVisible();
  await clickButton(page, "Manage");
  await expect(page.getByText("10/10 used")).toBeVisible();
});

test("Export CSV shares a header and one row for each of 25 results", async ({
  page,
  signInAs,
}) => {
  await signInAs("Pro", "/search");
  await page.getByRole("searchbox").fill(CAMPAIGN_WORD);
  await expect(page.getByText("25 results")).toBeVisible();
  // The preview's share sheet is a download.
  const downloadEvent = page.waitForEvent("download");

  await clickButton(page, "Export CSV");

  const download = await downloadEvent;
  const [header, ...rows] = (await readFile(await download.path(), "utf8")).trimEnd().split("\r\n");
  expect(download.suggestedFilename()).toBe(`sevline-search-${getIsoDateDaysAgo(0)}.csv`);
  expect(header).toBe("\uFEFFpublishedAt,severity,title,source,cveIds,cvss,epss,kev,url");
  expect(rows).toHaveLength(25);
});

test.describe.serial("a saved search", () => {
  const keyword = generateKeyword();
  let account: Account;

  test("is created from the current query", async ({ page, signUp }) => {
    account = await signUp(`/search?q=${keyword}`, "pro_monthly");

    await clickButton(page, "Save search");
    await clickButton(page, "Save");

    await expect(getButton(page, "Saved")).toBeVisible();
  });

  test("counts a new match until it is run", async ({ page }) => {
    const title = buildUniqueTitle(`Flaw in ${keyword}`);
    await publishItem({ title, severity: "low" });
    await openSession(page, account.tokens, "/search/saved");

    await clickButton(page, /, 1 new$/);

    await expect(getButton(page, new RegExp(`^${title}`))).toBeVisible();
    await clickButton(page, "Saved searches");
    await expect(getButton(page, `${keyword}, “${keyword}”`)).toBeVisible();
  });
});

test("a tag on an item in the feed replaces the current search", async ({ page, signInAs }) => {
  const title = buildUniqueTitle("Ransomware attack on a plant");
  await publishItem({ title, severity: "low" });
  await signInAs("Free", "/search?q=openssl");
  await page.getByRole("tab", { name: "Feed" }).click();
  await clickButton(page, new RegExp(`^${title}`));

  await clickButton(page, "Ransomware");

  await expect(getButton(page, "Remove Ransomware")).toBeVisible();
  await expect(page.getByRole("searchbox")).toHaveValue("");
});
