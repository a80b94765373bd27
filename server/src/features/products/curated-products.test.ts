import { describe, expect, it } from "vitest";

import { CURATED_PRODUCTS, findCuratedProduct, PRODUCT_CATEGORIES } from "./curated-products.ts";
import { buildNameIndex } from "./name-index.ts";
import { PRODUCT_TERMS } from "./product-terms.ts";
import { resolveProduct } from "./resolve-product.ts";

const productIds = CURATED_PRODUCTS.map(({ id }) => id);

describe("the curated products", () => {
  it("number at least 300", () => {
    expect(productIds.length).toBeGreaterThanOrEqual(300);
  });

  it("have distinct ids", () => {
    expect(productIds.filter((id, index) => productIds.indexOf(id) !== index)).toEqual([]);
  });

  it("each resolve only to their own id, by every name", () => {
    const mismatches = CURATED_PRODUCTS.flatMap(({ id, vendor, name, aliases, recordNames }) =>
      [name, ...aliases, ...recordNames]
        .map((product) => product.replace(/\*$/, ""))
        .map((product) => ({
          id,
          product,
          ids: resolveProduct({ vendor, product }).map((p) => p.id),
        }))
        .filter(({ ids }) => ids.join() !== id),
    );
    expect(mismatches).toEqual([]);
  });

  it.each(PRODUCT_CATEGORIES)("include the suggestions of $id", ({ id, suggestedProductIds }) => {
    const categories = suggestedProductIds.map(
      (productId) => findCuratedProduct(productId)?.category,
    );
    expect(new Set(categories)).toEqual(new Set([id]));
  });

  it("include every id that the data refers to", () => {
    const ids = [
      ...PRODUCT_TERMS.platformIds,
      ...PRODUCT_TERMS.pluginHosts.map(({ id }) => id),
      ...CURATED_PRODUCTS.flatMap(({ hostId }) => hostId ?? []),
    ];
    expect(ids.filter((id) => !productIds.includes(id))).toEqual([]);
  });

  it("include every name that the terms restrict", () => {
    const names = CURATED_PRODUCTS.flatMap(({ name, aliases }) => [name, ...aliases]);
    const { caseSensitiveNames, namesThatNeedVendor, ignoredNames } = PRODUCT_TERMS;
    const restrictedNames = [...caseSensitiveNames, ...namesThatNeedVendor, ...ignoredNames];
    expect(restrictedNames.filter((name) => !names.includes(name))).toEqual([]);
  });
});

describe("buildNameIndex", () => {
  it("rejects a name that maps to two products", () => {
    const product = { ...findCuratedProduct("fortios"), id: "other", name: "Forti-Gate" };
    expect(() => buildNameIndex([...CURATED_PRODUCTS, product])).toThrow(
      'The name "fortigate" is ambiguous: fortios or other',
    );
  });
});
