import { afterEach, expect, test } from "vitest";

import { migrateDatabase } from "../../src/db/migrate.ts";
import { generateDatabaseName } from "../../test/test-server.ts";
import { dropDatabase, ensureDatabase } from "../databases.ts";
import { claimSampleDatabase } from "./sample-database.ts";

const databaseName = generateDatabaseName();

afterEach(() => dropDatabase(databaseName));

test("a database that was claimed while empty stays claimed", async () => {
  const databaseUrl = await ensureDatabase(databaseName);
  await claimSampleDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);

  await expect(claimSampleDatabase(databaseUrl)).resolves.toBeUndefined();
});

test("an unmarked database is rejected with the SQL that marks it", async () => {
  const databaseUrl = await ensureDatabase(databaseName);
  await migrateDatabase(databaseUrl);

  await expect(claimSampleDatabase(databaseUrl)).rejects.toThrow(
    /Set DATABASE_URL .* CREATE SCHEMA sevline_samples;/,
  );
});
