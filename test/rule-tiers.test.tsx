import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import type { AlertRule, Organisation } from "@/lib/api/types";

import { buildOrganisation } from "../dev/in-memory-api/features/orgs";
import { buildRule } from "../dev/in-memory-api/features/rules";
import { createMe, seedOrganisation } from "./support/account-samples";
import { renderEditor } from "./support/render-rules";
import { getDialog } from "./support/screen-queries";
import {
  advanceTime,
  enterText,
  pressButton,
  pressCheckbox,
  pressDialogButton,
  returnToForeground,
  setSwitch,
} from "./support/user-steps";

const PAID_OPTIONS: Partial<AlertRule> = {
  severities: ["high", "low"],
  excludeKeywords: ["webinar"],
  minEpss: 0.33,
  kevOnly: true,
  productsOnly: true,
  frameworks: ["pci-dss"],
  channels: ["push", "email"],
};

function renderEnterpriseEditor(role: Organisation["role"], fields?: Partial<AlertRule>) {
  return renderEditor({
    rule: buildRule(fields),
    seed: (api) => seedOrganisation(api.state, buildOrganisation({ role })),
  });
}

describe("on the Free tier", () => {
  it.each([
    ["Excluded keywords", "exclusions"],
    ["EPSS at least", "min_epss"],
    ["Frameworks", "frameworks"],
    ["Exploitation", "min_exploitation"],
    ["Affected products only", "product_keywords"],
    ["Email digest", "digests"],
    ["Team", "team_routing"],
    ["Slack", "team_routing"],
    ["Microsoft Teams", "team_routing"],
  ])("%s is locked and opens the paywall for %s", async (title, featureId) => {
    const { getSearchParams } = await renderEditor();
    await pressButton(new RegExp(`^${title},.*locked$`));

    expect(getSearchParams()).toEqual({ featureId });
  });

  it("the draft is kept on return from the paywall", async () => {
    await renderEditor();
    await enterText("Rule name", "Web servers");
    await pressCheckbox("High, locked");
    act(() => router.back());
    await advanceTime();

    expect(screen.getByLabelText("Rule name")).toHaveDisplayValue("Web servers");
  });

  it("renaming a downgraded rule keeps all its stored options", async () => {
    const { api } = await renderEditor({ rule: buildRule(PAID_OPTIONS) });
    await enterText("Rule name", "Renamed");
    await pressButton("Save");

    expect(api.state.rules[0]).toMatchObject({ ...PAID_OPTIONS, name: "Renamed" });
  });

  it("a downgraded rule's paid options can be removed", async () => {
    const { api } = await renderEditor({ rule: buildRule(PAID_OPTIONS) });
    await pressButton("Remove");
    await pressDialogButton("Remove anyway");
    await pressButton("Save");

    expect(api.state.rules).toEqual([buildRule()]);
  });

  it("removing a rule's only condition warns that it would match every Critical item", async () => {
    await renderEditor({ rule: buildRule({ keywords: [], frameworks: ["pci-dss"] }) });
    await pressButton("Remove");

    expect(getDialog().getByText("Alert on every Critical item?")).toBeOnTheScreen();
  });

  it("an email-only rule is not described as sending pushes", async () => {
    await renderEditor({ rule: buildRule({ channels: ["email"] }) });

    expect(screen.getByText(/only reach your inbox\. Switch on Push/)).toBeOnTheScreen();
  });

  it("removing an email-only rule's paid options adds the push channel", async () => {
    const { api } = await renderEditor({ rule: buildRule({ channels: ["email"] }) });
    await pressButton("Remove");
    await pressButton("Save");

    expect(api.state.rules[0]?.channels).toEqual(["push"]);
  });

  it("the selected Critical chip does not open the paywall", async () => {
    const { getPathname } = await renderEditor();
    await pressCheckbox("Critical");

    expect(getPathname()).toBe("/rule");
  });
});

describe("when the plan ends while the editor is open", () => {
  async function editAndDowngrade(edit: () => Promise<void>, rule?: AlertRule) {
    const app = await renderEditor({ tier: "pro", rule });
    await enterText("Rule name", "Web servers");
    await edit();
    app.api.state.me = createMe("free");
    await returnToForeground();
    await advanceTime();
    await pressButton("Save");
    return app;
  }

  it("a new rule is saved with the severity that the editor shows", async () => {
    const { api } = await editAndDowngrade(() => pressCheckbox("High"));

    expect(api.state.rules).toMatchObject([{ name: "Web servers", severities: ["critical"] }]);
  });

  it("a stored rule keeps the paid options that it had", async () => {
    const rule = buildRule({ severities: ["low"] });
    const { api } = await editAndDowngrade(() => pressCheckbox("High"), rule);

    expect(api.state.rules).toMatchObject([{ name: "Web servers", severities: ["low"] }]);
  });

  it("saving requests confirmation before it drops a condition", async () => {
    await editAndDowngrade(() => setSwitch("Affected products only", true));

    expect(getDialog().getByText(/Without “Affected products only”/)).toBeOnTheScreen();
  });
});

describe("on the Enterprise tier", () => {
  it("an admin sends a rule to a team's Slack", async () => {
    const { api } = await renderEnterpriseEditor("admin");
    await pressButton("Team, Only me");
    await pressCheckbox(/^Security operations/);
    await pressButton("Done");
    await setSwitch("Slack", true);
    await pressButton("Save");

    expect(api.state.rules[0]).toMatchObject({ orgTeamId: "team-1", channels: ["push", "slack"] });
  });

  it("a channel shows a notice when the team has no webhook for it", async () => {
    await renderEnterpriseEditor("admin", { orgTeamId: "team-1" });

    expect(screen.getByText("Security operations has no Slack webhook yet")).toBeOnTheScreen();
  });

  it("removing the team removes its channels", async () => {
    const { api } = await renderEnterpriseEditor("admin", {
      orgTeamId: "team-1",
      channels: ["push", "teams"],
    });
    await pressButton("Team, Security operations");
    await pressCheckbox("Only me");
    await pressButton("Done");
    await pressButton("Save");

    expect(api.state.rules[0]).toMatchObject({ orgTeamId: null, channels: ["push"] });
  });

  it("a member sees that only admins send to teams", async () => {
    await renderEnterpriseEditor("member");

    expect(screen.getByText(/Only an admin can send alerts to a team/)).toBeOnTheScreen();
    expect(screen.queryByText("Slack")).toBeNull();
  });
});
