import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { SwitchRow } from "@/components/ui/switch-row";
import { SEVERITY_LABELS } from "@/constants/severities";
import type { RuleOffer } from "@/hooks/products/use-rule-offer";
import { useOpenNewRule } from "@/hooks/rules/use-open-new-rule";
import { useRulePreview } from "@/hooks/rules/use-rule-preview";
import { formatMatchRate } from "@/lib/rules/preview-labels";
import { toFormValues, toRuleConditions } from "@/lib/rules/rule-form";

/** The server's limit on `productIds` in a rule or its preview. */
const MAX_PREVIEW_PRODUCT_COUNT = 200;

interface RuleOfferRowProps {
  offer: RuleOffer;
  /** The products that are about to be followed. */
  productIds: string[];
}

function RuleSwitchRow({ offer, productIds }: RuleOfferRowProps): ReactElement {
  const openNewRule = useOpenNewRule();
  const previewIds = productIds.slice(0, MAX_PREVIEW_PRODUCT_COUNT);
  const { data: preview, error } = useRulePreview({
    ...toRuleConditions(toFormValues(offer.fields)),
    productIds: previewIds,
  });
  const severityText = offer.fields.severities.map((id) => SEVERITY_LABELS[id]).join(" and ");

  function describeOffer(): string {
    if (offer.isAtRuleLimit) return "All of your plan's rules are in use";
    if (!preview) return error ? "For everything you follow" : "Working out how often…";
    const scope =
      previewIds.length < productIds.length ? `the first ${previewIds.length}` : "your products";
    return `${upperFirst(formatMatchRate(preview))} for ${scope}`;
  }

  return (
    <SwitchRow
      icon="alerts"
      title={`Alert me on ${severityText}`}
      subtitle={describeOffer()}
      isOn={offer.isAccepted}
      onChange={offer.setIsAccepted}
      isLocked={offer.isAtRuleLimit}
      onLockedPress={() => openNewRule()}
    />
  );
}

/** Offers a rule for the followed products with its expected rate, unless one covers them. */
export function RuleOfferRow({ offer, productIds }: RuleOfferRowProps): ReactElement {
  const { existingRule } = offer;
  return (
    <ListSection>
      {existingRule ? (
        <ListRow
          icon={existingRule.enabled ? "alerts" : "alertsOff"}
          title={existingRule.name}
          titleLineCount={1}
          subtitle={
            existingRule.enabled
              ? "This rule will cover them too"
              : "This rule will cover them once you turn it on"
          }
        />
      ) : (
        <RuleSwitchRow offer={offer} productIds={productIds} />
      )}
    </ListSection>
  );
}
