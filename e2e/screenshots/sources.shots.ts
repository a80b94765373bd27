import { buildSource } from "../../dev/in-memory-api/features/sources";
import { captureScreen } from "../support/capture-screen";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";

test("sources with each kind of delay", async ({ page, signInAs }) => {
  const fiveDaysAgo = new Date(Date.now() - 5 * 24 * 3600 * 1000).toISOString();
  const items = [
    buildSource({
      id: "cisa",
      name: "CISA Advisories",
      status: "delayed",
      delayKind: "failing",
      lastError: "The publisher refused the request.",
      lastSuccessAt: null,
    }),
    buildSource({
      id: "cert-eu",
      name: "CERT-EU",
      status: "delayed",
      delayKind: "unpolled",
      lastError: "Sevline has not checked this source for 5 days.",
      lastSuccessAt: fiveDaysAgo,
    }),
    buildSource({
      id: "proofpoint",
      name: "Proofpoint Threat Insight",
      status: "delayed",
      delayKind: "silent",
      lastError: "Nothing new for 200 days, far longer than usual. The feed may have moved.",
    }),
    buildSource({ id: "nvd", name: "NVD" }),
  ];
  await page.route(`${API_URL}/sources`, (route) =>
    route.fulfill({ json: { items, nextCursor: null } }),
  );
  await signInAs("Free", "/sources");
  await expect(page.getByText("1 of 4 up to date")).toBeVisible();
  await captureScreen(page, "sources-delayed");
});
