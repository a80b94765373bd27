import type { z } from "zod";

import { sourceDefinitionSchema } from "../src/features/sources/source-definition.ts";

export function buildSource(
  fields: Partial<z.input<typeof sourceDefinitionSchema>> & { id: string },
) {
  return sourceDefinitionSchema.parse({
    name: fields.id,
    type: "industry",
    feedKind: "rss",
    url: `http://127.0.0.1:9/${fields.id}`,
    ...fields,
  });
}

export const TEST_SOURCES = [
  buildSource({ id: "news", name: "Example News" }),
  buildSource({ id: "cert", name: "Example CERT", type: "international" }),
  buildSource({ id: "vendor", name: "Acme PSIRT", type: "vendor", vendor: "Acme" }),
  buildSource({ id: "regulator", name: "Example Regulator", type: "compliance" }),
  buildSource({ id: "nvd", name: "NVD", type: "government", parserId: "nvd", isPerCveFeed: true }),
  buildSource({ id: "cisa-kev", name: "CISA KEV", type: "government", parserId: "kev" }),
  buildSource({ id: "first-epss", name: "FIRST EPSS", parserId: "epss" }),
];
