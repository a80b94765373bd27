import { screen } from "@testing-library/react-native";

import type { ProductRef, TaskDetail, TaskState } from "@/lib/api/types";

import { buildAlert } from "../dev/in-memory-api/features/alerts";
import { buildCve } from "../dev/in-memory-api/features/cves";
import { buildItem, buildOfflineItem } from "../dev/in-memory-api/features/items";
import { buildTaskDecision, buildTaskState } from "../dev/in-memory-api/features/tasks";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { runAndCloseApp, startOffline } from "./support/offline-steps";
import { FORTIOS, OPENSSL, toProductFields } from "./support/product-samples";
import { KEV_TASK, renderTasks, seedTasks } from "./support/task-samples";
import { advanceTime, pressButton, pressDialogButton } from "./support/user-steps";

const { cveId, kevDueDate } = KEV_TASK;

describe("a card", () => {
  const REMEDIATED = { resolvedCount: 1, resolution: "remediated" } as const;

  async function renderFeed(states: Partial<TaskState>[], product = FORTIOS) {
    function seedItems({ state }: InMemoryApi): void {
      const fields = { kev: true, kevDueDates: [kevDueDate!], ...toProductFields([product]) };
      state.items = states.map((_, index) => buildItem({ ...fields, id: `item-${index}` }));
      state.offlineItems = state.items.map(buildOfflineItem);
      state.taskStates = states.map((overrides, index) =>
        buildTaskState(`item-${index}`, overrides),
      );
    }
    const app = await renderTasks("/feed", { seed: seedItems });
    await advanceTime();
    return app;
  }

  test.each([
    [REMEDIATED, "Remediated"],
    [{ resolvedCount: 2 }, "Resolved"],
    [{ notListedCount: 1 }, "Your version isn't listed"],
  ])("with the state %j is shown as %s in place of its deadline", async (state, expectedText) => {
    await renderFeed([state]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText("Due in 3 days")).toBeNull();
  });

  test("keeps its deadline while a task is open", async () => {
    await renderFeed([{ ...REMEDIATED, openCount: 2 }]);

    expect(
      screen.getByRole("button", { name: /1 of 3 resolved, Due in 3 days/ }),
    ).toBeOnTheScreen();
  });

  test("shares one request with the other cards", async () => {
    const { api } = await renderFeed([REMEDIATED, REMEDIATED]);

    const requests = api.getRequests("GET /tasks/states");
    expect(requests.map(({ query }) => query.getAll("itemId").length)).toEqual([2]);
  });

  test("of a product that is not followed makes no request", async () => {
    const { api } = await renderFeed([REMEDIATED], OPENSSL);

    expect(api.getRequests("GET /tasks/states")).toEqual([]);
  });

  test("keeps its state offline after a restart", async () => {
    await renderFeed([REMEDIATED]);
    await advanceTime(1500);
    screen.unmount();

    await startOffline();

    expect(await screen.findByText("Remediated")).toBeOnTheScreen();
  });
});

describe("an inbox card", () => {
  const DECISION = {
    resolvedAt: new Date(2027, 0, 5, 9, 30).toISOString(),
    resolvedBy: { id: "user-2", email: "member@example.com" },
  };

  async function renderInbox(taskState: Partial<TaskState>): Promise<void> {
    const item = buildItem(toProductFields([FORTIOS]));
    await renderTasks("/inbox", {
      seed({ state }) {
        state.alerts = [buildAlert({ item })];
        state.taskStates = [buildTaskState(item.id, { ...DECISION, ...taskState })];
      },
    });
    await advanceTime();
  }

  test.each([
    [1, "By member@example.com · 5 Jan 2027, 09:30"],
    [2, "Latest by member@example.com · 5 Jan 2027, 09:30"],
  ])("with %i resolved tasks is shown as %s", async (resolvedCount, expectedText) => {
    await renderInbox({ resolvedCount });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("shows no author while a task is open", async () => {
    await renderInbox({ resolvedCount: 1, openCount: 1 });

    expect(screen.getByText("1 of 2 resolved")).toBeOnTheScreen();
    expect(screen.queryByText(/member@example.com/)).toBeNull();
  });
});

describe("the CVE screen", () => {
  function renderCve(task: Partial<TaskDetail> | null, product: ProductRef = FORTIOS) {
    return renderTasks(`/cves/${cveId}`, {
      seed({ state }) {
        state.cves = [buildCve({ id: cveId, kevDueDate, products: [product], fixes: [] })];
        state.tasks = task ? [{ ...KEV_TASK, ...task }] : [];
      },
    });
  }

  test("opens the sheet of an open task", async () => {
    await renderCve({});

    await pressButton("Resolve");

    expect(screen.getByText(`${cveId} · FortiOS`)).toBeOnTheScreen();
  });

  test("keeps the deadline of an open task that is long overdue", async () => {
    await renderCve({ kevDueDate: "2024-02-16" });

    expect(screen.getByText("Was due 16 Feb 2024")).toBeOnTheScreen();
  });

  test("shows a decision in place of the deadline", async () => {
    await renderCve({ status: "resolved", decision: buildTaskDecision() });

    expect(screen.getByText("Remediated · FortiOS")).toBeOnTheScreen();
    expect(screen.queryByText("Due in 3 days")).toBeNull();
  });

  test("keeps a decision offline after a restart", async () => {
    const cve = buildCve({ id: cveId, kevDueDate, products: [FORTIOS], fixes: [] });
    await runAndCloseApp({
      route: "/feed",
      seed(api) {
        seedTasks(api, { status: "resolved", decision: buildTaskDecision() });
        api.state.offlineItems = [{ ...buildOfflineItem(buildItem()), cves: [cve] }];
      },
    });

    await startOffline(`/cves/${cveId}`);

    expect(await screen.findByText("Remediated · FortiOS")).toBeOnTheScreen();
  });

  test("adds a task for the product that the CVE lists", async () => {
    await renderCve(null);
    await pressButton("Add task");

    await pressDialogButton("FortiOS");

    expect(screen.getByRole("button", { name: "Resolve" })).toBeOnTheScreen();
  });

  test("adds a task for any followed product when the CVE lists none", async () => {
    const { api } = await renderCve(null, OPENSSL);
    await pressButton("Add task");

    await pressDialogButton("Jenkins");

    expect(api.state.tasks).toMatchObject([{ cveId, productId: "jenkins" }]);
  });
});

describe("a followed product's screen", () => {
  function renderProduct() {
    const counts = { productId: FORTIOS.id, openCount: 3, actNowCount: 1, notListedCount: 4 };
    return renderTasks("/products/fortios", {
      seed: ({ state }) => void (state.taskSummary.products = [counts]),
    });
  }

  test("starts on its open tasks", async () => {
    await renderProduct();

    expect(screen.getByRole("radio", { name: "Open 3" })).toBeChecked();
  });

  test("opens a task", async () => {
    const { getPathname } = await renderProduct();

    await pressButton(/Due in 3 days$/);

    expect(getPathname()).toBe(`/tasks/${KEV_TASK.id}`);
  });

  test("navigates to the flaws that do not list its version", async () => {
    const { getSearchParams } = await renderProduct();

    await pressButton("Show them");

    expect(getSearchParams()).toEqual({ status: "not_listed", productId: FORTIOS.id });
  });
});
