import { generateTotpCode } from "../support/account-steps";
import { captureScreen } from "../support/capture-screen";
import { setSubscription } from "../support/dev-controls";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";

const SETTINGS_HEIGHT = 1300;

test("settings by plan", async ({ page, signUp, signInAs }) => {
  const { email } = await signUp("/settings");
  await expect(page.getByText("Free plan")).toBeVisible();
  await captureScreen(page, "settings-free", SETTINGS_HEIGHT);

  for (const state of ["trial", "grace"] as const) {
    await setSubscription(email, "pro_yearly", state);
    await page.reload();
    await expect(page.getByText("Manage subscription")).toBeVisible();
    await captureScreen(page, `settings-${state}`);
  }

  await signInAs("Pro", "/settings");
  await expect(page.getByText("Manage subscription")).toBeVisible();
  await captureScreen(page, "settings", SETTINGS_HEIGHT);

  await signInAs("Enterprise member", "/settings");
  await expect(page.getByText("Through your organisation")).toBeVisible();
  await captureScreen(page, "settings-enterprise");
});

test("settings pages", async ({ page, signInAs }) => {
  await signInAs("Pro", "/settings");
  const pages = [
    { name: "settings-password", rowName: "Change password", height: 844 },
    { name: "settings-delete", rowName: "Delete account", height: 844 },
    { name: "settings-about", rowName: "About", height: 1500 },
    { name: "time-zone", rowName: "Time zone", height: 844 },
  ];
  for (const { name, rowName, height } of pages) {
    await page.getByRole("button", { name: rowName }).click();
    await captureScreen(page, name, height);
    await page.getByRole("button", { name: "Back", exact: true }).click();
  }
});

test("two-factor", async ({ page, signUp }) => {
  await signUp("/settings");
  await page.getByRole("button", { name: "Two-factor sign-in" }).click();
  await captureScreen(page, "two-factor-offer");

  await page.getByRole("button", { name: "Set up two-factor" }).click();
  const secret = await page.getByTestId("totp-secret").innerText();
  await captureScreen(page, "two-factor-setup");

  await page.getByLabel("6-digit code").fill(generateTotpCode(secret));
  await expect(page.getByTestId("backup-code")).toHaveCount(10);
  await captureScreen(page, "two-factor-codes");

  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "I've saved them" }).click();
  await captureScreen(page, "two-factor-on");

  await page.getByRole("button", { name: "Get new backup codes" }).click();
  await captureScreen(page, "two-factor-regenerate");

  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Turn off two-factor" }).click();
  await captureScreen(page, "two-factor-off");
});

test("sources", async ({ page, signInAs }) => {
  await signInAs("Free", "/settings");
  await page.getByRole("button", { name: "Sources" }).click();
  await expect(page.getByText(/up to date$/)).toBeVisible();
  await captureScreen(page, "sources");

  await page.getByPlaceholder("Filter sources").fill("no such publisher");
  await captureScreen(page, "sources-empty");
});

for (const [name, path] of Object.entries({
  settings: "/me",
  sources: "/sources",
  digest: "/digest",
})) {
  test(`${name} while loading and after an error`, async ({ page, signInAs }) => {
    await page.route(`${API_URL}${path}`, () => {});
    await signInAs("Pro", `/${name}`);
    await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    await page.route(`${API_URL}${path}`, (route) => route.fulfill({ status: 500, json: {} }));
    await page.reload();
    await expect(page.getByText("This didn't load")).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}

test("public pages", async ({ page }) => {
  for (const path of ["privacy", "terms", "account/delete", "digest/unsubscribe"]) {
    await page.goto(`${API_URL}/${path}`);
    await captureScreen(page, `page-${path.replace("/", "-")}`);
  }
});
