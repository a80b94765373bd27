import { z } from "zod";

import { missingSinceSchema } from "../plan-withdrawals.ts";

const kevCursorSchema = z.object({
  /** The URL that the source's stored validators belong to. The default is the source's `url`. */
  validatorUrl: z.string().optional(),
  /** The latest `dateReleased` that has been imported. */
  releasedAt: z.coerce.date().optional(),
  missingSince: missingSinceSchema,
});

export type KevCursor = z.output<typeof kevCursorSchema>;

export function readKevCursor(storedCursor: string | null): KevCursor {
  return kevCursorSchema.parse(JSON.parse(storedCursor ?? "{}"));
}
