import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { waitForMail } from "./support/account-steps";
import { getDevState, publishItem, setSubscription } from "./support/dev-controls";
import { expect, test } from "./support/fixtures";
import { clickButton, fillField, getButton } from "./support/page-steps";

const ORGANISATION_NAME = "Example Payments";
const SERVICE_NAMES = { slack: "Slack", teams: "Microsoft Teams" } as const;
const CHANNELS = ["slack", "teams"] as const;
const DELIVERY_TIMEOUT_MS = 60_000;
const TEST_TIMEOUT_MS = 300_000;
/** Lists are virtualised: this viewport renders every row, so that the rows can be counted. */
const TALL_VIEWPORT = { width: 390, height: 16_000 };

async function signUpAndJoin(page: Page, email: string): Promise<void> {
  const mail = await waitForMail(email, ORGANISATION_NAME);
  const [code] = mail.text.match(/\b[A-Z\d]{5}-[A-Z\d]{5}\b/)!;
  await page.goto("/sign-up");
  await fillField(page, "Email", email);
  await fillField(page, "Password", randomUUID());
  await clickButton(page, "Create account");
  await clickButton(page, "Skip");
  await page.getByRole("button", { name: "Settings" }).click();
  await clickButton(page, /^Organisation/);
  await fillField(page, "Invite code", code.toLowerCase());
  await clickButton(page, "Join organisation");
  await expect(page.getByText("You're a member")).toBeVisible();
}

async function createOrganisation(
  page: Page,
  adminEmail: string,
  inviteeEmail: string,
): Promise<void> {
  await setSubscription(adminEmail, "enterprise", "active");
  await page.goto("/organisation");
  await fillField(page, "Organisation name", ORGANISATION_NAME);
  await clickButton(page, "Create organisation");
  await clickButton(page, "Invite someone");
  await fillField(page, "Email", inviteeEmail);
  await clickButton(page, "Send invite");
  await expect(page.getByText("1 invited · 8 free")).toBeVisible();
}

async function changeRole(page: Page, email: string, label: string): Promise<void> {
  await clickButton(page, new RegExp(`^${email}`));
  await clickButton(page, label);
  await expect(page.getByRole("heading", { name: /^Make .*\?$/ })).toBeVisible();
  await getButton(page, label).last().click();
}

async function createTeam(page: Page, memberEmail: string, webhookName: string): Promise<void> {
  const { webhookUrls } = await getDevState();
  await clickButton(page, "New team");
  await fillField(page, "Team name", "Fraud response");
  await clickButton(page, "Create team");
  await clickButton(page, "Choose members");
  await page.getByRole("checkbox", { name: memberEmail }).click();
  await clickButton(page, "Save members");
  for (const channel of CHANNELS) {
    await clickButton(page, `Connect ${SERVICE_NAMES[channel]}`);
    await fillField(page, "Webhook URL", webhookUrls[channel].replace("alerts", webhookName));
    await clickButton(page, "Save webhook");
  }
  await expect(page.getByText("Connected", { exact: true })).toHaveCount(CHANNELS.length);
}

async function createRoutedRule(page: Page, keyword: string): Promise<void> {
  await clickButton(page, "New routed rule");
  await fillField(page, "Rule name", "Skimmers");
  await fillField(page, "Add a keyword", keyword);
  await clickButton(page, "Save");
  await expect(
    page.getByRole("button", { name: "Skimmers, To Fraud response · Slack · Teams" }),
  ).toBeVisible();
}

async function listPostChannels(webhookName: string, title: string): Promise<string[]> {
  const { posts } = await getDevState();
  return posts
    .filter((post) => post.webhookName === webhookName && post.text.includes(title))
    .map((post) => post.channel)
    .toSorted();
}

/** Opens PCI DSS from the dashboard, and returns its counts once they equal the lists' lengths. */
async function openVerifiedDrillDown(page: Page): Promise<{ open: number; acknowledged: number }> {
  await page.setViewportSize(TALL_VIEWPORT);
  await page.goto("/compliance");
  const card = page.getByRole("button", { name: /^PCI DSS 4\.0\.1, \d+ open/ });
  const label = (await card.getAttribute("aria-label"))!;
  const [, open, acknowledged] = label.match(/(\d+) open, (\d+) of/)!.map(Number);
  await card.click();
  await page.getByRole("checkbox", { name: `Acknowledged ${acknowledged}` }).click();
  await expect(page.getByRole("button", { name: "Reopen" })).toHaveCount(acknowledged!);
  await page.getByRole("checkbox", { name: `Open ${open}` }).click();
  await expect(getButton(page, "Acknowledge")).toHaveCount(open!);
  return { open: open!, acknowledged: acknowledged! };
}

test("a routed rule gives each member one alert and each webhook one post, and acknowledging its item moves the dashboard's counts", async ({
  page: adminPage,
  browser,
  signUp,
}) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const runId = randomUUID().slice(0, 8);
  const memberEmail = `member-${runId}@example.com`;
  const title = `Card skimmer ${runId} found on checkout pages`;
  await using memberContext = await browser.newContext();
  const memberPage = await memberContext.newPage();

  await test.step("the admin creates an organisation and invites a member", async () => {
    const { email } = await signUp();
    await createOrganisation(adminPage, email, memberEmail);
  });

  await test.step("the member joins with the emailed code", () =>
    signUpAndJoin(memberPage, memberEmail));

  await test.step("the admin routes a rule to a team with both webhooks", async () => {
    await createTeam(adminPage, memberEmail, runId);
    await createRoutedRule(adminPage, runId);
  });

  await test.step("one new item alerts each member and each webhook", async () => {
    await publishItem({ title, severity: "critical" });
    await expect
      .poll(() => listPostChannels(runId, title), { timeout: DELIVERY_TIMEOUT_MS })
      .toEqual(CHANNELS);
    for (const page of [adminPage, memberPage]) {
      await page.goto("/inbox");
      await expect(page.getByRole("button", { name: title })).toHaveCount(1);
    }
  });

  await test.step("the member's acknowledgement moves the admin's counts", async () => {
    const countsBefore = await openVerifiedDrillDown(memberPage);
    const card = memberPage.getByRole("button", { name: title }).locator("..");
    await card.getByRole("button", { name: "Acknowledge", exact: true }).click();
    await clickButton(memberPage, "Save");
    await expect(memberPage.getByText("1 item acknowledged")).toBeVisible();

    expect(await openVerifiedDrillDown(adminPage)).toEqual({
      open: countsBefore.open - 1,
      acknowledged: countsBefore.acknowledged + 1,
    });
  });

  expect(await listPostChannels(runId, title)).toEqual(CHANNELS);
});

test("the founder hands over and leaves, and the organisation keeps its plan and routed rule", async ({
  page: founderPage,
  browser,
  signUp,
}) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const runId = randomUUID().slice(0, 8);
  const successorEmail = `successor-${runId}@example.com`;
  const title = `Loader ${runId}x targets payment terminals`;
  await using successorContext = await browser.newContext();
  const page = await successorContext.newPage();
  const founder = await signUp();
  await createOrganisation(founderPage, founder.email, successorEmail);
  await signUpAndJoin(page, successorEmail);
  await createTeam(founderPage, successorEmail, runId);
  await createRoutedRule(founderPage, "no such keyword");

  await test.step("the founder promotes a successor, steps down and leaves", async () => {
    await founderPage.goto("/organisation");
    await changeRole(founderPage, successorEmail, "Make admin");
    await expect(getButton(founderPage, `${successorEmail}, Admin`)).toBeVisible();
    await changeRole(founderPage, founder.email, "Make member");
    await expect(founderPage.getByText("You're a member")).toBeVisible();
    await clickButton(founderPage, "Leave organisation");
    await clickButton(founderPage, "Leave");
    await expect(getButton(founderPage, "Create an organisation, locked")).toBeVisible();
  });

  await test.step("the successor edits the founder's rule", async () => {
    await page.goto("/organisation");
    await expect(page.getByText("1 of 10 seats used")).toBeVisible();
    await clickButton(page, /^Skimmers/);
    await clickButton(page, "Edit rule");
    await fillField(page, "Add a keyword", `${runId}x`);
    await clickButton(page, "Save");
    await expect(page.getByText("Rule saved")).toBeVisible();
  });

  await test.step("the founder's billing events pause and resume the rule", async () => {
    await setSubscription(founder.email, "enterprise", "expired");
    await page.goto("/alerts");
    await expect(page.getByText(/again once Enterprise is renewed/)).toBeVisible();
    await setSubscription(founder.email, "enterprise", "active");
    await page.reload();
    await expect(page.getByRole("switch", { name: "Skimmers" })).toBeChecked();
  });

  await test.step("the rule alerts the team and posts", async () => {
    await publishItem({ title, severity: "critical" });
    await expect
      .poll(() => listPostChannels(runId, title), { timeout: DELIVERY_TIMEOUT_MS })
      .toEqual(CHANNELS);
    await page.goto("/inbox");
    await expect(page.getByRole("button", { name: title })).toHaveCount(1);
  });
});

test("an admin hears of a stopped webhook, repairs it and sends what it missed", async ({
  page,
  signUp,
}) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const runId = randomUUID().slice(0, 8);
  const title = `Card skimmer ${runId} found on checkout pages`;
  const { email, api } = await signUp();
  await setSubscription(email, "enterprise", "active");
  await api.POST("/orgs", { body: { name: ORGANISATION_NAME } });
  await page.goto("/organisation");
  await createTeam(page, email, "archived");
  await createRoutedRule(page, runId);

  await publishItem({ title, severity: "critical" });
  await waitForMail(email, "Slack alerts for Fraud response have stopped");
  await page.goto("/settings");
  await clickButton(page, "Fix");
  await clickButton(page, "Slack options");
  await clickButton(page, "Replace URL");
  const { webhookUrls } = await getDevState();
  await fillField(page, "Webhook URL", webhookUrls.slack.replace("alerts", runId));
  await clickButton(page, "Save webhook");
  await expect(page.getByText("Slack missed 1 alert")).toBeVisible();
  await clickButton(page, "Review");
  await clickButton(page, "Send now");

  await expect
    .poll(() => listPostChannels(runId, title), { timeout: DELIVERY_TIMEOUT_MS })
    .toEqual(["slack"]);
});
