import { and, eq } from "drizzle-orm";

import type { Context } from "../../../context.ts";
import { enqueueJobs } from "../../../jobs/job-queue.ts";
import { cves } from "../../cves/tables.ts";
import { storeEntries } from "../../items/store-entries.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import { sources } from "../../sources/tables.ts";
import { type Importer, ZERO_COUNTS } from "../importer.ts";
import { enqueueDuePollsJob } from "../jobs.ts";
import { LOOKUP_BATCH_SIZE, lookUpCves } from "../nvd/look-up-cves.ts";
import { createNvdClient } from "../nvd/nvd-client.ts";
import { saveCves } from "../save-cves.ts";
import { type KevFields, parseKevCatalogue } from "./parse-kev-catalogue.ts";

/** CISA withdraws a few listings a year. A file that lacks more at once is incomplete. */
const MAX_WITHDRAWAL_COUNT = 25;

/** The longest that a slow NVD can delay the alerts for a new listing. */
const LOOKUP_TIMEOUT_MS = 10_000;

const UNLISTED_FIELDS: Omit<KevFields, "id"> = {
  kev: false,
  kevDateAdded: null,
  kevDueDate: null,
  kevRequiredAction: null,
  kevRansomware: null,
  kevDescription: null,
  kevProduct: null,
};

function findNvdSource(context: Context): SourceDefinition | undefined {
  return [...context.sources.values()].find(({ parserId, active }) => parserId === "nvd" && active);
}

/** Fetches the records that new listings lack, so that their alerts carry score and products. */
async function lookUpNewListings(context: Context, cveIds: string[]): Promise<void> {
  const nvdSource = findNvdSource(context);
  if (nvdSource === undefined || cveIds.length === 0) return;
  const client = createNvdClient(context, nvdSource, LOOKUP_TIMEOUT_MS);
  try {
    await lookUpCves(context, client, cveIds.slice(0, LOOKUP_BATCH_SIZE), { shouldAlert: true });
  } catch (error) {
    context.logger.warn({ error }, "NVD lookup for new KEV listings failed");
  }
}

/** Starts the lookups of a whole catalogue now, unless NVD is backing off. */
async function requestNvdPoll(context: Context): Promise<void> {
  const nvdSource = findNvdSource(context);
  if (nvdSource === undefined) return;
  await context.db
    .update(sources)
    .set({ nextPollAt: null })
    .where(and(eq(sources.id, nvdSource.id), eq(sources.consecutiveFailureCount, 0)));
  await enqueueJobs(context.jobQueue, context.db, enqueueDuePollsJob, [{ data: {} }]);
}

/** Compares the whole catalogue, because CISA edits it without changing `catalogVersion`. */
export const importKev: Importer = async (context, source, state) => {
  const document = await context.gateways.http.fetchDocument(source.url, { validators: state });
  if (document === null) return { counts: ZERO_COUNTS };
  const { listings, listedIds, rejectedCount } = parseKevCatalogue(
    document.body,
    context.clock.now(),
  );

  const storedRows = await context.db.select({ id: cves.id }).from(cves).where(eq(cves.kev, true));
  const storedIds = new Set(storedRows.map(({ id }) => id));
  const withdrawnIds = [...storedIds].filter((id) => !listedIds.has(id));
  if (withdrawnIds.length > MAX_WITHDRAWAL_COUNT) {
    throw new Error(
      `KEV catalogue lacks ${withdrawnIds.length} of ${storedIds.size} stored listings`,
    );
  }

  const isFirstImport = state.lastSuccessAt === null;
  const options = { shouldAlert: !isFirstImport };
  const newIds = listings.map(({ cve }) => cve.id).filter((id) => !storedIds.has(id));
  if (!isFirstImport) await lookUpNewListings(context, newIds);

  const withdrawals = withdrawnIds.map((id) => ({ id, ...UNLISTED_FIELDS }));
  await saveCves(context, [...listings.map(({ cve }) => cve), ...withdrawals], options);

  // An undated entry gets its fetch time, which puts a new listing at the top of the feed.
  const entries = listings.map(({ entry }) =>
    isFirstImport ? entry : { ...entry, publishedAt: null, publishedDate: undefined },
  );
  const storeCounts = await storeEntries(context, source, entries, options);
  if (isFirstImport) await requestNvdPoll(context);
  return {
    counts: { ...storeCounts, filtered: 0, rejected: rejectedCount },
    validators: document.validators,
  };
};
