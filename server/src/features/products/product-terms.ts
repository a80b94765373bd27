import { escapeRegExp } from "es-toolkit";
import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import { listInflections } from "../../lib/term-index.ts";
import { listTerms, termGroupsSchema } from "../../lib/term-rules.ts";
import type { CuratedProduct } from "./curated-products.ts";

const nameSetSchema = z
  .array(z.string())
  .transform((lines) => new Set(lines.flatMap((line) => line.split(", "))));

export const PRODUCT_TERMS = readDataFile(
  "products/terms.json",
  z.strictObject({
    /** Names and aliases that are also ordinary words or abbreviations. */
    caseSensitiveNames: nameSetSchema,
    /** These match only in a text that names the vendor, or that the vendor publishes. */
    namesThatNeedVendor: nameSetSchema,
    /** In a text, these match only directly after the vendor. */
    ignoredNames: nameSetSchema,
    /**
     * Names without their vendor prefix that are too general to match: "Tools" of "VMware Tools".
     */
    ignoredShortNames: nameSetSchema,
    /** Texts often name these as a runtime platform or an attack tool. */
    platformCategories: nameSetSchema,
    platformIds: nameSetSchema,
    pluginHosts: z.array(
      z.strictObject({
        id: z.string(),
        collectionUrlPattern: z.string().transform((pattern) => new RegExp(pattern, "i")),
      }),
    ),
    groups: termGroupsSchema,
  }),
);

export function isPlatform({ id, category }: CuratedProduct): boolean {
  return PRODUCT_TERMS.platformCategories.has(category) || PRODUCT_TERMS.platformIds.has(id);
}

export function isPluginHost(productId: string): boolean {
  return PRODUCT_TERMS.pluginHosts.some(({ id }) => id === productId);
}

/** The source of a regular expression for any whole term of the group, singular or plural. */
export function buildGroupPattern(groupName: string): string {
  const terms = listTerms(PRODUCT_TERMS.groups, groupName).flatMap(listInflections);
  const patterns = terms.map((term) => escapeRegExp(term).replace(/[ -]/g, "[ ‑-]"));
  return `\\b(?:${patterns.join("|")})\\b`;
}
