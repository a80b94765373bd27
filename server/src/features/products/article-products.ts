import { uniq } from "es-toolkit";

import type { CuratedProduct } from "./curated-products.ts";
import {
  listSentences,
  type Publisher,
  publishesAdvisories,
  STATEMENT_PATTERN,
} from "./flaw-statements.ts";
import { findByName, hasVendor } from "./name-index.ts";
import {
  findMentions,
  FLAW_PATTERN,
  hasPlatform,
  isIncidental,
  type Mention,
} from "./product-mentions.ts";
import { buildGroupPattern } from "./product-terms.ts";

interface Article {
  title: string;
  summary: string;
  /** See `extractFlawStatements`. */
  flawStatements?: string[];
}

const FLAW = buildGroupPattern("flawOrFix");
const AFFECTED = buildGroupPattern("affected");
const VERSION_PATTERN = /^ (?:version |v)?\d+\.\d/;
const FLAW_OR_FIX_PATTERN = new RegExp(FLAW, "i");
const THREAT_PATTERN = new RegExp(buildGroupPattern("threat"), "i");
const NICKNAME_PATTERN = /\b([a-z]+)\d(?:shell|root)\b/gi;

/** A word that can occur between a product's name and a vulnerability term. */
const WORD = `(?: (?!${buildGroupPattern("clauseWord")})[^\\s,;:]+)`;

/** "Cisco ISE authentication flaw", "Chrome 153 patches 16 vulnerabilities". */
const FLAW_AFTER_PATTERN = new RegExp(`^(?:['’]s)?:?${WORD}{0,6}? (?:${FLAW}|${AFFECTED})`, "i");

/** "flaws were found in the web server of", "exploit public-facing", "affected products: •". */
const FLAW_BEFORE_PATTERN = new RegExp(
  [
    `${FLAW}\\S*(?: \\S+){0,7} ${buildGroupPattern("flawLink")}${WORD}{0,3} \\.?$`,
    `${buildGroupPattern("flawVerb")}${WORD}{0,2} $`,
    `${AFFECTED}${WORD}{0,2}:? $`,
    `${FLAW}(?: \\S+){0,2} for (?:the |its )?$`,
  ].join("|"),
  "i",
);

function isAdjacentToFlaw({ textBefore, textAfter }: Mention): boolean {
  return FLAW_AFTER_PATTERN.test(textAfter) || FLAW_BEFORE_PATTERN.test(textBefore);
}

/**
 * For news, requires both a flaw term and a threat term: either alone can describe a non-security
 * bug.
 */
function reportsFlaw(text: string, isAdvisory: boolean): boolean {
  if (isAdvisory) return FLAW_OR_FIX_PATTERN.test(text);
  return FLAW_PATTERN.test(text) && THREAT_PATTERN.test(text);
}

/** Weaker evidence than `isAdjacentToFlaw`: the title of a text about a flaw. */
function isImpliedByTitle(mention: Mention): boolean {
  if (!hasPlatform(mention)) return true;
  return mention.textBefore === "" && VERSION_PATTERN.test(mention.textAfter);
}

/**
 * Weaker evidence than `isAdjacentToFlaw`: a list ("These are affected: • Windows"), or a version.
 */
function isImpliedBySentence(mention: Mention, sentence: string): boolean {
  if (mention.textBefore.endsWith("• ") && STATEMENT_PATTERN.test(sentence)) return true;
  if (hasPlatform(mention)) return false;
  return STATEMENT_PATTERN.test(sentence) || VERSION_PATTERN.test(mention.textAfter);
}

function selectProducts(
  mentions: Mention[],
  isImplied: (mention: Mention) => boolean,
): CuratedProduct[] {
  return mentions
    .filter(
      (mention) => (isAdjacentToFlaw(mention) || isImplied(mention)) && !isIncidental(mention),
    )
    .flatMap(({ products }) => products);
}

/** The products that a flaw is named after: "PHP2Shell". */
function listNicknameProducts(text: string): CuratedProduct[] {
  return [...text.matchAll(NICKNAME_PATTERN)].flatMap(
    ([, name = ""]) => findByName("", name) ?? [],
  );
}

/** A distribution's advisories name only the package. */
function listDistributions(vendors: string[]): CuratedProduct[] {
  const products = vendors.flatMap((vendor) => findByName("", vendor) ?? []);
  return products.filter(({ isDistribution }) => isDistribution);
}

/**
 * The curated products that an article reports as vulnerable or patched, in order of appearance.
 */
export function findArticleProducts(article: Article, publishers: Publisher[]): CuratedProduct[] {
  const { title, summary, flawStatements = [] } = article;
  const sentences = uniq([...listSentences(summary), ...flawStatements]);
  const text = [...listSentences(title), ...sentences].join("\n");
  const isAdvisory = publishers.some(publishesAdvisories);
  if (!reportsFlaw(text, isAdvisory)) return [];

  const vendors = publishers.flatMap(({ vendor }) => vendor ?? []);
  const vendorContext = [...vendors, text].join("\n");
  const titleMentions = listSentences(title).flatMap((sentence) =>
    findMentions(sentence, vendorContext),
  );
  const titleProducts = selectProducts(titleMentions, isImpliedByTitle);
  const bodyProducts = sentences.flatMap((sentence) =>
    selectProducts(findMentions(sentence, vendorContext), (mention) =>
      isImpliedBySentence(mention, sentence),
    ),
  );
  // The body of a vendor's advisory names other vendors' products as integrations and platforms.
  const relevantProducts = bodyProducts.filter((product) =>
    publishers.some(({ vendor }) => vendor === undefined || hasVendor(product, vendor)),
  );
  const statedProducts = [...titleProducts, ...relevantProducts];
  // A platform at the start of a title can be the reporter ("Cloudflare detects PHP flaw").
  const subjectProducts = selectProducts(
    titleMentions,
    ({ textBefore }) => textBefore === "" && (isAdvisory || FLAW_PATTERN.test(title)),
  );
  const products =
    statedProducts.length > 0
      ? statedProducts
      : [...subjectProducts, ...listNicknameProducts(text)];
  return uniq([...products, ...listDistributions(vendors)]);
}
