import { screen } from "@testing-library/react-native";

import { buildItem } from "../dev/in-memory-api/features/items";
import {
  FORTIOS,
  JENKINS,
  OPENSSL,
  seedProducts,
  toProductFields,
} from "./support/product-samples";
import { renderApp } from "./support/render-app";
import { advanceTime, pullToRefresh } from "./support/user-steps";

const mockRecordRender = jest.fn();

// A card calls this hook once in each of its renders.
jest.mock("@/hooks/products/use-followed-products", () => {
  const { useFollowedProducts } = jest.requireActual("@/hooks/products/use-followed-products");
  return {
    useFollowedProducts(productIds: string[]) {
      mockRecordRender(productIds);
      return useFollowedProducts(productIds);
    },
  };
});

test("a new follow renders only the card of its product", async () => {
  const { api } = await renderApp({
    seed(api) {
      seedProducts(api, [FORTIOS]);
      api.state.items = [FORTIOS, JENKINS, OPENSSL].map((product) =>
        buildItem({ id: product.id, ...toProductFields([product]) }),
      );
    },
  });
  await advanceTime();
  mockRecordRender.mockClear();
  seedProducts(api, [FORTIOS, JENKINS]);

  await pullToRefresh();

  expect(screen.getAllByText("You run this")).toHaveLength(2);
  // The card renders once for the follow, and once more when its task state has loaded.
  expect(mockRecordRender.mock.calls).toEqual([[["jenkins"]], [["jenkins"]]]);
});
