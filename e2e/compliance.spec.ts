import type { Locator, Page } from "@playwright/test";

import { publishItem } from "./support/dev-controls";
import { expect, openSession, test, type Account } from "./support/fixtures";
import { buildUniqueTitle } from "./support/item-steps";
import { createAdmin, createMember } from "./support/organisation-steps";
import { clickButton, getButton } from "./support/page-steps";
import { swipeLeft } from "./support/swipe";

const REVIEW_ROUTE = "/review?framework=pci-dss";
/** The list is virtualised: this viewport renders every row, so that the rows can be counted. */
const TALL_VIEWPORT = { width: 390, height: 16_000 };

async function publishSkimmerItem(): Promise<string> {
  const title = buildUniqueTitle("Card skimmer found on checkout pages");
  await publishItem({ title, severity: "high" });
  return title;
}

function getFrameworkCard(page: Page): Locator {
  return page.getByRole("button", { name: /^PCI DSS 4\.0\.1/ });
}

/** The item's card together with its footer. */
function getItemCard(page: Page, title: string): Locator {
  return page.getByRole("button", { name: title }).locator("..");
}

test("a pinned framework is listed first after a restart", async ({ page, signUp }) => {
  await signUp("/compliance", "pro_monthly");
  const pinResponse = page.waitForResponse((response) => response.request().method() === "PUT");
  await clickButton(page, "Pin PCI DSS");
  await pinResponse;

  await page.reload();

  await expect(getButton(page, /^(Pin|Unpin) /).first()).toHaveAccessibleName("Unpin PCI DSS");
});

test("a framework's list shows why an item matches it", async ({ page, signUp }) => {
  const title = await publishSkimmerItem();
  await signUp("/compliance", "pro_monthly");

  await getFrameworkCard(page).click();

  await expect(getItemCard(page, title)).toContainText(/In scope: .*skimmer/);
  await expect(getItemCard(page, title)).toContainText("6.4.3 · Control payment-page scripts");
});

test.describe.serial("an organisation's review of an item", () => {
  let admin: Account;
  let member: Account;
  let title: string;
  let itemCount: number;

  test.beforeAll(async () => {
    title = await publishSkimmerItem();
    admin = await createAdmin();
    member = await createMember(admin.api);
  });

  test("the dashboard's open count equals the length of its list", async ({ page }) => {
    await page.setViewportSize(TALL_VIEWPORT);
    await openSession(page, admin.tokens, "/compliance");
    const label = await getFrameworkCard(page).getAttribute("aria-label");
    itemCount = Number(label?.match(/(\d+) open/)?.[1]);

    await getFrameworkCard(page).click();

    await expect(getButton(page, "Acknowledge")).toHaveCount(itemCount);
  });

  test("a member's acknowledgement updates the counts without a reload", async ({ page }) => {
    await openSession(page, member.tokens, "/compliance");
    await getFrameworkCard(page).click();
    await getItemCard(page, title).getByRole("button", { name: "Acknowledge" }).click();
    await page.getByRole("checkbox", { name: /^Remediated/ }).click();
    await page.getByLabel("Note").fill("Script removed");

    await clickButton(page, "Save");

    await expect(page.getByRole("checkbox", { name: `Open ${itemCount - 1}` })).toBeVisible();
    await expect(getItemCard(page, title)).toBeHidden();
    await clickButton(page, "Back");
    await expect(getFrameworkCard(page)).toHaveAccessibleName(
      `PCI DSS 4.0.1, ${itemCount - 1} open, 1 of ${itemCount} acknowledged`,
    );
  });

  test("the admin sees its author and note", async ({ page }) => {
    await openSession(page, admin.tokens, REVIEW_ROUTE);

    await page.getByRole("checkbox", { name: "Acknowledged 1" }).click();

    await expect(getButton(page, "Reopen")).toHaveCount(1);
    await expect(getItemCard(page, title)).toContainText(member.email);
    await expect(getItemCard(page, title)).toContainText("Script removed");
  });
});

test("swiping an open item marks it as reviewed", async ({ page }) => {
  const title = await publishSkimmerItem();
  await openSession(page, (await createAdmin()).tokens, REVIEW_ROUTE);
  const card = page.getByRole("button", { name: title });
  await card.hover();

  await swipeLeft(card);
  await page.getByText("Mark reviewed").first().click();

  await expect(page.getByRole("checkbox", { name: "Acknowledged 1" })).toBeVisible();
  await expect(card).toBeHidden();
});
