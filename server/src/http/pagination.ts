import { z } from "zod";

import { createFieldError } from "./api-error.ts";
import { timestampSchema } from "./request-schemas.ts";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(100).default(30),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item>,
): z.ZodObject<{ items: z.ZodArray<z.ZodType<Item>>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

/** The sort key of a list that is ordered by a timestamp and then by id. */
export const timeKeySchema = z.tuple([timestampSchema, z.uuid()]);

export function encodeCursor(key: unknown[]): string {
  return Buffer.from(JSON.stringify(key)).toString("base64url");
}

/** Returns the sort key of the previous page's last row, or null on the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | null {
  if (cursor === undefined) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw createFieldError("cursor", "This page is no longer available. Reload the list.");
  }
}

/** Builds a keyset page from the result of a query for `limit + 1` rows. */
export function buildPage<Row>(
  rows: Row[],
  limit: number,
  getKey: (row: Row) => unknown[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) return { items, nextCursor: null };
  return { items, nextCursor: encodeCursor(getKey(lastRow)) };
}
