import { and, desc, eq, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import { uniq } from "es-toolkit";
import { z } from "zod";

import type { Context } from "../../../context.ts";
import type { Database } from "../../../db/database.ts";
import { definePreparedQuery } from "../../../db/prepared-query.ts";
import { buildPage, decodeCursor, type Page, type PageQuery } from "../../../http/pagination.ts";
import { timestampSchema } from "../../../http/request-schemas.ts";
import { SEVERITIES, type Severity } from "../../../lib/severity.ts";
import type { ItemSummary } from "../item-summary.ts";
import { items } from "../tables.ts";
import { cardColumns, toCardSummary } from "./card-summary.ts";
import { getRetainedSnapshot, isInSnapshot, selectSnapshot } from "./snapshots.ts";
import { storyCardProducts, storyCards } from "./tables.ts";

type CardQuery = PageQuery & { severity: Severity[] };

/** The last card's `updatedAt` and `storyId`, and the first page's snapshot. */
const cursorSchema = z.tuple([timestampSchema, z.uuid(), timestampSchema]);

/** The key sorts after every card, and a null snapshot selects the newest. */
const FIRST_PAGE_PARAMETERS = {
  updatedAt: "infinity",
  storyId: "ffffffff-ffff-ffff-ffff-ffffffffffff",
  snapshot: null,
};

const ROW_COUNT = sql.placeholder("rowCount");
const SNAPSHOT = selectSnapshot(sql.placeholder("snapshot"));

/**
 * Selects the keys of a page by merging one page of `table` for each row of `requested`. The cost
 * does not depend on how many cards each of them has.
 */
function selectPageKeys(
  db: Database,
  table: typeof storyCards | typeof storyCardProducts,
  requested: SQL,
  isRequested: SQL | undefined,
): SQLWrapper {
  const { storyId, updatedAt, validFrom } = table;
  const cursorKey = [sql.placeholder("updatedAt"), sql.placeholder("storyId")];
  const part = db
    .select({ storyId, updatedAt, validFrom })
    .from(table)
    .where(
      and(isRequested, sql`${[updatedAt, storyId]} < ${cursorKey}`, isInSnapshot(table, SNAPSHOT)),
    )
    .orderBy(desc(updatedAt), desc(storyId))
    .limit(ROW_COUNT)
    .as("part");
  return db
    .selectDistinctOn([part.updatedAt, part.storyId], {
      storyId: part.storyId,
      validFrom: part.validFrom,
    })
    .from(sql`(select * from ${requested}) as requested`)
    .crossJoinLateral(part)
    .orderBy(desc(part.updatedAt), desc(part.storyId))
    .limit(ROW_COUNT);
}

function defineCardQuery(statementName: string, selectKeys: (db: Database) => SQLWrapper) {
  return definePreparedQuery(statementName, (db) =>
    db
      .select({ ...cardColumns, snapshot: SNAPSHOT })
      .from(storyCards)
      .innerJoin(items, eq(items.id, storyCards.leadItemId))
      .where(sql`${[storyCards.storyId, storyCards.validFrom]} in ${selectKeys(db)}`)
      .orderBy(desc(storyCards.updatedAt), desc(storyCards.storyId)),
  );
}

const SEVERITY_ROWS = sql`unnest(${sql.placeholder("severities")}::text[]) as severity`;
const PRODUCT_ROWS = sql`unnest(${sql.placeholder("productIds")}::text[]) as product_id`;
const IS_REQUESTED_PRODUCT = eq(storyCardProducts.productId, sql`requested.product_id`);

const getLatestQuery = defineCardQuery("latest_cards", (db) =>
  selectPageKeys(
    db,
    storyCards,
    SEVERITY_ROWS,
    and(sql`${storyCards.isInLatest}`, eq(storyCards.severity, sql`requested.severity`)),
  ),
);

const getProductQuery = defineCardQuery("product_cards", (db) =>
  selectPageKeys(db, storyCardProducts, PRODUCT_ROWS, IS_REQUESTED_PRODUCT),
);

const getProductSeverityQuery = defineCardQuery("product_severity_cards", (db) =>
  selectPageKeys(
    db,
    storyCardProducts,
    sql`${PRODUCT_ROWS}, ${SEVERITY_ROWS}`,
    and(IS_REQUESTED_PRODUCT, eq(storyCardProducts.severity, sql`requested.severity`)),
  ),
);

async function loadCardPage(
  context: Context,
  getQuery: typeof getLatestQuery,
  { severity, cursor, limit }: CardQuery,
  productIds: string[] = [],
): Promise<Page<ItemSummary>> {
  const key = decodeCursor(cursor, cursorSchema);
  const cursorParameters = key && {
    updatedAt: key[0].toISOString(),
    storyId: key[1],
    snapshot: getRetainedSnapshot(context, key[2]),
  };
  const rows = await getQuery(context.db).execute({
    ...(cursorParameters ?? FIRST_PAGE_PARAMETERS),
    severities: severity.length === 0 ? SEVERITIES : uniq(severity),
    productIds,
    rowCount: limit + 1,
  });
  const page = buildPage(rows, limit, ({ card, snapshot }) => [
    card.updatedAt,
    card.storyId,
    snapshot,
  ]);
  return { ...page, items: page.items.map((row) => toCardSummary(context, row)) };
}

/** Lists the lead item of each story in Latest, most recently updated first. */
export function listLatestCards(context: Context, query: CardQuery): Promise<Page<ItemSummary>> {
  return loadCardPage(context, getLatestQuery, query);
}

/** Like `listLatestCards`, for every story that affects one of `productIds`. */
export function listProductCards(
  context: Context,
  productIds: string[],
  query: CardQuery,
): Promise<Page<ItemSummary>> {
  const getQuery = query.severity.length === 0 ? getProductQuery : getProductSeverityQuery;
  return loadCardPage(context, getQuery, query, productIds);
}
