import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";

import type { Context } from "../../context.ts";
import {
  buildPage,
  decodeCursor,
  type Page,
  type PageQuery,
  timeKeySchema,
} from "../../http/pagination.ts";
import { items } from "../items/tables.ts";
import { isRecentFailure } from "./failed-delivery-conditions.ts";
import { requireAdmin } from "./membership.ts";
import type { FailedDelivery } from "./schemas.ts";
import { webhookDeliveries } from "./tables.ts";
import { requireTeam } from "./teams.ts";

export async function listFailedDeliveries(
  context: Context,
  adminId: string,
  teamId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<FailedDelivery>> {
  const { orgId } = await requireAdmin(context.db, adminId);
  await requireTeam(context.db, orgId, teamId);
  const key = decodeCursor(cursor, timeKeySchema);
  const { createdAt, id } = webhookDeliveries;

  const rows = await context.db
    .select({ ...getTableColumns(webhookDeliveries), itemTitle: items.title })
    .from(webhookDeliveries)
    .innerJoin(items, eq(items.id, webhookDeliveries.itemId))
    .where(
      and(
        eq(webhookDeliveries.teamId, teamId),
        isRecentFailure(context.clock.now()),
        key === null ? undefined : sql`(${createdAt}, ${id}) < (${key[0]}, ${key[1]})`,
      ),
    )
    .orderBy(desc(createdAt), desc(id))
    .limit(limit + 1);
  return buildPage(rows, limit, (row) => [row.createdAt, row.id]);
}
