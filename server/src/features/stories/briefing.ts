import { subHours } from "date-fns/subHours";
import { and, count, eq, gte, inArray, isNotNull, type SQL, sql } from "drizzle-orm";
import { keyBy, uniqBy } from "es-toolkit";
import { z } from "zod";

import type { Context } from "../../context.ts";
import { equalsAny } from "../../db/bulk-rows.ts";
import { getOnlyRow } from "../../db/database.ts";
import {
  createPageSchema,
  decodeCursor,
  encodeCursor,
  type PageQuery,
} from "../../http/pagination.ts";
import { timestampSchema } from "../../http/request-schemas.ts";
import { SEVERITIES } from "../../lib/severity.ts";
import type { CurrentUser } from "../auth/current-user.ts";
import { loadEffectiveFollows } from "../follows/effective-follows.ts";
import { loadPinnedFrameworkIds } from "../frameworks/pins.ts";
import { cardColumns, toCardSummary } from "../items/cards/card-summary.ts";
import { getRetainedSnapshot, isInSnapshot, selectSnapshot } from "../items/cards/snapshots.ts";
import { storyCardProducts, storyCards, storySnapshots } from "../items/cards/tables.ts";
import { type ItemSummaryRow, itemSummarySchema } from "../items/item-summary.ts";
import { items } from "../items/tables.ts";
import { TAGS } from "../items/tags.ts";
import {
  type Candidate,
  isNewlyExploited,
  listReasons,
  type RankingOptions,
  rankStories,
  type Reason,
  reasonSchema,
} from "./rank-stories.ts";

const briefingItemSchema = z
  .object({ ...itemSummarySchema.shape, reasons: z.array(reasonSchema) })
  .meta({ id: "BriefingItem" });

export const briefingSchema = createPageSchema(briefingItemSchema)
  .extend({
    totals: z.object({
      newlyExploitedCount: z
        .int()
        .describe("Stories that KEV listed in the period, or that report attacks before it has."),
      followedCount: z.int().describe("Stories about followed products."),
      newCveCount: z.int().describe("CVE records published in the period."),
    }),
  })
  .meta({ id: "Briefing" });

type Briefing = z.infer<typeof briefingSchema>;

/** The offset in the ranking, and the first page's snapshot and period start. */
const cursorSchema = z.tuple([z.int().min(0), timestampSchema, timestampSchema]);

/** Tags that name the kind of event. A story about a flaw has more specific reasons. */
const TOPIC_TAG_IDS = ["supply-chain", "ransomware", "data-breach", "nation-state", "regulation"];

/** Each has its field's name, because the rows are read without the query builder. */
const candidateColumns = {
  storyId: sql`${storyCards.storyId}`.as("storyId"),
  updatedAtMs: sql`date_part('epoch', ${storyCards.updatedAt}) * 1000`.as("updatedAtMs"),
  severity: storyCards.severity,
  signals: storyCards.signals,
};

/** The stories of the period that are in Latest or affect a product that `user` follows. */
async function loadCandidates(
  { db }: Context,
  user: CurrentUser,
  periodStart: Date,
  snapshot: SQL,
): Promise<Candidate[]> {
  const productIds = (await loadEffectiveFollows(db, user)).map(({ productId }) => productId);
  const followedKeys = db
    .select({ storyId: storyCardProducts.storyId, validFrom: storyCardProducts.validFrom })
    .from(storyCardProducts)
    .where(
      and(
        equalsAny(storyCardProducts.productId, productIds),
        gte(storyCardProducts.updatedAt, periodStart),
        isInSnapshot(storyCardProducts, snapshot),
      ),
    );
  // A week has thousands of candidates, and mapping them would cost more than ranking them.
  async function loadCards(isFollowed: boolean, condition: SQL | undefined): Promise<Candidate[]> {
    const query = db
      .select({ ...candidateColumns, isFollowed: sql`${isFollowed}::boolean`.as("isFollowed") })
      .from(storyCards)
      .where(and(isNotNull(storyCards.signals), condition));
    return (await db.execute<Pick<Candidate, keyof Candidate>>(query)).rows;
  }
  const cardLists = await Promise.all([
    loadCards(true, sql`${[storyCards.storyId, storyCards.validFrom]} in ${followedKeys}`),
    loadCards(
      false,
      and(
        sql`${storyCards.isInLatest}`,
        inArray(storyCards.severity, SEVERITIES),
        gte(storyCards.updatedAt, periodStart),
        isInSnapshot(storyCards, snapshot),
      ),
    ),
  ]);
  return uniqBy(cardLists.flat(), (card) => card.storyId);
}

async function countNewCves({ db }: Context, periodStart: Date): Promise<number> {
  const rows = await db
    .select({ cveCount: count() })
    .from(items)
    .where(
      and(
        sql`'all_cves' = any(${items.feedViews})`,
        inArray(items.severity, SEVERITIES),
        gte(items.publishedAt, periodStart),
        eq(items.kind, "cve_record"),
      ),
    );
  return getOnlyRow(rows).cveCount;
}

function addTopicReason(reasons: Reason[], { tags, cveIds }: ItemSummaryRow): Reason[] {
  if (cveIds.length > 0) return reasons;
  const topicId = TOPIC_TAG_IDS.find((tagId) => tags.includes(tagId));
  const topic = TAGS.find(({ id }) => id === topicId);
  if (topic === undefined) return reasons;
  const index = reasons.at(-1)?.kind === "publishers" ? -1 : reasons.length;
  return reasons.toSpliced(index, 0, { kind: "topic", label: topic.name });
}

async function loadBriefingItems(
  context: Context,
  stories: Candidate[],
  snapshot: SQL,
  options: RankingOptions,
): Promise<Briefing["items"]> {
  const storyIds = stories.map(({ storyId }) => storyId);
  const rows = await context.db
    .select(cardColumns)
    .from(storyCards)
    .innerJoin(items, eq(items.id, storyCards.leadItemId))
    .where(and(equalsAny(storyCards.storyId, storyIds), isInSnapshot(storyCards, snapshot)));
  const rowsByStoryId = keyBy(rows, ({ card }) => card.storyId);
  return stories.flatMap((story) => {
    const row = rowsByStoryId[story.storyId];
    if (row === undefined) return [];
    const reasons = addTopicReason(listReasons(story, options), row.lead);
    return { reasons, ...toCardSummary(context, row) };
  });
}

async function readCursor(
  context: Context,
  { cursor, hours }: { cursor?: string; hours: number },
): Promise<{ offset: number; takenAt: string; periodStart: Date }> {
  const key = decodeCursor(cursor, cursorSchema);
  if (key !== null)
    return { offset: key[0], takenAt: getRetainedSnapshot(context, key[1]), periodStart: key[2] };
  const now = context.clock.now();
  const [newest] = await context.db.select().from(storySnapshots);
  const takenAt = (newest?.takenAt ?? now).toISOString();
  return { offset: 0, takenAt, periodStart: subHours(now, hours) };
}

/** Ranks the stories of the last `hours` for `user`. */
export async function getBriefing(
  context: Context,
  user: CurrentUser,
  query: PageQuery & { hours: number },
): Promise<Briefing> {
  const { offset, takenAt, periodStart } = await readCursor(context, query);
  const snapshot = selectSnapshot(takenAt);
  const [candidates, pinnedFrameworkIds, newCveCount] = await Promise.all([
    loadCandidates(context, user, periodStart, snapshot),
    loadPinnedFrameworkIds(context.db, user.id),
    countNewCves(context, periodStart),
  ]);
  const options = { periodStart, pinnedFrameworkIds };
  const nextOffset = offset + query.limit;
  const pageStories = rankStories(candidates, options).slice(offset, nextOffset);
  const exploitedStories = candidates.filter(({ signals }) =>
    isNewlyExploited(signals, periodStart),
  );
  return {
    items: await loadBriefingItems(context, pageStories, snapshot, options),
    nextCursor:
      nextOffset < candidates.length ? encodeCursor([nextOffset, takenAt, periodStart]) : null,
    totals: {
      newlyExploitedCount: exploitedStories.length,
      followedCount: candidates.filter((story) => story.isFollowed).length,
      newCveCount,
    },
  };
}
