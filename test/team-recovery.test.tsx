import { screen } from "@testing-library/react-native";

import type { Team, TeamWebhook } from "@/lib/api/types";

import { buildTeam, buildWebhook } from "../dev/in-memory-api/features/orgs";
import { buildRule } from "../dev/in-memory-api/features/rules";
import { renderOrganisation } from "./support/render-organisation";
import { getDialog } from "./support/screen-queries";
import { enterText, pressButton, pressCheckbox, pressDialogButton } from "./support/user-steps";

const TEAM_ROUTE = "/organisation/teams/team-1";
const MISSED_POSTS_PATH = "/orgs/current/teams/{id}/webhooks/{channel}/missed-posts";
const SLACK_RULE = buildRule({ orgTeamId: "team-1", isRouted: true, channels: ["slack"] });
const STOPPED_WEBHOOK_FIELDS = {
  state: "disabled",
  stoppedAt: "2026-01-05T09:00:00.000Z",
} as const;

function renderSlackTeam(slack: Partial<TeamWebhook>, route = TEAM_ROUTE, fields?: Partial<Team>) {
  const webhooks = [buildWebhook({ state: "active", ...slack })];
  return renderOrganisation(
    { teams: [buildTeam({ webhooks, rules: [SLACK_RULE], ...fields })] },
    { route, seed: (api) => api.state.rules.push(SLACK_RULE) },
  );
}

describe("a stopped webhook", () => {
  test("is shown in Settings, which navigates to its team", async () => {
    const app = await renderSlackTeam(STOPPED_WEBHOOK_FIELDS, "/settings");
    expect(await screen.findByText("Slack alerts have stopped")).toBeOnTheScreen();

    await pressButton("Fix");

    expect(app.getPathname()).toBe(TEAM_ROUTE);
  });

  test.each(["/alerts", TEAM_ROUTE])("is shown on its rule at %s", async (route) => {
    await renderSlackTeam(STOPPED_WEBHOOK_FIELDS, route);

    expect(await screen.findByText(/Posts to Slack have stopped/)).toBeOnTheScreen();
  });

  test("offers its missed posts only after it is reconnected", async () => {
    const { api } = await renderSlackTeam({ ...STOPPED_WEBHOOK_FIELDS, missedPostCount: 3 });
    expect(screen.queryByText("Slack missed 3 alerts")).toBeNull();
    const slackWebhook = api.state.organisation!.teams[0]!.webhooks[0]!;
    Object.assign(slackWebhook, { state: "active", stoppedAt: null });

    await pressButton("Send test to Slack");

    expect(await screen.findByText("Slack missed 3 alerts")).toBeOnTheScreen();
  });
});

test.each([
  ["Send now", "POST"],
  ["Don't send", "DELETE"],
] as const)("choosing “%s” sends a %s", async (label, method) => {
  const app = await renderSlackTeam({ missedPostCount: 3 });

  await pressButton("Review");
  await pressDialogButton(label);

  expect(app.api.getRequests(`${method} ${MISSED_POSTS_PATH}`)).toHaveLength(1);
});

test.each([
  ["no rule", []],
  ["a rule without it", [{ ...SLACK_RULE, channels: ["push"] }]],
  ["only a rule that is off", [{ ...SLACK_RULE, enabled: false }]],
])("a connected channel with %s shows that no rule routes to it", async (_, rules) => {
  await renderSlackTeam({}, TEAM_ROUTE, { rules });

  expect(await screen.findByText("No rule posts here")).toBeOnTheScreen();
});

describe("choosing a member who has been removed", () => {
  async function saveRemovedMember() {
    const app = await renderSlackTeam({});
    await pressButton("Choose members");
    await pressCheckbox(/^responder@example.com/);
    await pressCheckbox(/^analyst@example.com/);
    app.api.state.organisation!.members.pop();
    app.api.failNext("PATCH /orgs/current/teams/{id}", {
      status: 400,
      code: "invalid_request",
      detail: "Someone has left.",
      fieldErrors: { memberIds: "Someone has left." },
    });
    await pressButton("Save members");
    return app;
  }

  test("shows the cause of the rejection", async () => {
    await saveRemovedMember();

    expect(await screen.findByText("Someone has left.")).toBeOnTheScreen();
  });

  test("saves without them the next time", async () => {
    const app = await saveRemovedMember();

    await pressButton("Save members");

    expect(app.api.getRequests("PATCH /orgs/current/teams/{id}").at(-1)?.body).toEqual({
      memberIds: [],
      expected: { memberIds: ["user-1"] },
    });
  });
});

describe("an edit from a stale screen", () => {
  const CONFLICT = { status: 409, code: "edit_conflict", detail: "Changed elsewhere." };

  test("a rename keeps its first expected name after a refetch", async () => {
    const app = await renderSlackTeam({});
    await pressButton("Rename team");
    app.api.state.organisation!.teams[0]!.name = "Theirs";
    app.api.failNext("PATCH /orgs/current/teams/{id}", {
      ...CONFLICT,
      currentValues: { name: "Theirs" },
    });
    await enterText("Team name", "Mine");
    await pressButton("Save");
    await pressDialogButton("Keep editing");

    await pressButton("Save");

    expect(app.api.getRequests("PATCH /orgs/current/teams/{id}").at(-1)?.body).toEqual({
      name: "Mine",
      expected: { name: "Security operations" },
    });
  });

  test("a webhook URL requires confirmation to replace another admin's", async () => {
    const app = await renderSlackTeam({ state: "not_configured" });
    app.api.failNext("PUT /orgs/current/teams/{id}/webhooks/{channel}", {
      ...CONFLICT,
      currentValues: { connectedAt: new Date().toISOString() },
    });

    await pressButton("Connect Slack");
    await enterText("Webhook URL", "https://chat.example.com/webhook");
    await pressButton("Save webhook");

    expect(getDialog().getByText(/Another URL, saved just now/)).toBeOnTheScreen();
  });

  test("stopping a rule's routing sends the displayed team as the expected value", async () => {
    const app = await renderSlackTeam({});
    app.api.state.rules = [{ ...SLACK_RULE, orgTeamId: "team-2" }];

    await pressButton(/^OpenSSL/);
    await pressDialogButton("Stop routing");
    await pressDialogButton("Stop routing");

    expect(app.api.getRequests("PATCH /rules/{id}")[0]?.body).toMatchObject({
      expected: { orgTeamId: "team-1" },
    });
  });
});
