import type {
  DecisionEvent,
  Schemas,
  Task,
  TaskChange,
  TaskDecision,
  TaskDetail,
  TaskState,
  TaskSummary,
} from "@/lib/api/types";

import { findById, getPage, type Handlers } from "../handler";

export function buildDecisionEvent(overrides: Partial<DecisionEvent> = {}): DecisionEvent {
  return {
    id: 1,
    type: "opened",
    reason: null,
    resolution: null,
    note: "",
    version: null,
    assignee: null,
    author: null,
    isAutomatic: false,
    at: "2027-01-05T09:00:00.000Z",
    ...overrides,
  };
}

export function buildTaskDecision(overrides: Partial<TaskDecision> = {}): TaskDecision {
  return {
    changeId: "earlier-change",
    resolution: "remediated",
    note: "",
    version: null,
    author: { id: "member", email: "member@example.com" },
    at: "2027-01-06T09:00:00.000Z",
    ...overrides,
  };
}

export function buildTask(overrides: Partial<TaskDetail> = {}): TaskDetail {
  return {
    id: "7d1f4c52-6a0b-4f7e-9c31-2b8e5d90a001",
    cveId: "CVE-2027-10001",
    productId: "fortios",
    productName: "FortiOS",
    title: "Command injection in the web portal",
    status: "open",
    priority: "planned",
    priorityReason: "severity",
    reason: "Critical, with no known exploit",
    severity: "critical",
    cvssScore: 9.8,
    epss: 0.02,
    exploitation: "none",
    kev: false,
    kevDueDate: null,
    versionStatus: null,
    fixedVersion: null,
    openedAt: "2027-01-05T09:00:00.000Z",
    assignee: null,
    decision: null,
    history: [],
    ...overrides,
  };
}

export function buildTaskGroup(
  tasks: [Task, ...Task[]],
  overrides: Partial<Schemas["TaskGroup"]> = {},
): Schemas["TaskGroup"] {
  const [leadingTask] = tasks;
  const { productId, productName, severity, fixedVersion } = leadingTask;
  return {
    productId,
    productName,
    severity,
    fixedVersion,
    leadingTask,
    version: null,
    taskCount: tasks.length,
    taskIds: tasks.map(({ id }) => id),
    actNowCount: 0,
    exploitedCount: 0,
    ...overrides,
  };
}

export function buildTaskState(itemId: string, overrides: Partial<TaskState> = {}): TaskState {
  return {
    itemId,
    openCount: 0,
    resolvedCount: 0,
    notListedCount: 0,
    resolution: null,
    resolvedAt: null,
    resolvedBy: null,
    ...overrides,
  };
}

export interface TasksState {
  /** Filtered only by the `status` parameter. */
  tasks: TaskDetail[];
  /** Filtered only by the `status` of `leadingTask`. */
  taskGroups: Schemas["TaskGroup"][];
  taskSummary: TaskSummary;
  taskStates: TaskState[];
  versionPreview: Schemas["VersionUpdatePreview"];
}

export function createTasksState(): TasksState {
  return {
    tasks: [],
    taskGroups: [],
    taskSummary: {
      actNowCount: 0,
      plannedCount: 0,
      closedCount: 0,
      notListedCount: 0,
      assignedToMeCount: 0,
      isShared: false,
      products: [],
    },
    taskStates: [],
    versionPreview: { closedTaskIds: [], closedTasks: [], remainingCount: 0, unknownCount: 0 },
  };
}

export const SAMPLE_CHANGE_ID = "latest-change";

function updateTasks(state: TasksState, taskIds: string[], fields: Partial<Task>): TaskChange {
  for (const id of taskIds) Object.assign(findById(state.tasks, id), fields);
  return { changeId: SAMPLE_CHANGE_ID, changedCount: taskIds.length, skippedCount: 0 };
}

function hasStatus({ status }: Task, query: URLSearchParams): boolean {
  return query.get("status") === "all" || query.get("status") === status;
}

export const taskHandlers: Handlers<TasksState> = {
  "GET /tasks/summary": ({ state }) => state.taskSummary,
  "GET /tasks/groups": ({ state, query }) =>
    getPage(
      state.taskGroups.filter(({ leadingTask }) => hasStatus(leadingTask, query)),
      query,
    ),
  "GET /tasks/states": ({ state }) => ({ items: state.taskStates, nextCursor: null }),
  "GET /tasks/export": ({ state }) =>
    ["CVE", ...state.tasks.map(({ cveId }) => cveId)].join("\r\n"),
  "GET /tasks/version-preview": ({ state }) => state.versionPreview,
  "GET /tasks": ({ state, query }) =>
    getPage(
      state.tasks.filter((task) => hasStatus(task, query)),
      query,
    ),
  "GET /tasks/{id}": ({ state, params }) => findById(state.tasks, params.id),
  "POST /tasks": ({ state, body }) => {
    const task = buildTask(body);
    state.tasks.push(task);
    return task;
  },
  "POST /tasks/resolutions": ({ state, body: { taskIds, resolution, note = "" } }) =>
    updateTasks(state, taskIds, {
      status: "resolved",
      decision: buildTaskDecision({ resolution, note }),
    }),
  "POST /tasks/reopenings": ({ state, body }) =>
    updateTasks(state, body.taskIds, { status: "open", decision: null }),
  "POST /tasks/assignments": () => undefined,
  "POST /tasks/version-updates": ({ state, body }) =>
    updateTasks(state, body.taskIds ?? [], { status: "resolved", decision: buildTaskDecision() }),
  "POST /tasks/undo": () => ({ changeId: "undo-change", changedCount: 1, skippedCount: 0 }),
};
