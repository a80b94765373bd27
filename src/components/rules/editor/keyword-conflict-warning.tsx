import { useFormikContext } from "formik";
import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { listExcludedKeywordTexts } from "@/lib/rules/keywords";
import { toRuleConditions, type RuleFormValues } from "@/lib/rules/rule-form";

/** Shown while a keyword is also an exclusion. */
export function KeywordConflictWarning(): ReactElement | null {
  const { keywords, excludeKeywords } = toRuleConditions(useFormikContext<RuleFormValues>().values);
  const texts = listExcludedKeywordTexts(keywords, excludeKeywords);
  if (texts.length === 0) return null;
  const subject =
    texts.length === 1 ? `“${texts[0]}” is` : `“${texts[0]}” and ${texts.length - 1} more are`;
  return (
    <Banner
      tone="high"
      icon="warning"
      title={`${subject} both included and excluded`}
      message="The exclusion wins. Remove it from one of the two lists."
    />
  );
}
