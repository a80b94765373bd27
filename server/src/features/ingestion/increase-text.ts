import { and, eq, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { formatEpss } from "../../lib/format-epss.ts";
import { cves } from "../cves/tables.ts";
import type { LargeIncrease } from "../epss/jobs.ts";
import { getProductLabel } from "../epss/product-label.ts";
import { type AlertOptions, saveItems } from "../items/save-items.ts";
import { itemCves, items } from "../items/tables.ts";

interface IncreaseText {
  title: string;
  summary: string;
}

/** `text` is the form without a product, whose title starts with `cveId`. */
function addProductLabel(text: IncreaseText, cveId: string, label: string | null): IncreaseText {
  if (label === null) return text;
  return {
    title: `${label}${text.title.slice(cveId.length)} (${cveId})`,
    summary: text.summary.replace(cveId, () => `${cveId} in ${label}`),
  };
}

export function buildIncreaseText(
  { cveId, previousScore, score }: LargeIncrease,
  scoreDate: string,
  productLabel: string | null,
): IncreaseText {
  const change = `from ${formatEpss(previousScore)} to ${formatEpss(score)}`;
  const text = {
    title: `${cveId}: EPSS rose ${change}`,
    summary: `The estimated chance that ${cveId} is used in an attack within 30 days rose ${change} in one day. Scored on ${scoreDate}.`,
  };
  return addProductLabel(text, cveId, productLabel);
}

/**
 * Names the product in the EPSS-increase items that were created before their CVE had one. Call it
 * inside `withItemWriteLock`, in the transaction that changed `cveIds`.
 */
export async function labelIncreaseItems(
  context: Context,
  tx: Transaction,
  cveIds: string[],
  options: AlertOptions,
): Promise<void> {
  if (cveIds.length === 0) return;
  const rows = await tx
    .select({ item: items, cve: cves })
    .from(itemCves)
    .innerJoin(items, eq(items.id, itemCves.itemId))
    .innerJoin(cves, eq(cves.id, itemCves.cveId))
    .where(
      and(
        equalsAny(itemCves.cveId, cveIds),
        eq(items.kind, "epss_increase"),
        sql`starts_with(${items.title}, ${cves.id})`,
      ),
    );
  if (rows.length === 0) return;

  const drafts = rows.map(({ item, cve }) => ({
    previous: item,
    content: { ...item, ...addProductLabel(item, cve.id, getProductLabel(cve)) },
  }));
  await saveItems(context, tx, drafts, options);
}
