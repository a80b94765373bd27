import { subHours } from "date-fns";
import { eq } from "drizzle-orm";

import type { Context } from "../src/context.ts";
import { getOnlyRow } from "../src/db/database.ts";
import { users } from "../src/features/auth/tables.ts";
import { selectTier } from "../src/features/entitlements/tier.ts";
import type { Follower } from "../src/features/follows/effective-follows.ts";
import { followProducts } from "../src/features/follows/write-follows.ts";
import { addTask } from "../src/features/tasks/add-task.ts";
import { assignTasks } from "../src/features/tasks/assign-tasks.ts";
import { notifyAssigneeJob } from "../src/features/tasks/jobs.ts";
import { resolveTasks } from "../src/features/tasks/resolve-tasks.ts";
import { syncOutdatedFollows } from "../src/features/tasks/sync-follows.ts";
import { updateVersion } from "../src/features/tasks/update-version.ts";
import { FEATURED_CVES } from "./samples/data/featured-cves.ts";
import { withClockAt } from "./seed-alerts.ts";

const GATEWAY_ID = "norvane.vpngateway";
const MAIL_SERVER_ID = "halvern.mailserver";

/** These CVEs are too old, or their severity too low, to open a task automatically. */
const MANUAL_TASKS = [
  { productId: GATEWAY_ID, cveId: "CVE-2026-905855" },
  { productId: MAIL_SERVER_ID, cveId: FEATURED_CVES.rising.id },
];

const DECISIONS = [
  {
    task: { productId: "openssl", cveId: "CVE-2026-906484" },
    hoursAgo: 200,
    resolution: "remediated",
    note: "Rebuilt the base images, change 4417.",
  },
  {
    task: { productId: "openssl", cveId: "CVE-2026-908186" },
    hoursAgo: 100,
    resolution: "not_applicable",
    note: "We build without this feature.",
  },
  {
    task: { productId: MAIL_SERVER_ID, cveId: "CVE-2026-907668" },
    hoursAgo: 50,
    resolution: "risk_accepted",
    note: "Reachable only from the office network.",
  },
  {
    task: { productId: MAIL_SERVER_ID, cveId: "CVE-2026-906817" },
    hoursAgo: 3,
    resolution: "remediated",
    note: "",
  },
  {
    task: { productId: GATEWAY_ID, cveId: "CVE-2026-907557" },
    hoursAgo: 4,
    resolution: "not_applicable",
    note: "The session broker is switched off.",
  },
] as const;

function rewindClock(context: Context, hours: number): Context {
  return withClockAt(context, subHours(context.clock.now(), hours));
}

async function loadFollower({ db, clock }: Context, email: string): Promise<Follower> {
  const fields = { id: users.id, tier: selectTier(users.id, clock.now()) };
  return getOnlyRow(await db.select(fields).from(users).where(eq(users.email, email)));
}

async function seedDecisions(context: Context, user: Follower): Promise<void> {
  for (const task of MANUAL_TASKS) await addTask(rewindClock(context, 30), user, task);
  for (const { task, hoursAgo, ...decision } of DECISIONS) {
    const { id } = await addTask(rewindClock(context, hoursAgo + 26), user, task);
    await resolveTasks(rewindClock(context, hoursAgo), user, { taskIds: [id], ...decision });
  }
}

async function seedSharedTasks(context: Context, admin: Follower, member: Follower): Promise<void> {
  const assignments = [
    { productId: GATEWAY_ID, cveId: FEATURED_CVES.spikeThenKevToday.id, assigneeId: member.id },
    {
      productId: "tidemarq.filetransfer",
      cveId: FEATURED_CVES.spikeThenKev.id,
      assigneeId: admin.id,
    },
  ];
  for (const { assigneeId, ...task } of assignments) {
    const { id } = await addTask(context, admin, task);
    await assignTasks(rewindClock(context, 2), admin, { taskIds: [id], assigneeId });
  }
  await context.jobQueue.deleteAllJobs(notifyAssigneeJob.name);
  await updateVersion(rewindClock(context, 1), member, { productId: "nginx", version: "1.29.13" });
  // The firewall's one task does not list this version.
  await followProducts(context, admin, [{ productId: "brenwick.firewall", version: "9.1.5" }]);
}

/** Gives the test logins tasks in every state. It needs the sample data. */
export async function seedTasks(context: Context): Promise<void> {
  await syncOutdatedFollows(rewindClock(context, 6));
  const admin = await loadFollower(context, "admin@example.com");
  await seedDecisions(context, await loadFollower(context, "free@example.com"));
  await seedDecisions(context, await loadFollower(context, "pro@example.com"));
  await seedDecisions(context, admin);
  await seedSharedTasks(context, admin, await loadFollower(context, "member@example.com"));
}
