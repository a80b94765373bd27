import { STATUS_CODES } from "node:http";

import { DrizzleQueryError } from "drizzle-orm";
import type { ErrorRequestHandler } from "express";
import { DatabaseError } from "pg";
import type { Logger } from "pino";

import { isDatabaseUnavailableError } from "../db/unavailable-error.ts";
import { ApiError, createBodyTooLargeError, createDatabaseUnavailableError } from "./api-error.ts";

/** PostgreSQL's error codes for a NUL character in a `text` and in a `jsonb` value. */
const INVALID_CHARACTER_SQLSTATES = ["22021", "22P05"];

function isInvalidCharacterError(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return cause instanceof DatabaseError && INVALID_CHARACTER_SQLSTATES.includes(cause.code ?? "");
}

/** Returns null for a server error. */
function toClientError(error: unknown): ApiError | null {
  if (error instanceof ApiError) return error.status < 500 ? error : null;
  if (isInvalidCharacterError(error)) {
    return new ApiError(400, "invalid_request", "The text contains an unsupported character.");
  }
  // Express and its body parser put a 4xx `status` on the errors that a request causes.
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 413) return createBodyTooLargeError();
  if (status < 500)
    return new ApiError(status, "malformed_request", "The request could not be read.");
  return null;
}

function toServerError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailableError(error)) return createDatabaseUnavailableError();
  return new ApiError(500, "internal_error", "Something went wrong on our side.");
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, request, response, _next) => {
    const clientError = toClientError(error);
    if (clientError === null) {
      logger.error({ error, method: request.method, route: request.route?.path }, "Request failed");
    }
    const { status, code, message, extensions } = clientError ?? toServerError(error);
    if (extensions.retryAt) response.set("Retry-After", extensions.retryAt.toUTCString());
    response
      .status(status)
      .type("application/problem+json")
      .json({ title: STATUS_CODES[status], status, code, detail: message, ...extensions });
  };
}
