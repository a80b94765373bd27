import { and, desc, gt, like, sql } from "drizzle-orm";
import { sortBy, uniq } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import { CURATED_PRODUCTS, PRODUCT_CATEGORIES } from "../products/curated-products.ts";
import { toNameKey } from "../products/name-key.ts";
import { loadProducts, productColumns, toProduct } from "./load-products.ts";
import {
  type CuratedMatch,
  MATCH_RANKS,
  matchCuratedProducts,
  matchMisspelledProducts,
} from "./match-curated.ts";
import { splitVersion } from "./parse-product-list.ts";
import { formatExactQuery, formatPrefixQuery, splitNameWords } from "./product-vector.ts";
import type { ProductCategory, ProductSuggestion } from "./schemas.ts";
import { products } from "./tables.ts";

/** A shorter prefix matches too many uncurated products to be useful. */
const MIN_UNCURATED_KEY_LENGTH = 2;

const SUGGESTED_IDS = PRODUCT_CATEGORIES.flatMap(({ suggestedProductIds }) => suggestedProductIds);

/** Only an uncurated id has a dot. */
export const isListedUncurated = and(like(products.id, "%.%"), gt(products.cveCount, 0));

async function rankMatches(
  executor: Executor,
  matches: CuratedMatch[],
): Promise<ProductSuggestion[]> {
  const productsById = await loadProducts(
    executor,
    matches.map(({ product }) => product.id),
  );
  const suggestions = matches.flatMap(({ product: { id }, matchedAlias, rank }) => {
    const product = productsById.get(id);
    return product ? [{ matchedAlias, rank, ...product }] : [];
  });
  return sortBy(suggestions, [
    ({ rank }) => rank !== MATCH_RANKS.wholeName,
    ({ id }) => !SUGGESTED_IDS.includes(id),
    "rank",
    ({ cveCount }) => -cveCount,
  ]);
}

async function suggestUncurated(
  executor: Executor,
  text: string,
  limit: number,
): Promise<ProductSuggestion[]> {
  const isSearchable =
    toNameKey(text).length >= MIN_UNCURATED_KEY_LENGTH && splitNameWords(text).length > 0;
  if (limit <= 0 || !isSearchable) return [];
  const rows = await executor
    .select(productColumns)
    .from(products)
    .where(
      and(sql`${products.searchVector} @@ ${formatPrefixQuery(text)}::tsquery`, isListedUncurated),
    )
    .orderBy(
      desc(sql`${products.searchVector} @@ ${formatExactQuery(text)}::tsquery`),
      desc(products.cveCount),
      products.id,
    )
    .limit(limit);
  return rows.map((row) => ({ matchedAlias: null, ...toProduct(row) }));
}

async function suggestByName(
  executor: Executor,
  text: string,
  limit: number,
): Promise<ProductSuggestion[]> {
  const curated = (await rankMatches(executor, matchCuratedProducts(text))).slice(0, limit);
  return [...curated, ...(await suggestUncurated(executor, text, limit - curated.length))];
}

/** The products that match `text`, best first. `text` can end with a version. */
export async function suggestProducts(
  executor: Executor,
  text: string,
  limit: number,
): Promise<ProductSuggestion[]> {
  const { name } = splitVersion(text);
  for (const query of uniq([text, name])) {
    const suggestions = await suggestByName(executor, query, limit);
    if (suggestions.length > 0) return suggestions;
  }
  return (await rankMatches(executor, matchMisspelledProducts(name))).slice(0, limit);
}

/** A category's products: its suggested ones, then the others by name. */
export async function listCategoryProducts(
  executor: Executor,
  categoryId: string,
): Promise<ProductSuggestion[]> {
  const category = PRODUCT_CATEGORIES.find(({ id }) => id === categoryId);
  const members = CURATED_PRODUCTS.filter((product) => product.category === categoryId);
  const productsById = await loadProducts(executor, [
    ...(category?.suggestedProductIds ?? []),
    ...sortBy(members, [({ name }) => name.toLowerCase()]).map(({ id }) => id),
  ]);
  return [...productsById.values()].map((product) => ({ matchedAlias: null, ...product }));
}

export async function listCategories(executor: Executor): Promise<ProductCategory[]> {
  const productsById = await loadProducts(executor, SUGGESTED_IDS);
  return PRODUCT_CATEGORIES.map(({ id, name, suggestedProductIds }) => ({
    id,
    name,
    suggestedProducts: suggestedProductIds.flatMap(
      (productId) => productsById.get(productId) ?? [],
    ),
    productCount: CURATED_PRODUCTS.filter(({ category }) => category === id).length,
  }));
}
