import { isNull } from "drizzle-orm";
import { expect, test } from "vitest";

import { sources } from "../../src/features/sources/tables.ts";
import { setUpUpgradedServer } from "./upgraded-server.ts";

const { server } = setUpUpgradedServer(`UPDATE sources SET etag = '"1"', last_modified = 'Friday'`);

test("KEV loses its validators, so that its next poll reads the listings' notes", async () => {
  const { db } = server.context;

  const rows = await db
    .select({ id: sources.id, lastModified: sources.lastModified })
    .from(sources)
    .where(isNull(sources.etag));

  expect(rows).toContainEqual({ id: "cisa-kev", lastModified: null });
});
