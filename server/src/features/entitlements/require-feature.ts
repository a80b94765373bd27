import { ApiError } from "../../http/api-error.ts";
import { type FeatureId, hasFeature, type Tier } from "./tier-limits.ts";

/** Throws the 403 that opens the Paywall unless `tier` unlocks `featureId`. */
export function requireFeature(tier: Tier, featureId: FeatureId): void {
  if (hasFeature(tier, featureId)) return;
  const planName = hasFeature("pro", featureId) ? "Pro" : "Enterprise";
  throw new ApiError(403, "tier_limit", `This comes with Sevline ${planName}.`, { featureId });
}
