import { uniq } from "es-toolkit";

import type { CuratedProduct } from "./curated-products.ts";
import { findNames } from "./name-matches.ts";
import { buildGroupPattern, isPlatform, isPluginHost } from "./product-terms.ts";

/** Curated products that a sentence lists together, with the words on either side of the list. */
export interface Mention {
  products: CuratedProduct[];
  textBefore: string;
  textAfter: string;
}

const CONTEXT_LENGTH = 120;

const LIST_GAP_PATTERN =
  /^(?: ?\([^()]{0,20}\)|\)| v?\d[\w.]*| software)*(?:,? (?:and|or|&) |, | ?[/•] ?| \(| )$/i;
const TOOL_PATTERNS = buildRolePatterns("toolPrefix", "toolSuffix");
const PLATFORM_PATTERNS = buildRolePatterns("platformPrefix", "platformSuffix");
const FIX_FOR_PATTERN = new RegExp(`${buildGroupPattern("fix")} for (?:the |its )?$`, "i");
const PLUGIN_SUFFIX_PATTERN = new RegExp(`^(?: [^\\s,]+){0,5} ${buildGroupPattern("plugin")}`, "i");
const FLAW_NOUN_SUFFIX_PATTERN = new RegExp(`^ ${buildGroupPattern("flawNoun")}`, "i");
const QUALIFIER_PATTERN = new RegExp(`${buildGroupPattern("qualifierPrefix")} $`, "i");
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

/** `vendorContext` is searched for the vendors that some names require. */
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
  return products.some(isPlatform);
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
  // "via a Windows flaw" is a flaw of Windows, but "Agent for Windows flaw" is not.
  if (FLAW_NOUN_SUFFIX_PATTERN.test(textAfter) && !QUALIFIER_PATTERN.test(textBefore)) return false;
  const { prefix, suffix } = hasPlatform(mention) ? PLATFORM_PATTERNS : TOOL_PATTERNS;
  if (prefix.test(textBefore) && !FIX_FOR_PATTERN.test(textBefore)) return true;
  if (products.every(({ hostId }) => hostId !== undefined) && textAfter.startsWith(" plugin")) {
    return false;
  }
  // "code" is a suffix, but "code execution" is a flaw.
  const isFollowedByFlaw = FLAW_PATTERN.exec(textAfter)?.index === 1;
  return startsPluginName(mention) || (suffix.test(textAfter) && !isFollowedByFlaw);
}
