import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys } from "@/lib/api/query-keys";
import type { Plan } from "@/services/billing-service";
import { useServices } from "@/services/services";

/** The store's plans, longest period first. Empty when this build has no store adapter. */
export function usePlans(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: queryKeys.plans,
    queryFn: () => billing.getPlans(),
    select: (plans) => [...plans].sort((first, second) => second.price - first.price),
    // Prices and trial eligibility must be current each time the paywall opens.
    gcTime: 0,
  });
}
