import { pgTable, text } from "drizzle-orm/pg-core";

/**
 * Keys that are kept when `APP_SECRET` is rotated, because a hash cannot be computed again under
 * another key.
 */
export const storedKeys = pgTable("stored_keys", {
  purpose: text({ enum: ["hashing"] }).primaryKey(),
  encryptedKey: text().notNull(),
});
