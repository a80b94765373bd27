import { fireEvent, screen } from "@testing-library/react-native";

import type { Acknowledgement, ItemDetail } from "@/lib/api/types";

import {
  buildAcknowledgement,
  buildMatchedItem,
  seedDashboardCounts,
} from "./support/compliance-samples";
import { renderApp } from "./support/render-app";
import { getDialog } from "./support/screen-queries";

interface SampleData {
  items?: ItemDetail[];
  acknowledgements?: Acknowledgement[];
}

/** By default "a" is open, "b" is open and overdue, and "c" is acknowledged. */
function renderAsMember(route: string, { items, acknowledgements }: SampleData = {}) {
  return renderApp({
    route,
    tier: "enterprise",
    seed: ({ state }) => {
      state.me.orgId = "org-1";
      state.items = items ?? [
        buildMatchedItem("a"),
        buildMatchedItem("b", { kev: true, kevDueDates: ["2020-01-01"] }),
        buildMatchedItem("c"),
      ];
      state.acknowledgements = acknowledgements ?? [buildAcknowledgement("c")];
      state.overdueItemIds = ["b"];
      const acknowledged = state.acknowledgements.length;
      seedDashboardCounts(state, {
        open: state.items.length - acknowledged,
        acknowledged,
        overdueCount: 1,
      });
    },
  });
}

function findCard(itemId: string) {
  return screen.findByRole("button", { name: new RegExp(`Skimmer ${itemId}\\b`) });
}

async function markReviewed(itemId: string) {
  await fireEvent(await findCard(itemId), "accessibilityAction", {
    nativeEvent: { actionName: "Mark reviewed" },
  });
}

describe("the dashboard", () => {
  it("has the ring's counts in its accessible name", async () => {
    await renderAsMember("/compliance");

    const name = "All frameworks, 2 open, 1 of 3 acknowledged";
    expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
  });

  it("opens a framework's items for the chosen period", async () => {
    const { user, getSearchParams } = await renderAsMember("/compliance");

    await user.press(await screen.findByRole("radio", { name: "90 days" }));
    await user.press(await screen.findByRole("button", { name: /^PCI DSS 4.0.1, 2 open/ }));

    expect(getSearchParams()).toEqual({ framework: "pci-dss", days: "90" });
  });

  it("opens only the overdue items from their count", async () => {
    const { user } = await renderAsMember("/compliance");

    await user.press(await screen.findByRole("button", { name: /^1 past CISA's due date/ }));

    expect(await findCard("b")).toBeOnTheScreen();
    expect(screen.queryByText("Skimmer a")).toBeNull();
  });

  it("pins a framework from its long-press menu", async () => {
    const { user } = await renderAsMember("/compliance");

    await user.longPress(await screen.findByRole("button", { name: "GDPR, No items" }));
    await user.press(getDialog().getByText("Pin"));

    expect(await screen.findByRole("button", { name: /^GDPR, pinned/ })).toBeOnTheScreen();
  });
});

describe("the drill-down", () => {
  it("updates the list and the counts before the server responds", async () => {
    const { api } = await renderAsMember("/review");
    api.setHandler("POST /compliance/acknowledgements", () => new Promise(() => {}));

    await markReviewed("a");

    expect(await screen.findByRole("checkbox", { name: "Open 1" })).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Acknowledged 2" })).toBeOnTheScreen();
    expect(screen.queryByText("Skimmer a")).toBeNull();
  });

  it("restores the item and the counts when the acknowledgement fails", async () => {
    const { api } = await renderAsMember("/review");
    await findCard("a");
    api.setOffline(true);

    await markReviewed("a");

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
    expect(await findCard("a")).toBeOnTheScreen();
    expect(screen.getByRole("checkbox", { name: "Open 2" })).toBeOnTheScreen();
  });

  it("shows a notice when another member acknowledged the item first", async () => {
    const { api } = await renderAsMember("/review");
    await findCard("a");
    api.setHandler("POST /compliance/acknowledgements", () => ({
      acknowledgedCount: 0,
      at: new Date().toISOString(),
    }));

    await markReviewed("a");

    expect(await screen.findByText(/^Already acknowledged by a colleague/)).toBeOnTheScreen();
  });

  it("acknowledges the selected items with a resolution and a note", async () => {
    const { api, user } = await renderAsMember("/review");
    await findCard("a");

    await user.press(screen.getByRole("button", { name: "Select items" }));
    await user.press(screen.getByRole("checkbox", { name: "Select Skimmer b" }));
    await user.press(screen.getByRole("button", { name: "Acknowledge 1" }));
    await user.press(screen.getByRole("checkbox", { name: /^Risk accepted/ }));
    await user.paste(screen.getByLabelText("Note"), " Isolated host ");
    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText("1 item acknowledged")).toBeOnTheScreen();
    expect(api.getRequests("POST /compliance/acknowledgements")[0]?.body).toEqual({
      itemIds: ["b"],
      resolution: "risk_accepted",
      note: "Isolated host",
    });
  });

  it.each([
    { openCount: 120, expectedCount: 120 },
    { openCount: 520, expectedCount: 500 },
  ])(
    "selects $expectedCount of $openCount open items across pages",
    async ({ openCount, expectedCount }) => {
      const items = Array.from({ length: openCount }, (_, index) =>
        buildMatchedItem(String(index)),
      );
      const { user } = await renderAsMember("/review", { items, acknowledgements: [] });
      await screen.findByText("Skimmer 0");

      await user.press(screen.getByLabelText("Select items"));
      await user.press(screen.getByText("Select all"));

      expect(await screen.findByText(`Acknowledge ${expectedCount}`)).toBeOnTheScreen();
    },
  );

  it("ends the selection on Back and stays on the screen", async () => {
    const { user, getPathname } = await renderAsMember("/review");
    await findCard("a");
    await user.press(screen.getByRole("button", { name: "Select items" }));

    await user.press(screen.getByRole("button", { name: "Back" }));

    expect(await screen.findByRole("button", { name: "Select items" })).toBeOnTheScreen();
    expect(getPathname()).toBe("/review");
  });

  it("labels a deleted author as a former member", async () => {
    const acknowledgements = [buildAcknowledgement("c", { userId: null, userEmail: null })];
    await renderAsMember("/review?status=acknowledged", { acknowledgements });

    expect(await screen.findByText(/^By a former member · 2 Mar 2026/)).toBeOnTheScreen();
  });

  it("reopens an item after confirmation", async () => {
    const { api, user } = await renderAsMember("/review?status=acknowledged");

    await user.press(await screen.findByRole("button", { name: "Reopen" }));
    await user.press(getDialog().getByRole("button", { name: "Reopen" }));

    expect(await screen.findByText("Nothing acknowledged")).toBeOnTheScreen();
    expect(api.state.acknowledgements).toEqual([]);
  });

  it("is locked on Pro", async () => {
    const { user, getSearchParams } = await renderApp({ route: "/review", tier: "pro" });

    await user.press(await screen.findByRole("button", { name: "See Enterprise" }));

    expect(getSearchParams()).toEqual({ featureId: "compliance_dashboard" });
  });
});

describe("the acknowledgement on Item detail", () => {
  async function typeNote(note: string) {
    const app = await renderAsMember("/items/a");
    await app.user.press(await screen.findByRole("button", { name: "Acknowledge" }));
    await app.user.paste(screen.getByLabelText("Note"), note);
    return app;
  }

  it("keeps the note when saving fails", async () => {
    const { api, user } = await typeNote("Vendor contacted");
    api.failNext("PUT /compliance/items/{id}/acknowledgement");

    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText("Not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Vendor contacted");
  });

  it("keeps the note when the sheet is closed and opened again", async () => {
    const { user } = await typeNote("Vendor contacted");

    await user.press(screen.getByRole("button", { name: "Close" }));
    await user.press(screen.getByRole("button", { name: "Acknowledge" }));

    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Vendor contacted");
  });

  it("rejects a note of more than 1,000 characters", async () => {
    const { api, user } = await typeNote("x".repeat(1001));

    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText("Use at most 1,000 characters.")).toBeOnTheScreen();
    expect(api.getRequests("POST /compliance/acknowledgements")).toEqual([]);
  });

  it("changes the resolution and keeps the note", async () => {
    const { api, user } = await renderAsMember("/items/c");

    await user.press(await screen.findByRole("button", { name: "Edit" }));
    await user.press(screen.getByRole("checkbox", { name: /^Not applicable/ }));
    await user.press(screen.getByRole("button", { name: "Save" }));

    expect(await screen.findByText("Acknowledgement updated")).toBeOnTheScreen();
    expect(api.state.acknowledgements).toMatchObject([
      { resolution: "not_applicable", note: "Patched on Monday" },
    ]);
  });

  it("is absent without an organisation", async () => {
    await renderApp({
      route: "/items/a",
      tier: "pro",
      seed: ({ state }) => {
        state.items = [buildMatchedItem("a")];
      },
    });

    await screen.findByText("Frameworks");
    expect(screen.queryByText("Acknowledgement")).toBeNull();
  });
});
