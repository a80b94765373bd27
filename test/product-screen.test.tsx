import { fireEvent, screen } from "@testing-library/react-native";

import type { FollowedProduct, VersionCheck } from "@/lib/api/types";

import { buildItem } from "../dev/in-memory-api/features/items";
import {
  buildFollowedProduct,
  buildMonthlyCounts,
  buildProduct,
  buildProductCve,
  buildVersionCheck,
} from "../dev/in-memory-api/features/products";
import { runAndCloseApp, startOffline } from "./support/offline-steps";
import { renderApp } from "./support/render-app";
import { getDialog } from "./support/screen-queries";
import {
  advanceTime,
  enterText,
  pressButton,
  pressCheckbox,
  pressDialogButton,
  pressRadio,
} from "./support/user-steps";

async function renderProduct(follow?: Partial<FollowedProduct>, check?: Partial<VersionCheck>) {
  const app = await renderApp({
    route: "/products/fortios",
    seed({ state }) {
      const monthlyCounts = buildMonthlyCounts([{ cveCount: 3, exploitedCount: 1 }]);
      state.products = [buildProduct({ monthlyCounts })];
      state.productCves = [
        buildProductCve({
          title: "FortiOS: path traversal",
          versionStatus: "affected",
          fixedVersion: "7.4.3",
        }),
      ];
      state.productItems = [buildItem({ title: "Fortinet patches its VPN" })];
      state.followList.items = follow ? [buildFollowedProduct(follow)] : [];
      state.versionCheck = buildVersionCheck(check);
    },
  });
  await advanceTime();
  return app;
}

test("the screen shows the category and the aliases", async () => {
  await renderProduct();

  expect(screen.getByText("Network edge\nAlso called FortiGate")).toBeOnTheScreen();
});

test("the chart has a text equivalent", async () => {
  await renderProduct();

  expect(
    screen.getByRole("img", { name: "December 2026: 3 CVEs, 1 exploited." }),
  ).toBeOnTheScreen();
});

test("a CVE shows its fix and opens", async () => {
  const { getPathname } = await renderProduct({ version: "7.4.2" });
  await pressRadio("All CVEs");

  await pressButton(/Affected · fixed in 7\.4\.3/);

  expect(getPathname()).toBe("/cves/CVE-2027-10001");
});

test("a CVE's title does not repeat the product's name", async () => {
  await renderProduct();

  expect(screen.getByText("Path traversal")).toBeOnTheScreen();
});

test("News lists the product's items", async () => {
  await renderProduct();

  fireEvent.press(screen.getByRole("radio", { name: "News" }));

  expect(await screen.findByText("Fortinet patches its VPN")).toBeOnTheScreen();
});

test("the bell starts a rule for the product", async () => {
  const { getSearchParams } = await renderProduct();

  await pressButton("New rule for this product");

  expect(getSearchParams()).toEqual({ product: "fortios" });
});

test("an unknown id shows a not-found state", async () => {
  await renderApp({ route: "/products/no.such" });

  expect(await screen.findByText("No such product")).toBeOnTheScreen();
});

test("offline, a followed product shows its version", async () => {
  await runAndCloseApp({
    seed: ({ state }) =>
      void (state.followList.items = [buildFollowedProduct({ version: "7.4.2" })]),
  });

  await startOffline("/products/fortios");

  expect(await screen.findByText("7.4.2")).toBeOnTheScreen();
});

describe("following", () => {
  test("prompts for the version", async () => {
    await renderProduct();

    await pressButton("Follow");

    expect(screen.getByRole("button", { name: "Add your version" })).toBeOnTheScreen();
  });

  test("opens the paywall at the Free limit", async () => {
    const { api, getSearchParams } = await renderProduct();
    api.failNext("POST /me/products", {
      status: 403,
      code: "tier_limit",
      detail: "Upgrade to follow more.",
      featureId: "more_products",
    });

    await pressButton("Follow");

    expect(getSearchParams()).toEqual({ featureId: "more_products" });
  });

  test("is ended from the menu", async () => {
    await renderProduct({});
    await pressButton("More actions");
    await pressDialogButton("Unfollow");

    await pressDialogButton("Unfollow");

    expect(screen.getByRole("button", { name: "Follow" })).toBeOnTheScreen();
  });
});

describe("the version", () => {
  test.each([
    [{ affectedCount: 3, fixedCount: 3, fixedVersion: "7.4.9" }, "Fixes all 3 flaws"],
    [{ affectedCount: 3, fixedCount: 2, fixedVersion: "7.4.9" }, "Fixes 2 of 3 flaws"],
    [{ affectedCount: 3 }, "Affected by 3 CVEs"],
    [{ unknownCount: 1, notListedCount: 4 }, "May be affected"],
    [{ notListedCount: 500, uncheckedCount: 9 }, "Not in recent CVEs"],
    [{ notListedCount: 4 }, "Not listed as affected"],
  ])("with the check %j is shown as %s", async (check, expectedText) => {
    await renderProduct({ version: "7.4.2" }, check);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("filters the CVEs to those that may affect it", async () => {
    const { api } = await renderProduct({ version: "7.4.2" });
    await pressRadio("All CVEs");

    await pressCheckbox("May affect 7.4.2");

    const requests = api.getRequests("GET /products/{id}/cves");
    expect(requests.map(({ query }) => query.getAll("versionStatus"))).toEqual([
      [],
      ["affected", "unknown"],
    ]);
  });

  async function editVersion(text: string) {
    const app = await renderProduct({ version: "7.4.2" });
    await pressButton("I've updated");
    await enterText("Version", text);
    return app;
  }

  test.each([
    [" 7.4.9 ", "7.4.9"],
    ["", null],
  ])(
    "typed as %j is saved as %j with the displayed version as the expected value",
    async (text, version) => {
      const { api } = await editVersion(text);

      await pressButton("Save");

      expect(api.getRequests("PUT /me/products/{id}").map(({ body }) => body)).toEqual([
        { version, expected: { version: "7.4.2" } },
      ]);
    },
  );

  test("that another member saved first is shown before it is replaced", async () => {
    const { api } = await editVersion("7.4.9");
    api.failNext("PUT /me/products/{id}", {
      status: 409,
      code: "edit_conflict",
      detail: "This was changed somewhere else first.",
      currentValues: { version: "7.4.7" },
    });

    await pressButton("Save");

    expect(getDialog().getByText(/Version 7\.4\.7/)).toBeOnTheScreen();
  });
});
