import { screen, waitFor } from "@testing-library/react-native";

import { buildInvite, buildOrganisation, buildTeam } from "../dev/in-memory-api/features/orgs";
import { seedOrganisation, seedTier } from "./support/account-samples";
import { renderApp } from "./support/render-app";
import { renderOrganisation } from "./support/render-organisation";
import { advanceTime, enterText, pressButton, pressDialogButton } from "./support/user-steps";

const OTHER_MEMBER = /^responder@example.com/;

describe("without an organisation", () => {
  test("creating one is locked below Enterprise and opens the paywall", async () => {
    const app = await renderApp({ route: "/organisation", tier: "pro" });

    await pressButton("Create an organisation, locked");

    expect(app.getPathname()).toBe("/paywall");
    expect(app.getSearchParams()).toEqual({ featureId: "organisation" });
  });

  test("an Enterprise holder creates one and becomes its admin", async () => {
    await renderApp({ route: "/organisation", tier: "enterprise" });

    await enterText("Organisation name", "Example Bank");
    await pressButton("Create organisation");

    expect(await screen.findByRole("heading", { name: "Example Bank" })).toBeOnTheScreen();
    expect(screen.getByText("You're an admin")).toBeOnTheScreen();
  });

  test("joining shows the organisation and refetches the tier", async () => {
    const app = await renderApp({ route: "/organisation" });
    const requestCount = app.api.getRequests("GET /me").length;

    await enterText("Invite code", "7KQ2M-X9TPD");
    await pressButton("Join organisation");

    expect(await screen.findByText("You're a member")).toBeOnTheScreen();
    expect(app.api.getRequests("GET /me").length).toBeGreaterThan(requestCount);
  });

  test("a rejected code keeps its text and shows the reason", async () => {
    const app = await renderApp({ route: "/organisation" });
    app.api.failNext("POST /orgs/join", {
      status: 400,
      code: "validation_failed",
      detail: "Check the form.",
      fieldErrors: { code: "This code has expired." },
    });

    await enterText("Invite code", "7KQ2M-X9TPD");
    await pressButton("Join organisation");

    expect(await screen.findByText("This code has expired.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("7KQ2M-X9TPD");
  });
});

describe("the header", () => {
  test("a failed load can be retried", async () => {
    await renderOrganisation({}, { seed: (api) => api.failNext("GET /orgs/current") });

    await pressButton("Try again");

    expect(await screen.findByText("2 of 10 seats used")).toBeOnTheScreen();
  });

  test("exceeded seats are explained", async () => {
    await renderOrganisation({ seats: { total: 1, used: 2, invited: 0, available: 0 } });

    expect(await screen.findByText("More members than seats")).toBeOnTheScreen();
  });

  test("a lapsed plan is explained and locks inviting", async () => {
    await renderOrganisation({ isEntitlementInForce: false });

    expect(await screen.findByText("The Enterprise plan has ended")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Invite someone, locked" })).toBeOnTheScreen();
  });
});

describe("members", () => {
  test("a member has no admin controls", async () => {
    await renderOrganisation({ role: "member" });

    expect(await screen.findByText("responder@example.com")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /responder|Invite|New|Rename|Delete/ })).toBeNull();
  });

  test("an admin promotes a member after confirming", async () => {
    await renderOrganisation();

    await pressButton(OTHER_MEMBER);
    await pressDialogButton("Make admin");
    await pressDialogButton("Make admin");

    expect(
      await screen.findByRole("button", { name: "responder@example.com, Admin" }),
    ).toBeOnTheScreen();
  });

  test("an admin removes a member after confirming", async () => {
    await renderOrganisation();

    await pressButton(OTHER_MEMBER);
    await pressDialogButton("Remove from organisation");
    await pressDialogButton("Remove");

    expect(await screen.findByText("Member removed")).toBeOnTheScreen();
    expect(screen.queryByText("responder@example.com")).toBeNull();
  });

  test("cancelling a removal sends no request", async () => {
    const app = await renderOrganisation();

    await pressButton(OTHER_MEMBER);
    await pressDialogButton("Remove from organisation");
    await pressDialogButton("Cancel");

    expect(app.api.getRequests("DELETE /orgs/current/members/{id}")).toEqual([]);
  });

  test("a long list is collapsed until it is expanded", async () => {
    const members = Array.from({ length: 12 }, (_, index) => ({
      ...buildOrganisation().members[1]!,
      id: `member-${index}`,
      email: `member-${index}@example.com`,
    }));
    await renderOrganisation({ members });
    expect(screen.queryByText("member-11@example.com")).toBeNull();

    await pressButton("Show all 12 members");

    expect(screen.getByText("member-11@example.com")).toBeOnTheScreen();
  });

  test("an admin who was removed elsewhere loses the tier at their next action", async () => {
    const app = await renderOrganisation({ invites: [buildInvite()] });
    await pressButton(/^auditor@example.com/);
    seedOrganisation(app.api.state, null);

    await pressDialogButton("Resend with a new code");

    expect(
      await screen.findByRole("button", { name: "Create an organisation, locked" }),
    ).toBeOnTheScreen();
  });
});

describe("invites", () => {
  test("an invite is listed with its role and expiry", async () => {
    const app = await renderOrganisation();

    await pressButton("Invite someone");
    await enterText("Email", "auditor@example.com");
    await app.user.press(screen.getByRole("radio", { name: "Admin" }));
    await pressButton("Send invite");

    expect(
      await screen.findByRole("button", { name: "auditor@example.com, Admin · Expires in 7 days" }),
    ).toBeOnTheScreen();
  });

  test("closing a partly filled invite form requests confirmation", async () => {
    await renderOrganisation();

    await pressButton("Invite someone");
    await enterText("Email", "auditor@");
    await pressButton("Close");
    await pressDialogButton("Keep editing");

    expect(screen.getByDisplayValue("auditor@")).toBeOnTheScreen();
  });

  test("a rejection for lack of seats appears in the form", async () => {
    const app = await renderOrganisation();
    app.api.failNext("POST /orgs/current/invites", {
      status: 409,
      code: "no_seats",
      detail: "Every seat is taken.",
    });

    await pressButton("Invite someone");
    await enterText("Email", "auditor@example.com");
    await pressButton("Send invite");

    expect(await screen.findByText("Every seat is taken.")).toBeOnTheScreen();
  });

  test("without a free seat, the row contacts sales", async () => {
    const app = await renderOrganisation({
      seats: { total: 2, used: 2, invited: 0, available: 0 },
    });

    await pressButton(/^No seats left/);

    expect(app.services.openLink).toHaveBeenCalledWith(expect.stringMatching(/^mailto:/));
  });

  test("an invite that bounces shows its failure without a reload", async () => {
    const invite = buildInvite({ mailStatus: "pending" });
    await renderOrganisation({ invites: [invite] });
    expect(screen.getByText("Member · Sending the email…")).toBeOnTheScreen();

    invite.mailStatus = "failed";
    await advanceTime(2000);

    expect(await screen.findByText("Member · The email wasn't delivered")).toBeOnTheScreen();
  });

  test("an undelivered invite can be resent", async () => {
    await renderOrganisation({ invites: [buildInvite({ mailStatus: "failed" })] });

    await pressButton(/The email wasn't delivered/);
    await pressDialogButton("Resend with a new code");

    expect(await screen.findByText("Sending a new code")).toBeOnTheScreen();
  });

  test("a revoked invite is removed from the list", async () => {
    await renderOrganisation({ invites: [buildInvite()] });

    await pressButton(/^auditor@example.com/);
    await pressDialogButton("Revoke invite");
    await pressDialogButton("Revoke");

    await waitFor(() => expect(screen.queryByText("auditor@example.com")).toBeNull());
  });
});

describe("teams and routing", () => {
  test("a new team has its creator as a member and opens", async () => {
    const app = await renderOrganisation({ teams: [] });

    await pressButton("New team");
    await enterText("Team name", "Incident response");
    await pressButton("Create team");

    await waitFor(() => expect(app.getPathname()).toBe("/organisation/teams/created-team-1"));
    expect(app.api.getRequests("POST /orgs/current/teams")[0]?.body).toEqual({
      name: "Incident response",
      memberIds: ["user-1"],
    });
  });

  test("a new routed rule opens the editor on the chosen team", async () => {
    await renderOrganisation({
      teams: [buildTeam(), buildTeam({ id: "team-2", name: "Audit" })],
    });

    await pressButton("New routed rule");
    await pressDialogButton("Audit");

    expect(await screen.findByRole("button", { name: "Team, Audit" })).toBeOnTheScreen();
  });
});

describe("managing the organisation", () => {
  test("renaming updates the header", async () => {
    await renderOrganisation();

    await pressButton("Rename organisation");
    await enterText("Organisation name", "Example Group");
    await pressButton("Save");

    expect(await screen.findByRole("heading", { name: "Example Group" })).toBeOnTheScreen();
  });

  test("leaving locks the Enterprise features", async () => {
    const { api } = await renderOrganisation({ role: "member" });
    await pressButton("Leave organisation");
    seedTier(api.state, "free");

    await pressDialogButton("Leave");

    expect(
      await screen.findByRole("button", { name: "Create an organisation, locked" }),
    ).toBeOnTheScreen();
  });

  test("the last admin sees why leaving is blocked, before any confirmation", async () => {
    await renderOrganisation();

    await pressButton("Leave organisation");

    expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
  });

  test("deleting returns to the join form", async () => {
    await renderOrganisation();

    await pressButton("Delete organisation");
    await pressDialogButton("Delete");

    expect(await screen.findByText("Have an invite?")).toBeOnTheScreen();
  });
});
