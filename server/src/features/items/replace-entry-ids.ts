import { and, desc, eq, isNull, or, sql } from "drizzle-orm";

import { equalsAny } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import type { IncomingEntry } from "./merge-entries.ts";
import { itemEntries, items } from "./tables.ts";

type FormerEntry = Pick<
  typeof itemEntries.$inferSelect,
  "externalIdHash" | "urlHash" | "contentHash" | "title"
>;

/** Returns the source's entries that its document does not list and that resemble a new one. */
function loadFormerEntries(
  executor: Executor,
  sourceId: string,
  newEntries: IncomingEntry[],
  listedIdHashes: string[],
): Promise<FormerEntry[]> {
  const { externalIdHash, urlHash, contentHash, title } = itemEntries;
  const urlHashes = newEntries.map((entry) => entry.urlHash);
  const titles = newEntries.map((entry) => entry.title);
  return executor
    .select({ externalIdHash, urlHash, contentHash, title })
    .from(itemEntries)
    .innerJoin(items, eq(items.id, itemEntries.itemId))
    .where(
      and(
        eq(itemEntries.sourceId, sourceId),
        equalsAny(urlHash, urlHashes),
        or(equalsAny(title, titles), isNull(title)),
        // One string, because the driver would escape each of up to 20,000 array elements.
        sql`${externalIdHash} <> all(string_to_array(${listedIdHashes.join()}, ','))`,
      ),
    )
    .orderBy(desc(items.publishedAt));
}

/**
 * A new id with the link and title of an entry that is no longer in the document identifies that
 * entry. This stores the new id on it, so that the new version is treated as an edit.
 */
export async function replaceEntryIds(
  executor: Executor,
  sourceId: string,
  newEntries: IncomingEntry[],
  listedIdHashes: string[],
): Promise<void> {
  if (newEntries.length === 0) return;
  let formerEntries = await loadFormerEntries(executor, sourceId, newEntries, listedIdHashes);

  const replacements = [];
  for (const { externalIdHash, urlHash, contentHash, title } of newEntries) {
    const matches = formerEntries.filter(
      (former) => former.urlHash === urlHash && (former.title ?? title) === title,
    );
    const match = matches.find((former) => former.contentHash === contentHash) ?? matches[0];
    if (match === undefined) continue;
    replacements.push({ former: match.externalIdHash, current: externalIdHash });
    formerEntries = formerEntries.filter((former) => former !== match);
  }
  if (replacements.length === 0) return;

  await executor.execute(sql`
    update ${itemEntries} set external_id_hash = input.current
    from jsonb_to_recordset(${JSON.stringify(replacements)}) as input(former text, current text)
    where source_id = ${sourceId} and external_id_hash = input.former`);
}
