import { findCveIds } from "../../../lib/cve-id.ts";
import { findTerms } from "../../../lib/term-rules.ts";
import type { ItemRow } from "../../items/tables.ts";
import { publishesAdvisories } from "../../products/flaw-statements.ts";
import { isCuratedVendor } from "../../products/name-index.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import { STORY_TERM_INDEX } from "./story-terms.ts";

/** An article that names more CVEs is about a release or a campaign, not about each of them. */
export const MAX_SUBJECT_CVE_COUNT = 3;

/**
 * How an item is compared during grouping.
 *
 * - `record`: a CVE record, or an entry of a per-CVE feed.
 * - `event`: a KEV listing or an EPSS increase.
 * - `news`: an article that is compared by its CVEs and its text.
 * - `advisory`: follows its publisher's template, so it is compared only by its CVEs.
 * - `standalone`: a round-up or a promotional piece, which is not compared.
 */
export type StoryRole = "record" | "event" | "news" | "advisory" | "standalone";

export interface Classification {
  role: StoryRole;
  /** The CVEs that the item is about, sorted. Those that it merely mentions are omitted. */
  subjectCveIds: string[];
}

type ItemContent = Pick<ItemRow, "kind" | "title" | "summary" | "cveIds" | "isPromotional">;
type Publisher = Pick<SourceDefinition, "type" | "vendor" | "isPerCveFeed">;

function listSubjectCveIds({ title, cveIds }: ItemContent, isAboutFlaw: boolean): string[] {
  const titleCveIds = findCveIds(title);
  if (titleCveIds.length > 0) return titleCveIds;
  return isAboutFlaw ? cveIds : [];
}

function limitSubject(cveIds: string[]): string[] {
  return cveIds.length > MAX_SUBJECT_CVE_COUNT ? [] : cveIds.toSorted();
}

/** True for a title such as "Citrix, Fortinet and Ivanti patch 29 flaws". */
function startsWithVendorList(title: string): boolean {
  const [firstPart = "", secondPart = ""] = title.split(/, | and | & /, 2);
  const words = secondPart.split(" ");
  const secondNames = [1, 2].map((wordCount) => words.slice(0, wordCount).join(" "));
  return isCuratedVendor(firstPart) && secondNames.some(isCuratedVendor);
}

/** Returns an item's `StoryRole` and subject CVEs. `publisher` is the item's first source. */
export function classifyItem(item: ItemContent, publisher: Publisher | undefined): Classification {
  const { kind, title, summary, cveIds } = item;
  if (kind !== "article" || publisher?.isPerCveFeed) {
    const role = kind === "kev_listing" || kind === "epss_increase" ? "event" : "record";
    const [cveId] = [...findCveIds(title).filter((id) => cveIds.includes(id)), ...cveIds];
    return { role, subjectCveIds: cveId === undefined ? [] : [cveId] };
  }

  const { inTitle, inText } = findTerms(STORY_TERM_INDEX, title, [summary]);
  const isRoundUp = inTitle.has("roundUp") || (inTitle.has("flaw") && startsWithVendorList(title));
  if (item.isPromotional || isRoundUp) return { role: "standalone", subjectCveIds: [] };

  const mentionsFlaw = cveIds.length > 0 || inText.has("flaw");
  const isAdvisory = mentionsFlaw && publisher !== undefined && publishesAdvisories(publisher);
  // `cveIds` come from the whole text, where a report may mention a CVE that is not its subject.
  const summaryMentionsFlaw = inText.has("flaw") || findCveIds(summary).length > 0;
  const isAboutFlaw =
    isAdvisory || inTitle.has("flaw") || (summaryMentionsFlaw && cveIds.length === 1);
  return {
    role: isAdvisory ? "advisory" : "news",
    subjectCveIds: limitSubject(listSubjectCveIds(item, isAboutFlaw)),
  };
}
