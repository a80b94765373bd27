import { z } from "zod";

import { readDataFile } from "../../../lib/data-file.ts";
import { buildTermIndex, findTermMatches } from "../../../lib/term-index.ts";
import type { Entry } from "../../items/entry.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";

const SECURITY_TERMS = readDataFile("topic-terms.json", z.array(z.string()));

/** Returns a predicate that is true for the entries of `source` that are on topic. */
export function createTopicFilter(source: SourceDefinition): (entry: Entry) => boolean {
  if (!source.isGeneralFeed) return () => true;
  const termIndex = buildTermIndex({ topic: [...SECURITY_TERMS, ...source.topicTerms] });
  return ({ title, summary, cveIds }) =>
    cveIds.length > 0 || findTermMatches(termIndex, `${title}\n${summary}`).length > 0;
}
