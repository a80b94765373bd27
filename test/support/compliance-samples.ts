import type { Acknowledgement, ItemDetail } from "@/lib/api/types";

import { buildItem } from "../../dev/in-memory-api/features/items";
import type { ApiState } from "../../dev/in-memory-api/registry";

/** Returns an item, titled after its id, that is in the scope of PCI DSS. */
export function buildMatchedItem(id: string, overrides: Partial<ItemDetail> = {}): ItemDetail {
  return buildItem({
    id,
    title: `Skimmer ${id}`,
    frameworks: ["pci-dss"],
    frameworkNames: ["PCI DSS"],
    frameworkMatches: [
      {
        id: "pci-dss",
        name: "PCI DSS",
        matchType: "scope",
        evidence: "“card skimmer”",
        control: { id: "6.4.3", title: "Control payment-page scripts" },
      },
    ],
    ...overrides,
  });
}

export function buildAcknowledgement(
  itemId: string,
  overrides: Partial<Acknowledgement> = {},
): Acknowledgement {
  return {
    itemId,
    resolution: "remediated",
    note: "Patched on Monday",
    at: "2026-03-02T09:30:00.000Z",
    userId: "user-2",
    userEmail: "auditor@example.com",
    taskCount: 0,
    canReopen: true,
    ...overrides,
  };
}

/** Seeds the dashboard's totals, and the same counts for PCI DSS. */
export function seedDashboardCounts(
  state: ApiState,
  { open = 0, acknowledged = 0, overdueCount = 0 },
): void {
  const totals = { total: open + acknowledged, open, acknowledged };
  state.dashboardCounts = { totals, overdueCount };
  state.frameworkCounts = { "pci-dss": state.dashboardCounts };
}
