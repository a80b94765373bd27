import { readFile } from "node:fs/promises";

import { unwrapData, type ApiClient } from "@/lib/api/client";
import type { Task } from "@/lib/api/types";

import { waitForMailedCode } from "./support/account-steps";
import { publishCve, publishKevListing, setSubscription } from "./support/dev-controls";
import { createAccount, expect, openSession, test } from "./support/fixtures";
import { goOffline } from "./support/offline";
import { clickButton, fillField, getButton } from "./support/page-steps";
import { followNamedProducts } from "./support/product-steps";
import { swipeLeft } from "./support/swipe";

type Account = Awaited<ReturnType<typeof createAccount>>;

const JOB_TIMEOUT_MS = 60_000;
const ORGANISATION_NAME = "Example Observability";

async function listOpenTasks(api: ApiClient): Promise<Task[]> {
  return (await unwrapData(api.GET("/tasks"))).items;
}

async function waitForTaskCount(api: ApiClient, taskCount: number): Promise<void> {
  await expect.poll(() => listOpenTasks(api), { timeout: JOB_TIMEOUT_MS }).toHaveLength(taskCount);
}

test.describe.serial("from an alert to evidence", () => {
  const PRODUCT = { vendor: "Zabbix", product: "Zabbix" };
  const TITLE = "Command injection in the agent proxy";
  let admin: Account;
  let member: Account;
  let task: Task;

  /** Matches who resolved the task and when. */
  function getAuthorshipPattern(): RegExp {
    return new RegExp(`${member.email} · \\d+ \\w+ \\d{4}, \\d\\d:\\d\\d`);
  }

  test.beforeAll(async () => {
    [admin, member] = await Promise.all([createAccount(), createAccount()]);
    await setSubscription(admin.email, "enterprise", "active");
    await unwrapData(admin.api.POST("/orgs", { body: { name: ORGANISATION_NAME } }));
    await unwrapData(admin.api.POST("/orgs/current/invites", { body: { email: member.email } }));
    const code = await waitForMailedCode(member.email, ORGANISATION_NAME);
    await unwrapData(member.api.POST("/orgs/join", { body: { code } }));
    const rule = { name: "What we run", includesFollowedProducts: true };
    await unwrapData(member.api.POST("/rules", { body: rule }));
  });

  test("a product is followed with its version", async ({ page }) => {
    await openSession(page, admin.tokens, "/products/zabbix");
    await clickButton(page, "Follow");
    await clickButton(page, "Add your version");
    await fillField(page, "Version", "7.0.2");

    await clickButton(page, "Save");

    await expect(getButton(page, "I've updated")).toBeVisible();
  });

  test("a Critical CVE opens a task in Plan a fix", async ({ page }) => {
    await publishCve({ ...PRODUCT, title: TITLE, fixedVersion: "7.0.6", score: 9.8 });
    await waitForTaskCount(admin.api, 1);
    task = (await listOpenTasks(admin.api))[0]!;

    await openSession(page, admin.tokens, "/products");

    await expect(getButton(page, "Plan a fix: 1")).toBeVisible();
  });

  test("its KEV listing puts it at the head of Act now, with the reason, due date and fix", async ({
    page,
  }) => {
    await publishKevListing({ ...PRODUCT, cveId: task.cveId, daysUntilDue: 3 });
    await expect
      .poll(() => listOpenTasks(admin.api), { timeout: JOB_TIMEOUT_MS })
      .toMatchObject([{ priority: "now" }]);
    await openSession(page, admin.tokens, "/products");

    await clickButton(page, "Act now: 1");

    await expect(getButton(page, new RegExp(TITLE)).first()).toHaveAccessibleName(
      /Known exploited.*, Due in 3 days, Fixed in 7\.0\.6$/,
    );
  });

  test("the admin's assignment reaches the member as a push that opens the task", async ({
    page,
    browser,
  }) => {
    const memberPage = await browser.newPage();
    const registration = memberPage.waitForResponse(/\/devices$/);
    await openSession(memberPage, member.tokens, "/feed");
    await registration;
    await openSession(page, admin.tokens, `/tasks/${task.id}`);

    await clickButton(page, /^Assign,/);
    await page.getByTestId("dialog").getByText(member.email).click();
    await getButton(memberPage, /^Notification: .* assigned you a task/).click({
      timeout: JOB_TIMEOUT_MS,
    });

    await expect(getButton(memberPage, `Assigned to, ${member.email}`)).toBeVisible();
    await memberPage.close();
  });

  test("the member's new version resolves it after a confirmation", async ({ page }) => {
    await openSession(page, member.tokens, "/tasks?assignee=me");
    await clickButton(page, new RegExp(TITLE));
    await clickButton(page, "I've updated");
    await fillField(page, "Version", "7.0.6");
    await clickButton(page, "Save");

    await clickButton(page, "Mark 1 task remediated");

    await expect(page.getByText("Remediated: updated to 7.0.6")).toBeVisible();
  });

  test("the resolved task says who and when", async ({ page }) => {
    await openSession(page, admin.tokens, "/tasks?status=resolved");

    await expect(getButton(page, new RegExp(TITLE))).toHaveAccessibleName(getAuthorshipPattern());
  });

  test("the CVE screen says who and when", async ({ page }) => {
    await openSession(page, admin.tokens, `/cves/${task.cveId}`);

    await expect(getButton(page, /Remediated · Zabbix/)).toContainText(getAuthorshipPattern());
  });

  test("the inbox card says Remediated in place of the deadline", async ({ page }) => {
    await openSession(page, member.tokens, "/inbox");

    const card = getButton(page, /you run Zabbix/).first();
    await expect(card).toContainText("Remediated");
    await expect(card).not.toContainText("Due in");
  });

  test("the dashboard lists it as acknowledged, with who and when", async ({ page }) => {
    await openSession(page, admin.tokens, "/review?framework=pci-dss&status=acknowledged");

    await expect(getButton(page, /you run Zabbix/).locator("..")).toContainText(
      getAuthorshipPattern(),
    );
  });

  test("the evidence has it as remediated, with who and when", async () => {
    const csvText = await unwrapData(admin.api.GET("/compliance/export", { parseAs: "text" }));

    const row = csvText.split("\r\n").find((line) => line.includes(task.cveId));
    expect(row).toMatch(new RegExp(`remediated.*${member.email},\\d{4}-\\d\\d-\\d\\dT`, "i"));
  });
});

test.describe("a product with two tasks", () => {
  const FOLDED_ROW = /^Kibana, 2 flaws/;

  test.beforeAll(async () => {
    const product = { vendor: "Elastic", product: "Kibana" };
    await publishCve({
      ...product,
      title: "Prototype pollution",
      fixedVersion: "8.1.2",
      score: 9.1,
    });
    await publishCve({ ...product, title: "Path traversal", fixedVersion: "8.1.5", score: 7.5 });
  });

  let account: Account;

  test.beforeEach(async ({ page }) => {
    account = await createAccount();
    await setSubscription(account.email, "pro_monthly", "active");
    await followNamedProducts(account.api, "Kibana 8.1.0");
    await waitForTaskCount(account.api, 2);
    await openSession(page, account.tokens, "/tasks");
  });

  test("is one row that names the version that fixes both", async ({ page }) => {
    await expect(getButton(page, FOLDED_ROW)).toContainText("All fixed in 8.1.5");
  });

  test("comes back when a swipe that remediated it is undone", async ({ page }) => {
    await swipeLeft(getButton(page, FOLDED_ROW));
    await page.getByText("Remediated", { exact: true }).click();
    await expect(page.getByText("Nothing to do")).toBeVisible();

    await clickButton(page, "Undo");

    await expect(getButton(page, FOLDED_ROW)).toBeVisible();
  });

  test("unfolds offline after a restart", async ({ page }) => {
    await page.waitForFunction(() =>
      localStorage.getItem("sevline.queries")?.includes("Path traversal"),
    );
    await goOffline(page);
    await page.reload();

    await clickButton(page, FOLDED_ROW);

    await expect(getButton(page, /^Kibana, Path traversal/)).toBeVisible();
  });

  test("is exported with a row for each", async ({ page }) => {
    const downloadEvent = page.waitForEvent("download");

    await clickButton(page, "Export CSV");

    const csvText = await readFile(await (await downloadEvent).path(), "utf8");
    expect(csvText.split("\r\n").filter((line) => line.includes("Kibana"))).toHaveLength(2);
  });
});
