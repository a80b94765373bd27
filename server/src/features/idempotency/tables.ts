import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { timestampColumn } from "../../db/columns.ts";
import { users } from "../auth/tables.ts";

/** The writes that carried an `Idempotency-Key`, and their responses. */
export const idempotentRequests = pgTable(
  "idempotent_requests",
  {
    /** A keyed hash of the key, the user and the whole request. */
    requestHash: text().primaryKey(),
    /** Null for a public route. */
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    /** Null while the handler runs. Encrypted, because it can hold tokens and backup codes. */
    encryptedResponse: text(),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
);
