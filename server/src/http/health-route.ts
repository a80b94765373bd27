import { sql } from "drizzle-orm";
import { z } from "zod";

import { createDatabaseUnavailableError } from "./api-error.ts";
import { definePublicRoute } from "./route.ts";

export const healthRoute = definePublicRoute({
  method: "get",
  path: "/health",
  operationId: "getHealth",
  summary: "Answers 200 once the database answers",
  response: z.object({ status: z.string() }),
  async handle({ context }) {
    await context.db.execute(sql`select 1`).catch(() => {
      throw createDatabaseUnavailableError();
    });
    return { status: "ok" };
  },
});
