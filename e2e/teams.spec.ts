import { waitForMail } from "./support/account-steps";
import { waitForUnreadCount } from "./support/alert-steps";
import { publishItem } from "./support/dev-controls";
import { JOB_TIMEOUT_MS } from "./support/environment";
import { expect, openSession, test, type Account } from "./support/fixtures";
import { buildUniqueTitle, generateKeyword } from "./support/item-steps";
import {
  CHAT_CHANNELS,
  connectWebhooks,
  createAdmin,
  createMember,
  createRoutedRule,
  createTeam,
  getWebhookUrl,
  listPostChannels,
  TEAM_NAME,
} from "./support/organisation-steps";
import { clickButton, fillField, getButton } from "./support/page-steps";

const SERVICE_NAMES = { slack: "Slack", teams: "Microsoft Teams" } as const;

test.describe.serial("routing a rule to a team", () => {
  const keyword = generateKeyword();
  const title = buildUniqueTitle(`Card skimmer injected through ${keyword}`);
  let admin: Account;
  let member: Account;
  let teamRoute: string;

  test.beforeAll(async () => {
    admin = await createAdmin();
    member = await createMember(admin.api);
  });

  test("the admin creates a team with a chosen member", async ({ page }) => {
    await openSession(page, admin.tokens, "/organisation");
    await clickButton(page, "New team");
    await fillField(page, "Team name", TEAM_NAME);
    await clickButton(page, "Create team");
    await clickButton(page, "Choose members");
    await page.getByRole("checkbox", { name: member.email }).click();

    await clickButton(page, "Save members");

    await expect(getButton(page, "Save members")).toBeHidden();
    await expect(page.getByText(member.email).filter({ visible: true })).toBeVisible();
    teamRoute = new URL(page.url()).pathname;
  });

  test("the admin connects a Slack and a Teams webhook", async ({ page }) => {
    await openSession(page, admin.tokens, teamRoute);

    for (const channel of CHAT_CHANNELS) {
      await clickButton(page, `Connect ${SERVICE_NAMES[channel]}`);
      await fillField(page, "Webhook URL", await getWebhookUrl(channel, keyword));
      await clickButton(page, "Save webhook");
    }

    await expect(page.getByText("Connected", { exact: true })).toHaveCount(CHAT_CHANNELS.length);
  });

  test("a new routed rule uses the connected webhooks", async ({ page }) => {
    await openSession(page, admin.tokens, teamRoute);
    await clickButton(page, "New routed rule");
    await fillField(page, "Rule name", "Skimmers");
    await fillField(page, "Add a keyword", keyword);

    await clickButton(page, "Save");

    await expect(getButton(page, `Skimmers, To ${TEAM_NAME} · Slack · Teams`)).toBeVisible();
  });

  test("a matching item gives each member one alert", async ({ page }) => {
    await publishItem({ title, severity: "critical" });

    for (const { api, tokens } of [admin, member]) {
      await waitForUnreadCount(api, 1);
      await openSession(page, tokens, "/inbox");
      await expect(page.getByRole("button", { name: title })).toHaveCount(1);
    }
  });

  test("each webhook receives one post for it", async () => {
    await expect
      .poll(() => listPostChannels(keyword, title), { timeout: JOB_TIMEOUT_MS })
      .toEqual(CHAT_CHANNELS);
  });
});

test.describe.serial("a webhook whose channel is archived", () => {
  const keyword = generateKeyword();
  const title = buildUniqueTitle(`Session fixation in ${keyword}`);
  let admin: Account;
  let teamId: string;

  test.beforeAll(async () => {
    admin = await createAdmin();
    teamId = await createTeam(admin.api);
    await connectWebhooks(admin.api, teamId, "archived");
    await createRoutedRule(admin.api, teamId, keyword);
  });

  test("is reported to the admin by email", async () => {
    await publishItem({ title, severity: "critical" });

    const { subject } = await waitForMail(admin.email, "Slack alerts");
    expect(subject).toContain(`Slack alerts for ${TEAM_NAME} have stopped`);
  });

  test("counts its missed alerts once its URL is replaced", async ({ page }) => {
    await openSession(page, admin.tokens, "/settings");
    await clickButton(page, "Fix");
    await clickButton(page, "Slack options");
    await clickButton(page, "Replace URL");
    await fillField(page, "Webhook URL", await getWebhookUrl("slack", keyword));

    await clickButton(page, "Save webhook");

    await expect(page.getByText("Slack missed 1 alert")).toBeVisible();
  });

  test("posts its missed alerts on request", async ({ page }) => {
    await openSession(page, admin.tokens, `/organisation/teams/${teamId}`);
    await clickButton(page, "Review");

    await clickButton(page, "Send now");

    await expect
      .poll(() => listPostChannels(keyword, title), { timeout: JOB_TIMEOUT_MS })
      .toEqual(["slack"]);
  });
});
