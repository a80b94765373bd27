import { screen } from "@testing-library/react-native";

import type { ItemDetail, ProductRef } from "@/lib/api/types";

import { buildAlert } from "../dev/in-memory-api/features/alerts";
import { buildItem } from "../dev/in-memory-api/features/items";
import { buildFollowedProduct } from "../dev/in-memory-api/features/products";
import {
  FORTIOS,
  JENKINS,
  OPENSSL,
  seedProducts,
  toProductFields,
} from "./support/product-samples";
import { renderApp } from "./support/render-app";
import { advanceTime, pressButton } from "./support/user-steps";

const BADGE_LABEL = "You run this";

const PLUGINS = Array.from({ length: 300 }, (_, index) => ({
  id: `example.plugin-${index}`,
  name: `Plugin ${index}`,
}));

/** As the server sends an item with 301 products. */
const MANY_PRODUCT_FIELDS = {
  ...toProductFields([...PLUGINS, OPENSSL]),
  products: PLUGINS.slice(0, 20),
};

async function renderItem(route: string, fields: Partial<ItemDetail>, follows: ProductRef[]) {
  const app = await renderApp({
    route,
    seed(api) {
      seedProducts(api, follows);
      api.state.items = [buildItem(fields)];
    },
  });
  await advanceTime();
  return app;
}

describe("a card", () => {
  it("has a badge for a followed product", async () => {
    await renderItem("/feed", toProductFields([FORTIOS]), [FORTIOS]);

    expect(screen.getByText(BADGE_LABEL)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /you run FortiOS/ })).toBeOnTheScreen();
  });

  it("has the badge for a product beyond the 20 that it lists", async () => {
    await renderItem("/feed", MANY_PRODUCT_FIELDS, [OPENSSL]);

    expect(screen.getByText(BADGE_LABEL)).toBeOnTheScreen();
  });

  it("links to a followed product by the item's name for it", async () => {
    const product = { id: "halvern.mailserver", name: "Halvern Mail Server" };

    await renderItem("/feed", toProductFields([product]), [{ ...product, name: "Mail Server" }]);

    expect(screen.getByRole("link", { name: "Halvern Mail Server" })).toBeOnTheScreen();
  });

  it("links once to products of the same name", async () => {
    const products = [
      { id: "acme.widget", name: "Widget" },
      { id: "widget.widget", name: "widget" },
    ];

    await renderItem("/feed", toProductFields(products), []);

    expect(screen.getAllByRole("link", { name: /widget/i })).toHaveLength(1);
  });

  it("has no badge for another product", async () => {
    await renderItem("/feed", toProductFields([JENKINS]), [FORTIOS]);

    expect(screen.queryByText(BADGE_LABEL)).toBeNull();
  });

  it("has no badge for a follow beyond the plan's limit", async () => {
    await renderApp({
      seed(api) {
        api.state.followList.items = [buildFollowedProduct({ ...FORTIOS, isBeyondLimit: true })];
        api.state.items = [buildItem(toProductFields([FORTIOS]))];
      },
    });
    await advanceTime();

    expect(screen.getByRole("link", { name: "FortiOS" })).toBeOnTheScreen();
    expect(screen.queryByText(BADGE_LABEL)).toBeNull();
  });

  it("links two products, a followed one first", async () => {
    await renderItem("/feed", toProductFields([FORTIOS, JENKINS, OPENSSL]), [OPENSSL]);

    const links = screen.getAllByRole("link");
    expect(links).toHaveLength(2);
    expect(links[0]).toHaveAccessibleName("OpenSSL");
  });

  it("opens a product from its link", async () => {
    const { user, getPathname } = await renderItem("/feed", toProductFields([FORTIOS]), []);

    await user.press(screen.getByRole("link", { name: "FortiOS" }));

    expect(getPathname()).toBe("/products/fortios");
  });
});

describe("item detail", () => {
  it("opens a product from its chip", async () => {
    const { getPathname } = await renderItem("/items/item-1", toProductFields([JENKINS]), []);
    await pressButton("Jenkins");

    expect(getPathname()).toBe("/products/jenkins");
  });

  it("shows a followed product that is near the end of a long list", async () => {
    await renderItem("/items/item-1", MANY_PRODUCT_FIELDS, [OPENSSL]);

    expect(screen.getByRole("button", { name: "OpenSSL" })).toBeOnTheScreen();
    expect(screen.getByText(BADGE_LABEL)).toBeOnTheScreen();
  });

  it("collapses a long list", async () => {
    await renderItem("/items/item-1", MANY_PRODUCT_FIELDS, []);
    expect(screen.getByText("4 of 301")).toBeOnTheScreen();

    await pressButton("16 more");

    expect(screen.getAllByRole("button", { name: /^Plugin/ })).toHaveLength(20);
  });
});

it("the inbox shows a product reason with the product icon", async () => {
  await renderApp({
    route: "/inbox",
    seed(api) {
      api.state.alerts = [buildAlert({ matchReason: "You follow FortiOS", isProductMatch: true })];
    },
  });

  expect(await screen.findByText("You follow FortiOS")).toBeOnTheScreen();
  expect(screen.UNSAFE_getByProps({ name: "product", color: "accent", size: 18 })).toBeDefined();
});
