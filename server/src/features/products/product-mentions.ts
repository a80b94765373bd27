import { uniq } from "es-toolkit";

import { buildTermIndex, findTermMatches, type TermMatch } from "../../lib/term-index.ts";
import { CURATED_PRODUCTS, type CuratedProduct } from "./curated-products.ts";
import { buildGroupPattern, isPluginHost, PRODUCT_TERMS } from "./product-terms.ts";

/** Curated products that a sentence lists together, with the words on either side of the list. */
export interface Mention {
  products: CuratedProduct[];
  textBefore: string;
  textAfter: string;
}

interface ProductTerm {
  product: CuratedProduct;
  term: string;
  isCaseSensitive: boolean;
  needsVendor: boolean;
}

type NameMatch = TermMatch & ProductTerm;

const CONTEXT_LENGTH = 120;

/** The "2Shell" of "PHP2Shell", which the term index reads as separate words. */
const NICKNAME_END_PATTERN = /^\d+\p{L}/u;
const LIST_GAP_PATTERN =
  /^(?: ?\([^()]{0,20}\)|\)| v?\d[\w.]*| software)*(?:,? (?:and|or|&) |, | ?[/•] ?| \(| )$/i;
const TOOL_PATTERNS = buildRolePatterns("toolPrefix", "toolSuffix");
const PLATFORM_PATTERNS = buildRolePatterns("platformPrefix", "platformSuffix");
const FIX_FOR_PATTERN = new RegExp(`${buildGroupPattern("fix")} for (?:the |its )?$`, "i");
const PLUGIN_SUFFIX_PATTERN = new RegExp(`^(?: [^\\s,]+){0,5} ${buildGroupPattern("plugin")}`, "i");
export const FLAW_PATTERN = new RegExp(buildGroupPattern("flaw"), "i");

function buildRolePatterns(
  prefixGroup: string,
  suffixGroup: string,
): { prefix: RegExp; suffix: RegExp } {
  return {
    prefix: new RegExp(
      `${buildGroupPattern(prefixGroup)} (?:(?:the|an?|all|its|[\\d,+]+) )?$`,
      "i",
    ),
    suffix: new RegExp(`^[ -]${buildGroupPattern(suffixGroup)}`, "i"),
  };
}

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

const productTerms = new Map(
  CURATED_PRODUCTS.flatMap(listProductTerms).map((productTerm) => [productTerm.term, productTerm]),
);
const termIndex = buildTermIndex(
  Object.fromEntries([...productTerms.keys()].map((term) => [term, [term]])),
);

/** Of overlapping names, the first and longest counts: "Windows Server" hides "Windows". */
function findNames(sentence: string, vendorContext: string): NameMatch[] {
  const matches = findTermMatches(termIndex, replacePlusSigns(sentence)).toSorted(
    (first, second) => first.start - second.start || second.end - first.end,
  );
  const names: NameMatch[] = [];
  for (const match of matches) {
    const productTerm = productTerms.get(match.groupName);
    if (productTerm === undefined || match.start < (names.at(-1)?.end ?? 0)) continue;
    if (productTerm.needsVendor && !vendorContext.includes(productTerm.product.vendor)) continue;
    // The index also matches plurals, and "Defenders" or "Exchanges" is an ordinary word.
    if (productTerm.isCaseSensitive && match.end - match.start > productTerm.term.length) continue;
    if (NICKNAME_END_PATTERN.test(sentence.slice(match.end))) continue;
    names.push({ ...match, ...productTerm });
  }
  return names;
}

/** `vendorContext` is searched for the vendors that some names need. */
export function findMentions(sentence: string, vendorContext: string): Mention[] {
  const lists: { products: CuratedProduct[]; start: number; end: number }[] = [];
  for (const { product, start, end } of findNames(sentence, vendorContext)) {
    const list = lists.at(-1);
    const gap = sentence.slice(list?.end, start);
    if (list && gap.length < CONTEXT_LENGTH && LIST_GAP_PATTERN.test(gap)) {
      list.products = uniq([...list.products, product]);
      list.end = end;
    } else {
      lists.push({ products: [product], start, end });
    }
  }
  return lists.map(({ products, start, end }) => ({
    products,
    textBefore: sentence.slice(Math.max(start - CONTEXT_LENGTH, 0), start),
    textAfter: sentence.slice(end, end + CONTEXT_LENGTH).replace(/^\)/, ""),
  }));
}

export function hasPlatform({ products }: Mention): boolean {
  const { platformCategories, platformIds } = PRODUCT_TERMS;
  return products.some(
    ({ id, category }) => platformCategories.has(category) || platformIds.has(id),
  );
}

/** True for "Jenkins Git plugin", but not for "WordPress flaw installs themes". */
function startsPluginName({ products, textAfter }: Mention): boolean {
  if (!products.some(({ id }) => isPluginHost(id))) return false;
  const pluginName = PLUGIN_SUFFIX_PATTERN.exec(textAfter)?.[0];
  return pluginName !== undefined && !FLAW_PATTERN.test(pluginName);
}

/** True where the name only describes something else: "on Windows", "Android malware". */
export function isIncidental(mention: Mention): boolean {
  const { products, textBefore, textAfter } = mention;
  const { prefix, suffix } = hasPlatform(mention) ? PLATFORM_PATTERNS : TOOL_PATTERNS;
  if (prefix.test(textBefore) && !FIX_FOR_PATTERN.test(textBefore)) return true;
  if (products.every(({ hostId }) => hostId !== undefined) && textAfter.startsWith(" plugin")) {
    return false;
  }
  // "code" is a suffix, but "code execution" is a flaw.
  const isFollowedByFlaw = FLAW_PATTERN.exec(textAfter)?.index === 1;
  return startsPluginName(mention) || (suffix.test(textAfter) && !isFollowedByFlaw);
}
