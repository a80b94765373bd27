import { randomUUID } from "node:crypto";

import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { groupBy, memoize, uniq } from "es-toolkit";

import { equalsAny, insertRows } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { toUtcDate } from "../../lib/utc-date.ts";
import { acknowledgements } from "../compliance/tables.ts";
import { cves } from "../cves/tables.ts";
import {
  buildEventRow,
  type DecisionChange,
  recordDecisionEvents,
} from "../decisions/decision-events.ts";
import type { EventReason } from "../decisions/schemas.ts";
import { decisionEvents } from "../decisions/tables.ts";
import { itemCves, items } from "../items/tables.ts";
import { saveTaskRows } from "./save-task-rows.ts";
import type { TaskResolution } from "./schemas.ts";
import type { TaskRow } from "./tables.ts";

/** The stored acknowledgement of an item with one CVE, with a resolution that tasks have too. */
type CveAcknowledgement = Omit<typeof acknowledgements.$inferSelect, "resolution"> & {
  resolution: TaskResolution;
  kevDateAdded: string | null;
};

/** Returns a lookup of the acknowledgements of the CVE of each of `rows`, oldest first. */
async function loadAcknowledgements(
  tx: Transaction,
  rows: TaskRow[],
): Promise<(row: TaskRow) => CveAcknowledgement[]> {
  const orgIds = uniq(rows.flatMap(({ orgId }) => orgId ?? []));
  if (orgIds.length === 0) return () => [];
  const storedRows = await tx
    .select({
      ...getTableColumns(acknowledgements),
      cveId: cves.id,
      kevDateAdded: cves.kevDateAdded,
    })
    .from(itemCves)
    .innerJoin(acknowledgements, eq(acknowledgements.itemId, itemCves.itemId))
    .innerJoin(items, eq(items.id, itemCves.itemId))
    .innerJoin(cves, eq(cves.id, itemCves.cveId))
    .where(
      and(
        equalsAny(acknowledgements.orgId, orgIds),
        equalsAny(itemCves.cveId, uniq(rows.map(({ cveId }) => cveId))),
        sql`cardinality(${items.cveIds}) = 1`,
      ),
    )
    .orderBy(acknowledgements.at);
  const decisions = storedRows.flatMap(({ resolution, ...row }) =>
    resolution === "reviewed" ? [] : { ...row, resolution },
  );
  const decisionsByKey = groupBy(decisions, ({ orgId, cveId }) => `${orgId} ${cveId}`);
  return ({ orgId, cveId }) => decisionsByKey[`${orgId} ${cveId}`] ?? [];
}

/** An accepted risk covers an exploited CVE only if it is newer than the KEV listing. */
function coversTask({ resolution, at, kevDateAdded }: CveAcknowledgement, row: TaskRow): boolean {
  if (resolution !== "risk_accepted" || row.exploitation !== "active") return true;
  return kevDateAdded !== null && kevDateAdded < toUtcDate(at);
}

/** Resolves each of `openedRows` whose CVE is already acknowledged, with that author and time. */
export async function applyEarlierAcknowledgements(
  tx: Transaction,
  openedRows: TaskRow[],
): Promise<void> {
  const listAcknowledgements = await loadAcknowledgements(tx, openedRows);
  const getChangeId = memoize((_acknowledgement: CveAcknowledgement) => randomUUID());
  const matches = openedRows.flatMap((row) => {
    const newest = listAcknowledgements(row).at(-1);
    return newest && coversTask(newest, row)
      ? { row, ...newest, changeId: getChangeId(newest) }
      : [];
  });
  await saveTaskRows(
    tx,
    matches.map(({ row, changeId, resolution, note, at, userId }) => ({
      ...row,
      status: "resolved",
      changeId,
      resolution,
      note,
      resolvedAt: at,
      resolvedById: userId,
    })),
  );
  const eventRows = matches.map(({ row, changeId, resolution, note, at, userId }) => ({
    ...buildEventRow(
      { listId: row.listId, authorId: userId, at, changeId },
      { taskId: row.id, type: "resolved", reason: "acknowledgement", resolution, note },
    ),
    // `userId` is null for a deleted account, which does not make the decision automatic.
    isAutomatic: false,
  }));
  await insertRows(tx, decisionEvents, eventRows);
}

/** Removes the acknowledgements that resolved `resolvedRows`. Call it when they are reopened. */
export async function removeAppliedAcknowledgements(
  tx: Transaction,
  change: Omit<DecisionChange, "listId">,
  resolvedRows: TaskRow[],
  reason: EventReason | null,
): Promise<void> {
  const listAcknowledgements = await loadAcknowledgements(tx, resolvedRows);
  const applied = resolvedRows.flatMap((row) =>
    listAcknowledgements(row).filter(({ at }) => at.getTime() === row.resolvedAt?.getTime()),
  );
  for (const { orgId, itemId } of uniq(applied)) {
    await tx
      .delete(acknowledgements)
      .where(and(eq(acknowledgements.orgId, orgId), eq(acknowledgements.itemId, itemId)));
    await recordDecisionEvents(tx, { ...change, listId: orgId }, [
      { itemId, type: "reopened", reason },
    ]);
  }
}
