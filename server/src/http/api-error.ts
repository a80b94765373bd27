import { z } from "zod";

import { featureIdSchema } from "../features/entitlements/tier-limits.ts";

/** RFC 9457 problem details. */
export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string().describe("A stable identifier of the error, such as `tier_limit`."),
    detail: z.string().describe("A sentence that can be shown to the user."),
    featureId: featureIdSchema.optional().describe("The locked feature of a `tier_limit` error."),
    retryAt: z.date().optional().describe("When a locked or rate-limited request may be repeated."),
    fieldErrors: z.record(z.string(), z.string()).optional(),
    currentValues: z
      .record(z.string(), z.unknown())
      .optional()
      .describe("The stored values of the fields that caused an `edit_conflict`."),
  })
  .meta({ id: "Problem" });

type ProblemExtensions = Pick<
  z.infer<typeof problemSchema>,
  "featureId" | "retryAt" | "fieldErrors" | "currentValues"
>;

/** An expected failure that is sent to the client. The app shows `detail` to the user. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly extensions: ProblemExtensions;

  constructor(status: number, code: string, detail: string, extensions: ProblemExtensions = {}) {
    super(detail);
    this.status = status;
    this.code = code;
    this.extensions = extensions;
  }
}

/** Also returned for another user's resource, so that ids cannot be enumerated. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(404, "not_found", `This ${resourceName} could not be found.`);
}

export function createDatabaseUnavailableError(): ApiError {
  return new ApiError(
    503,
    "database_unavailable",
    "Sevline is unavailable. Try again in a moment.",
  );
}

export function createBodyTooLargeError(): ApiError {
  return new ApiError(413, "body_too_large", "The request is too large.");
}

export function createFieldError(field: string, detail: string): ApiError {
  return new ApiError(400, "invalid_request", detail, { fieldErrors: { [field]: detail } });
}
