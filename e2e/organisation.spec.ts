import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { unwrapData } from "@/lib/api/client";

import { waitForMailedCode } from "./support/account-steps";
import { waitForInboxEntry } from "./support/alert-steps";
import { publishItem, setSubscription } from "./support/dev-controls";
import { JOB_TIMEOUT_MS } from "./support/environment";
import { expect, openSession, test, type Account } from "./support/fixtures";
import { buildUniqueTitle, generateKeyword } from "./support/item-steps";
import {
  CHAT_CHANNELS,
  connectWebhooks,
  createAdmin,
  createInvite,
  createMember,
  createRoutedRule,
  createTeam,
  listPostChannels,
  ORGANISATION_NAME,
} from "./support/organisation-steps";
import { clickButton, fillField, getButton } from "./support/page-steps";

async function changeRole(page: Page, email: string, label: string): Promise<void> {
  await clickButton(page, new RegExp(`^${email}`));
  await clickButton(page, label);
  await expect(page.getByRole("heading", { name: /^Make .*\?$/ })).toBeVisible();
  await getButton(page, label).last().click();
}

test("an Enterprise subscriber creates an organisation", async ({ page, signUp }) => {
  await signUp("/organisation", "enterprise");
  await fillField(page, "Organisation name", ORGANISATION_NAME);

  await clickButton(page, "Create organisation");

  await expect(page.getByText("1 of 10 seats used")).toBeVisible();
});

test("an invite reserves a seat and emails a code", async ({ page }) => {
  const inviteeEmail = `invitee-${randomUUID().slice(0, 8)}@example.com`;
  await openSession(page, (await createAdmin()).tokens, "/organisation");
  await clickButton(page, "Invite someone");
  await fillField(page, "Email", inviteeEmail);

  await clickButton(page, "Send invite");

  await expect(page.getByText("1 invited · 8 free")).toBeVisible();
  await waitForMailedCode(inviteeEmail, ORGANISATION_NAME);
});

test("an invitee joins with the emailed code, typed in lower case", async ({ page, signUp }) => {
  const [admin, invitee] = await Promise.all([createAdmin(), signUp("/settings")]);
  const code = await createInvite(admin.api, invitee.email);
  await clickButton(page, /^Organisation/);
  await fillField(page, "Invite code", code.toLowerCase());

  await clickButton(page, "Join organisation");

  await expect(page.getByText("You're a member")).toBeVisible();
});

test.describe.serial("a transfer of the admin role", () => {
  let founder: Account;
  let successor: Account;
  const keyword = generateKeyword();

  test.beforeAll(async () => {
    founder = await createAdmin();
    successor = await createMember(founder.api);
    const teamId = await createTeam(founder.api);
    await connectWebhooks(founder.api, teamId, keyword);
    await createRoutedRule(founder.api, teamId, "no such keyword");
  });

  test("the founder makes a member an admin", async ({ page }) => {
    await openSession(page, founder.tokens, "/organisation");

    await changeRole(page, successor.email, "Make admin");

    await expect(getButton(page, `${successor.email}, Admin`)).toBeVisible();
  });

  test("the founder becomes a member", async ({ page }) => {
    await openSession(page, founder.tokens, "/organisation");

    await changeRole(page, founder.email, "Make member");

    await expect(page.getByText("You're a member")).toBeVisible();
  });

  test("the founder leaves, and the plan stays with the organisation", async ({ page }) => {
    await openSession(page, founder.tokens, "/organisation");

    await clickButton(page, "Leave organisation");
    await clickButton(page, "Leave");

    await expect(getButton(page, "Create an organisation, locked")).toBeVisible();
    expect((await unwrapData(successor.api.GET("/me"))).tier).toBe("enterprise");
  });

  test("the successor edits the founder's routed rule", async ({ page }) => {
    await openSession(page, successor.tokens, "/organisation");
    await clickButton(page, /^Skimmers/);
    await clickButton(page, "Edit rule");
    await fillField(page, "Add a keyword", keyword);

    await clickButton(page, "Save");

    await expect(page.getByText("Rule saved")).toBeVisible();
  });

  test("the expiry of the founder's subscription pauses the rule", async ({ page }) => {
    await setSubscription(founder.email, "enterprise", "expired");

    await openSession(page, successor.tokens, "/alerts");

    await expect(page.getByText(/again once Enterprise is renewed/)).toBeVisible();
  });

  test("its renewal resumes the rule", async ({ page }) => {
    await setSubscription(founder.email, "enterprise", "active");

    await openSession(page, successor.tokens, "/alerts");

    await expect(page.getByRole("switch", { name: "Skimmers" })).toBeChecked();
  });

  test("the resumed rule alerts the team on every channel", async () => {
    const title = buildUniqueTitle(`Loader targets ${keyword} terminals`);

    await publishItem({ title, severity: "critical" });

    await waitForInboxEntry(successor.api, { item: { title } });
    await expect
      .poll(() => listPostChannels(keyword, title), { timeout: JOB_TIMEOUT_MS })
      .toEqual(CHAT_CHANNELS);
  });
});
