import { attempt } from "es-toolkit";

import type { Config } from "../../config.ts";
import { type Database, getOnlyRow } from "../../db/database.ts";
import { decryptSecret, deriveKeys, encryptSecret, type Keys } from "../../lib/secrets.ts";
import { reencryptSecrets } from "./reencrypt-secrets.ts";
import { storedKeys } from "./tables.ts";

/** Stores the key that has computed the database's hashes so far, unless one is stored already. */
async function loadHashingKey(db: Database, keys: Keys, initialKey: Uint8Array): Promise<Buffer> {
  const encryptedKey = encryptSecret(keys, Buffer.from(initialKey).toString("base64"));
  await db.insert(storedKeys).values({ purpose: "hashing", encryptedKey }).onConflictDoNothing();
  const row = getOnlyRow(await db.select().from(storedKeys));
  const [, storedKey] = attempt(() => decryptSecret(keys, row.encryptedKey));
  if (storedKey === null) {
    throw new Error(
      "APP_SECRET does not decrypt this database's secrets. To rotate it, set PREVIOUS_APP_SECRET to its former value.",
    );
  }
  return Buffer.from(storedKey, "base64");
}

/** While `PREVIOUS_APP_SECRET` is set, it also encrypts the stored secrets under `APP_SECRET`. */
export async function loadKeys(
  db: Database,
  { APP_SECRET, PREVIOUS_APP_SECRET }: Pick<Config, "APP_SECRET" | "PREVIOUS_APP_SECRET">,
): Promise<Keys> {
  const previous = PREVIOUS_APP_SECRET ? deriveKeys(PREVIOUS_APP_SECRET) : undefined;
  const keys = { ...deriveKeys(APP_SECRET), previous };
  const hashing = await loadHashingKey(db, keys, (previous ?? keys).hashing);
  if (previous) await reencryptSecrets(db, previous, keys);
  return { ...keys, hashing };
}
