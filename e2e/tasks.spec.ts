import { readFile } from "node:fs/promises";

import { unwrapData, type ApiClient } from "@/lib/api/client";
import type { Task } from "@/lib/api/types";

import { waitForDeviceRegistration } from "./support/alert-steps";
import { publishCve, publishKevListing } from "./support/dev-controls";
import { JOB_TIMEOUT_MS } from "./support/environment";
import { createAccount, expect, openSession, test, type Account } from "./support/fixtures";
import { goOffline } from "./support/offline";
import { createAdmin, createMember } from "./support/organisation-steps";
import { clickButton, fillField, getButton } from "./support/page-steps";
import { followNamedProducts } from "./support/product-steps";
import { swipeLeft } from "./support/swipe";

async function listOpenTasks(api: ApiClient): Promise<Task[]> {
  return (await unwrapData(api.GET("/tasks"))).items;
}

async function waitForTaskCount(api: ApiClient, taskCount: number): Promise<void> {
  await expect.poll(() => listOpenTasks(api), { timeout: JOB_TIMEOUT_MS }).toHaveLength(taskCount);
}

test.describe.serial("a task's lifecycle", () => {
  const PRODUCT = { vendor: "Zabbix", product: "Zabbix" };
  const TITLE = "Command injection in the agent proxy";
  let admin: Account;
  let member: Account;
  let task: Task;

  /** Matches the resolution's author and timestamp. */
  function getAuthorshipPattern(): RegExp {
    return new RegExp(`${member.email} · \\d+ \\w+ \\d{4}, \\d\\d:\\d\\d`);
  }

  test.beforeAll(async () => {
    admin = await createAdmin();
    member = await createMember(admin.api);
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

  test("its KEV listing moves it to Act now, with the reason, due date and fix", async ({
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

  test("an assignment sends the member a push that opens the task", async ({ page, browser }) => {
    const memberPage = await browser.newPage();
    const registration = waitForDeviceRegistration(memberPage);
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

  test("the resolved task shows the author and timestamp", async ({ page }) => {
    await openSession(page, admin.tokens, "/tasks?status=resolved");

    await expect(getButton(page, new RegExp(TITLE))).toHaveAccessibleName(getAuthorshipPattern());
  });

  test("the CVE screen shows the author and timestamp", async ({ page }) => {
    await openSession(page, admin.tokens, `/cves/${task.cveId}`);

    await expect(getButton(page, /Remediated · Zabbix/)).toContainText(getAuthorshipPattern());
  });

  test("the inbox card shows Remediated instead of the deadline", async ({ page }) => {
    await openSession(page, member.tokens, "/inbox");

    const card = getButton(page, /you run Zabbix/).first();
    await expect(card).toContainText("Remediated");
    await expect(card).not.toContainText("Due in");
  });

  test("the dashboard lists it as acknowledged, with the author and timestamp", async ({
    page,
  }) => {
    await openSession(page, admin.tokens, "/review?framework=pci-dss&status=acknowledged");

    await expect(getButton(page, /you run Zabbix/).locator("..")).toContainText(
      getAuthorshipPattern(),
    );
  });

  test("the evidence export lists it as remediated, with the author and timestamp", async () => {
    const csvText = await unwrapData(admin.api.GET("/compliance/export", { parseAs: "text" }));

    const row = csvText.split("\r\n").find((line) => line.includes(task.cveId));
    expect(row).toMatch(new RegExp(`remediated.*${member.email},\\d{4}-\\d\\d-\\d\\dT`, "i"));
  });
});

// Serial, because `beforeAll` would publish the CVEs again after a failed test.
test.describe.serial("a product with two tasks", () => {
  const COLLAPSED_ROW = /^Kibana, 2 flaws/;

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
    account = await createAccount("pro_monthly");
    await followNamedProducts(account.api, "Kibana 8.1.0");
    await waitForTaskCount(account.api, 2);
    await openSession(page, account.tokens, "/tasks");
  });

  test("is one row that names the version that fixes both", async ({ page }) => {
    await expect(getButton(page, COLLAPSED_ROW)).toContainText("All fixed in 8.1.5");
  });

  test("is restored when a swipe that remediated it is undone", async ({ page }) => {
    await swipeLeft(getButton(page, COLLAPSED_ROW));
    await page.getByText("Remediated", { exact: true }).click();
    await expect(page.getByText("Nothing to do")).toBeVisible();

    await clickButton(page, "Undo");

    await expect(getButton(page, COLLAPSED_ROW)).toBeVisible();
  });

  test("expands offline after a restart", async ({ page }) => {
    // The grouped list and the task pages are stored by separate writes.
    await page.waitForFunction(
      () =>
        localStorage.getItem("sevline.queries")?.includes('"leadingTask"') &&
        Object.keys(localStorage).some((key) => key.startsWith("sevline.taskPage.")),
    );
    await goOffline(page);
    await page.reload();

    await clickButton(page, COLLAPSED_ROW);

    await expect(getButton(page, /^Kibana, Path traversal/)).toBeVisible();
  });

  test("is exported with a row for each task", async ({ page }) => {
    const downloadEvent = page.waitForEvent("download");

    await clickButton(page, "Export CSV");

    const csvText = await readFile(await (await downloadEvent).path(), "utf8");
    expect(csvText.split("\r\n").filter((line) => line.includes("Kibana"))).toHaveLength(2);
  });
});
