import type { Page } from "@playwright/test";
import { addMinutes, subHours } from "date-fns";

import type { Organisation } from "@/lib/api/types";

import {
  buildFailedDelivery,
  buildInvite,
  buildOrganisation,
  buildTeam,
  buildWebhook,
} from "../../dev/in-memory-api/features/orgs";
import { buildRule } from "../../dev/in-memory-api/features/rules";
import { captureScreen, captureScreenWithText } from "../support/capture-screen";
import { setSubscription } from "../support/dev-controls";
import { expect, test } from "../support/fixtures";

const ORGANISATION_URL = "**/orgs/current";
const TEAM_ROUTE = "/organisation/teams/team-1";

const SLACK_RULE = buildRule({ orgTeamId: "team-1", isRouted: true, channels: ["push", "slack"] });

const FAILING_TEAM = buildTeam({
  rules: [SLACK_RULE],
  webhooks: [
    buildWebhook({
      state: "disabled",
      stoppedAt: subHours(new Date(), 3).toISOString(),
      lastResult: {
        status: "failed",
        at: subHours(new Date(), 3).toISOString(),
        error: "The Slack channel is archived.",
      },
    }),
    buildWebhook({
      channel: "teams",
      state: "active",
      lastResult: {
        status: "failed",
        at: new Date().toISOString(),
        error: "Teams is limiting how fast Sevline can post.",
      },
    }),
  ],
});

async function stubOrganisation(page: Page, overrides: Partial<Organisation>): Promise<void> {
  await page.route(ORGANISATION_URL, (route) =>
    route.fulfill({ json: buildOrganisation(overrides) }),
  );
}

async function clickButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name }).click();
}

test("without an organisation", async ({ page, signUp }) => {
  const { email } = await signUp("/organisation");
  await captureScreenWithText(page, "Start your own", "organisation-locked", 920);
  await setSubscription(email, "enterprise", "active");
  await page.reload();
  await captureScreenWithText(page, "Start an organisation", "organisation-create", 920);
});

test("as an admin", async ({ page, signInAs }) => {
  await signInAs("Enterprise admin", "/organisation");
  await captureScreenWithText(page, "Example Corp", "organisation", 1150);
  await clickButton(page, "Invite someone");
  await captureScreenWithText(page, "Send invite", "organisation-invite");
  await clickButton(page, "Close");
  await clickButton(page, /^Security operations/);
  await captureScreenWithText(page, "Failed deliveries", "team", 1150);
  await clickButton(page, "Choose members");
  await captureScreenWithText(page, "Save members", "team-members");
});

test("a team without webhooks", async ({ page, signInAs }) => {
  await signInAs("Enterprise admin", "/organisation");
  await clickButton(page, /^Compliance,/);
  await captureScreenWithText(page, "No routed rules yet", "team-empty", 1150);
  await clickButton(page, "Route one of your rules");
  await captureScreenWithText(page, "Also post to", "team-route-rule");
  await clickButton(page, "Close");
  await clickButton(page, "Connect Microsoft Teams");
  await page.getByRole("textbox", { name: "Webhook URL" }).fill("the general channel");
  await clickButton(page, "Save webhook");
  await captureScreenWithText(page, "Paste the whole URL", "team-connect");
  await clickButton(page, "Close");
  await captureScreenWithText(page, "Discard your changes?", "team-connect-discard");
  await clickButton(page, "Discard");
  await clickButton(page, "Failed deliveries");
  await captureScreenWithText(page, "Nothing has failed", "failed-deliveries-empty");
});

test("as a member", async ({ page, signInAs }) => {
  await signInAs("Enterprise member", "/organisation");
  await captureScreenWithText(page, "Example Corp", "organisation-member");
  await clickButton(page, /^Security operations/);
  await captureScreenWithText(page, "Channels", "team-member");
});

test("seats exceeded, with long names", async ({ page, signInAs }) => {
  await stubOrganisation(page, {
    name: "The Example International Holdings Group of Companies (EMEA)",
    seats: { total: 1, used: 2, invited: 2, available: 0 },
    invites: [
      buildInvite({ email: "governance.risk.and.compliance@subsidiary.example.com" }),
      buildInvite({ id: "invite-2", role: "admin", mailStatus: "failed" }),
    ],
    teams: [FAILING_TEAM],
  });
  await signInAs("Enterprise admin", "/organisation");
  await captureScreenWithText(page, "More members than seats", "organisation-over-seats", 1400);
});

test("expired plan", async ({ page, signInAs }) => {
  await stubOrganisation(page, { isEntitlementInForce: false });
  await signInAs("Free", "/organisation");
  await captureScreenWithText(page, "The Enterprise plan has ended", "organisation-lapsed", 1150);
});

test("failing webhooks", async ({ page, signInAs }) => {
  const items = [
    buildFailedDelivery({
      id: "delivery-2",
      channel: "teams",
      error: "Teams is limiting how fast Sevline can post.",
      attemptCount: 3,
      nextAttemptAt: addMinutes(new Date(), 5).toISOString(),
    }),
    buildFailedDelivery({ createdAt: subHours(new Date(), 3).toISOString() }),
  ];
  await stubOrganisation(page, { teams: [FAILING_TEAM] });
  await page.route("**/orgs/current/teams/*/failed-deliveries*", (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await signInAs("Enterprise admin", TEAM_ROUTE);
  await captureScreenWithText(page, "Stopped", "team-failing", 1150);
  await clickButton(page, "Failed deliveries");
  await captureScreenWithText(page, "Not delivered", "failed-deliveries");
});

test("a stopped webhook in Settings and on its rule", async ({ page, signInAs }) => {
  const pausedRule = { ...SLACK_RULE, id: "rule-2", enabled: false, isPausedByPlan: true };
  const items = [SLACK_RULE, pausedRule];
  await stubOrganisation(page, { teams: [FAILING_TEAM] });
  await page.route("**/rules", (route) => route.fulfill({ json: { items, nextCursor: null } }));
  await signInAs("Enterprise admin", "/settings");
  await captureScreenWithText(page, "Slack alerts have stopped", "settings-webhook-stopped");
  await page.goto("/settings/delete-account");
  await captureScreenWithText(page, "Your organisation carries on", "delete-account-admin");
  await page.goto("/alerts");
  await captureScreenWithText(page, "Posts to Slack have stopped", "alerts-webhook-stopped");
});

test("a repaired webhook, and one without a rule", async ({ page, signInAs }) => {
  const webhooks = [
    buildWebhook({ state: "active", missedPostCount: 14 }),
    buildWebhook({ channel: "teams", state: "active" }),
  ];
  await stubOrganisation(page, { teams: [buildTeam({ webhooks, rules: [SLACK_RULE] })] });
  await signInAs("Enterprise admin", TEAM_ROUTE);
  await captureScreenWithText(page, "Slack missed 14 alerts", "team-repaired", 1250);
});

test("loading", async ({ page, signInAs }) => {
  await page.route(ORGANISATION_URL, () => {});
  await signInAs("Enterprise admin", "/organisation");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "organisation-loading");
});

test("error", async ({ page, signInAs }) => {
  await page.route(ORGANISATION_URL, (route) => route.fulfill({ status: 500, json: {} }));
  await signInAs("Enterprise admin", "/organisation");
  await captureScreenWithText(page, "This didn't load", "organisation-error");
});
