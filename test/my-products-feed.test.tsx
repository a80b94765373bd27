import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { buildItem, buildOfflineItem } from "../dev/in-memory-api/features/items";
import { runAndCloseApp, startOffline } from "./support/offline-steps";
import { FORTIOS, JENKINS, seedProducts, toProductFields } from "./support/product-samples";
import { renderApp } from "./support/render-app";
import { advanceTime, pressButton } from "./support/user-steps";

const ROUTE = "/feed?view=my_products";

test("the link requests the view", async () => {
  const { api } = await renderApp({ route: ROUTE });

  expect(api.getRequests("GET /items").at(-1)?.query.get("feedView")).toBe("my_products");
});

test("a link to an unknown view opens Latest", async () => {
  const { api } = await renderApp({ route: "/feed?view=everything" });

  expect(api.getRequests("GET /items").at(-1)?.query.get("feedView")).toBe("latest");
});

test("without follows it offers the picker", async () => {
  const { getPathname } = await renderApp({ route: ROUTE });
  await advanceTime();
  await pressButton("Add products");

  expect(getPathname()).toBe("/add-products");
});

test("with follows and no items it shows an empty state", async () => {
  await renderApp({ route: ROUTE, seed: (api) => seedProducts(api, [FORTIOS]) });

  expect(await screen.findByText("Nothing here yet")).toBeOnTheScreen();
});

test("its cards show the product without the followed badge", async () => {
  await renderApp({
    route: ROUTE,
    seed(api) {
      seedProducts(api, [FORTIOS]);
      api.state.items = [buildItem(toProductFields([FORTIOS]))];
    },
  });

  expect(await screen.findByRole("link", { name: "FortiOS" })).toBeOnTheScreen();
  expect(screen.queryByText("You run this")).toBeNull();
});

test("following a product reloads the view", async () => {
  const { api } = await renderApp({ route: ROUTE, seed: seedProducts });
  await act(async () => router.push("/products/fortios"));
  await advanceTime();
  api.state.items = [buildItem({ title: "Firewall flaw", ...toProductFields([FORTIOS]) })];

  await pressButton(/^Follow/);

  expect(screen.getByText("Firewall flaw", { includeHiddenElements: true })).toBeOnTheScreen();
});

test("offline it lists the stored items of followed products", async () => {
  await runAndCloseApp({
    seed(api) {
      seedProducts(api, [FORTIOS]);
      api.state.offlineItems = [
        buildOfflineItem({ id: "firewall", title: "Firewall flaw", ...toProductFields([FORTIOS]) }),
        buildOfflineItem({ id: "build", title: "Build flaw", ...toProductFields([JENKINS]) }),
      ];
    },
  });

  await startOffline(ROUTE);

  expect(await screen.findByText("Firewall flaw")).toBeOnTheScreen();
  expect(screen.queryByText("Build flaw")).toBeNull();
});
