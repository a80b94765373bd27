import { useMe } from "@/hooks/session/use-me";
import type { Severity } from "@/lib/api/types";

/** Critical and High once the plan is known to allow both in a rule or a filter; else Critical. */
export function useSeriousSeverities(): Severity[] {
  const featureIds = useMe().data?.limits.featureIds;
  return featureIds?.includes("multiple_severities") ? ["critical", "high"] : ["critical"];
}
