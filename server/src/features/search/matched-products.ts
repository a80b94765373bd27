import { normalizeSearchText, splitWords } from "../items/search-text.ts";
import type { SearchTerm } from "./search-terms.ts";

const MAX_PRODUCT_COUNT = 3;

function containsTerm(text: string, { words, isPrefix }: SearchTerm): boolean {
  const paddedText = ` ${splitWords(normalizeSearchText(text)).join(" ")} `;
  return paddedText.includes(` ${words.join(" ")}${isPrefix ? "" : " "}`);
}

/** Returns the first of `productNames` that contain one of `terms`, to explain a result. */
export function findMatchedProducts(productNames: string[], terms: SearchTerm[]): string[] {
  return productNames
    .filter((name) => terms.some((term) => containsTerm(name, term)))
    .slice(0, MAX_PRODUCT_COUNT);
}
