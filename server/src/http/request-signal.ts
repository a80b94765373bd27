import type { Response } from "express";

import { ApiError } from "./api-error.ts";

/** Returns a signal that aborts when the client disconnects. Its reason is not logged as a fault. */
export function createRequestSignal(response: Response): AbortSignal {
  const controller = new AbortController();
  function abortIfUnanswered(): void {
    if (response.writableEnded) return;
    controller.abort(new ApiError(499, "request_aborted", "The request was cancelled."));
  }
  if (response.closed) abortIfUnanswered();
  else response.once("close", abortIfUnanswered);
  return controller.signal;
}
