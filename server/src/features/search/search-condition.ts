import { and, between, gte, lte, not, type SQL, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { listLevelsFrom } from "../../lib/exploitation.ts";
import type { Follower } from "../follows/effective-follows.ts";
import { getCurrentProductId } from "../follows/load-products.ts";
import { listMatchKeys } from "../frameworks/framework-items.ts";
import { FRAMEWORK_IDS } from "../frameworks/frameworks.ts";
import { loadScopeCondition } from "../frameworks/product-scope.ts";
import type { ProductScope } from "../frameworks/schemas.ts";
import { frameworkItems } from "../frameworks/tables.ts";
import { getSeverityRank } from "../items/index-items.ts";
import { type FacetName, formatFacetLexeme } from "../items/search-text.ts";
import type { SearchCriteria } from "./schemas.ts";
import type { SearchRange } from "./search-range.ts";
import { formatTermQuery, parseExcludedTerms, parseSearchTerms } from "./search-terms.ts";
import { searchDocuments } from "./tables.ts";

export function matchesQuery(queryText: string): SQL {
  return sql`(${searchDocuments.searchVector} @@ ${queryText}::tsquery)`;
}

function formatFacetQueries(name: FacetName, values: string[]): string[] {
  if (values.length === 0) return [];
  return [`(${values.map((value) => formatFacetLexeme(name, value)).join(" | ")})`];
}

/** Pairs are indexed, so that `matchType` narrows the chosen framework and not another one. */
function listFrameworkValues({ framework, matchType }: SearchCriteria): string[] {
  if (framework.length === 0 && matchType.length === 0) return [];
  const frameworkIds = framework.length > 0 ? framework : FRAMEWORK_IDS;
  return listMatchKeys(frameworkIds, matchType.length > 0 ? matchType : undefined);
}

/** Implied by the severity filter; it lets a scan in severity order skip the higher severities. */
function buildSeverityBound({ severity, sort }: SearchCriteria): SQL | undefined {
  if (sort !== "severity" || severity.length === 0) return undefined;
  return lte(searchDocuments.severityRank, Math.max(...severity.map(getSeverityRank)));
}

/** The condition on `search_documents` that `criteria` and `range` describe. It checks no tier. */
export function buildSearchCondition(
  context: Context,
  criteria: SearchCriteria,
  range: SearchRange,
): SQL | undefined {
  const terms = parseSearchTerms(criteria.q);
  const sourceIds = [...context.sources.values()]
    .filter((source) => criteria.sourceType.includes(source.type))
    .map((source) => source.id);
  const isUnsatisfiable =
    (criteria.q !== "" && terms.length === 0) ||
    (criteria.sourceType.length > 0 && sourceIds.length === 0);
  if (isUnsatisfiable) return sql`false`;

  const exploitationLevels = criteria.minExploitation
    ? listLevelsFrom(criteria.minExploitation)
    : [];
  const requiredQueries = [
    ...terms.map((term) => formatTermQuery(term)),
    ...formatFacetQueries("severity", criteria.severity),
    ...formatFacetQueries("exploitation", exploitationLevels),
    ...formatFacetQueries("source", sourceIds),
    ...formatFacetQueries("product", criteria.productId.map(getCurrentProductId)),
    ...formatFacetQueries("tag", criteria.tag),
    ...formatFacetQueries("framework", listFrameworkValues(criteria)),
  ];
  const excludedQueries = parseExcludedTerms(criteria.excludeKeyword).map((term) =>
    formatTermQuery(term),
  );
  return and(
    between(searchDocuments.publishedAt, range.from, range.to),
    requiredQueries.length > 0 ? matchesQuery(requiredQueries.join(" & ")) : undefined,
    excludedQueries.length > 0 ? not(matchesQuery(excludedQueries.join(" | "))) : undefined,
    criteria.minEpss ? gte(searchDocuments.epssRank, criteria.minEpss) : undefined,
    buildSeverityBound(criteria),
  );
}

/** Omits the framework matches that are outside `productScope`. Other items are unaffected. */
export async function loadSearchScopeCondition(
  { db }: Context,
  user: Follower,
  productScope: ProductScope,
): Promise<SQL | undefined> {
  const isInScope = await loadScopeCondition(db, user, productScope);
  return (
    isInScope &&
    sql`not exists (select from ${frameworkItems}
      where ${frameworkItems.itemId} = ${searchDocuments.itemId} and not ${isInScope})`
  );
}
