import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { PermissionBanner } from "@/components/notifications/permission-banner";
import { DeliverySection } from "@/components/rules/delivery-section";
import { RuleCardSkeleton } from "@/components/rules/rule-card";
import { RuleRow } from "@/components/rules/rule-row";
import { RulesEmptyState } from "@/components/rules/rules-empty-state";
import { RulesHeading } from "@/components/rules/rules-heading";
import { ListScreen } from "@/components/ui/list-screen";
import { useRules } from "@/hooks/rules/use-rules";
import { queryKeys } from "@/lib/api/query-keys";

const SCREEN_QUERY_KEYS = [
  queryKeys.rules.list,
  queryKeys.me,
  queryKeys.digest,
  queryKeys.alerts.all,
];

/** Subscribes to the ids only; each row subscribes to its own rule. */
export function RuleList(): ReactElement {
  const queryClient = useQueryClient();
  const { data: ruleIds, isPending, error } = useRules((rules) => rules.map(({ id }) => id));

  function refetch(): Promise<unknown> {
    return Promise.all(
      SCREEN_QUERY_KEYS.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
  }

  return (
    <ListScreen
      query={{ isPending, error, refetch }}
      items={ruleIds}
      getItemKey={(ruleId) => ruleId}
      // The key keeps a recycled row from inheriting another rule's open swipe actions.
      renderItem={(ruleId) => <RuleRow key={ruleId} ruleId={ruleId} />}
      skeleton={<RuleCardSkeleton />}
      emptyState={<RulesEmptyState />}
      header={
        <>
          <PermissionBanner />
          <DeliverySection />
          <RulesHeading />
        </>
      }
    />
  );
}
