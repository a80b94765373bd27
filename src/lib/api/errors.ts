import type { FeatureId, Problem } from "@/lib/api/types";

const UNEXPECTED_ERROR_MESSAGE = "Something went wrong. Please try again.";

const NETWORK_ERROR_MESSAGES = {
  timeout: "Sevline is taking too long to answer. Try again in a moment.",
  unreachable: "Sevline can't be reached. Check your connection.",
  intercepted: "Sevline can't be reached. This network may need you to log in first.",
};

/** The statuses that a proxy returns while its upstream server is down. */
const UNAVAILABLE_STATUSES = [502, 503, 504];

type NetworkErrorReason = keyof typeof NETWORK_ERROR_MESSAGES;

/** A response outside 2xx. Its body is RFC 9457 problem details unless a proxy sent it. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  /** User-facing text. */
  readonly detail: string;
  readonly featureId: FeatureId | undefined;
  /** An ISO timestamp. */
  readonly retryAt: string | undefined;
  readonly fieldErrors: Record<string, string>;
  /** The stored values that caused an `edit_conflict`. */
  readonly currentValues: Record<string, unknown>;

  constructor(status: number, body: unknown) {
    const problem: Partial<Problem> = typeof body === "object" && body !== null ? body : {};
    super(`The request failed with status ${status} and code ${problem.code}.`);
    this.name = "ApiError";
    this.status = status;
    this.code = problem.code ?? "unknown";
    this.detail = problem.detail ?? UNEXPECTED_ERROR_MESSAGE;
    this.featureId = problem.featureId;
    this.retryAt = problem.retryAt;
    this.fieldErrors = problem.fieldErrors ?? {};
    this.currentValues = problem.currentValues ?? {};
  }
}

/** A request that received no complete response. */
export class NetworkError extends Error {
  readonly reason: NetworkErrorReason;

  constructor(reason: NetworkErrorReason, options?: ErrorOptions) {
    super(`The request received no response: ${reason}.`, options);
    this.name = "NetworkError";
    this.reason = reason;
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Whether a request for one resource failed because its id is malformed or matches nothing. */
export function isUnknownIdError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 400 || error.status === 404);
}

/** Whether `error` suggests that the server cannot be reached. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof NetworkError;
  return UNAVAILABLE_STATUSES.includes(error.status);
}

/** Whether a request that failed with `error` may succeed unchanged a moment later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof NetworkError;
  return error.status >= 500 || error.status === 429;
}

/** Whether a write that failed with `error` may have been applied. */
export function isOutcomeUnknown(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof NetworkError;
  return error.status >= 500 || error.code === "request_in_progress";
}

/** Returns the user-facing message for any caught error. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.detail;
  if (error instanceof NetworkError) return NETWORK_ERROR_MESSAGES[error.reason];
  return UNEXPECTED_ERROR_MESSAGE;
}
