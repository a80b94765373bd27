import { readFile } from "node:fs/promises";

import { subDays } from "date-fns";

import { unwrapData } from "@/lib/api/client";

import { publishItem, setSubscription } from "./support/dev-controls";
import { expect, test } from "./support/fixtures";
import { clickButton, getButton } from "./support/page-steps";

/** Exactly 25 sample items contain this word, all from the last 30 days. */
const CAMPAIGN_WORD = "Glassmoth";

test.use({ timezoneId: "UTC" });

function getIsoDateDaysAgo(dayCount: number): string {
  return subDays(new Date(), dayCount).toISOString().slice(0, 10);
}

test("Acceptance check 6: A Free user searches from 60 days ago. The date clamps to 30 days ago.", async ({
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

  await clickButton(page, "Save search");
  await clickButton(page, "Save");

  await expect(page.getByText("Limit reached: you can keep 10 saved searches.")).toBeVisible();
  await clickButton(page, "Manage");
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

  await clickButton(page, "Export CSV");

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
  await clickButton(page, "Save search");
  await clickButton(page, "Save");
  await expect(getButton(page, "Saved")).toBeVisible();
  await publishItem({ title: `Flaw in ${word}`, severity: "low" });
  await page.goto("/search/saved");

  await clickButton(page, /, 1 new$/);

  await expect(getButton(page, new RegExp(`^Flaw in ${word}`))).toBeVisible();
  await clickButton(page, "Saved searches");
  await expect(getButton(page, `${word}, “${word}”`)).toBeVisible();
});

test("a tag on an item in the feed replaces the current search", async ({ page, signInAs }) => {
  const title = `Ransomware attack on plant ${Date.now()}`;
  await publishItem({ title, severity: "low" });
  await signInAs("Free", "/search?q=openssl");
  await page.getByRole("tab", { name: "Feed" }).click();
  await clickButton(page, new RegExp(`^${title}`));

  await clickButton(page, "Ransomware");

  await expect(getButton(page, "Remove Ransomware")).toBeVisible();
  await expect(page.getByRole("searchbox")).toHaveValue("");
});
