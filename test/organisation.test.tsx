import { screen, waitFor } from "@testing-library/react-native";

import {
  buildInvite,
  buildOrganisation,
  buildTeam,
  setOrganisation,
} from "../dev/in-memory-api/features/orgs";
import {
  fillField,
  pressButton,
  pressDialogButton,
  renderOrganisation,
} from "./support/organisation-steps";
import { renderApp } from "./support/render-app";

const OTHER_MEMBER = /^responder@example.com/;

describe("without an organisation", () => {
  test("creating one is locked below Enterprise and opens the paywall", async () => {
    const app = await renderApp({ route: "/organisation", tier: "pro" });

    await pressButton(app, "Create an organisation, locked");

    expect(app.getPathname()).toBe("/paywall");
    expect(app.getSearchParams()).toEqual({ featureId: "organisation" });
  });

  test("an Enterprise holder creates one and becomes its admin", async () => {
    const app = await renderApp({ route: "/organisation", tier: "enterprise" });

    await fillField(app, "Organisation name", "Example Bank");
    await pressButton(app, "Create organisation");

    expect(await screen.findByRole("heading", { name: "Example Bank" })).toBeOnTheScreen();
    expect(screen.getByText("You're an admin")).toBeOnTheScreen();
  });

  test("joining shows the organisation and refetches the tier", async () => {
    const app = await renderApp({ route: "/organisation" });
    const requestCount = app.api.getRequests("GET /me").length;

    await fillField(app, "Invite code", "7KQ2M-X9TPD");
    await pressButton(app, "Join organisation");

    expect(await screen.findByText("You're a member")).toBeOnTheScreen();
    expect(app.api.getRequests("GET /me").length).toBeGreaterThan(requestCount);
  });

  test("a refused code keeps its text and shows the reason", async () => {
    const app = await renderApp({ route: "/organisation" });
    app.api.failNext("POST /orgs/join", {
      status: 400,
      code: "validation_failed",
      detail: "Check the form.",
      fieldErrors: { code: "This code has expired." },
    });

    await fillField(app, "Invite code", "7KQ2M-X9TPD");
    await pressButton(app, "Join organisation");

    expect(await screen.findByText("This code has expired.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Invite code")).toHaveDisplayValue("7KQ2M-X9TPD");
  });
});

describe("the header", () => {
  test("a failed load can be retried", async () => {
    const app = await renderOrganisation({}, { seed: (api) => api.failNext("GET /orgs/current") });

    await pressButton(app, "Try again");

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
    const app = await renderOrganisation();

    await pressButton(app, OTHER_MEMBER);
    await pressDialogButton(app, "Make admin");
    await pressDialogButton(app, "Make admin");

    expect(
      await screen.findByRole("button", { name: "responder@example.com, Admin" }),
    ).toBeOnTheScreen();
  });

  test("an admin removes a member after confirming", async () => {
    const app = await renderOrganisation();

    await pressButton(app, OTHER_MEMBER);
    await pressDialogButton(app, "Remove from organisation");
    await pressDialogButton(app, "Remove");

    expect(await screen.findByText("Member removed")).toBeOnTheScreen();
    expect(screen.queryByText("responder@example.com")).toBeNull();
  });

  test("cancelling a removal sends no request", async () => {
    const app = await renderOrganisation();

    await pressButton(app, OTHER_MEMBER);
    await pressDialogButton(app, "Remove from organisation");
    await pressDialogButton(app, "Cancel");

    expect(app.api.getRequests("DELETE /orgs/current/members/{id}")).toEqual([]);
  });

  test("a long list is collapsed until it is expanded", async () => {
    const members = Array.from({ length: 12 }, (_, index) => ({
      ...buildOrganisation().members[1]!,
      id: `member-${index}`,
      email: `member-${index}@example.com`,
    }));
    const app = await renderOrganisation({ members });
    expect(screen.queryByText("member-11@example.com")).toBeNull();

    await pressButton(app, "Show all 12 members");

    expect(screen.getByText("member-11@example.com")).toBeOnTheScreen();
  });

  test("an admin who was removed elsewhere loses the tier at their next action", async () => {
    const app = await renderOrganisation({ invites: [buildInvite()] });
    await pressButton(app, /^auditor@example.com/);
    setOrganisation(app.api.state, null);

    await pressDialogButton(app, "Resend with a new code");

    expect(
      await screen.findByRole("button", { name: "Create an organisation, locked" }),
    ).toBeOnTheScreen();
  });
});

describe("invites", () => {
  test("an invite is listed with its role and expiry", async () => {
    const app = await renderOrganisation();

    await pressButton(app, "Invite someone");
    await fillField(app, "Email", "auditor@example.com");
    await app.user.press(screen.getByRole("radio", { name: "Admin" }));
    await pressButton(app, "Send invite");

    expect(
      await screen.findByRole("button", { name: "auditor@example.com, Admin · Expires in 7 days" }),
    ).toBeOnTheScreen();
  });

  test("a refusal for lack of seats appears in the form", async () => {
    const app = await renderOrganisation();
    app.api.failNext("POST /orgs/current/invites", {
      status: 409,
      code: "no_seats",
      detail: "Every seat is taken.",
    });

    await pressButton(app, "Invite someone");
    await fillField(app, "Email", "auditor@example.com");
    await pressButton(app, "Send invite");

    expect(await screen.findByText("Every seat is taken.")).toBeOnTheScreen();
  });

  test("without a free seat, the row contacts sales", async () => {
    const app = await renderOrganisation({
      seats: { total: 2, used: 2, invited: 0, available: 0 },
    });

    await pressButton(app, /^No seats left/);

    expect(app.services.openLink).toHaveBeenCalledWith(expect.stringMatching(/^mailto:/));
  });

  test("an undelivered invite can be resent", async () => {
    const app = await renderOrganisation({ invites: [buildInvite({ mailStatus: "failed" })] });

    await pressButton(app, /The email wasn't delivered/);
    await pressDialogButton(app, "Resend with a new code");

    expect(await screen.findByText("New code sent")).toBeOnTheScreen();
  });

  test("a revoked invite leaves the list", async () => {
    const app = await renderOrganisation({ invites: [buildInvite()] });

    await pressButton(app, /^auditor@example.com/);
    await pressDialogButton(app, "Revoke invite");
    await pressDialogButton(app, "Revoke");

    await waitFor(() => expect(screen.queryByText("auditor@example.com")).toBeNull());
  });
});

describe("teams and routing", () => {
  test("a new team has its creator as a member and opens", async () => {
    const app = await renderOrganisation({ teams: [] });

    await pressButton(app, "New team");
    await fillField(app, "Team name", "Incident response");
    await pressButton(app, "Create team");

    await waitFor(() => expect(app.getPathname()).toBe("/organisation/teams/created-team-1"));
    expect(app.api.getRequests("POST /orgs/current/teams")[0]?.body).toEqual({
      name: "Incident response",
      memberIds: ["user-1"],
    });
  });

  test("a new routed rule opens the editor on the chosen team", async () => {
    const app = await renderOrganisation({
      teams: [buildTeam(), buildTeam({ id: "team-2", name: "Audit" })],
    });

    await pressButton(app, "New routed rule");
    await pressDialogButton(app, "Audit");

    expect(await screen.findByRole("button", { name: "Team, Audit" })).toBeOnTheScreen();
  });
});

describe("managing the organisation", () => {
  test("renaming updates the header", async () => {
    const app = await renderOrganisation();

    await pressButton(app, "Rename organisation");
    await fillField(app, "Organisation name", "Example Group");
    await pressButton(app, "Save");

    expect(await screen.findByRole("heading", { name: "Example Group" })).toBeOnTheScreen();
  });

  test("leaving locks the Enterprise features", async () => {
    const app = await renderOrganisation({ role: "member" });

    await pressButton(app, "Leave organisation");
    await pressDialogButton(app, "Leave");

    expect(
      await screen.findByRole("button", { name: "Create an organisation, locked" }),
    ).toBeOnTheScreen();
  });

  test("the last admin is told why they cannot leave", async () => {
    const app = await renderOrganisation();
    app.api.failNext("POST /orgs/current/leave", {
      status: 409,
      code: "last_admin",
      detail: "Make someone else an admin first.",
    });

    await pressButton(app, "Leave organisation");
    await pressDialogButton(app, "Leave");

    expect(await screen.findByText("Make someone else an admin first.")).toBeOnTheScreen();
  });

  test("deleting returns to the join form", async () => {
    const app = await renderOrganisation();

    await pressButton(app, "Delete organisation");
    await pressDialogButton(app, "Delete");

    expect(await screen.findByText("Have an invite?")).toBeOnTheScreen();
  });
});
