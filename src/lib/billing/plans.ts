import type { Plan, PlanId } from "@/services/billing-service";

export const PLAN_LABELS: Record<PlanId, { name: string; period: string }> = {
  pro_yearly: { name: "Yearly", period: "a year" },
  pro_monthly: { name: "Monthly", period: "a month" },
};

const MONTHS_PER_YEAR = 12;

/** Returns the whole percentage that a yearly `plan` saves over monthly billing, or 0. */
export function getSavingPercent(plan: Plan, plans: Plan[]): number {
  const monthlyPlan = plans.find(({ id }) => id === "pro_monthly");
  if (plan.id !== "pro_yearly" || !monthlyPlan) return 0;
  return Math.max(0, Math.round(100 * (1 - plan.price / (monthlyPlan.price * MONTHS_PER_YEAR))));
}

export function formatPurchaseLabel({ trialDays }: Plan): string {
  return trialDays > 0 ? `Start ${trialDays}-day free trial` : "Subscribe";
}

export function formatRenewalTerms({ id, displayPrice, trialDays }: Plan): string {
  const price = `${displayPrice} ${PLAN_LABELS[id].period}`;
  const chargeText =
    trialDays > 0 ? `Free for ${trialDays} days, then ${price}` : `${price}, billed today`;
  return `${chargeText}. Renews until you cancel in your store account.`;
}
