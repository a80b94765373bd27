import { array, object, string } from "yup";

import type { AlertRule, Schemas } from "@/lib/api/types";
import { addKeywords, getKeywordText } from "@/lib/rules/keywords";

export const MAX_NAME_LENGTH = 60;
export const MAX_KEYWORD_COUNT = 50;
const MAX_KEYWORD_LENGTH = 80;

export type RuleConditions = Required<Schemas["RuleConditions"]>;

/** The fields of a rule that the editor changes. */
export type RuleFields = RuleConditions & Pick<AlertRule, "name" | "channels" | "orgTeamId">;

export type KeywordFieldName = "keywords" | "excludeKeywords";

/** The value of a keyword field. `pendingText` is typed but not yet a chip, and is saved too. */
interface KeywordDraft {
  chips: string[];
  pendingText: string;
}

/** `RuleFields` with named products in place of their ids, as a stored rule or a template has them. */
export type RuleTemplateFields = Omit<RuleFields, "productIds"> & Pick<AlertRule, "products">;

export type RuleFormValues = Omit<RuleTemplateFields, KeywordFieldName> &
  Record<KeywordFieldName, KeywordDraft>;

/** A new rule, which every tier allows. */
export const DEFAULT_FIELDS: RuleFields = {
  name: "",
  keywords: [],
  excludeKeywords: [],
  productsOnly: false,
  productIds: [],
  includesFollowedProducts: false,
  sourceIds: [],
  severities: ["critical"],
  minEpss: null,
  minExploitation: null,
  kevOnly: false,
  frameworks: [],
  channels: ["push"],
  orgTeamId: null,
};

/** Returns `text` truncated to the maximum name length, never inside a surrogate pair. */
export function toRuleName(text: string): string {
  return text
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[\uD800-\uDBFF]$/, "");
}

export function getDraftKeywords({ chips, pendingText }: KeywordDraft): string[] {
  return addKeywords(chips, pendingText);
}

function createKeywordDraftSchema(pluralName: string) {
  return object({ chips: array(string().defined()).defined(), pendingText: string().default("") })
    .test({
      name: "max-keyword-count",
      message: `A rule can have up to ${MAX_KEYWORD_COUNT} ${pluralName}.`,
      test: (draft) => getDraftKeywords(draft).length <= MAX_KEYWORD_COUNT,
    })
    .test({
      name: "max-keyword-length",
      message: `A keyword can have up to ${MAX_KEYWORD_LENGTH} characters.`,
      test: (draft) =>
        getDraftKeywords(draft).every(
          (keyword) => getKeywordText(keyword).length <= MAX_KEYWORD_LENGTH,
        ),
    });
}

/** Covers the typed fields. The pickers cannot produce an invalid value. */
export const ruleFormSchema = object({
  name: string()
    .trim()
    .required("Give the rule a name.")
    .max(MAX_NAME_LENGTH, `A name can have up to ${MAX_NAME_LENGTH} characters.`),
  keywords: createKeywordDraftSchema("keywords"),
  excludeKeywords: createKeywordDraftSchema("excluded keywords"),
});

/** Returns the form's values for a stored rule, a template or, without `fields`, a new rule. */
export function toFormValues(fields?: Partial<RuleTemplateFields>): RuleFormValues {
  const values = { ...DEFAULT_FIELDS, products: [], ...fields };
  return {
    ...values,
    keywords: { chips: values.keywords, pendingText: "" },
    excludeKeywords: { chips: values.excludeKeywords, pendingText: "" },
  };
}

export function toRuleConditions(values: RuleFormValues): RuleConditions {
  const { productsOnly, sourceIds, severities, minEpss, kevOnly, frameworks } = values;
  return {
    keywords: getDraftKeywords(values.keywords),
    excludeKeywords: getDraftKeywords(values.excludeKeywords),
    productsOnly,
    productIds: values.products.map(({ id }) => id),
    includesFollowedProducts: values.includesFollowedProducts,
    sourceIds,
    severities,
    minEpss,
    minExploitation: values.minExploitation,
    kevOnly,
    frameworks,
  };
}

export function toRuleFields(values: RuleFormValues): RuleFields {
  const { name, channels, orgTeamId } = values;
  return { ...toRuleConditions(values), name: name.trim(), channels, orgTeamId };
}
