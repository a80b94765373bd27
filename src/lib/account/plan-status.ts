import { differenceInCalendarDays } from "date-fns";

import type { Tone } from "@/constants/theme";
import type { Me, Tier } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatDate } from "@/lib/format/dates";

export const TIER_LABELS: Record<Tier, string> = {
  free: "Free",
  pro: "Pro",
  enterprise: "Enterprise",
};

const PRODUCT_TITLES: Record<NonNullable<Me["entitlement"]>["product"], string> = {
  pro_monthly: "Pro, monthly",
  pro_yearly: "Pro, yearly",
  enterprise: "Enterprise",
};

interface PlanStatus {
  title: string;
  detail: string;
  tone: Tone;
}

export function getPlanStatus({ tier, entitlement, limits }: Me, now: Date): PlanStatus {
  if (tier === "free") {
    const detail = formatCount(limits.maxRules, "critical alert rule");
    return { title: "Free plan", detail, tone: "neutral" };
  }
  if (!entitlement) {
    return { title: TIER_LABELS[tier], detail: "Through your organisation", tone: "accent" };
  }

  const { product, state, expiresAt, seats } = entitlement;
  const title = PRODUCT_TITLES[product];
  const endDate = formatDate(expiresAt);
  if (state === "grace") {
    const detail = `Your payment didn't go through. Update it by ${endDate} to keep your plan.`;
    return { title, detail, tone: "critical" };
  }
  if (new Date(expiresAt) <= now) {
    return { title, detail: `Waiting for the renewal due on ${endDate}`, tone: "medium" };
  }
  if (state === "trial") {
    const dayCount = differenceInCalendarDays(expiresAt, now);
    const detail =
      dayCount > 0 ? `${formatCount(dayCount, "day")} left, until ${endDate}` : "Ends today";
    return { title: "Free trial", detail, tone: "accent" };
  }
  const detail = seats
    ? `${formatCount(seats, "seat")}, until ${endDate}`
    : `Renews ${endDate} unless cancelled`;
  return { title, detail, tone: "accent" };
}

/** True when the app store bills the user. Enterprise is billed by the operator. */
export function hasStoreSubscription({ entitlement }: Me): boolean {
  return entitlement !== null && entitlement.product !== "enterprise";
}
