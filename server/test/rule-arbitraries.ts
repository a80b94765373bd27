import fc from "fast-check";

import { normalizeKeywords } from "../src/features/rules/keyword.ts";
import { EXPLOITATION_LEVELS, MIN_EXPLOITATION_LEVELS } from "../src/lib/exploitation.ts";
import { SEVERITIES } from "../src/lib/severity.ts";

// A small alphabet of overlapping fragments, so that matches and near misses are both common.
const CVE_IDS = ["CVE-2026-1234", "CVE-2026-12345"];
const WORDS = "ssh SSH Open sou rce RCE os OS café CAFÉ cafe cafe\u0301 C++ .NET 4".split(" ");
const SEPARATORS = ["", " ", " ", "  ", "_", "\u00a0", "-", "‑", "–"];
const SOURCE_IDS = ["news", "cert", "vendor"];
const PRODUCT_IDS = ["fortios", "jenkins", "openssl"];
const FRAMEWORK_IDS = ["gdpr", "hipaa"];

function createTextArbitrary(maxWordCount: number, separators: string[]) {
  const fragment = fc.tuple(fc.constantFrom(...WORDS, ...CVE_IDS), fc.constantFrom(...separators));
  return fc
    .array(fragment, { minLength: 1, maxLength: maxWordCount })
    .map((fragments) => fragments.flat().join(""));
}

function createMostlyEmptyArbitrary<Value>(arbitrary: fc.Arbitrary<Value>, emptyValue: Value) {
  return fc.oneof({ arbitrary: fc.constant(emptyValue), weight: 4 }, { arbitrary, weight: 1 });
}

const textArbitrary = createTextArbitrary(6, [...SEPARATORS, "\n"]);
const epssArbitrary = fc.constantFrom<number | null>(null, 0, 0.1, 0.5);

const keywordsArbitrary = fc
  .array(
    fc
      .tuple(createTextArbitrary(2, SEPARATORS), fc.boolean())
      .map(([text, isQuoted]) => (isQuoted ? `"${text}"` : text)),
    { maxLength: 4 },
  )
  .map(normalizeKeywords);

export const conditionsArbitrary = fc.record({
  keywords: keywordsArbitrary,
  excludeKeywords: createMostlyEmptyArbitrary(keywordsArbitrary, []),
  productsOnly: createMostlyEmptyArbitrary(fc.constant<boolean>(true), false),
  productIds: createMostlyEmptyArbitrary(fc.subarray(PRODUCT_IDS), []),
  includesFollowedProducts: fc.constant<boolean>(false),
  sourceIds: createMostlyEmptyArbitrary(fc.subarray(SOURCE_IDS), []),
  severities: createMostlyEmptyArbitrary(fc.subarray([...SEVERITIES]), []),
  minEpss: createMostlyEmptyArbitrary(epssArbitrary, null),
  minExploitation: createMostlyEmptyArbitrary(fc.constantFrom(...MIN_EXPLOITATION_LEVELS), null),
  kevOnly: createMostlyEmptyArbitrary(fc.constant<boolean>(true), false),
  frameworks: createMostlyEmptyArbitrary(fc.subarray(FRAMEWORK_IDS), []),
});

export const itemArbitrary = fc.record({
  title: textArbitrary,
  summary: textArbitrary,
  productNames: fc.array(createTextArbitrary(2, SEPARATORS), { maxLength: 3 }),
  products: fc.subarray(PRODUCT_IDS.map((id) => ({ id, name: id }))),
  cveIds: fc.subarray(CVE_IDS),
  sourceIds: fc.subarray(SOURCE_IDS, { minLength: 1 }),
  severity: fc.constantFrom(...SEVERITIES),
  cvssScore: fc.constant(null),
  epss: epssArbitrary,
  exploitation: fc.constantFrom(...EXPLOITATION_LEVELS),
  kev: fc.boolean(),
  frameworks: fc.subarray(FRAMEWORK_IDS),
});
