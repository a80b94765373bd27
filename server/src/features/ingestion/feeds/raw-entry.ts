/** An entry's fields as published, in one shape for every feed format. Text can hold HTML. */
export interface RawEntry {
  guid?: string;
  link?: string;
  /** The base URL for a relative `link`, itself relative to the document's URL. */
  baseUrl?: string;
  title?: string;
  summary?: string;
  content?: string;
  /** Candidates for the publication date, best first. */
  dates?: (string | undefined)[];
  categories?: (string | undefined)[];
  /** Set by publishers that list each revision as an entry. The original is 1. */
  revision?: number;
  /** The entry as published, instead of the other fields when it cannot be parsed. */
  malformedText?: string;
}
