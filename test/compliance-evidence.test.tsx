import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { endOfDay, startOfDay } from "date-fns";

import { buildDecisionEvent, buildTask } from "../dev/in-memory-api/features/tasks";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import {
  buildAcknowledgement,
  buildMatchedItem,
  seedDashboardCounts,
} from "./support/compliance-samples";
import { renderApp } from "./support/render-app";
import { findButton, findChip, findDialog } from "./support/screen-queries";

function renderAsMember(route: string, seed?: (api: InMemoryApi) => void) {
  return renderApp({
    route,
    tier: "enterprise",
    seed: (api) => {
      api.state.me.orgId = "org-1";
      api.state.items = [buildMatchedItem("a")];
      seedDashboardCounts(api.state, { open: 1 });
      seed?.(api);
    },
  });
}

describe("the evidence sheet", () => {
  async function openSheet(seed?: (api: InMemoryApi) => void) {
    const app = await renderAsMember("/compliance", seed);
    await findButton(/^All frameworks/);
    await app.user.press(await findButton("Export evidence"));
    return app;
  }

  function addCursorToFirstFile(api: InMemoryApi) {
    const originalFetch = api.fetch;
    api.fetch = async (url, init) => {
      const response = await originalFetch(url, init);
      if (!url.includes("cursor=")) response.headers.set("X-Next-Cursor", "rest");
      return response;
    };
  }

  it("exports the chosen local days", async () => {
    const [start, end] = [new Date(2024, 0, 1, 9), new Date(2024, 11, 31, 9)];
    const { api, user, services } = await openSheet();
    await fireEvent(screen.getByLabelText("From"), "change", start);
    await fireEvent(screen.getByLabelText("To"), "change", end);

    await user.press(await findButton("Export CSV"));

    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalled());
    const query = api.getRequests("GET /compliance/export")[0]?.query;
    expect(query?.get("from")).toBe(startOfDay(start).toISOString());
    expect(query?.get("to")).toBe(endOfDay(end).toISOString());
  });

  it("offers the rest of a full file as another part", async () => {
    const { api, user, services } = await openSheet(addCursorToFirstFile);
    await user.press(await findButton("Export CSV"));

    await user.press((await findDialog()).getByText("Export part 2"));

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenLastCalledWith(
        expect.objectContaining({ fileName: expect.stringMatching(/-part-2\.csv$/) }),
      ),
    );
    expect(api.getRequests("GET /compliance/export")[1]?.query.get("cursor")).toBe("rest");
  });
});

describe("the acknowledgement sheet", () => {
  it("shows the history, with the task of each event", async () => {
    const tasks = [{ cveId: "CVE-2027-1001", productName: "FortiOS" }];
    const { user } = await renderAsMember("/review", ({ state }) => {
      state.itemHistory.events = [{ ...buildDecisionEvent({ isAutomatic: true }), tasks }];
    });

    await user.press(await findButton("Acknowledge"));

    expect(await screen.findByText(/^CVE-2027-1001 in FortiOS · Automatically/)).toBeOnTheScreen();
  });

  it("shows that the decision resolves tasks", async () => {
    const { user } = await renderAsMember("/review", ({ state }) => {
      state.itemHistory.linkedTaskCount = 2;
    });

    await user.press(await findButton("Acknowledge"));

    expect(await screen.findByText(/also resolves 2 tasks/)).toBeOnTheScreen();
  });

  it("offers to undo the saved decision", async () => {
    const { api, user } = await renderAsMember("/review");
    await user.press(await findButton("Acknowledge"));
    await user.press(await findButton("Save"));

    await user.press(await findButton("Undo"));

    expect(await findChip("Open 1")).toBeOnTheScreen();
    await waitFor(() => expect(api.state.acknowledgements).toEqual([]));
  });
});

test("an item that only a task can reopen shows a notice instead of Reopen", async () => {
  await renderAsMember("/review?status=acknowledged", ({ state }) => {
    state.acknowledgements = [buildAcknowledgement("a", { taskCount: 3, canReopen: false })];
  });

  expect(await screen.findByText(/^All its tasks are resolved/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Reopen" })).toBeNull();
});

test("a task's sheet shows which items it also closes", async () => {
  const task = buildTask();
  const { user } = await renderAsMember(`/tasks/${task.id}`, ({ state }) => {
    state.tasks = [task];
    state.taskClosures = { itemCount: 4, frameworks: state.frameworks.slice(0, 2) };
  });

  await user.press(await findButton(/^Resolve/));

  expect(await screen.findByText("Also closes 4 items under PCI DSS and HIPAA.")).toBeOnTheScreen();
});
