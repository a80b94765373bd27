import { and, arrayOverlaps, desc, eq, gte, inArray, or, type SQL, sql } from "drizzle-orm";
import { maxBy, partition, uniq } from "es-toolkit";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { selectJsonObject } from "../../db/json-object.ts";
import { listLevelsFrom } from "../../lib/exploitation.ts";
import type { MatchFields } from "../items/item-change.ts";
import { itemProducts, items } from "../items/tables.ts";
import type { ProductRef } from "../products/schemas.ts";
import { parseKeyword } from "./keyword.ts";
import { hasProductCondition } from "./product-condition.ts";
import type { RuleConditions } from "./rule-matcher.ts";

type PreviewCandidate = MatchFields & { id: string; publishedAtMs: number };

/** Matching a batch occupies the event loop for a few milliseconds. */
const BATCH_SIZE = 1000;

/** SQL scans the text once for each keyword. Above this count, loading all text is faster. */
const MAX_PREFILTER_KEYWORD_COUNT = 5;

const EMPTY_KEYWORD_FIELDS = {
  title: sql<string>`''`,
  summary: sql<string>`''`,
  productNames: sql<string[]>`'{}'::text[]`,
  cveIds: sql<string[]>`'{}'::text[]`,
};

const itemText = sql`(concat_ws(' ', ${items.title}, ${items.summary},
  array_to_string(${items.productNames}, ' ')) collate "C")`;

/** A character that folding could delete or turn into an ASCII letter or digit. */
const FOLDABLE_CHARACTER_PATTERN = String.raw`[^\u0001-\u007f\u00a0\u2010-\u2027]`;

/**
 * True for a superset of the items in which one of `storedKeywords` occurs. In text without a
 * foldable character, an occurrence contains each ASCII letter and digit run of the keyword.
 */
function mayContainKeyword(storedKeywords: string[]): SQL {
  const [cveKeywords, textKeywords] = partition(
    storedKeywords.map(parseKeyword),
    ({ mode }) => mode === "cveId",
  );
  const cveIds = cveKeywords.map(({ term }) => term.toUpperCase());
  const patterns = textKeywords.map(
    ({ term }) => `%${maxBy(term.split(/[^a-z0-9]+/), (run) => run.length)}%`,
  );
  const mayContainText = sql`(lower(${itemText}) like any(${sql.param(uniq(patterns))}::text[])
    or (octet_length(${itemText}) > length(${itemText})
      and ${itemText} ~ ${FOLDABLE_CHARACTER_PATTERN}))`;
  return (
    or(
      cveIds.length > 0 ? arrayOverlaps(items.cveIds, cveIds) : undefined,
      textKeywords.length > 0 ? mayContainText : undefined,
    ) ?? sql`false`
  );
}

function affectsProduct(productIds: string[], from: Date): SQL {
  return sql`${items.id} in (
    select ${itemProducts.itemId} from ${itemProducts}
    where ${equalsAny(itemProducts.productId, productIds)} and ${gte(itemProducts.publishedAt, from)})`;
}

function buildPrefilter(rule: RuleConditions, from: Date): SQL | undefined {
  const keywordCount = rule.keywords.length;
  return and(
    hasProductCondition(rule) ? affectsProduct(rule.productIds, from) : undefined,
    rule.severities.length > 0 ? inArray(items.severity, rule.severities) : undefined,
    rule.sourceIds.length > 0 ? arrayOverlaps(items.sourceIds, rule.sourceIds) : undefined,
    rule.frameworks.length > 0 ? arrayOverlaps(items.frameworks, rule.frameworks) : undefined,
    rule.minExploitation
      ? or(eq(items.kev, true), inArray(items.exploitation, listLevelsFrom(rule.minExploitation)))
      : undefined,
    rule.kevOnly ? eq(items.kev, true) : undefined,
    rule.minEpss === null ? undefined : or(eq(items.kev, true), gte(items.epss, rule.minEpss)),
    keywordCount > 0 && keywordCount <= MAX_PREFILTER_KEYWORD_COUNT
      ? mayContainKeyword(rule.keywords)
      : undefined,
  );
}

/**
 * Yields a superset of the items since `from` that match `rule`, newest first, in batches that each
 * use one statement. The text is left empty if the rule has no keyword or exclusion.
 */
export async function* loadPreviewCandidates(
  executor: Executor,
  rule: RuleConditions,
  from: Date,
): AsyncGenerator<PreviewCandidate[]> {
  const { id, publishedAt, sourceIds, severity, cvssScore, epss, kev, frameworks } = items;
  const { title, summary, productNames, cveIds } = items;
  const needsText = rule.keywords.length > 0 || rule.excludeKeywords.length > 0;
  const fields = selectJsonObject({
    id,
    publishedAtMs: sql<number>`(date_part('epoch', ${publishedAt}) * 1000)::bigint`,
    sourceIds,
    severity,
    cvssScore,
    epss,
    exploitation: items.exploitation,
    kev,
    frameworks,
    products: hasProductCondition(rule) ? items.products : sql<ProductRef[]>`'[]'::jsonb`,
    ...(needsText ? { title, summary, productNames, cveIds } : EMPTY_KEYWORD_FIELDS),
  });
  const condition = and(
    gte(publishedAt, from),
    eq(items.isHidden, false),
    buildPrefilter(rule, from),
  );

  let cursorCondition: SQL | undefined;
  do {
    const rows = await executor
      .select({ fields })
      .from(items)
      .where(and(condition, cursorCondition))
      .orderBy(desc(publishedAt), desc(id))
      .limit(BATCH_SIZE);
    const batch = rows.map((row) => row.fields);
    yield batch;
    const last = batch[BATCH_SIZE - 1];
    cursorCondition =
      last && sql`${[publishedAt, id]} < ${[new Date(last.publishedAtMs), last.id]}`;
  } while (cursorCondition !== undefined);
}
