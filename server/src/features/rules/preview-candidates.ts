import { and, arrayOverlaps, desc, eq, gte, inArray, or, type SQL, sql } from "drizzle-orm";
import { maxBy, partition, uniq } from "es-toolkit";

import type { Executor } from "../../db/database.ts";
import { selectJsonObject } from "../../db/json-object.ts";
import type { MatchFields } from "../items/item-change.ts";
import { items } from "../items/tables.ts";
import type { KeywordFields } from "./keyword-index.ts";
import { parseKeyword } from "./keyword.ts";
import type { RuleConditions } from "./rule-matcher.ts";

export type PreviewCandidate = MatchFields & { id: string; publishedAt: Date };

const EMPTY_KEYWORD_FIELDS: KeywordFields = {
  title: "",
  summary: "",
  productNames: [],
  cveIds: [],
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

function buildPrefilter(rule: RuleConditions): SQL | undefined {
  return and(
    rule.severities.length > 0 ? inArray(items.severity, rule.severities) : undefined,
    rule.sourceIds.length > 0 ? arrayOverlaps(items.sourceIds, rule.sourceIds) : undefined,
    rule.frameworks.length > 0 ? arrayOverlaps(items.frameworks, rule.frameworks) : undefined,
    rule.kevOnly ? eq(items.kev, true) : undefined,
    rule.minEpss === null ? undefined : or(eq(items.kev, true), gte(items.epss, rule.minEpss)),
    rule.keywords.length > 0 ? mayContainKeyword(rule.keywords) : undefined,
  );
}

/**
 * Loads a superset of the items since `from` that match `rule`, newest first. The text of an item
 * is left empty where it cannot affect the result.
 */
export async function loadPreviewCandidates(
  executor: Executor,
  rule: RuleConditions,
  from: Date,
): Promise<PreviewCandidate[]> {
  const needsText = rule.keywords.length > 0 ? sql`true` : mayContainKeyword(rule.excludeKeywords);
  const { id, sourceIds, severity, cvssScore, epss, kev, frameworks } = items;
  const { title, summary, productNames, cveIds } = items;
  const keywordFields = selectJsonObject({ title, summary, productNames, cveIds });
  const rows = await executor
    .select({
      publishedAt: items.publishedAt,
      fields: selectJsonObject({ id, sourceIds, severity, cvssScore, epss, kev, frameworks }),
      text: sql<KeywordFields | null>`case when ${needsText} then ${keywordFields} end`,
    })
    .from(items)
    .where(and(gte(items.publishedAt, from), eq(items.isHidden, false), buildPrefilter(rule)))
    .orderBy(desc(items.publishedAt), desc(items.id));
  return rows.map(({ publishedAt, fields, text }) =>
    Object.assign(fields, text ?? EMPTY_KEYWORD_FIELDS, { publishedAt }),
  );
}
