import { findArticleProducts } from "../products/article-products.ts";
import { mergeProducts } from "../products/merge-products.ts";
import type { ProductRef } from "../products/schemas.ts";
import type { SourceDefinition } from "../sources/source-definition.ts";
import type { CveFacts } from "./cve-facts.ts";
import type { Entry } from "./entry.ts";

/**
 * The curated products that the item's text reports as vulnerable, then the products of its CVEs.
 */
export function listItemProducts(
  item: Pick<Entry, "kind" | "title" | "summary" | "flawStatements">,
  sources: SourceDefinition[],
  cves: CveFacts[],
): ProductRef[] {
  const cveProducts = cves.flatMap((cve) => cve.products);
  // A listing of "Multiple Products" names them only in its text.
  const isTextRead =
    item.kind === "article" || (item.kind === "kev_listing" && cveProducts.length === 0);
  const textProducts = isTextRead ? findArticleProducts(item, sources) : [];
  return mergeProducts([...textProducts.map(({ id, name }) => ({ id, name })), ...cveProducts]);
}
