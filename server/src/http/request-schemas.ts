import { z } from "zod";

export const idParamsSchema = z.object({ id: z.uuid() });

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
