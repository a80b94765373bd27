import { publishItem } from "./support/dev-controls";
import {
  enlargeViewport,
  getGatewayCard,
  getRecordGroupCard,
  advanceClockToNextPoll,
} from "./support/feed-steps";
import { expect, test } from "./support/fixtures";
import { goOffline, scrollToText, waitForStoredItems } from "./support/offline";
import { clickButton, getButton } from "./support/page-steps";

test("a story has one card, whose item lists the story's other articles", async ({
  page,
  signUp,
}) => {
  await enlargeViewport(page);
  await signUp();
  await expect(getGatewayCard(page)).toHaveCount(1);

  await getGatewayCard(page).click();

  await expect(page.getByRole("heading", { name: "More coverage" })).toBeVisible();
  await expect(getButton(page, /^Agencies get three days to patch/)).toHaveCount(1);
});

test("a product's card lists all of its records", async ({ page, signUp }) => {
  await enlargeViewport(page);
  await signUp();

  await getRecordGroupCard(page).click();

  await expect(getButton(page, /^Grafana: .*\(CVE-/)).toHaveCount(12);
});

test("an opened story is still read after a restart", async ({ page, signUp }) => {
  await enlargeViewport(page);
  await signUp();
  await getGatewayCard(page).click();
  await clickButton(page, "Back");
  await page.waitForFunction(() => localStorage.getItem("sevline.queries")?.includes('"story:'));

  await page.reload();

  await expect(getGatewayCard(page)).toHaveAccessibleName(/, read$/);
});

test("a card's long-press menu bookmarks it", async ({ page, signUp }) => {
  await enlargeViewport(page);
  await signUp();

  await getGatewayCard(page).click({ delay: 800 });
  await page.getByTestId("dialog").getByText("Bookmark").click();

  await expect(getGatewayCard(page)).toHaveAccessibleName(/, bookmarked$/);
});

test("the stored briefing ranks the exploited flaw first while offline", async ({
  page,
  signUp,
}) => {
  await signUp();
  await waitForStoredItems(page);
  await page.waitForFunction(() => localStorage.getItem("sevline.queries")?.includes('"reasons"'));
  await goOffline(page);
  await page.reload();

  await clickButton(page, "Today's briefing, see all");

  await expect(page.getByRole("group", { name: /^Newly exploited: [1-9]/ })).toBeVisible();
  await expect(getButton(page, /^1\. .*Norvane VPN Gateway.*KEV/)).toBeVisible();
});

test.describe("a new story above the scroll position", () => {
  const ROW_TEXT = "Grafana: 12 flaws";

  test.beforeEach(async ({ page, signUp }) => {
    await page.clock.install();
    await signUp();
    await expect(getButton(page, /^1\. /)).toBeVisible();
    await scrollToText(page, ROW_TEXT);
    await page.mouse.wheel(0, 100);
    await expect(page.getByRole("checkbox", { name: "All" })).not.toBeInViewport();
  });

  test("is announced without moving the list", async ({ page }) => {
    await publishItem({ title: "Quillon scheduler leaks its job tokens", severity: "low" });
    const rowBox = await page.getByText(ROW_TEXT).last().boundingBox();

    await advanceClockToNextPoll(page);

    await expect(getButton(page, "1 new story")).toBeVisible();
    expect(await page.getByText(ROW_TEXT).last().boundingBox()).toEqual(rowBox);
  });

  test("is shown above the last visit's divider when its button is pressed", async ({ page }) => {
    const title = "Ostrava printers accept unsigned firmware";
    await publishItem({ title, severity: "low" });
    await advanceClockToNextPoll(page);

    await clickButton(page, "1 new story");

    await expect(page.getByText(title)).toBeInViewport();
    await expect(page.getByText(/^You were here at/)).toBeInViewport();
  });
});
