import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/use-api";
import { useDebouncedValue } from "@/hooks/use-debounced-value";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import type { Schemas } from "@/lib/api/types";
import type { RuleConditions } from "@/lib/rules/rule-form";

const PREVIEW_DELAY_MS = 400;

/** The last 30 days' matches. The previous result stays as a placeholder while the next loads. */
export function useRulePreview(conditions: RuleConditions): UseQueryResult<Schemas["RulePreview"]> {
  const api = useApi();
  // Serialised, so that a render with equal conditions does not restart the delay.
  const conditionsJson = useDebouncedValue(JSON.stringify(conditions), PREVIEW_DELAY_MS);
  const body: RuleConditions = JSON.parse(conditionsJson);
  return useQuery({
    queryKey: queryKeys.rules.preview(body),
    queryFn: ({ signal }) => unwrapData(api.POST("/rules/preview", { body, signal })),
    placeholderData: keepPreviousData,
  });
}
