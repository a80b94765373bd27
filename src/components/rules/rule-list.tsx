import { sortBy } from "es-toolkit";
import type { ReactElement } from "react";

import { PermissionBanner } from "@/components/notifications/permission-banner";
import { DeliverySection } from "@/components/rules/delivery-section";
import { RuleCardSkeleton } from "@/components/rules/rule-card";
import { RuleRow } from "@/components/rules/rule-row";
import { RulesEmptyState } from "@/components/rules/rules-empty-state";
import { RulesHeading } from "@/components/rules/rules-heading";
import { QueryList } from "@/components/ui/query-list";
import { useRules } from "@/hooks/rules/use-rules";

/** Lists personal rules first. It subscribes to the ids only; each row subscribes to its own rule. */
export function RuleList(): ReactElement {
  const {
    data: ruleIds,
    isPending,
    error,
    refetch,
  } = useRules((rules) => sortBy(rules, [({ isRouted }) => isRouted]).map(({ id }) => id));

  return (
    <QueryList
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
