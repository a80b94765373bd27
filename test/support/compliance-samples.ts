import type { Acknowledgement, ItemDetail } from "@/lib/api/types";

import { buildItem } from "../../dev/in-memory-api/features/items";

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
