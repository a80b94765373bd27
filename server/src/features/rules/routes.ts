import { z } from "zod";

import { expectedValuesSchema } from "../../http/edit-conflict.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { idParamsSchema } from "../../http/request-schemas.ts";
import { createRequestSignal } from "../../http/request-signal.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { PREVIEW_LIMIT } from "../../http/usage-limits.ts";
import { productSuggestionSchema } from "../follows/schemas.ts";
import { suggestProducts } from "../follows/suggest-products.ts";
import { previewRule, rulePreviewSchema } from "./preview.ts";
import { getRule, listRules } from "./read-rules.ts";
import { ruleChangesSchema, ruleConditionsSchema, ruleInputSchema, ruleSchema } from "./schemas.ts";
import { findSuggestions } from "./suggestions.ts";
import {
  createRule,
  deleteRule,
  requireKnownProducts,
  requireKnownSources,
  updateRule,
} from "./write-rules.ts";

const SUGGESTED_PRODUCT_COUNT = 3;

const suggestionSchema = z
  .object({ name: z.string(), cveCount: z.int() })
  .meta({ id: "KeywordSuggestion" });

const listRulesRoute = defineRoute({
  method: "get",
  path: "/rules",
  operationId: "listRules",
  summary: "List the user's alert rules and, for an admin, the teams' rules, oldest first",
  response: createPageSchema(ruleSchema),
  handle: async ({ context, user }) => ({
    items: await listRules(context, user),
    nextCursor: null,
  }),
});

const createRuleRoute = defineRoute({
  method: "post",
  path: "/rules",
  operationId: "createRule",
  summary: "Create an alert rule",
  body: ruleInputSchema,
  response: ruleSchema,
  status: 201,
  async handle({ context, user, body }) {
    const input = await requireKnownProducts(context, body);
    return getRule(context, user, await createRule(context, user, input));
  },
});

const previewRuleRoute = defineRoute({
  method: "post",
  path: "/rules/preview",
  operationId: "previewRule",
  summary: "Count the items of the last 30 days that a rule would match",
  usageLimit: PREVIEW_LIMIT,
  body: ruleConditionsSchema,
  response: rulePreviewSchema,
  async handle({ context, user, body, response }) {
    requireKnownSources(context, body.sourceIds);
    const signal = createRequestSignal(response);
    return previewRule(context, user, await requireKnownProducts(context, body), signal);
  },
});

const listSuggestionsRoute = defineRoute({
  method: "get",
  path: "/rules/suggestions",
  operationId: "listKeywordSuggestions",
  summary: "Suggest vendor and product names that start with the typed text",
  query: z.object({ q: z.string().max(200).default("") }),
  response: createPageSchema(suggestionSchema).extend({
    products: z.array(productSuggestionSchema).describe("The products that the text names."),
  }),
  handle: async ({ context, query }) => ({
    items: await findSuggestions(context.db, query.q),
    nextCursor: null,
    products: await suggestProducts(context.db, query.q, SUGGESTED_PRODUCT_COUNT),
  }),
});

const getRuleRoute = defineRoute({
  method: "get",
  path: "/rules/{id}",
  operationId: "getRule",
  summary: "Get an alert rule",
  params: idParamsSchema,
  response: ruleSchema,
  handle: ({ context, user, params }) => getRule(context, user, params.id),
});

const updateRuleRoute = defineRoute({
  method: "patch",
  path: "/rules/{id}",
  operationId: "updateRule",
  summary: "Change the given fields of an alert rule",
  params: idParamsSchema,
  body: ruleChangesSchema.extend({ expected: expectedValuesSchema }),
  response: ruleSchema,
  async handle({ context, user, params, body: { expected, ...changes } }) {
    const input = await requireKnownProducts(context, changes);
    await updateRule(context, user, params.id, input, expected);
    return getRule(context, user, params.id);
  },
});

const deleteRuleRoute = defineRoute({
  method: "delete",
  path: "/rules/{id}",
  operationId: "deleteRule",
  summary: "Delete an alert rule. Its alerts stay in the inbox",
  params: idParamsSchema,
  handle: ({ context, user, params }) => deleteRule(context, user, params.id),
});

export const ruleRoutes: Route[] = [
  listRulesRoute,
  createRuleRoute,
  previewRuleRoute,
  listSuggestionsRoute,
  getRuleRoute,
  updateRuleRoute,
  { ...updateRuleRoute, method: "put", operationId: "putRule" },
  deleteRuleRoute,
];
