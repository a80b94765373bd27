import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CheckoutNotice } from "@/components/paywall/checkout-notice";
import { PlanOption } from "@/components/paywall/plan-option";
import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import type { Checkout, CheckoutStatus } from "@/hooks/billing/use-checkout";
import { formatPurchaseLabel, formatRenewalTerms, getSavingPercent } from "@/lib/billing/plans";
import type { Plan } from "@/services/billing-service";

interface PlanPickerProps {
  plans: Plan[];
  defaultPlan: Plan;
  checkout: Checkout;
}

const PROGRESS_LABELS: Partial<Record<CheckoutStatus, string>> = {
  purchasing: "Waiting for the store…",
  restoring: "Restoring purchases…",
  confirming: "Confirming your purchase…",
};

export function PlanPicker({ plans, defaultPlan, checkout }: PlanPickerProps): ReactElement {
  const [selectedId, setSelectedId] = useState(defaultPlan.id);
  const selectedPlan = plans.find(({ id }) => id === selectedId) ?? defaultPlan;
  const progressLabel = PROGRESS_LABELS[checkout.status];

  return (
    <>
      <View role="radiogroup" aria-label="Sevline Pro plans" style={styles.plans}>
        {plans.map((plan) => (
          <PlanOption
            key={plan.id}
            plan={plan}
            savingPercent={getSavingPercent(plan, plans)}
            isSelected={plan === selectedPlan}
            isDisabled={checkout.isBusy}
            onSelect={() => setSelectedId(plan.id)}
          />
        ))}
      </View>
      <CheckoutNotice status={checkout.status} />
      <Button
        label={progressLabel ?? formatPurchaseLabel(selectedPlan)}
        isLoading={checkout.isBusy}
        onPress={() => checkout.purchasePlan(selectedPlan.id)}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {formatRenewalTerms(selectedPlan)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ plans: { gap: theme.spacing.cardGap } }));
