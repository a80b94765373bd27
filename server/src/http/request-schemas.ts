import { z } from "zod";

export const idParamsSchema = z.object({ id: z.uuid() });

/** PostgreSQL has no year 0, and an offset can move a date of year 1 or 9999 out of its range. */
function isStorableTime(text: string): boolean {
  const year = new Date(text).getUTCFullYear();
  return year >= 1 && year <= 9999;
}

/** Every timestamp that a request supplies. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .refine(isStorableTime, "Use a date between the years 1 and 9999.")
  .transform((text) => new Date(text));

/** A query parameter that may be repeated. Express parses a single occurrence as a string. */
export function createRepeatedParamSchema<Value>(
  valueSchema: z.ZodType<Value>,
  maxCount = 50,
): z.ZodType<Value[]> {
  return z
    .preprocess(
      (input) => (typeof input === "string" ? [input] : input),
      z.array(valueSchema).max(maxCount),
    )
    .default([]);
}
