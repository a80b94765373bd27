import { router } from "expo-router";

import { useMe } from "@/hooks/session/use-me";
import type { FeatureId } from "@/lib/api/types";

interface FeatureGate {
  /** False until the limits have loaded; the server enforces them independently. */
  isLocked: boolean;
  /** Returns a handler that opens the paywall while the feature is locked, and else runs `action`. */
  guardAction: (action: () => void) => () => void;
}

/** Opens the paywall, whose headline depends on `featureId`. */
export function openPaywall(featureId?: FeatureId): void {
  router.navigate({ pathname: "/paywall", params: featureId ? { featureId } : {} });
}

export function useFeatureGate(featureId: FeatureId): FeatureGate {
  const { data: me } = useMe();
  const isLocked = me !== undefined && !me.limits.featureIds.includes(featureId);
  return {
    isLocked,
    guardAction: (action) => (isLocked ? () => openPaywall(featureId) : action),
  };
}
