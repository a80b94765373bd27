import { randomUUID } from "node:crypto";

import { unwrapData } from "@/lib/api/client";

import { publishItem, setSubscription } from "./support/dev-controls";
import { expect, test } from "./support/fixtures";
import { getButton } from "./support/page-steps";

async function publishSkimmerItem(): Promise<string> {
  const title = `Card skimmer found on checkout pages (${randomUUID().slice(0, 8)})`;
  await publishItem({ title, severity: "high" });
  return title;
}

test("a Pro user pins a framework and sees why an item matches it", async ({ page, signUp }) => {
  const title = await publishSkimmerItem();
  const { email } = await signUp();
  await setSubscription(email, "pro_monthly", "active");
  await page.goto("/compliance");

  const pinResponse = page.waitForResponse((response) => response.request().method() === "PUT");
  await page.getByRole("button", { name: "Pin PCI DSS" }).click();
  await pinResponse;
  await page.reload();

  await expect(page.getByRole("button", { name: /^(Pin|Unpin) / }).first()).toHaveAccessibleName(
    "Unpin PCI DSS",
  );
  await page.getByRole("button", { name: /^PCI DSS 4\.0\.1/ }).click();
  const card = page.getByRole("button", { name: title }).locator("..");
  await expect(card).toContainText(/In scope: .*skimmer/);
  await expect(card).toContainText("6.4.3 · Control payment-page scripts");
});

test("acknowledging an item moves the dashboard's counts, which equal the drill-down's lengths", async ({
  page,
  signUp,
}) => {
  const title = await publishSkimmerItem();
  const { email, api } = await signUp();
  await setSubscription(email, "enterprise", "active");
  await unwrapData(api.POST("/orgs", { body: { name: "Example Payments" } }));
  // The list is virtualised: a tall viewport renders every row, so that the rows can be counted.
  await page.setViewportSize({ width: 390, height: 16_000 });
  await page.goto("/compliance");

  const frameworkCard = page.getByRole("button", { name: /^PCI DSS 4\.0\.1/ });
  const total = Number((await frameworkCard.getAttribute("aria-label"))?.match(/(\d+) open/)?.[1]);
  const openRows = getButton(page, "Acknowledge");
  await frameworkCard.click();
  await expect(openRows).toHaveCount(total);

  const card = page.getByRole("button", { name: title }).locator("..");
  await card.getByRole("button", { name: "Acknowledge", exact: true }).click();
  await page.getByRole("checkbox", { name: /^Remediated/ }).click();
  await page.getByLabel("Note").fill("Script removed");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("1 item acknowledged")).toBeVisible();

  await expect(page.getByRole("checkbox", { name: `Open ${total - 1}` })).toBeVisible();
  await expect(openRows).toHaveCount(total - 1);
  await page.getByRole("checkbox", { name: "Acknowledged 1" }).click();
  await expect(page.getByRole("button", { name: "Reopen" })).toHaveCount(1);
  await expect(card).toContainText(`By ${email}`);
  await expect(card).toContainText("Script removed");

  await page.goBack();
  await expect(frameworkCard).toHaveAccessibleName(
    `PCI DSS 4.0.1, ${total - 1} open, 1 of ${total} acknowledged`,
  );
});

test("swiping an open item marks it as reviewed", async ({ page, signUp }) => {
  const title = await publishSkimmerItem();
  const { email, api } = await signUp();
  await setSubscription(email, "enterprise", "active");
  await unwrapData(api.POST("/orgs", { body: { name: "Example Payments" } }));
  await page.goto("/review?framework=pci-dss");
  const card = page.getByRole("button", { name: title });
  await expect(page.getByRole("checkbox", { name: "Acknowledged 0" })).toBeVisible();

  await card.hover();
  const { x, y, width } = (await card.boundingBox())!;
  // A touch, because a browser reports a mouse drag that ends on the card as a click.
  const session = await page.context().newCDPSession(page);
  await session.send("Input.synthesizeScrollGesture", {
    x: x + width - 20,
    y: y + 40,
    xDistance: -300,
    gestureSourceType: "touch",
  });
  await page.getByText("Mark reviewed").first().click();

  await expect(page.getByRole("checkbox", { name: "Acknowledged 1" })).toBeVisible();
  await expect(card).toBeHidden();
});
