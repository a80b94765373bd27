import { bigserial, index, jsonb, pgTable, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { items } from "../items/tables.ts";
import type { StoryDocument } from "./assignment/story-index.ts";

/** The recently assigned articles that new ones are compared with. */
export const storyDocuments = pgTable(
  "story_documents",
  {
    itemId: uuid()
      .primaryKey()
      .references(() => items.id, { onDelete: "cascade" }),
    /** Increases when the document or its item's story changes. */
    revision: bigserial({ mode: "number" }).notNull(),
    savedAt: timestampColumn().notNull(),
    document: jsonb().$type<StoryDocument>().notNull(),
  },
  (table) => [index().on(table.revision)],
);

/** The items that a release without stories stored, until they are assigned. */
export const storyBacklog = pgTable(
  "story_backlog",
  {
    itemId: uuid()
      .primaryKey()
      .references(() => items.id, { onDelete: "cascade" }),
    publishedAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.publishedAt)],
);
