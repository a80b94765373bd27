import { captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";

test("compliance on Free", async ({ page, signInAs }) => {
  await signInAs("Free", "/compliance");
  await expect(page.getByText("NERC CIP")).toBeAttached();
  await captureScreen(page, "compliance-free");

  await page.goto("/frameworks/pci-dss");
  await expect(page.getByText("Its items come with Pro")).toBeVisible();
  await captureScreen(page, "framework-locked");
});

test("compliance on Pro", async ({ page, signInAs }) => {
  await signInAs("Pro", "/compliance");
  await expect(page.getByText("PCI DSS 4.0.1")).toBeVisible();
  await captureScreen(page, "compliance-pro", 1900);

  await page.getByRole("button", { name: /^PCI DSS 4\.0\.1/ }).click();
  await page.getByRole("button", { name: /mapped controls/ }).click();
  await captureScreen(page, "framework-controls", 1500);
  await page.getByRole("button", { name: "Show less" }).click();
  await captureScreen(page, "framework");
  await page.getByRole("button", { name: "How items are matched" }).click();
  await captureScreen(page, "framework-match-types");

  await page.goto("/frameworks/unknown");
  await expect(page.getByText("Framework not found")).toBeVisible();
  await captureScreen(page, "framework-not-found");
});

test("compliance dashboard and drill-down", async ({ page, signInAs }) => {
  await signInAs("Enterprise admin", "/compliance");
  await expect(page.getByText("PCI DSS 4.0.1")).toBeVisible();
  await captureScreen(page, "compliance-dashboard");
  await page.getByRole("button", { name: "Export evidence" }).click();
  await captureScreen(page, "compliance-evidence");
  await page.reload();

  await page.getByRole("button", { name: /^PCI DSS 4\.0\.1/ }).click();
  await expect(
    page.getByRole("button", { name: "Acknowledge", exact: true }).first(),
  ).toBeVisible();
  await captureScreen(page, "review-open");
  await page.getByRole("button", { name: "Select items" }).click();
  await page
    .getByRole("checkbox", { name: /^Select / })
    .first()
    .click();
  await captureScreen(page, "review-selection");
  await page.getByRole("button", { name: "Acknowledge 1" }).click();
  await captureScreen(page, "review-sheet");
});

test("acknowledged items", async ({ page, signInAs }) => {
  await signInAs("Enterprise member", "/review?status=acknowledged");
  await expect(page.getByRole("button", { name: "Reopen" }).first()).toBeVisible();
  await captureScreen(page, "review-acknowledged");

  await page.getByText(/^By /).first().click();
  await page
    .getByRole("heading", { name: "Acknowledgement" })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, "item-acknowledgement");
  await page.getByRole("button", { name: "Edit", exact: true }).click();
  await expect(page.getByRole("heading", { name: "History" })).toBeAttached();
  await captureScreen(page, "review-sheet-history", 1200);
});

test("compliance while empty, failing and loading", async ({ page, signInAs }) => {
  await page.route(`${API_URL}/compliance/items?*`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await signInAs("Enterprise admin", "/review?framework=sox");
  await expect(page.getByText("Nothing open")).toBeVisible();
  await captureScreen(page, "review-empty");

  await page.route(`${API_URL}/compliance/dashboard?*`, (route) => route.fulfill({ status: 500 }));
  await page.goto("/compliance");
  await expect(page.getByRole("button", { name: "Try again" })).toBeVisible();
  await captureScreen(page, "compliance-error");

  await page.route(`${API_URL}/compliance/dashboard?*`, () => {});
  await page.reload();
  await expect(page.getByRole("radio", { name: "30 days" })).toBeVisible();
  await captureScreen(page, "compliance-loading");
});
