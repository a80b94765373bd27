import { z } from "zod";

export const sourceTypeSchema = z
  .enum(["government", "international", "vendor", "industry", "compliance"])
  .meta({ id: "SourceType" });

export type SourceType = z.infer<typeof sourceTypeSchema>;

export const feedKindSchema = z.enum(["rss", "json", "api"]).meta({ id: "FeedKind" });

const parserIdSchema = z.enum(["feed", "nvd", "cve_list", "kev", "epss", "metasploit"]);

const DEFAULT_POLL_INTERVAL_SECONDS: Record<z.infer<typeof parserIdSchema>, number> = {
  feed: 900,
  nvd: 300,
  cve_list: 120,
  kev: 300,
  epss: 900,
  metasploit: 86_400,
};

/** NVD allows 5 requests in 30 seconds, and GitHub's limit is unpublished. A mirror has neither. */
const REQUEST_INTERVALS_BY_HOST = new Map([
  ["services.nvd.nist.gov", 6.5],
  ["raw.githubusercontent.com", 0.25],
]);

function getDefaultRequestInterval(url: string): number {
  return REQUEST_INTERVALS_BY_HOST.get(new URL(url).hostname) ?? 0;
}

const httpUrlSchema = z.url({ protocol: /^https?$/ });

function isAcceptedBy(construct: (value: string) => unknown): (value: string) => boolean {
  return (value) => {
    try {
      construct(value);
      return true;
    } catch {
      return false;
    }
  };
}

const patternSchema = z.string().refine(
  isAcceptedBy((pattern) => new RegExp(pattern)),
  { error: "Invalid regular expression", abort: true },
);

/** The empty alternative always matches, and the match has an element for each group. */
function hasCaptureGroup(pattern: string): boolean {
  return new RegExp(`${pattern}|`).exec("")?.length !== 1;
}

const timeZoneSchema = z.string().refine(
  isAcceptedBy((timeZone) => new Intl.DateTimeFormat("en", { timeZone })),
  "Unknown IANA time zone",
);

/** One element of the sources file. `docs/sources.md` describes each field. */
export const sourceDefinitionSchema = z
  .object({
    id: z.string().min(1),
    name: z.string().min(1),
    /** The name on feed cards, where `name` is too long. */
    shortName: z.string().min(1).optional(),
    /** The name that one publisher's sources share, so that a story counts them once. */
    publisher: z.string().min(1).optional(),
    type: sourceTypeSchema,
    feedKind: feedKindSchema,
    url: httpUrlSchema,
    /** For `kev`: a copy of the document, which is read when `url` fails. */
    mirrorUrl: httpUrlSchema.optional(),
    homepage: httpUrlSchema.optional(),
    active: z.boolean().default(true),
    parserId: parserIdSchema.default("feed"),
    pollIntervalSeconds: z.int().min(1).max(604_800).optional(),
    /** The pause between requests to the CVE List or NVD; for NVD, a tenth with `NVD_API_KEY`. */
    requestIntervalSeconds: z.number().min(0).optional(),
    /** The zone of dates that state none. */
    timeZone: timeZoneSchema.default("UTC"),
    /** Captures a severity word or a CVSS score from an entry's title and text. */
    severityPattern: patternSchema.refine(hasCaptureGroup, "Expected a capture group").optional(),
    /** Its matches are removed from the summary. */
    boilerplatePattern: patternSchema.optional(),
    /** The feed covers other subjects too, so only entries on security or privacy are kept. */
    isGeneralFeed: z.boolean().default(false),
    /** Further terms that keep an entry of a general feed. */
    topicTerms: z.array(z.string().min(1)).default([]),
    /** Tags that every item of the source gets. */
    tags: z.array(z.string()).default([]),
    /** Frameworks whose dedicated regulator publishes the source. */
    frameworks: z.array(z.string()).default([]),
    /** The vendor whose advisories the source carries; it is added as a product of each item. */
    vendor: z.string().optional(),
    /** The source has an entry for each CVE, so Latest shows only its notable items. */
    isPerCveFeed: z.boolean().optional(),
  })
  .transform((source) => ({
    ...source,
    pollIntervalSeconds:
      source.pollIntervalSeconds ?? DEFAULT_POLL_INTERVAL_SECONDS[source.parserId],
    requestIntervalSeconds: source.requestIntervalSeconds ?? getDefaultRequestInterval(source.url),
    isPerCveFeed: source.isPerCveFeed ?? ["nvd", "cve_list"].includes(source.parserId),
  }));

export type SourceDefinition = z.output<typeof sourceDefinitionSchema>;
