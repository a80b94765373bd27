import { useState } from "react";

import { useNotificationPermission } from "@/hooks/notifications/use-notification-permission";
import { useSeriousSeverities } from "@/hooks/products/use-serious-severities";
import { useSaveRule } from "@/hooks/rules/use-rule-mutations";
import { useRules } from "@/hooks/rules/use-rules";
import { useMe } from "@/hooks/session/use-me";
import type { AlertRule } from "@/lib/api/types";
import { countRules } from "@/lib/rules/rule-counts";
import { DEFAULT_FIELDS, type RuleFields } from "@/lib/rules/rule-form";

export interface RuleOffer {
  fields: RuleFields;
  /** A rule of the user's that covers the followed products. It replaces the offer. */
  existingRule: AlertRule | undefined;
  isAtRuleLimit: boolean;
  isAccepted: boolean;
  setIsAccepted: (isAccepted: boolean) => void;
  isSaving: boolean;
  /**
   * Creates the rule and requests the notification permission, if the offer is shown and accepted.
   */
  saveIfAccepted: () => Promise<void>;
}

/** The picker's rule for everything that the user follows: Critical, and High if the plan allows. */
export function useRuleOffer(): RuleOffer {
  const { data: rules = [] } = useRules((allRules) => allRules);
  const maxRules = useMe().data?.limits.maxRules ?? Infinity;
  const severities = useSeriousSeverities();
  const { status: permissionStatus, requestPermission } = useNotificationPermission();
  const { mutateAsync: saveRule, isPending: isSaving } = useSaveRule();
  const [isAccepted, setIsAccepted] = useState(true);

  const followRules = rules.filter((rule) => rule.includesFollowedProducts && !rule.orgTeamId);
  const existingRule = followRules.find(({ enabled }) => enabled) ?? followRules[0];
  const isAtRuleLimit = countRules(rules).personalCount >= maxRules;
  const fields: RuleFields = {
    ...DEFAULT_FIELDS,
    name: "My products",
    includesFollowedProducts: true,
    severities,
  };

  return {
    fields,
    existingRule,
    isAtRuleLimit,
    isAccepted,
    setIsAccepted,
    isSaving,
    async saveIfAccepted() {
      if (!isAccepted || existingRule || isAtRuleLimit) return;
      await saveRule(fields);
      if (permissionStatus === "undetermined") void requestPermission();
    },
  };
}
