import { uniqBy } from "es-toolkit";

import type { Cve, Schemas } from "@/lib/api/types";
import { listWords } from "@/lib/items/highlight";
import type { SearchTerm } from "@/lib/search/search-terms";

/** Returns the `storedCves` whose full id or alias matches `terms`. */
export function listNamedStoredCves(storedCves: Cve[], terms: SearchTerm[]): Schemas["NamedCve"][] {
  const termTexts = terms.map(({ words }) => words.join("-"));
  const queryText = termTexts.join("-");
  return uniqBy(storedCves, ({ id }) => id)
    .filter(
      ({ id, knownAs }) =>
        termTexts.some((text) => [text, `cve-${text}`].includes(id.toLowerCase())) ||
        knownAs.some((name) => listWords(name).join("-") === queryText),
    )
    .map((cve) => ({
      ...cve,
      hasRecord: cve.publishedAt !== null || cve.isRejected || cve.kev || cve.epss !== null,
    }));
}
