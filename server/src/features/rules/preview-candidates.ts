import {
  and,
  arrayOverlaps,
  eq,
  gte,
  inArray,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from "drizzle-orm";
import { maxBy, partition, uniq } from "es-toolkit";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { listLevelsFrom } from "../../lib/exploitation.ts";
import { itemProducts, items } from "../items/tables.ts";
import type { KeywordFields } from "./keyword-index.ts";
import { parseKeyword } from "./keyword.ts";
import { hasProductCondition } from "./product-condition.ts";
import type { RuleConditions } from "./rule-matcher.ts";

type PreviewCandidate = KeywordFields & { id: string; publishedAtMs: number };

/** Matching a batch occupies the event loop for a few milliseconds. */
const BATCH_SIZE = 1000;

/** SQL scans the text once for each keyword. Above this count, loading all text is faster. */
const MAX_PREFILTER_KEYWORD_COUNT = 5;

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

/** Exact for every condition except the keywords and exclusions, as preview.test.ts verifies. */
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

/** Lists are joined by commas, because plain text is several times faster to read than arrays. */
type CandidateRow = Record<"id" | "title" | "summary" | "productNames" | "cveIds", string> & {
  publishedAtMs: number;
};

/** Selects the text that the keywords and exclusions of `rule` read, and "" for the rest. */
function selectKeywordFields(rule: RuleConditions): SQL {
  const modes = [...rule.keywords, ...rule.excludeKeywords].map((text) => parseKeyword(text).mode);
  const needsText = modes.some((mode) => mode !== "cveId");
  const selectIf = (isNeeded: boolean, field: SQLWrapper): SQLWrapper =>
    isNeeded ? field : sql`''`;
  return sql`${selectIf(needsText, items.title)} as title,
    ${selectIf(needsText, items.summary)} as summary,
    ${selectIf(needsText, sql`array_to_string(${items.productNames}, ',')`)} as "productNames",
    ${selectIf(modes.includes("cveId"), sql`array_to_string(${items.cveIds}, ',')`)} as "cveIds"`;
}

function splitList(text: string): string[] {
  return text === "" ? [] : text.split(",");
}

function toCandidate(row: CandidateRow): PreviewCandidate {
  return { ...row, productNames: splitList(row.productNames), cveIds: splitList(row.cveIds) };
}

/**
 * Yields the items since `from` that match `rule` if their text satisfies its keywords and
 * exclusions, newest first, in batches that each use one statement.
 */
export async function* loadPreviewCandidates(
  executor: Executor,
  rule: RuleConditions,
  from: Date,
): AsyncGenerator<PreviewCandidate[]> {
  const { id, publishedAt } = items;
  const keywordFields = selectKeywordFields(rule);
  const condition = and(
    gte(publishedAt, from),
    eq(items.isHidden, false),
    buildPrefilter(rule, from),
  );

  let cursorCondition: SQL | undefined;
  do {
    const { rows } = await executor.execute<CandidateRow>(sql`
      select ${id}, round(date_part('epoch', ${publishedAt}) * 1000) as "publishedAtMs", ${keywordFields}
      from ${items} where ${and(condition, cursorCondition)}
      order by ${publishedAt} desc, ${id} desc limit ${BATCH_SIZE}`);
    yield rows.map(toCandidate);
    const last = rows[BATCH_SIZE - 1];
    cursorCondition =
      last && sql`${[publishedAt, id]} < ${[new Date(last.publishedAtMs), last.id]}`;
  } while (cursorCondition !== undefined);
}
