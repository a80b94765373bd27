import { buildProduct } from "../../dev/in-memory-api/features/products";
import type { InMemoryApi } from "../../dev/in-memory-api/in-memory-api";
import { renderApp, type RenderAppOptions } from "./render-app";
import { advanceTime, pressCheckbox } from "./user-steps";

export const FORTIOS = buildProduct();
const NETSCALER = buildProduct({ id: "netscaler", name: "NetScaler", vendor: "Citrix" });
export const SONICOS = buildProduct({ id: "sonicos", name: "SonicOS", vendor: "SonicWall" });

export async function renderWithCatalogue(options: RenderAppOptions = {}) {
  const app = await renderApp({
    route: "/add-products",
    ...options,
    seed(api) {
      api.state.products = [FORTIOS, NETSCALER, SONICOS];
      api.state.productCategories = [
        {
          id: "network",
          name: "Network edge",
          suggestedProducts: [FORTIOS, NETSCALER],
          productCount: 3,
        },
      ];
      options.seed?.(api);
    },
  });
  await advanceTime();
  return app;
}

export async function chooseFortiOs(options?: RenderAppOptions) {
  const app = await renderWithCatalogue(options);
  await pressCheckbox("FortiOS");
  return app;
}

export function getFollows({ state }: InMemoryApi) {
  return state.followList.items.map(({ id, version }) => [id, version]);
}
