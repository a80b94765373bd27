import type { Framework } from "@/lib/api/types";

import { findById, type Handlers } from "../handler";

function buildFramework(overrides: Partial<Framework> = {}): Framework {
  return {
    id: "pci-dss",
    name: "PCI DSS 4.0.1",
    shortName: "PCI DSS",
    subject: "Card data",
    region: "Global",
    bodies: ["PCI Security Standards Council"],
    description: "Applies to anyone who stores, processes or transmits payment card data.",
    controls: [{ id: "6.3.3", title: "Security patches are installed", topic: "vulnerability" }],
    matchTypes: ["direct", "scope", "control"],
    isPinned: false,
    itemCounts: {
      total: { last30Days: 6, last90Days: 15 },
      direct: { last30Days: 1, last90Days: 4 },
      scope: { last30Days: 2, last90Days: 5 },
      control: { last30Days: 3, last90Days: 6 },
    },
    ...overrides,
  };
}

export interface FrameworksState {
  frameworks: Framework[];
}

export function createFrameworksState(): FrameworksState {
  return {
    frameworks: [
      buildFramework(),
      buildFramework({
        id: "hipaa",
        name: "HIPAA",
        shortName: "HIPAA",
        subject: "Health data",
        region: "US",
      }),
      buildFramework({
        id: "gdpr",
        name: "GDPR",
        shortName: "GDPR",
        subject: "Personal data",
        region: "EU",
      }),
    ],
  };
}

export const frameworkHandlers: Handlers<FrameworksState> = {
  "GET /frameworks": ({ state }) => ({ items: state.frameworks, nextCursor: null }),
  "PUT /frameworks/{id}/pin": ({ state, params }) => {
    findById(state.frameworks, params.id).isPinned = true;
  },
  "DELETE /frameworks/{id}/pin": ({ state, params }) => {
    findById(state.frameworks, params.id).isPinned = false;
  },
};
