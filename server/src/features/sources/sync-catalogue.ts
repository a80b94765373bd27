import { type Column, notInArray, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../db/database.ts";
import { type SourceDefinition, sourceDefinitionSchema } from "./source-definition.ts";
import { sources } from "./tables.ts";

/** Clears `column` when the definition changes, so that the source is polled again immediately. */
function clearOnDefinitionChange(column: Column): SQL {
  return sql`case when ${sources.definition} = excluded.definition then ${column} end`;
}

/** Stores the catalogue, deactivates the sources it no longer lists, and returns all by id. */
export async function syncCatalogue(
  db: Database,
  catalogue: SourceDefinition[],
): Promise<Map<string, SourceDefinition>> {
  if (catalogue.length > 0) {
    await db
      .insert(sources)
      .values(
        catalogue.map((definition) => ({
          id: definition.id,
          active: definition.active,
          definition,
        })),
      )
      .onConflictDoUpdate({
        target: sources.id,
        set: {
          definition: sql`excluded.definition`,
          active: sql`excluded.active`,
          nextPollAt: clearOnDefinitionChange(sources.nextPollAt),
          etag: clearOnDefinitionChange(sources.etag),
          lastModified: clearOnDefinitionChange(sources.lastModified),
        },
      });
  }
  const catalogueIds = catalogue.map((definition) => definition.id);
  await db.update(sources).set({ active: false }).where(notInArray(sources.id, catalogueIds));

  const rows = await db.select().from(sources).orderBy(sources.id);
  return new Map(
    rows.map((row) => [
      row.id,
      sourceDefinitionSchema.parse({ ...row.definition, active: row.active }),
    ]),
  );
}
