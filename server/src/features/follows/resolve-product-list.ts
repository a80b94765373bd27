import { sql } from "drizzle-orm";
import { compact, groupBy, uniq, uniqBy } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import { createFieldError } from "../../http/api-error.ts";
import { findByName } from "../products/name-index.ts";
import { removeParentheses } from "../products/name-key.ts";
import { loadProducts } from "./load-products.ts";
import { listNameVersionSplits, splitEntries, splitVersion } from "./parse-product-list.ts";
import { formatExactQuery } from "./product-vector.ts";
import { MAX_LIST_LENGTH, type ResolvedList } from "./schemas.ts";
import { isListedUncurated, suggestProducts } from "./suggest-products.ts";
import { products } from "./tables.ts";

const SUGGESTION_COUNT = 3;

/** Each entry with suggestions requires a search query. */
const MAX_SUGGESTED_ENTRY_COUNT = 25;

const CONJUNCTION_PATTERN = / (?:and|&|\+) |\//i;

interface RecognisedEntry {
  text: string;
  productId: string;
  version: string | null;
}

type FindProductId = (name: string) => string | undefined;

function findCuratedId(name: string): string | undefined {
  return (findByName("", name) ?? findByName("", removeParentheses(name)))?.id;
}

/**
 * The longest name determines the product. An alias such as "Windows 11" also contains a version.
 */
function recogniseEntry(text: string, findProductId: FindProductId): RecognisedEntry | undefined {
  const recognisedEntries = listNameVersionSplits(text).flatMap(({ name, version }) => {
    const productId = findProductId(name);
    return productId === undefined ? [] : [{ text, productId, version }];
  });
  return recognisedEntries.findLast(
    ({ productId }) => productId === recognisedEntries[0]?.productId,
  );
}

/**
 * "Firewalls: FortiGate" has its label removed. "WordPress: Elementor" does not, because it names a
 * product.
 */
function removeLabel(text: string): string {
  const [, label = "", rest = ""] = /^([^:]+): (.+)$/.exec(text) ?? [];
  const hasLabel = recogniseEntry(rest, findCuratedId) && !recogniseEntry(label, findCuratedId);
  return hasLabel && !recogniseEntry(text, findCuratedId) ? rest : text;
}

/** "Jenkins and GitLab" is two entries, unless it is one product's name or names none. */
function splitConjunction(text: string): string[] {
  const parts = compact(text.split(CONJUNCTION_PATTERN).map((part) => part.trim()));
  const isList =
    findCuratedId(splitVersion(text).name) === undefined ||
    parts.every((part) => recogniseEntry(part, findCuratedId));
  const hasProduct = parts.some((part) => recogniseEntry(part, findCuratedId));
  return isList && hasProduct && findCuratedId(text) === undefined ? parts : [text];
}

/** Finds an uncurated product for each of `names` that exactly one has. */
async function createUncuratedFinder(executor: Executor, names: string[]): Promise<FindProductId> {
  const { rows } = await executor.execute<{ query: string; id: string }>(sql`
    select query, min(id) as id
    from unnest(${sql.param(uniq(names.map(formatExactQuery)))}::text[]) as query
    join ${products} on ${products.searchVector} @@ query::tsquery and ${isListedUncurated}
    group by query having count(*) = 1`);
  const idsByQuery = new Map(rows.map(({ query, id }) => [query, id]));
  return (name) => idsByQuery.get(formatExactQuery(name));
}

async function recogniseEntries(executor: Executor, entries: string[]): Promise<RecognisedEntry[]> {
  const otherNames = entries
    .filter((text) => !recogniseEntry(text, findCuratedId))
    .flatMap((text) => listNameVersionSplits(text).map(({ name }) => name));
  const findUncuratedId = await createUncuratedFinder(executor, otherNames);
  return entries.flatMap(
    (text) => recogniseEntry(text, findCuratedId) ?? recogniseEntry(text, findUncuratedId) ?? [],
  );
}

/** Returns one result for each product. Conflicting versions are dropped. */
function mergeRecognisedEntries(recognisedEntries: RecognisedEntry[]): RecognisedEntry[] {
  const groups = groupBy(recognisedEntries, ({ productId }) => productId);
  return uniqBy(recognisedEntries, ({ productId }) => productId).map(({ productId }) => {
    const group = groups[productId] ?? [];
    const [version = null, ...otherVersions] = uniq(compact(group.map((entry) => entry.version)));
    const text = group.map((entry) => entry.text).join(", ");
    return { text, productId, version: otherVersions.length === 0 ? version : null };
  });
}

/** Recognises only whole names. Any other entry is returned with suggestions. */
export async function resolveProductList(executor: Executor, list: string): Promise<ResolvedList> {
  const distinctEntries = uniqBy(splitEntries(list), (text) => text.toLowerCase());
  if (distinctEntries.length > MAX_LIST_LENGTH) {
    const maxLength = MAX_LIST_LENGTH.toLocaleString("en");
    throw createFieldError("text", `Paste up to ${maxLength} products at a time.`);
  }
  const entries = uniq(distinctEntries.flatMap(splitConjunction).map(removeLabel));
  const recognisedEntries = await recogniseEntries(executor, entries);
  const productsById = await loadProducts(
    executor,
    recognisedEntries.map(({ productId }) => productId),
  );
  const recognised = mergeRecognisedEntries(recognisedEntries).flatMap(
    ({ productId, ...entry }) => {
      const product = productsById.get(productId);
      return product ? [{ product, ...entry }] : [];
    },
  );

  const recognisedTexts = new Set(recognisedEntries.map(({ text }) => text));
  const unrecognised: ResolvedList["unrecognised"] = [];
  for (const text of entries.filter((entry) => !recognisedTexts.has(entry))) {
    const canSuggest = unrecognised.length < MAX_SUGGESTED_ENTRY_COUNT;
    const suggestions = canSuggest ? await suggestProducts(executor, text, SUGGESTION_COUNT) : [];
    unrecognised.push({ text, version: splitVersion(text).version, suggestions });
  }
  return { recognised, unrecognised };
}
