import { subHours } from "date-fns/subHours";
import { eq } from "drizzle-orm";
import { partition } from "es-toolkit";

import type { Context } from "../../../context.ts";
import { cves } from "../../cves/tables.ts";
import type { Entry } from "../../items/entry.ts";
import type { AlertOptions } from "../../items/save-items.ts";
import { type StoreCounts, storeEntries } from "../../items/store-entries.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import { type Importer, sumCounts, ZERO_COUNTS } from "../importer.ts";
import { planWithdrawals } from "../plan-withdrawals.ts";
import { saveCves } from "../save-cves.ts";
import { fetchCatalogue } from "./fetch-catalogue.ts";
import { type KevCursor, readKevCursor } from "./kev-cursor.ts";
import type { KevFields, KevListing } from "./parse-kev-catalogue.ts";
import { lookUpNewListings, requestNvdPoll } from "./request-lookups.ts";

/** A listing that is first seen later than this after its `dateAdded` is stored without alerts. */
const MAX_NEWS_AGE_HOURS = 7 * 24;

const UNLISTED_FIELDS: Omit<KevFields, "id"> = {
  kev: false,
  kevDateAdded: null,
  kevDueDate: null,
  kevRequiredAction: null,
  kevRansomware: null,
  kevDescription: null,
  kevProduct: null,
  kevNotes: null,
  kevWeaknessIds: [],
};

async function loadListedIds({ db }: Context): Promise<Set<string>> {
  const rows = await db.select({ id: cves.id }).from(cves).where(eq(cves.kev, true));
  return new Set(rows.map(({ id }) => id));
}

async function saveListings(
  context: Context,
  source: SourceDefinition,
  listings: KevListing[],
  options: AlertOptions,
): Promise<StoreCounts> {
  await saveCves(
    context,
    listings.map(({ cve }) => cve),
    options,
  );
  const entries = listings.map(({ entry }) => entry);
  return storeEntries(context, source, entries, options);
}

/** Stores old listings under their `dateAdded` without alerts, and new ones at their fetch time. */
async function storeListings(
  context: Context,
  source: SourceDefinition,
  listings: KevListing[],
  { storedIds, isFirstImport }: { storedIds: Set<string>; isFirstImport: boolean },
): Promise<StoreCounts> {
  const newsStart = subHours(context.clock.now(), MAX_NEWS_AGE_HOURS);
  const isHistory = ({ publishedAt }: Entry): boolean =>
    isFirstImport || (publishedAt !== null && publishedAt < newsStart);

  const [historyListings, otherListings] = partition(
    listings,
    ({ cve, entry }) => isFirstImport || (isHistory(entry) && !storedIds.has(cve.id)),
  );
  const newIds = otherListings.map(({ cve }) => cve.id).filter((id) => !storedIds.has(id));
  await lookUpNewListings(context, newIds);

  // An undated entry gets its fetch time, which puts a new listing at the top of the feed.
  const redatedListings = otherListings.map(({ cve, entry }) => ({
    cve,
    entry: isHistory(entry) ? entry : { ...entry, publishedAt: null, publishedDate: undefined },
  }));
  const counts = sumCounts(
    await saveListings(context, source, redatedListings, { shouldAlert: true }),
    await saveListings(context, source, historyListings, { shouldAlert: false }),
  );
  if (historyListings.length > 0) await requestNvdPoll(context);
  return counts;
}

/** Compares the whole catalogue, because CISA edits it without changing `catalogVersion`. */
export const importKev: Importer = async (context, source, state) => {
  const cursor = readKevCursor(state.syncCursor);
  const previous = { url: cursor.validatorUrl ?? source.url, validators: state };
  const fetched = await fetchCatalogue(context, source, previous);
  if (fetched === null) return { counts: ZERO_COUNTS };

  const { listings, listedIds, rejectedCount, releasedAt } = fetched.catalogue;
  // The mirror, or a cache, can be older than the copy that was imported last.
  if (releasedAt && cursor.releasedAt && releasedAt < cursor.releasedAt) {
    return { counts: sumCounts({ filtered: listings.length, rejected: rejectedCount }) };
  }

  const storedIds = await loadListedIds(context);
  const isFirstImport = state.lastSuccessAt === null;
  const storeCounts = await storeListings(context, source, listings, { storedIds, isFirstImport });

  const now = context.clock.now();
  const plan = planWithdrawals(storedIds, listedIds, cursor.missingSince, now);
  const withdrawals = plan.withdrawnIds.map((id) => ({ id, ...UNLISTED_FIELDS }));
  await saveCves(context, withdrawals, { shouldAlert: !isFirstImport });
  const deferredCount = Object.keys(plan.missingSince).length;
  if (deferredCount > 0) {
    context.logger.warn({ sourceId: source.id, deferredCount }, "KEV withdrawals deferred");
  }

  const nextCursor: KevCursor = {
    validatorUrl: fetched.url,
    // A possibly incomplete copy must not cause a complete one to be treated as outdated.
    releasedAt: deferredCount > 0 ? cursor.releasedAt : releasedAt,
    missingSince: plan.missingSince,
  };
  return {
    counts: sumCounts(storeCounts, { rejected: rejectedCount }),
    // Without validators, each poll compares the file again until the withdrawals are decided.
    validators: deferredCount > 0 ? { etag: null, lastModified: null } : fetched.validators,
    syncCursor: JSON.stringify(nextCursor),
  };
};
