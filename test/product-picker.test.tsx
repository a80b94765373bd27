import { screen } from "@testing-library/react-native";

import { buildFollowedProduct } from "../dev/in-memory-api/features/products";
import { buildRule, buildRulePreview } from "../dev/in-memory-api/features/rules";
import { createMemoryNotifications } from "../dev/stand-ins/memory-notifications";
import {
  chooseFortiOs,
  FORTIOS,
  getFollows,
  renderWithCatalogue,
  SONICOS,
} from "./support/render-picker";
import { buildRules } from "./support/render-rules";
import { getChip } from "./support/screen-queries";
import { enterText, pressButton, pressCheckbox, setSwitch } from "./support/user-steps";

describe("choosing", () => {
  test("follows the chips that are pressed", async () => {
    const { api } = await chooseFortiOs();
    await pressCheckbox("NetScaler");

    await pressButton("Follow 2 products");

    expect(getFollows(api)).toEqual([
      ["fortios", null],
      ["netscaler", null],
    ]);
  });

  test("adds a chip for a product from the rest of its category", async () => {
    await renderWithCatalogue();
    await pressButton("More in Network edge");
    await pressCheckbox(/^SonicOS/);

    await pressButton("Done");

    expect(getChip("SonicOS")).toBeChecked();
  });

  test("lists a search result and clears the field for the next name", async () => {
    await renderWithCatalogue();
    await enterText("Product or vendor", "sonic");

    await pressCheckbox(/^SonicOS/);

    expect(screen.getByRole("button", { name: "Remove SonicOS" })).toBeOnTheScreen();
    expect(screen.getByLabelText("Product or vendor")).toHaveDisplayValue("");
  });

  test("offers a keyword rule for an unknown name", async () => {
    const { getSearchParams } = await renderWithCatalogue({
      seed: (api) => void (api.state.products = []),
    });
    await enterText("Product or vendor", " Acme Portal ");

    await pressButton("Make a keyword rule");

    expect(getSearchParams()).toEqual({ keyword: "Acme Portal" });
  });

  test("cannot toggle a followed product", async () => {
    await renderWithCatalogue({
      seed: (api) => void (api.state.followList.items = [buildFollowedProduct()]),
    });

    expect(getChip("FortiOS")).toBeDisabled();
  });

  test("requests confirmation before it discards the choices", async () => {
    await chooseFortiOs();

    await pressButton("Close");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  test("keeps the choices when saving fails", async () => {
    const { api } = await chooseFortiOs();
    api.failNext("POST /me/products");

    await pressButton("Follow 1 product");

    expect(screen.getByText("Something went wrong on our side.")).toBeOnTheScreen();
    expect(getChip("FortiOS")).toBeChecked();
  });
});

describe("a pasted list", () => {
  async function pasteList() {
    const app = await renderWithCatalogue();
    app.api.state.resolvedList = {
      recognised: [{ text: "fortigate 7.4.2", product: FORTIOS, version: "7.4.2" }],
      unrecognised: [{ text: "sonicwal v7.1", version: "7.1", suggestions: [SONICOS] }],
    };
    await pressButton("Paste a list");
    await enterText("Your products", "fortigate 7.4.2\nsonicwal v7.1");
    await pressButton("Find these products");
    return app;
  }

  test("is followed with its versions", async () => {
    const { api } = await pasteList();

    await pressButton("Follow 1 product");

    expect(getFollows(api)).toEqual([["fortios", "7.4.2"]]);
  });

  test("shows the source text of each product", async () => {
    await pasteList();

    expect(screen.getByText("Version 7.4.2 · from “fortigate 7.4.2”")).toBeOnTheScreen();
  });

  test("applies an unrecognised entry's version to the suggestion that is chosen", async () => {
    const { api } = await pasteList();
    await pressButton("SonicOS");

    await pressButton("Follow 2 products");

    expect(getFollows(api)).toContainEqual(["sonicos", "7.1"]);
  });

  test("offers a keyword rule for an unrecognised entry's name", async () => {
    const { getSearchParams } = await pasteList();

    await pressButton("Keyword rule");

    expect(getSearchParams()).toEqual({ keyword: "sonicwal" });
  });

  test("can be typed into the search field", async () => {
    await renderWithCatalogue();
    await enterText("Product or vendor", "fortigate, chrome");

    await pressButton("Read this as a list");

    expect(screen.getByLabelText("Your products")).toHaveDisplayValue("fortigate, chrome");
  });
});

describe("beyond the limit", () => {
  async function exceedLimit() {
    const app = await chooseFortiOs({ seed: (api) => void (api.state.followList.limit = 1) });
    await pressCheckbox("NetScaler");
    return app;
  }

  test("shows the product that exceeds the limit", async () => {
    await exceedLimit();

    expect(screen.getByText("NetScaler won't fit.")).toBeOnTheScreen();
  });

  test("follows the products within the limit", async () => {
    const { api } = await exceedLimit();

    await pressButton("Follow 1 of 2 products");

    expect(getFollows(api)).toEqual([["fortios", null]]);
  });

  test("opens a paywall that shows the limit", async () => {
    await exceedLimit();

    await pressButton("See Pro");

    expect(screen.getByText(/^Free follows 10 products/)).toBeOnTheScreen();
  });
});

describe("the offered rule", () => {
  test.each([
    ["free", ["critical"]],
    ["pro", ["critical", "high"]],
  ] as const)("on %s covers the followed products at %j", async (tier, severities) => {
    const { api } = await chooseFortiOs({ tier });

    await pressButton("Follow 1 product");

    expect(api.state.rules).toMatchObject([
      { includesFollowedProducts: true, productIds: [], severities },
    ]);
  });

  test("shows the rate that the chosen products had", async () => {
    const { api } = await chooseFortiOs({
      seed: (api) => void (api.state.rulePreview = buildRulePreview([9])),
    });

    expect(await screen.findByText("About 2 a week for your products")).toBeOnTheScreen();
    expect(api.getRequests("POST /rules/preview").at(-1)?.body).toMatchObject({
      productIds: ["fortios"],
    });
  });

  test("requests the notification permission", async () => {
    const notifications = createMemoryNotifications("undetermined");
    const requestPermission = jest.spyOn(notifications, "requestPermission");
    await chooseFortiOs({ services: { notifications } });

    await pressButton("Follow 1 product");

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test("can be declined", async () => {
    const { api } = await chooseFortiOs();
    await setSwitch("Alert me on Critical", false);

    await pressButton("Follow 1 product");

    expect(api.state.rules).toEqual([]);
  });

  test.each([
    ["a rule covers the followed products", [buildRule({ includesFollowedProducts: true })]],
    ["the plan's rules are in use", buildRules(2)],
  ])("is not created when %s", async (_condition, rules) => {
    const { api } = await chooseFortiOs({ seed: (api) => void (api.state.rules = rules) });

    await pressButton("Follow 1 product");

    expect(getFollows(api)).toHaveLength(1);
    expect(api.getRequests("POST /rules")).toEqual([]);
  });

  test("is created by a second press after it failed", async () => {
    const { api } = await chooseFortiOs();
    api.failNext("POST /rules");
    await pressButton("Follow 1 product");
    expect(screen.getByText(/^Your products are saved, but not the rule/)).toBeOnTheScreen();

    await pressButton("Follow 1 product");

    expect(api.state.rules).toHaveLength(1);
  });
});
