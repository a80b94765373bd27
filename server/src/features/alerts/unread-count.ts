import { sql } from "drizzle-orm";

import { toUuidArray } from "../../db/bulk-rows.ts";
import type { Executor } from "../../db/database.ts";
import { items } from "../items/tables.ts";
import { alerts } from "./tables.ts";

/** The app shows it as "99+". */
export const MAX_UNREAD_COUNT = 100;

/** Enough to reach `MAX_UNREAD_COUNT` for most users who have more unread alerts than this. */
const FIRST_SAMPLE_SIZE = 2 * MAX_UNREAD_COUNT;
const SAMPLE_GROWTH_FACTOR = 10;

/**
 * Counts each user's stories that have an unread alert, up to `MAX_UNREAD_COUNT`. It reads
 * `sampleSize` alerts of each user, and more only for users whose count is still undetermined.
 */
export async function countUnreadAlerts(
  executor: Executor,
  userIds: string[],
  sampleSize = FIRST_SAMPLE_SIZE,
): Promise<Map<string, number>> {
  if (userIds.length === 0) return new Map();
  // The recipients of a push share most items, so each item's story is looked up once.
  const { rows } = await executor.execute<{
    id: string;
    alertCount: number;
    storyCount: number;
  }>(sql`
    with unread_alerts as materialized (
      select recipients.id as user_id, sample.item_id
      from unnest(${toUuidArray(userIds)}) as recipients(id), lateral (
        select ${alerts.itemId} from ${alerts}
        where ${alerts.userId} = recipients.id and not ${alerts.read} limit ${sampleSize}
      ) as sample
    ), item_stories as materialized (
      select item_id, (select ${items.storyId} from ${items} where ${items.id} = item_id) as story_id
      from unread_alerts group by item_id
    )
    select user_id as id, count(*)::int as "alertCount", count(distinct story_id)::int as "storyCount"
    from unread_alerts join item_stories using (item_id) group by user_id`);

  const undecidedIds = rows
    .filter(
      ({ alertCount, storyCount }) => alertCount === sampleSize && storyCount < MAX_UNREAD_COUNT,
    )
    .map(({ id }) => id);
  return new Map([
    ...userIds.map((id) => [id, 0] as const),
    ...rows.map(({ id, storyCount }) => [id, Math.min(storyCount, MAX_UNREAD_COUNT)] as const),
    ...(await countUnreadAlerts(executor, undecidedIds, sampleSize * SAMPLE_GROWTH_FACTOR)),
  ]);
}
