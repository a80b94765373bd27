import { screen, waitFor } from "@testing-library/react-native";

import type { Team, TeamWebhook } from "@/lib/api/types";

import { buildFailedDelivery, buildTeam, buildWebhook } from "../dev/in-memory-api/features/orgs";
import { buildRule } from "../dev/in-memory-api/features/rules";
import { renderOrganisation } from "./support/render-organisation";
import { enterText, pressButton, pressCheckbox, pressDialogButton } from "./support/user-steps";

const TEAM_ROUTE = "/organisation/teams/team-1";
const WEBHOOK_URL = "https://chat.example.com/webhook";
const ROUTED_RULE = {
  id: "rule-1",
  name: "OpenSSL",
  ownerId: "user-1",
  enabled: true,
  channels: ["email", "slack"],
};

function buildWebhooks(slack: Partial<TeamWebhook>) {
  return [buildWebhook({ state: "active", ...slack }), buildWebhook({ channel: "teams" })];
}

function renderTeam(overrides: Partial<Team> = {}, role: "admin" | "member" = "admin") {
  return renderOrganisation({ role, teams: [buildTeam(overrides)] }, { route: TEAM_ROUTE });
}

const DISABLED_WEBHOOKS = buildWebhooks({
  state: "disabled",
  stoppedAt: "2026-01-05T09:00:00.000Z",
  lastResult: {
    status: "failed",
    at: "2026-01-05T09:00:00.000Z",
    error: "The Slack channel is archived.",
  },
});

describe("webhooks", () => {
  test("a saved URL connects the service and is not shown again", async () => {
    await renderTeam();

    await pressButton("Connect Slack");
    await enterText("Webhook URL", WEBHOOK_URL);
    await pressButton("Save webhook");
    await pressButton("Slack options");
    await pressDialogButton("Replace URL");

    expect(screen.getByText("Connected")).toBeOnTheScreen();
    expect(await screen.findByLabelText("Webhook URL")).toHaveDisplayValue("");
  });

  test("a rejected URL shows the reason beside the field", async () => {
    const app = await renderTeam();
    app.api.failNext("PUT /orgs/current/teams/{id}/webhooks/{channel}", {
      status: 400,
      code: "validation_failed",
      detail: "Check the form.",
      fieldErrors: { url: "This URL has no signature." },
    });

    await pressButton("Connect Microsoft Teams");
    await enterText("Webhook URL", WEBHOOK_URL);
    await pressButton("Save webhook");

    expect(await screen.findByText("This URL has no signature.")).toBeOnTheScreen();
  });

  test("a successful test becomes the last result", async () => {
    await renderTeam({ webhooks: buildWebhooks({}) });

    await pressButton("Send test to Slack");

    expect(await screen.findByText("Last posted just now")).toBeOnTheScreen();
  });

  test("a test that the service rejects is reported as a failure", async () => {
    const app = await renderTeam({ webhooks: buildWebhooks({}) });
    app.api.setHandler("POST /orgs/current/teams/{id}/webhooks/{channel}/test", () =>
      buildTeam({ webhooks: DISABLED_WEBHOOKS }),
    );

    await pressButton("Send test to Slack");

    expect(await screen.findByText("The test didn't reach Slack.")).toBeOnTheScreen();
  });

  test("a disabled webhook shows its cause and how to reconnect it", async () => {
    await renderTeam({ webhooks: DISABLED_WEBHOOKS });

    expect(
      await screen.findByText(/The Slack channel is archived.*replace the URL/),
    ).toBeOnTheScreen();
  });

  test("a disconnected webhook can be connected again", async () => {
    await renderTeam({ webhooks: buildWebhooks({}) });

    await pressButton("Slack options");
    await pressDialogButton("Disconnect");
    await pressDialogButton("Disconnect");

    expect(await screen.findByRole("button", { name: "Connect Slack" })).toBeOnTheScreen();
  });

  test("an admin sees each failed delivery with its cause", async () => {
    const app = await renderTeam();
    app.api.state.failedDeliveries = [buildFailedDelivery({ error: "Slack is unavailable." })];

    await pressButton("Failed deliveries");

    expect(await screen.findByText("Slack is unavailable.")).toBeOnTheScreen();
  });
});

describe("routing", () => {
  test("routing a rule adds the connected channels to its own", async () => {
    const app = await renderOrganisation(
      { teams: [buildTeam({ webhooks: buildWebhooks({}) })] },
      { route: TEAM_ROUTE, seed: (api) => api.state.rules.push(buildRule()) },
    );

    await pressButton("Route one of your rules");
    await pressCheckbox(/^OpenSSL/);
    await pressButton("Route rule");

    await waitFor(() =>
      expect(app.api.state.rules[0]).toMatchObject({
        orgTeamId: "team-1",
        channels: ["push", "slack"],
      }),
    );
  });

  test("stopping a rule's routing keeps its personal channels", async () => {
    const app = await renderTeam({ rules: [ROUTED_RULE] });
    app.api.state.rules.push(buildRule({ orgTeamId: "team-1", channels: ["email", "slack"] }));

    await pressButton(/^OpenSSL/);
    await pressDialogButton("Stop routing");
    await pressDialogButton("Stop routing");

    await waitFor(() =>
      expect(app.api.state.rules[0]).toMatchObject({ orgTeamId: null, channels: ["email"] }),
    );
  });

  test("an admin opens a rule whose author has left", async () => {
    const app = await renderTeam({ rules: [{ ...ROUTED_RULE, ownerId: null }] });
    app.api.state.rules.push(buildRule({ orgTeamId: "team-1", ownerId: null }));

    await pressButton(/^OpenSSL/);
    await pressDialogButton("Edit rule");

    expect(await screen.findByLabelText("Rule name")).toHaveDisplayValue("OpenSSL");
  });

  test("a team with 10 rules shows the limit instead of opening the editor", async () => {
    const rules = Array.from({ length: 10 }, (_, index) => ({ ...ROUTED_RULE, id: `${index}` }));
    await renderTeam({ rules });

    await pressButton("New routed rule");

    expect(screen.getByText(/has reached the limit of 10 rules/)).toBeOnTheScreen();
  });
});

describe("the team", () => {
  test("a member has no admin controls", async () => {
    await renderTeam({ webhooks: buildWebhooks({}) }, "member");

    expect(await screen.findByText("Connected")).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /Slack|Connect|Failed|members|rule|team/ }),
    ).toBeNull();
  });

  test("an admin adds a member", async () => {
    await renderTeam();

    await pressButton("Choose members");
    await pressCheckbox(/^responder@example.com/);
    await pressButton("Save members");

    expect(await screen.findByText("2 members · 0 rules")).toBeOnTheScreen();
  });

  test("renaming updates the header", async () => {
    await renderTeam();

    await pressButton("Rename team");
    await enterText("Team name", "Night shift");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Night shift" })).toBeOnTheScreen();
  });

  test("deleting returns to the organisation", async () => {
    const app = await renderTeam();

    await pressButton("Delete team");
    await pressDialogButton("Delete");

    expect(await screen.findByText("No teams yet")).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/organisation");
  });

  test("an unknown team is explained", async () => {
    await renderOrganisation({ teams: [] }, { route: TEAM_ROUTE });

    expect(await screen.findByText("This team is gone")).toBeOnTheScreen();
  });
});
