import { z } from "zod";

import { createRepeatedParamSchema } from "../../http/request-schemas.ts";
import { minExploitationSchema } from "../../lib/exploitation.ts";
import { severitySchema } from "../../lib/severity.ts";
import { matchTypeSchema, productScopeSchema } from "../frameworks/schemas.ts";
import { productIdSchema } from "../products/schemas.ts";
import { sourceTypeSchema } from "../sources/source-definition.ts";

const MAX_QUERY_LENGTH = 300;
const MAX_KEYWORD_LENGTH = 80;

const searchSortSchema = z
  .enum(["date", "severity", "epss", "relevance"])
  .meta({ id: "SearchSort" });

export const queryTextSchema = z
  .string()
  .trim()
  .max(MAX_QUERY_LENGTH, `Keep your search to ${MAX_QUERY_LENGTH} characters or fewer.`);

const keywordSchema = z
  .string()
  .trim()
  .max(MAX_KEYWORD_LENGTH, `Keep each exclusion to ${MAX_KEYWORD_LENGTH} characters or fewer.`)
  // `jsonb` rejects an unpaired surrogate, which results from truncating an emoji.
  .overwrite((keyword) => keyword.replaceAll(/\p{Cs}/gu, ""));

export const dateBoundSchema = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })], "Use a date such as 2027-01-31.")
  .describe("An inclusive bound: a timestamp with an offset, or a date, which is a whole UTC day.");

/** The values of one filter are combined with OR, and the filters with AND. */
export const searchFiltersSchema = z.object({
  severity: createRepeatedParamSchema(severitySchema),
  sourceType: createRepeatedParamSchema(sourceTypeSchema),
  productId: createRepeatedParamSchema(productIdSchema),
  tag: createRepeatedParamSchema(z.string()),
  framework: createRepeatedParamSchema(z.string()),
  matchType: createRepeatedParamSchema(matchTypeSchema),
  excludeKeyword: createRepeatedParamSchema(keywordSchema),
  minEpss: z.coerce.number().min(0).max(1).optional().describe("A probability, 0 to 1."),
  minExploitation: minExploitationSchema.optional(),
  days: z.coerce.number().int().min(1).max(3650).optional().describe("The last N times 24 hours."),
  from: dateBoundSchema.optional(),
  to: dateBoundSchema.optional(),
  sort: searchSortSchema.default("date"),
});

export type SearchFilters = z.output<typeof searchFiltersSchema>;

export const searchCriteriaSchema = searchFiltersSchema.extend({ q: queryTextSchema.default("") });

export type SearchCriteria = z.output<typeof searchCriteriaSchema>;

/** `productScope` serves a framework's own screen. It is not a filter, so no saved search has it. */
export const searchRequestSchema = searchCriteriaSchema.extend({
  productScope: productScopeSchema.default("all"),
});

export type SearchRequest = z.output<typeof searchRequestSchema>;
