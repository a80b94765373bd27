import { cloneDeep } from "es-toolkit";
import { get, unset } from "es-toolkit/compat";
import type { z } from "zod";

/**
 * Like `schema.safeParse`, but a null that the schema rejects is treated as an omitted field,
 * because many serialisers write null for an unset one.
 */
export function parseWithNullAsOmitted<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.ZodSafeParseResult<z.output<Schema>> {
  const result = schema.safeParse(input);
  if (result.success) return result;

  const nullPaths = result.error.issues
    .map((issue) => issue.path)
    .filter((path) => get(input, path) === null);
  if (nullPaths.length === 0) return result;

  const cleanedInput = cloneDeep(input);
  for (const path of nullPaths) unset(cleanedInput, path);
  return schema.safeParse(cleanedInput);
}
