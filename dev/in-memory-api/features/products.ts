import type {
  CveFollow,
  FollowedProduct,
  ItemSummary,
  ProductCategory,
  ProductCve,
  ProductDetail,
  ProductSuggestion,
  Schemas,
  VersionCheck,
} from "@/lib/api/types";

import { findById, getPage, type Handlers } from "../handler";

/** Every product route returns the stored product, so it has the fields of all their responses. */
type StoredProduct = ProductDetail & ProductSuggestion;

/** Returns counts for the 12 months of 2026: zeros, followed by `recentCounts`. */
export function buildMonthlyCounts(
  recentCounts: { cveCount: number; exploitedCount: number }[] = [],
): ProductDetail["monthlyCounts"] {
  return Array.from({ length: 12 }, (_, index) => ({
    month: `2026-${String(index + 1).padStart(2, "0")}`,
    ...(recentCounts[index - 12 + recentCounts.length] ?? { cveCount: 0, exploitedCount: 0 }),
  }));
}

export function buildProduct(overrides: Partial<StoredProduct> = {}): StoredProduct {
  return {
    id: "fortios",
    name: "FortiOS",
    vendor: "Fortinet",
    isCurated: true,
    categoryName: "Network edge",
    aliases: ["FortiGate"],
    cveCount: 7,
    matchedAlias: null,
    monthlyCounts: buildMonthlyCounts(),
    follow: null,
    ...overrides,
  };
}

export function buildFollowedProduct(overrides: Partial<FollowedProduct> = {}): FollowedProduct {
  return {
    ...buildProduct(),
    version: null,
    followedAt: "2026-01-05T09:00:00.000Z",
    isBeyondLimit: false,
    canRemove: true,
    ...overrides,
  };
}

export function buildProductCve(overrides: Partial<ProductCve> = {}): ProductCve {
  return {
    id: "CVE-2027-10001",
    title: "Command injection in the web portal",
    publishedAt: "2027-01-04T12:00:00.000Z",
    severity: "critical",
    cvssScore: 9.8,
    epss: 0.842,
    kev: false,
    exploitation: "none",
    versionStatus: null,
    fixedVersion: null,
    ...overrides,
  };
}

export function buildVersionCheck(overrides: Partial<VersionCheck> = {}): VersionCheck {
  return {
    affectedCount: 0,
    unknownCount: 0,
    notListedCount: 0,
    uncheckedCount: 0,
    fixedVersion: null,
    fixedCount: 0,
    ...overrides,
  };
}

export interface ProductsState {
  /** Returned for every query and category. */
  products: StoredProduct[];
  productCategories: ProductCategory[];
  productCves: ProductCve[];
  productItems: ItemSummary[];
  versionCheck: VersionCheck;
  resolvedList: Schemas["ResolvedProductList"];
  followList: Schemas["FollowList"];
  /** Returned for every CVE id. */
  cveFollows: CveFollow[];
}

export function createProductsState(): ProductsState {
  return {
    products: [],
    productCategories: [],
    productCves: [],
    productItems: [],
    versionCheck: buildVersionCheck(),
    resolvedList: { recognised: [], unrecognised: [] },
    followList: { items: [], nextCursor: null, limit: 10, isShared: false, copyableCount: 0 },
    cveFollows: [],
  };
}

function removeFollow({ followList }: ProductsState, productId: string): void {
  followList.items = followList.items.filter(({ id }) => id !== productId);
}

export const productHandlers: Handlers<ProductsState> = {
  "GET /products": ({ state }) => ({ items: state.products, nextCursor: null }),
  "GET /products/categories": ({ state }) => ({ items: state.productCategories, nextCursor: null }),
  "POST /products/resolve": ({ state }) => state.resolvedList,
  "GET /products/{id}": ({ state, params }) => findById(state.products, params.id),
  "GET /products/{id}/cves": ({ state, query }) => getPage(state.productCves, query),
  "GET /products/{id}/items": ({ state, query }) => getPage(state.productItems, query),
  "GET /products/{id}/version-check": ({ state }) => state.versionCheck,
  "GET /cves/{id}/followed-products": ({ state }) => ({
    items: state.cveFollows,
    nextCursor: null,
  }),
  "GET /me/products": ({ state }) => state.followList,
  "POST /me/products": ({ state, body }) => {
    for (const { id, version = null } of body.products) {
      const follow = buildFollowedProduct({ ...findById(state.products, id), version });
      removeFollow(state, id);
      state.followList.items.push(follow);
    }
    return state.followList;
  },
  "POST /me/products/copy": ({ state }) => Object.assign(state.followList, { copyableCount: 0 }),
  "PUT /me/products/{id}": ({ state, params, body: { expected: _expected, ...changes } }) =>
    Object.assign(findById(state.followList.items, params.id), changes),
  "DELETE /me/products/{id}": ({ state, params }) => removeFollow(state, params.id),
};
