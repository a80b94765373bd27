import { randomBytes } from "node:crypto";

import type { TestProject } from "vitest/node";

import { dropDatabase, ensureDatabase } from "../dev/databases.ts";
import { migrateDatabase } from "../src/db/migrate.ts";

declare module "vitest" {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseName = `sevline_test_${randomBytes(4).toString("hex")}`;
  await migrateDatabase(await ensureDatabase(databaseName));
  project.provide("templateDatabaseName", databaseName);
  return () => dropDatabase(databaseName);
}
