import { uniqBy } from "es-toolkit";
import { z } from "zod";

import { truncateText } from "../../../lib/plain-text.ts";
import { cveIdSchema } from "../../cves/schemas.ts";
import type { CveRow } from "../../cves/tables.ts";
import { buildCveTitle, type Entry } from "../../items/entry.ts";
import { parseJsonDocument, parseValidElements, publishedTextSchema } from "../json-document.ts";
import { createListSchema, listWeaknessIds } from "../record-schemas.ts";

const CATALOGUE_URL = "https://www.cisa.gov/known-exploited-vulnerabilities-catalog";
const MAX_NOTES_LENGTH = 4000;

const catalogueSchema = z.object({
  count: z.int(),
  dateReleased: z.iso.datetime({ offset: true }).optional().catch(undefined),
  vulnerabilities: z.array(z.unknown()),
});

const listingSchema = z.object({
  cveID: cveIdSchema,
  vendorProject: publishedTextSchema,
  product: publishedTextSchema,
  vulnerabilityName: publishedTextSchema,
  dateAdded: z.iso.date(),
  shortDescription: publishedTextSchema,
  requiredAction: publishedTextSchema,
  dueDate: z.iso.date(),
  knownRansomwareCampaignUse: z.string().nullish(),
  notes: publishedTextSchema.catch(""),
  cwes: createListSchema(z.string()),
});

/** The columns of a CVE that only the KEV import writes. */
export type KevFields = Pick<CveRow, "id" | Extract<keyof CveRow, `kev${string}`>>;

export interface KevListing {
  cve: KevFields;
  /** Dated by the listing's `dateAdded`, unless that is in the future. */
  entry: Entry;
}

export interface KevCatalogue {
  listings: KevListing[];
  /** Undefined when the catalogue states no time, or one in the future. */
  releasedAt: Date | undefined;
  /** Includes the ids of malformed listings, which have not been withdrawn. */
  listedIds: Set<string>;
  rejectedCount: number;
}

function convertListing(listing: z.output<typeof listingSchema>, now: Date): KevListing {
  const id = listing.cveID;
  const addedAt = new Date(`${listing.dateAdded}T00:00:00Z`);
  const isRansomwareKnown = listing.knownRansomwareCampaignUse?.toLowerCase() === "known";
  return {
    cve: {
      id,
      kev: true,
      kevDateAdded: listing.dateAdded,
      kevDueDate: listing.dueDate,
      kevRequiredAction: listing.requiredAction,
      kevRansomware: isRansomwareKnown ? "known" : "unknown",
      kevDescription: listing.shortDescription,
      kevProduct: { vendor: listing.vendorProject, product: listing.product, versions: [] },
      kevNotes: truncateText(listing.notes, MAX_NOTES_LENGTH) || null,
      kevWeaknessIds: listWeaknessIds(listing.cwes),
    },
    entry: {
      externalId: id,
      kind: "kev_listing",
      // Many listings share their name with another.
      ...buildCveTitle(listing.vulnerabilityName, id),
      summary: truncateText(listing.shortDescription),
      url: `${CATALOGUE_URL}?field_cve=${id}`,
      publishedAt: null,
      ...(addedAt <= now && { publishedAt: addedAt, publishedDate: listing.dateAdded }),
      cveIds: [id],
      statedSeverity: null,
    },
  };
}

/** Throws unless `body` is a complete catalogue. A malformed listing is omitted. */
export function parseKevCatalogue(body: Buffer, now: Date): KevCatalogue {
  const { count, dateReleased, vulnerabilities } = parseJsonDocument(
    body,
    catalogueSchema,
    "KEV catalogue",
  );
  if (count !== vulnerabilities.length) {
    throw new Error(`KEV catalogue has ${vulnerabilities.length} entries but a count of ${count}`);
  }
  const listings = uniqBy(parseValidElements(vulnerabilities, listingSchema), ({ cveID }) => cveID);
  if (listings.length === 0) throw new Error("KEV catalogue has no valid entry");

  const idElements = parseValidElements(vulnerabilities, listingSchema.pick({ cveID: true }));
  const releasedAt = dateReleased === undefined ? undefined : new Date(dateReleased);
  return {
    releasedAt: releasedAt && releasedAt <= now ? releasedAt : undefined,
    listings: listings.map((listing) => convertListing(listing, now)),
    listedIds: new Set(idElements.map(({ cveID }) => cveID)),
    rejectedCount: count - listings.length,
  };
}
