import type { Schemas } from "@/lib/api/types";

export type SourceType = Schemas["Source"]["type"];

/** In display order. */
export const SOURCE_TYPES: readonly SourceType[] = [
  "government",
  "international",
  "vendor",
  "industry",
  "compliance",
];

export const SOURCE_TYPE_LABELS: Record<SourceType, string> = {
  government: "Government",
  international: "International",
  vendor: "Vendor",
  industry: "Industry",
  compliance: "Compliance",
};
