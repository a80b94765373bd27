import { act, screen } from "@testing-library/react-native";

import { buildDecisionEvent, buildTaskDecision } from "../dev/in-memory-api/features/tasks";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { createMemoryNotifications } from "../dev/stand-ins/memory-notifications";
import { KEV_TASK, renderTasks, seedSharedList } from "./support/task-samples";
import { advanceTime, enterText, pressButton, pressCheckbox } from "./support/user-steps";

const ROUTE = `/tasks/${KEV_TASK.id}`;
const ADMIN = { id: "admin", email: "admin@example.com" };
const RESOLVED_TASK = {
  status: "resolved",
  decision: buildTaskDecision({ note: "Change 4417" }),
} as const;

/** The sheet's button comes after the screen's, which has the same name. */
async function submitSheet(app: Awaited<ReturnType<typeof renderTasks>>): Promise<void> {
  await app.user.press(screen.getAllByRole("button", { name: "Resolve" }).at(-1)!);
  await advanceTime();
}

test.each([
  [{ type: "opened", reason: "critical" }, "Opened: rated Critical"],
  [{ type: "reopened", reason: "exploited" }, "Reopened: known exploited"],
  [{ type: "assigned", assignee: ADMIN }, "Assigned to admin@example.com"],
  [
    { type: "resolved", resolution: "remediated", reason: "version_update", version: "7.4.9" },
    "Remediated: updated to 7.4.9",
  ],
  [{ author: ADMIN }, /^By admin@example\.com · 5 Jan 2027/],
  [{ isAutomatic: true }, /^Automatically · /],
  [{ author: null }, /^By a former member · /],
] as const)("the history event %j is shown as %s", async (event, expectedText) => {
  await renderTasks(ROUTE, { task: { history: [buildDecisionEvent(event)] } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("another account's task shows a not-found state", async () => {
  await renderTasks("/tasks/unknown");

  expect(screen.getByText("This task isn't on your list")).toBeOnTheScreen();
});

describe("resolving", () => {
  test("records the resolution and the trimmed note", async () => {
    const app = await renderTasks(ROUTE);
    await pressButton("Resolve");
    await pressCheckbox(/^Risk accepted/);
    await enterText("Note", " Isolated ");

    await submitSheet(app);

    expect(app.api.state.tasks[0]?.decision).toMatchObject({
      resolution: "risk_accepted",
      note: "Isolated",
    });
  });

  test("keeps the note when it fails", async () => {
    const app = await renderTasks(ROUTE);
    app.api.failNext("POST /tasks/resolutions");
    await pressButton("Resolve");
    await enterText("Note", "Isolated");

    await submitSheet(app);

    expect(screen.getByText("Not saved")).toBeOnTheScreen();
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Isolated");
  });

  test("again sends the decision that it replaces", async () => {
    const { api } = await renderTasks(ROUTE, { task: RESOLVED_TASK });
    await pressButton("Edit");

    await pressButton("Save");

    expect(api.getRequests("POST /tasks/resolutions")[0]?.body).toMatchObject({
      note: "Change 4417",
      seenChangeIds: [RESOLVED_TASK.decision.changeId],
    });
  });

  test("is reverted by Reopen", async () => {
    await renderTasks(ROUTE, { task: RESOLVED_TASK });

    await pressButton("Reopen");

    expect(screen.getByText("Due in 3 days")).toBeOnTheScreen();
  });
});

describe("assignment", () => {
  test("sends the assignee that it replaces", async () => {
    const { api } = await renderTasks(ROUTE, { task: { assignee: ADMIN }, seed: seedSharedList });
    await pressButton("Assigned to, admin@example.com");

    await pressCheckbox("responder@example.com");

    expect(api.getRequests("POST /tasks/assignments")[0]?.body).toEqual({
      taskIds: [KEV_TASK.id],
      assigneeId: "user-2",
      expected: { assigneeId: ADMIN.id },
    });
  });

  test("is not offered outside an organisation", async () => {
    await renderTasks(ROUTE);

    expect(screen.queryByRole("button", { name: /^Assign/ })).toBeNull();
  });

  test.each([
    [{ taskId: KEV_TASK.id }, ROUTE, { id: KEV_TASK.id }],
    [{}, "/tasks", { status: "open", assignee: "me" }],
  ])("pushed with %j opens %s", async (data, pathname, params) => {
    const notifications = createMemoryNotifications();
    const app = await renderTasks("/feed", { services: { notifications } });

    act(() => notifications.emitTap({ type: "assignment", ...data }));
    await advanceTime();

    expect([app.getPathname(), app.getSearchParams()]).toEqual([pathname, params]);
  });
});

describe("a new version that closes a task", () => {
  function seedPreview({ state }: InMemoryApi): void {
    state.versionPreview = {
      closedTaskIds: [KEV_TASK.id],
      closedTasks: [KEV_TASK],
      remainingCount: 2,
      unknownCount: 1,
    };
  }

  async function enterVersion() {
    const app = await renderTasks(ROUTE, { seed: seedPreview });
    await pressButton("I've updated");
    await pressButton("Use 7.4.9");
    await pressButton("Save");
    return app;
  }

  test("requests confirmation before the write", async () => {
    const { api } = await enterVersion();

    expect(screen.getByRole("heading", { name: "7.4.9 closes 1 task" })).toBeOnTheScreen();
    expect(api.state.followList.items[0]?.version).toBeNull();
  });

  test("shows how many tasks stay open", async () => {
    await enterVersion();

    expect(
      screen.getByText("2 tasks stay open. Sevline can't compare 1 with 7.4.9."),
    ).toBeOnTheScreen();
  });

  test("resolves the listed tasks once confirmed", async () => {
    const { api } = await enterVersion();

    await pressButton("Mark 1 task remediated");

    expect(api.getRequests("POST /tasks/version-updates")[0]?.body).toEqual({
      productId: "fortios",
      version: "7.4.9",
      taskIds: [KEV_TASK.id],
      note: "",
      expected: { version: null },
    });
  });

  test("resolves nothing when it is the product's first", async () => {
    const { api } = await renderTasks("/products/fortios", { seed: seedPreview });
    await pressButton("Add your version");
    await enterText("Version", "7.4.9");
    await pressButton("Save");

    await pressButton("Save and set them aside");

    expect(api.state.followList.items[0]?.version).toBe("7.4.9");
    expect(api.state.tasks[0]?.status).toBe("open");
  });

  test("can be saved without resolving", async () => {
    const { api } = await enterVersion();

    await pressButton("Only correct the version");

    expect(api.state.followList.items[0]?.version).toBe("7.4.9");
    expect(api.state.tasks[0]?.status).toBe("open");
  });
});
