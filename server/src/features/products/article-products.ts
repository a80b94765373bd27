import { uniq } from "es-toolkit";

import { truncateText } from "../../lib/plain-text.ts";
import type { SourceDefinition } from "../sources/source-definition.ts";
import type { CuratedProduct } from "./curated-products.ts";
import { findByName } from "./name-index.ts";
import {
  findMentions,
  FLAW_PATTERN,
  hasPlatform,
  isIncidental,
  listSentences,
  type Mention,
} from "./product-mentions.ts";
import { buildGroupPattern } from "./product-terms.ts";

type Publisher = Pick<SourceDefinition, "type" | "vendor">;

interface Article {
  title: string;
  summary: string;
  /** See `extractFlawStatements`. */
  flawStatements?: string[];
}

const MAX_STATEMENT_LENGTH = 1000;
const MAX_STATEMENTS_LENGTH = 6000;

const FLAW = buildGroupPattern("flawOrFix");
const AFFECTED = buildGroupPattern("affected");
const FLAW_OR_FIX_PATTERN = new RegExp(FLAW, "i");
const STATEMENT_PATTERN = new RegExp(`${FLAW}|${AFFECTED}`, "i");

/** A word that can stand between a product's name and the flaw that it has. */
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

function publishesAdvisories({ type, vendor }: Publisher): boolean {
  return vendor !== undefined || type === "government" || type === "international";
}

/**
 * The sentences of an advisory that speak of a flaw or of what is affected. They are stored as text,
 * not as product ids, so that reclassification finds the products of a later curated file in them.
 */
export function extractFlawStatements(text: string, publisher: Publisher): string[] {
  if (!publishesAdvisories(publisher)) return [];
  const statements = listSentences(text)
    .filter((sentence) => STATEMENT_PATTERN.test(sentence))
    .map((sentence) => truncateText(sentence, MAX_STATEMENT_LENGTH));
  let totalLength = 0;
  return uniq(statements).filter(({ length }) => (totalLength += length) <= MAX_STATEMENTS_LENGTH);
}

/** A platform needs the flaw beside its name, or to be listed: "These are affected: • Windows". */
function isSaidToHaveFlaw(mention: Mention, sentence: string): boolean {
  if (mention.textBefore.endsWith("• ") && STATEMENT_PATTERN.test(sentence)) return true;
  return isBesideFlaw(mention) || (!hasPlatform(mention) && FLAW_PATTERN.test(sentence));
}

function isBesideFlaw({ textBefore, textAfter }: Mention): boolean {
  return FLAW_AFTER_PATTERN.test(textAfter) || FLAW_BEFORE_PATTERN.test(textBefore);
}

/** The title of a text about a flaw names what has it, unless that is a platform in passing. */
function isTitleSubject(mention: Mention, title: string, isAdvisory: boolean): boolean {
  if (!hasPlatform(mention) || isBesideFlaw(mention)) return true;
  return mention.textBefore === "" && (isAdvisory || FLAW_PATTERN.test(title));
}

/** A distribution's advisories name only the package. */
function listDistributions(vendors: string[]): CuratedProduct[] {
  const products = vendors.flatMap((vendor) => findByName("", vendor) ?? []);
  return products.filter(({ isDistribution }) => isDistribution);
}

/** The curated products that an article says have a flaw or a patch, in order of appearance. */
export function findArticleProductIds(article: Article, publishers: Publisher[]): string[] {
  const { title, summary, flawStatements = [] } = article;
  const sentences = uniq([...listSentences(summary), ...flawStatements]);
  const text = [title, ...sentences].join("\n");
  const isAdvisory = publishers.some(publishesAdvisories);
  // In the news, a security update without a flaw is one that broke something.
  if (!(isAdvisory ? FLAW_OR_FIX_PATTERN : FLAW_PATTERN).test(text)) return [];

  const vendors = publishers.flatMap(({ vendor }) => vendor ?? []);
  const vendorContext = [...vendors, text].join("\n");
  const mentions = [
    ...findMentions(title, vendorContext).filter((mention) =>
      isTitleSubject(mention, title, isAdvisory),
    ),
    ...sentences.flatMap((sentence) =>
      findMentions(sentence, vendorContext).filter((mention) =>
        isSaidToHaveFlaw(mention, sentence),
      ),
    ),
  ];
  const products = mentions.flatMap((mention) => (isIncidental(mention) ? [] : mention.products));
  return uniq([...products, ...listDistributions(vendors)].map(({ id }) => id));
}
