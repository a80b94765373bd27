import { fireEvent, screen } from "@testing-library/react-native";
import { range } from "es-toolkit";

import {
  buildTaskDecision,
  buildTaskGroup,
  SAMPLE_CHANGE_ID,
} from "../dev/in-memory-api/features/tasks";
import { runAndCloseApp, startOffline } from "./support/offline-steps";
import {
  JENKINS_TASKS,
  KEV_TASK,
  renderTasks,
  seedSharedList,
  seedTasks,
} from "./support/task-samples";
import {
  advanceTime,
  pressButton,
  pressCheckbox,
  pressDialogButton,
  pressRadio,
} from "./support/user-steps";

const KEV_ROW = /^FortiOS, Command injection/;
const GROUPED_ROW_NAME = /^Jenkins, 2 flaws/;

async function runRowAction(name: RegExp, actionName: string): Promise<void> {
  fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await advanceTime();
}

describe("the Products tab", () => {
  test.each(["Act now: 1", "Plan a fix: 2", "Closed in 30d: 11", "See all 3"])(
    "has the button %s",
    async (name) => {
      await renderTasks("/products");

      expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    },
  );

  test("shows a task's reason, due date and fix", async () => {
    await renderTasks("/products");

    expect(
      screen.getByRole("button", { name: /Known exploited, Due in 3 days, Fixed in 7\.4\.9$/ }),
    ).toBeOnTheScreen();
  });

  test("shows the version that fixes every task of a grouped row", async () => {
    await renderTasks("/products");

    expect(screen.getByText("All fixed in 2.541")).toBeOnTheScreen();
  });

  test("opens a count's tasks", async () => {
    const { getSearchParams } = await renderTasks("/products");

    await pressButton("Act now: 1");

    expect(getSearchParams()).toEqual({ status: "open", priority: "now" });
  });

  test("shows an empty state without open tasks", async () => {
    await renderTasks("/products", { seed: ({ state }) => void (state.taskGroups = []) });

    expect(screen.getByText("Nothing to do")).toBeOnTheScreen();
  });
});

describe("the list", () => {
  test("has a heading for each priority", async () => {
    await renderTasks("/tasks");

    expect(screen.getAllByRole("heading", { name: /^(Act now|Plan a fix)$/ })).toHaveLength(2);
  });

  test("opens a single task", async () => {
    const { getPathname } = await renderTasks("/tasks");

    await pressButton(KEV_ROW);

    expect(getPathname()).toBe(`/tasks/${KEV_TASK.id}`);
  });

  test("expands a product's row", async () => {
    await renderTasks("/tasks");

    await pressButton(GROUPED_ROW_NAME);

    expect(screen.getByText("CVE-2027-20002")).toBeOnTheScreen();
  });

  test.each([
    ["Act now", "priority", "now"],
    ["Mine", "assignee", "me"],
  ])("with the chip %s requests %s=%s", async (label, name, value) => {
    const { api } = await renderTasks("/tasks", { seed: seedSharedList });

    await pressCheckbox(label);

    expect(api.getRequests("GET /tasks/groups").at(-1)?.query.get(name)).toBe(value);
  });

  test("filters by a chosen product", async () => {
    const { api } = await renderTasks("/tasks");
    await pressButton("Product");

    await pressDialogButton("Jenkins");

    expect(api.getRequests("GET /tasks").at(-1)?.query.get("productId")).toBe("jenkins");
  });

  test("has no Mine outside an organisation", async () => {
    await renderTasks("/tasks");

    expect(screen.queryByRole("checkbox", { name: "Mine" })).toBeNull();
  });

  test("shows who resolved a task", async () => {
    await renderTasks("/tasks", { task: { status: "resolved", decision: buildTaskDecision() } });

    await pressRadio("Resolved");

    expect(screen.getByText(/^By member@example\.com · 6 Jan 2027/)).toBeOnTheScreen();
  });

  test("names the newest decision's author on a resolved row of several tasks", async () => {
    const resolvedTasks = JENKINS_TASKS.map((task) => ({
      ...task,
      status: "resolved" as const,
      decision: buildTaskDecision(),
    }));
    await renderTasks("/tasks?status=resolved", {
      seed: ({ state }) =>
        void (state.taskGroups = [buildTaskGroup([resolvedTasks[0]!, resolvedTasks[1]!])]),
    });

    expect(screen.getByText(/^Latest by member@example\.com · 6 Jan 2027/)).toBeOnTheScreen();
  });

  test("keeps a deadline that passed long ago", async () => {
    await renderTasks("/tasks", { task: { kevDueDate: "2021-12-24" } });

    expect(screen.getByText("Was due 24 Dec 2021")).toBeOnTheScreen();
  });

  test("offers to clear filters that match nothing", async () => {
    await renderTasks("/tasks?status=resolved&priority=now");

    await pressButton("Clear filters");

    expect(screen.getByText("Nothing resolved yet")).toBeOnTheScreen();
  });
});

describe("a row action", () => {
  test("remediates every task of a grouped row", async () => {
    const { api } = await renderTasks("/tasks");

    await runRowAction(GROUPED_ROW_NAME, "Remediated");

    expect(api.state.tasks.map(({ status }) => status)).toEqual(["open", "resolved", "resolved"]);
  });

  test("removes the row before the server responds", async () => {
    const { api } = await renderTasks("/tasks");
    api.setHandler("POST /tasks/resolutions", () => new Promise(() => {}));

    await runRowAction(KEV_ROW, "Remediated");

    expect(screen.queryByRole("button", { name: KEV_ROW })).toBeNull();
  });

  test("restores the row when the request fails", async () => {
    const { api } = await renderTasks("/tasks");
    api.setOffline(true);

    await runRowAction(KEV_ROW, "Remediated");

    expect(screen.getByRole("button", { name: KEV_ROW })).toBeOnTheScreen();
  });

  test("can be undone", async () => {
    const { api } = await renderTasks("/tasks");
    await runRowAction(KEV_ROW, "Remediated");

    await pressButton("Undo");

    expect(api.getRequests("POST /tasks/undo")[0]?.body).toEqual({ changeId: SAMPLE_CHANGE_ID });
  });

  test("shows a notice when another member resolved the task first", async () => {
    const { api } = await renderTasks("/tasks");
    api.setHandler("POST /tasks/resolutions", () => ({
      changeId: SAMPLE_CHANGE_ID,
      changedCount: 0,
      skippedCount: 1,
    }));

    await runRowAction(KEV_ROW, "Remediated");

    expect(screen.getByText(/^Already changed by someone else/)).toBeOnTheScreen();
  });
});

describe("a selection", () => {
  async function selectAll() {
    const app = await renderTasks("/tasks", { seed: seedSharedList });
    await pressButton("Select tasks");
    await pressButton("Select all");
    return app;
  }

  test("is resolved with one decision", async () => {
    const { api } = await selectAll();
    await pressButton("Resolve 3");
    await pressCheckbox(/^Not applicable/);

    await pressButton("Resolve");

    expect(api.state.tasks.map(({ decision }) => decision?.resolution)).toEqual(
      Array(3).fill("not_applicable"),
    );
  });

  test("is assigned to one member", async () => {
    await selectAll();
    await pressButton("Assign selected tasks");

    await pressDialogButton("responder@example.com");

    expect(screen.getByText("3 tasks assigned to responder@example.com")).toBeOnTheScreen();
  });
});

describe("offline after a restart", () => {
  beforeEach(() => runAndCloseApp({ route: "/products", seed: seedTasks }));

  test("the Products tab has its counts", async () => {
    await startOffline("/products");

    expect(await screen.findByRole("button", { name: "Act now: 1" })).toBeOnTheScreen();
  });

  test("the list has its rows", async () => {
    await startOffline("/tasks");

    expect(await screen.findByRole("button", { name: GROUPED_ROW_NAME })).toBeOnTheScreen();
  });

  test("a row that was never opened expands to its own tasks", async () => {
    await startOffline("/tasks?productId=jenkins");

    expect(await screen.findAllByText(/^CVE-/)).toHaveLength(2);
  });

  test("a task opens without its history", async () => {
    await startOffline("/tasks/jenkins-2");

    expect(await screen.findByRole("heading", { name: "Stored XSS" })).toBeOnTheScreen();
  });
});

test("a row expands offline to tasks beyond the first page", async () => {
  const urgentTasks = range(100).map((index) => ({ ...KEV_TASK, id: `urgent-${index}` }));
  await runAndCloseApp({
    route: "/feed",
    seed(api) {
      seedTasks(api);
      api.state.tasks.unshift(...urgentTasks);
    },
  });

  await startOffline("/tasks?productId=jenkins");

  expect(await screen.findAllByText(/^CVE-/)).toHaveLength(2);
});

describe("the export", () => {
  test("uses the list's filters", async () => {
    const { api } = await renderTasks("/tasks?priority=now", { tier: "pro" });

    await pressButton("Export CSV");

    expect(String(api.getRequests("GET /tasks/export")[0]?.query)).toBe("status=open&priority=now");
  });

  test("opens the export paywall on Free", async () => {
    await renderTasks("/tasks");

    await pressButton("Export CSV, locked");

    expect(screen.getByText(/your to-do list/)).toBeOnTheScreen();
  });
});
