import { sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgColumn } from "drizzle-orm/pg-core";
import { attempt } from "es-toolkit";

import type { Database } from "../../db/database.ts";
import { decryptSecret, encryptSecret, type Keys } from "../../lib/secrets.ts";
import { totpCredentials } from "../auth/tables.ts";
import { teamWebhooks } from "../orgs/tables.ts";
import { storedKeys } from "./tables.ts";

/** Jobs and idempotent responses are encrypted too, but expire within a day. */
const ENCRYPTED_COLUMNS: PgColumn[] = [
  totpCredentials.encryptedSecret,
  teamWebhooks.encryptedUrl,
  storedKeys.encryptedKey,
];

/** Each value is matched by its ciphertext, so a concurrent edit is never overwritten. */
export async function reencryptSecrets(
  db: Database,
  previousKeys: Keys,
  keys: Keys,
): Promise<void> {
  for (const column of ENCRYPTED_COLUMNS) {
    const rows = await db.select({ value: sql<string>`${column}` }).from(column.table);
    const replacements = rows.flatMap(({ value }) => {
      const [, plaintext] = attempt(() => decryptSecret(previousKeys, value));
      return plaintext === null ? [] : { former: value, current: encryptSecret(keys, plaintext) };
    });
    await db.execute(sql`
      update ${column.table} set ${sql.identifier(toSnakeCase(column.name))} = input.current
      from jsonb_to_recordset(${JSON.stringify(replacements)}) as input(former text, current text)
      where ${column} = input.former`);
  }
}
