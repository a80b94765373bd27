import { captureLoadedScreen, captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";

const GATEWAY_CVE_PATH = "/cves/CVE-2026-900101";
const FULL_SCREEN_HEIGHT = 3600;

for (const [name, version] of Object.entries({
  affected: "10.2.6",
  "not-listed": "10.2.9",
  unknown: "10",
  "no-version": undefined,
})) {
  test(`a followed product: ${name}`, async ({ page, signUp }) => {
    const { api } = await signUp();
    await api.POST("/me/products", { body: { products: [{ id: "norvane.vpngateway", version }] } });
    await page.goto(GATEWAY_CVE_PATH);
    await captureLoadedScreen(
      page,
      `cve-${name}`,
      name === "affected" ? FULL_SCREEN_HEIGHT : undefined,
    );
  });
}

for (const [name, cveId] of Object.entries({
  "cve-no-fix": "CVE-2026-900103",
  "cve-many-products": "CVE-2026-900110",
})) {
  test(name, async ({ page, signUp }) => {
    await signUp(`/cves/${cveId}`);
    await captureLoadedScreen(page, name, 2400);
  });
}

test("a CVE that only an article names", async ({ page, signInAs }) => {
  await page.route(`${API_URL}/cves/CVE-2026-900108`, async (route) => {
    const cve = await (await route.fetch()).json();
    const emptyLists = {
      fixes: [],
      products: [],
      references: [],
      weaknesses: [],
      exploitationEvidence: [],
    };
    await route.fulfill({
      json: {
        ...cve,
        ...emptyLists,
        title: null,
        description: "",
        publishedAt: null,
        exploitation: "none",
      },
    });
  });
  await page.route(`${API_URL}/cves/*/timeline`, (route) =>
    route.fulfill({ headers: { "access-control-allow-origin": "*" }, json: { events: [] } }),
  );
  await signInAs("Free", "/cves/CVE-2026-900108");
  await captureLoadedScreen(page, "cve-awaiting-record");
});

test("a CVE that is loading", async ({ page, signInAs }) => {
  await page.route(`${API_URL}/cves/**`, () => {});
  await signInAs("Free", "/cves/CVE-2026-910001");
  await expect(page.getByRole("progressbar", { name: "Loading" }).first()).toBeVisible();
  await captureScreen(page, "cve-loading");
});
