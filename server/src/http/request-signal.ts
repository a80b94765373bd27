import type { Response } from "express";

import { ApiError } from "./api-error.ts";

/** A client error, so that a handler that stops with it is not logged as a server error. */
const ABORT_REASON = new ApiError(499, "request_aborted", "The request was cancelled.");

/**
 * Returns a signal that aborts when the client disconnects or has received its response, such as a
 * timeout.
 */
export function createRequestSignal(response: Response): AbortSignal {
  if (response.closed) return AbortSignal.abort(ABORT_REASON);
  const controller = new AbortController();
  response.once("close", () => controller.abort(ABORT_REASON));
  return controller.signal;
}
