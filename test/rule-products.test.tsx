import { screen } from "@testing-library/react-native";

import { buildProduct } from "../dev/in-memory-api/features/products";
import { buildRule } from "../dev/in-memory-api/features/rules";
import {
  FORTIOS,
  JENKINS,
  seedProductNames,
  seedProducts,
  toProductFields,
} from "./support/product-samples";
import { renderApp } from "./support/render-app";
import { renderAlertsTab, renderEditor } from "./support/render-rules";
import { getDialog } from "./support/screen-queries";
import {
  advanceTime,
  enterText,
  pressButton,
  pressCheckbox,
  setSwitch,
} from "./support/user-steps";

const FORTIOS_RULE = buildRule({ name: "Edge", keywords: [], ...toProductFields([FORTIOS]) });
const BOTH_MATCH_TITLE = "Products and keywords must both match";

async function saveNamedRule() {
  await enterText("Rule name", "Edge");
  await pressButton("Save");
}

describe("the product condition", () => {
  it("a Free rule can cover every followed product", async () => {
    const { api } = await renderEditor({ seed: (api) => seedProducts(api, [FORTIOS]) });
    await setSwitch("All you follow", true);
    await saveNamedRule();

    expect(api.state.rules).toMatchObject([{ includesFollowedProducts: true }]);
  });

  it("a Free rule can have a product that is not followed", async () => {
    const { api } = await renderEditor({ seed: (api) => seedProducts(api, [FORTIOS]) });
    await pressButton("Choose products");
    await enterText("Product or vendor", "jen");
    await pressCheckbox(/^Jenkins/);
    await pressButton("Done");
    await saveNamedRule();

    expect(api.state.rules).toMatchObject([{ productIds: ["jenkins"] }]);
  });

  it("removing a product saves only the product list", async () => {
    const { api } = await renderEditor({ rule: { ...FORTIOS_RULE } });
    await pressButton("Remove FortiOS");
    await pressButton("Save");

    expect(api.getRequests("PATCH /rules/{id}")[0]?.body).toEqual({
      productIds: [],
      expected: { productIds: ["fortios"] },
    });
  });

  it("the preview includes it", async () => {
    const { api } = await renderEditor({ rule: FORTIOS_RULE });
    await setSwitch("All you follow", true);
    await advanceTime();

    expect(api.getRequests("POST /rules/preview").at(-1)?.body).toMatchObject({
      productIds: ["fortios"],
      includesFollowedProducts: true,
    });
  });

  it("offers the picker when the rule depends on an empty follow list", async () => {
    const { getPathname } = await renderEditor();
    await setSwitch("All you follow", true);
    await pressButton("Add products");

    expect(getPathname()).toBe("/add-products");
  });

  it("a team's rule uses the organisation's list", async () => {
    await renderEditor({ tier: "enterprise", rule: buildRule({ orgTeamId: "team-1" }) });

    expect(screen.getByRole("switch", { name: "All your organisation follows" })).toBeOnTheScreen();
  });

  it("shows the server's rejection of a product", async () => {
    const { api } = await renderEditor({ rule: FORTIOS_RULE });
    const detail = "A rule can have up to 200 products.";
    api.failNext("PATCH /rules/{id}", { status: 400, detail, fieldErrors: { productIds: detail } });
    await saveNamedRule();

    expect(screen.getAllByRole("alert")[0]).toHaveTextContent(detail);
  });

  it("an edit conflict lists the other writer's products", async () => {
    const { api } = await renderEditor({ rule: FORTIOS_RULE });
    api.state.rules = [{ ...FORTIOS_RULE, ...toProductFields([JENKINS]) }];
    const currentValues = { productIds: ["jenkins"] };
    api.failNext("PATCH /rules/{id}", { status: 409, code: "edit_conflict", currentValues });
    await pressButton("Remove FortiOS");
    await pressButton("Save");

    expect(getDialog().getByText(/Chosen products: Jenkins/)).toBeOnTheScreen();
  });
});

describe("keywords beside products", () => {
  it("choosing an offered product replaces the typed text", async () => {
    const { api } = await renderEditor({
      seed: (api) => void (api.state.keywordProducts = [buildProduct(FORTIOS)]),
    });
    await enterText("Add a keyword", "fortig");
    await pressButton("Use the product FortiOS");
    await saveNamedRule();

    expect(api.state.rules).toMatchObject([{ productIds: ["fortios"], keywords: [] }]);
  });

  it("a keyword stays a keyword when the offer is ignored", async () => {
    const { api } = await renderEditor({
      seed: (api) => seedProductNames(api, { fortigate: FORTIOS }),
    });
    await enterText("Add a keyword", "fortigate,");
    await saveNamedRule();

    expect(api.state.rules).toMatchObject([{ productIds: [], keywords: ["fortigate"] }]);
  });

  it("the keywords of a pasted list that are product names are replaced together", async () => {
    const { api } = await renderEditor({
      seed: (api) => seedProductNames(api, { "fortigate, fortios": FORTIOS, jenkins: JENKINS }),
    });
    await enterText("Add a keyword", "fortigate, jenkins, fortios, bypass");
    await pressButton("Use them");
    await saveNamedRule();

    expect(api.state.rules).toMatchObject([
      { productIds: ["fortios", "jenkins"], keywords: ["bypass"] },
    ]);
  });

  it("shows that both must match once the rule has both", async () => {
    await renderEditor({ rule: FORTIOS_RULE });
    expect(screen.queryByText(BOTH_MATCH_TITLE)).toBeNull();

    await enterText("Add a keyword", "bypass,");

    expect(screen.getByText(BOTH_MATCH_TITLE)).toBeOnTheScreen();
  });
});

describe("a prefilled editor", () => {
  it("the products template is available on Free", async () => {
    const { api } = await renderAlertsTab([]);
    await pressButton(/^Critical flaws in my products/);
    await pressButton("Save");

    expect(api.state.rules).toMatchObject([
      { includesFollowedProducts: true, severities: ["critical"] },
    ]);
  });

  it.each([
    ["/rule?product=jenkins", { name: "Jenkins", productIds: ["jenkins"], keywords: [] }],
    ["/rule?keyword=Acme%20Portal", { name: "Acme Portal", keywords: ["Acme Portal"] }],
    [`/rule?keyword=${"x".repeat(70)}`, { name: "x".repeat(60), keywords: ["x".repeat(70)] }],
  ])("%s saves without typing", async (route, expectedRule) => {
    const { api } = await renderApp({ route, seed: seedProducts });
    await advanceTime();
    await pressButton("Save");

    expect(api.state.rules).toMatchObject([expectedRule]);
  });
});
