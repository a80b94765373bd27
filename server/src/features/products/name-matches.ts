import { buildTermIndex, findTermMatches, type TermMatch } from "../../lib/term-index.ts";
import { CURATED_PRODUCTS, type CuratedProduct } from "./curated-products.ts";
import { isCuratedVendor, hasVendor } from "./name-index.ts";
import { isPlatform, PRODUCT_TERMS } from "./product-terms.ts";

interface ProductTerm {
  product: CuratedProduct;
  term: string;
  isCaseSensitive: boolean;
  needsVendor: boolean;
}

type NameMatch = TermMatch & ProductTerm;

/** The "2Shell" of "PHP2Shell", which the term index reads as separate words. */
const NICKNAME_END_PATTERN = /^\d+\p{L}/u;

/** The term index ignores punctuation, which would make "Notepad++" and "Notepad" one term. */
function replacePlusSigns(text: string): string {
  return text.replaceAll("++", "pp");
}

function listProductTerms(product: CuratedProduct): ProductTerm[] {
  const { caseSensitiveNames, namesThatNeedVendor, ignoredNames } = PRODUCT_TERMS;
  const names = [product.name, ...product.aliases];
  const editionNames = product.recordNames.filter((name) => !name.endsWith("*"));
  const qualifiedNames = [product.vendor, ...product.otherVendors].flatMap((vendor) =>
    [...names, ...editionNames].map((name) =>
      name.startsWith(`${vendor} `) ? name : `${vendor} ${name}`,
    ),
  );
  return [...names.filter((name) => !ignoredNames.has(name)), ...qualifiedNames].map((name) => {
    const needsVendor = namesThatNeedVendor.has(name);
    const isCaseSensitive = needsVendor || caseSensitiveNames.has(name);
    const term = replacePlusSigns(isCaseSensitive ? name : name.toLowerCase());
    return { product, term, isCaseSensitive, needsVendor };
  });
}

/** The "Fusion" of "VMware Fusion", for a text that names the vendor elsewhere. */
function listShortTerms(product: CuratedProduct): ProductTerm[] {
  if (isPlatform(product)) return [];
  const vendorPrefix = `${product.vendor} `;
  return [product.name, ...product.aliases]
    .filter((name) => name.startsWith(vendorPrefix))
    .map((name) => name.slice(vendorPrefix.length))
    .filter((term) => !PRODUCT_TERMS.ignoredShortNames.has(term))
    .map((term) => ({ product, term, isCaseSensitive: /[A-Z]/.test(term), needsVendor: true }));
}

const productTerms = [
  ...CURATED_PRODUCTS.flatMap(listProductTerms),
  ...CURATED_PRODUCTS.flatMap(listShortTerms),
];
/** Vendors can share a short term, so a match's `groupName` is an index into `productTerms`. */
const termIndex = buildTermIndex(
  Object.fromEntries(productTerms.map(({ term }, index) => [index, [term]])),
);

/** True for the "Linux" of "AnyDesk Linux flaw", which names an edition of another product. */
function isEditionName({ product, start }: NameMatch, sentence: string): boolean {
  if (!isPlatform(product)) return false;
  const previousWord = sentence.slice(0, start).split(" ").at(-2) ?? "";
  return (
    /^\p{Lu}.*\w$/u.test(previousWord) &&
    isCuratedVendor(previousWord) &&
    !hasVendor(product, previousWord)
  );
}

function isProductName(match: NameMatch, sentence: string, vendorContext: string): boolean {
  const { product, term, isCaseSensitive, needsVendor, end } = match;
  if (needsVendor && !vendorContext.includes(product.vendor)) return false;
  // The index also matches plurals, and "Defenders" or "Exchanges" is an ordinary word.
  if (isCaseSensitive && sentence[end - 1] === "s" && !term.endsWith("s")) return false;
  return !NICKNAME_END_PATTERN.test(sentence.slice(end)) && !isEditionName(match, sentence);
}

/**
 * Of overlapping names, the first and longest is used: "Windows Server" takes precedence over
 * "Windows".
 */
export function findNames(sentence: string, vendorContext: string): NameMatch[] {
  const matches = findTermMatches(termIndex, replacePlusSigns(sentence)).toSorted(
    (first, second) => first.start - second.start || second.end - first.end,
  );
  const names: NameMatch[] = [];
  for (const match of matches) {
    const productTerm = productTerms[Number(match.groupName)];
    if (productTerm === undefined || match.start < (names.at(-1)?.end ?? 0)) continue;
    const name = { ...match, ...productTerm };
    if (isProductName(name, sentence, vendorContext)) names.push(name);
  }
  return names;
}
