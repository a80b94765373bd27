import type { CuratedProduct } from "./curated-products.ts";
import { listSentences } from "./flaw-statements.ts";
import { findMentions, isIncidental, type Mention } from "./product-mentions.ts";
import { buildGroupPattern } from "./product-terms.ts";

const MAX_DESCRIPTION_LENGTH = 1000;

const IMPACT_VERB_PATTERN = new RegExp(buildGroupPattern("impactVerb"), "i");
const VERSION_PATTERN = new RegExp(
  `^(?: \\([^()]*\\))?,? \\(?(?:[v<]?=? ?\\d|${buildGroupPattern("versionWord")})`,
  "i",
);
/** The " Big Sur 11.3" of "macOS Big Sur 11.3". */
const NAMED_VERSION_PATTERN = /^(?: [A-Z][a-z]+){1,2} \d+\.\d/;
const NAME_START_PATTERN = /(?:^|[,:;] |\b(?:[Ii]n|of|and|[Tt]he|affects?|affecting) )\.?$/;
const NAME_END_PATTERN = /^(?:[,.:]?$|[,:] |['’]s | \(| [a-z])/;

function hasOpenEndedName({ products }: Mention): boolean {
  return products.at(-1)?.recordNames.some((name) => name.endsWith("*")) ?? false;
}

function hasVersion(mention: Mention): boolean {
  return (
    VERSION_PATTERN.test(mention.textAfter) ||
    (hasOpenEndedName(mention) && NAMED_VERSION_PATTERN.test(mention.textAfter))
  );
}

/** "PHP" is only part of a name in "Simple PHP Blog 1.0" and "PHP-Nuke 7". */
function isWholeName(mention: Mention): boolean {
  return (
    NAME_START_PATTERN.test(mention.textBefore) &&
    (hasOpenEndedName(mention) || hasVersion(mention) || NAME_END_PATTERN.test(mention.textAfter))
  );
}

/** "Sudo allows…" is the subject, and the "PHP" of "allows attackers to run PHP" is not. */
function isSubject({ textBefore }: Mention, sentenceIndex: number): boolean {
  return sentenceIndex === 0 && !IMPACT_VERB_PATTERN.test(textBefore);
}

/** The curated products that `description` names with a version or, unless `needsVersion`, first. */
export function findDescribedProducts(
  description: string,
  { needsVersion }: { needsVersion: boolean },
): CuratedProduct[] {
  const text = description.slice(0, MAX_DESCRIPTION_LENGTH);
  return listSentences(text).flatMap((sentence, sentenceIndex) =>
    findMentions(sentence, text)
      .filter(
        (mention) => hasVersion(mention) || (!needsVersion && isSubject(mention, sentenceIndex)),
      )
      .filter((mention) => isWholeName(mention) && !isIncidental(mention))
      .flatMap(({ products }) => products),
  );
}
