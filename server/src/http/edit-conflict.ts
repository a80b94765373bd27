import { isEqual, pickBy } from "es-toolkit";
import { z } from "zod";

import { ApiError } from "./api-error.ts";

type FieldValues = Record<string, unknown>;

export type ExpectedValues = FieldValues | undefined;

/** The `expected` field of a request body that edits stored values. */
export const expectedValuesSchema = z
  .record(z.string(), z.unknown())
  .optional()
  .describe(
    "The values of the changed fields as the caller last saw them. If another write has changed " +
      "one, nothing is saved and the answer is 409 `edit_conflict` with `currentValues`.",
  );

/**
 * Throws if `changes` would overwrite a value that the caller has not seen. `stored` must be read
 * under the lock of the write, and hold JSON values under the API's field names.
 */
export function requireExpectedValues(
  stored: FieldValues,
  changes: FieldValues,
  expected: ExpectedValues = {},
): void {
  const currentValues = pickBy(
    stored,
    (value, field) =>
      changes[field] !== undefined &&
      expected[field] !== undefined &&
      !isEqual(value, expected[field]) &&
      !isEqual(value, changes[field]),
  );
  if (Object.keys(currentValues).length === 0) return;
  const detail = "This was changed somewhere else first, so your change was not saved.";
  throw new ApiError(409, "edit_conflict", detail, { currentValues });
}
