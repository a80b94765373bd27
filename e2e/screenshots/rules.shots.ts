import { captureScreen } from "../support/capture-screen";
import { setSubscription } from "../support/dev-controls";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";
import { buildRuleInputs, createRules } from "../support/rule-steps";

const EDITOR_HEIGHT = 1650;

test("alerts tab and rule editor", async ({ page, signInAs }) => {
  await signInAs("Pro", "/alerts");
  await expect(page.getByText("5/10 used")).toBeVisible();
  await captureScreen(page, "alerts");

  await page.getByRole("button", { name: /^Edge devices/ }).click();
  await expect(page.getByText(/^\d+ match/)).toBeVisible();
  await captureScreen(page, "rule-editor", EDITOR_HEIGHT);
});

test("rule pickers", async ({ page, signInAs }) => {
  await signInAs("Pro", "/rule?template=card-data");
  const doneButton = page.getByRole("button", { name: "Done" });

  await page.getByRole("button", { name: /^Sources/ }).click();
  await page.getByRole("button", { name: "Select all: Government" }).click();
  await captureScreen(page, "rule-sources");
  await doneButton.click();

  await page.getByRole("button", { name: /^Excluded keywords/ }).click();
  await page.getByRole("textbox", { name: "Add an excluded keyword" }).fill('webinar, "ad"');
  await captureScreen(page, "rule-exclusions");
  await doneButton.click();

  await page.getByRole("button", { name: /^EPSS at least/ }).click();
  await captureScreen(page, "rule-epss");
  await doneButton.click();

  await page.getByRole("button", { name: /^Frameworks/ }).click();
  await captureScreen(page, "rule-frameworks");
});

test("keyword that is also excluded", async ({ page, signInAs }) => {
  await signInAs("Pro", "/rule");
  await page.getByRole("textbox", { name: "Add a keyword" }).fill("tor, ISE, gateway,");
  await page.getByRole("checkbox", { name: "Unrated" }).click();
  await page.getByRole("button", { name: /^Excluded keywords/ }).click();
  await page.getByRole("textbox", { name: "Add an excluded keyword" }).fill("Gateway, ad,");
  await captureScreen(page, "rule-exclusions-conflict");
  await page.getByRole("button", { name: "Done" }).click();
  await captureScreen(page, "rule-editor-conflict");
});

test("first rule", async ({ page, signUp }) => {
  await signUp("/alerts");
  await expect(page.getByText("Create your first alert")).toBeVisible();
  await captureScreen(page, "alerts-empty", 1050);

  await page.getByRole("button", { name: "New rule" }).click();
  const keywordInput = page.getByRole("textbox", { name: "Add a keyword" });
  // The server builds its suggestions up to a minute after it starts.
  const items = ["OpenSSL", "OpenSSH", "OpenVPN", "OpenLDAP"].map((name) => ({
    name,
    cveCount: 1,
  }));
  await page.route(`${API_URL}/rules/suggestions*`, (route) =>
    route.fulfill({ json: { items, products: [] } }),
  );
  await keywordInput.fill("open");
  await expect(page.getByRole("button", { name: "OpenSSL", exact: true })).toBeVisible();
  await captureScreen(page, "rule-editor-suggestions");

  await keywordInput.fill("zsh, CVE-2020-99999");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("No matches", { exact: true })).toBeVisible();
  await captureScreen(page, "rule-editor-free", 1450);
});

test("a rule with more than 10 matches a day", async ({ page, signInAs }) => {
  await page.route(`${API_URL}/rules/preview`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), count: 412, isNoisy: true },
    });
  });
  await signInAs("Pro", "/alerts");
  await page.getByRole("button", { name: "New rule" }).click();
  await expect(page.getByText("More than 10 alerts a day")).toBeVisible();
  await captureScreen(page, "rule-editor-noisy", 1200);
});

test("offline editor", async ({ page, signInAs }) => {
  await signInAs("Pro", "/rule?template=edge-devices");
  await expect(page.getByText(/^\d+ match/)).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole("checkbox", { name: "High" }).click();
  await expect(page.getByText("Matches appear when you reconnect.")).toBeVisible();
  await captureScreen(page, "rule-editor-offline", 1200);
});

test("downgraded rules", async ({ page, signUp }) => {
  const { api, email } = await signUp();
  await setSubscription(email, "pro_monthly", "active");
  const name = "Internet-facing appliances in all of the regional data halls";
  await createRules(api, [
    {
      name,
      keywords: ["fortios", "netscaler", "pan-os", "ivanti"],
      severities: ["critical", "high", "medium", "low"],
      kevOnly: true,
      minEpss: 0.1,
    },
    { name: "Card data", frameworks: ["pci-dss"], channels: ["email"] },
    { name: "Old VPN", keywords: ["pulse secure"], enabled: false },
    ...buildRuleInputs(1),
  ]);
  await setSubscription(email, "pro_monthly", "expired");
  await page.goto("/alerts");
  await expect(page.getByText("4 saved")).toBeVisible();
  await captureScreen(page, "alerts-downgraded", 1200);

  await page.getByRole("button", { name: /^Card data/ }).click();
  await captureScreen(page, "rule-editor-downgraded");
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await captureScreen(page, "rule-editor-remove-warning");
});

test("a plan that expires while the editor is open", async ({ page, signUp }) => {
  const { email } = await signUp();
  await setSubscription(email, "pro_monthly", "active");
  await page.goto("/rule?template=edge-devices");
  await expect(page.getByRole("checkbox", { name: "High", exact: true })).toBeVisible();
  await page.getByRole("checkbox", { name: "Medium", exact: true }).click();
  await setSubscription(email, "pro_monthly", "expired");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page).toHaveURL(/paywall/);
  await page.getByRole("button", { name: "Close" }).last().click();
  await expect(page.getByText("Some options aren't in your plan")).toBeVisible();
  await captureScreen(page, "rule-editor-plan-ended");
});

test("routed rule", async ({ page, signInAs }) => {
  await signInAs("Enterprise admin", "/alerts");
  const routedRule = page.getByRole("button", { name: /Sent to / }).first();
  await expect(routedRule).toBeVisible();
  await captureScreen(page, "alerts-routed");

  await routedRule.click();
  await captureScreen(page, "rule-editor-routed", EDITOR_HEIGHT);
  await page.getByRole("button", { name: /^Team,/ }).click();
  await captureScreen(page, "rule-team");
});

test("alerts tab while loading and after an error", async ({ page, signUp }) => {
  await page.route(`${API_URL}/rules`, () => {});
  await signUp("/alerts");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, "alerts-loading");

  await page.route(`${API_URL}/rules`, (route) => route.fulfill({ status: 500, json: {} }));
  await page.reload();
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "alerts-error");
});

test("an edit conflict", async ({ page, signUp }) => {
  const { api } = await signUp();
  const { data: rule } = await api.POST("/rules", { body: { name: "Servers" } });
  await page.goto(`/rule?id=${rule?.id}`);
  await page.getByLabel("Rule name").fill("Web servers");
  const params = { path: { id: rule?.id ?? "" } };
  await api.PATCH("/rules/{id}", { params, body: { name: "Mail servers" } });
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Changed while you were editing")).toBeVisible();
  await captureScreen(page, "rule-edit-conflict");
});
