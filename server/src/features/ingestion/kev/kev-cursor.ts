import { z } from "zod";

const kevCursorSchema = z.object({
  /** The URL that the source's stored validators belong to. The default is the source's `url`. */
  validatorUrl: z.string().optional(),
  /** The latest `dateReleased` that has been imported. */
  releasedAt: z.coerce.date().optional(),
  /** By CVE id: since when a stored listing has been missing, while its withdrawal is deferred. */
  missingSince: z.record(z.string(), z.coerce.date()).default({}),
});

export type KevCursor = z.output<typeof kevCursorSchema>;

export function readKevCursor(storedCursor: string | null): KevCursor {
  return kevCursorSchema.parse(JSON.parse(storedCursor ?? "{}"));
}
