import type { IncomingHttpHeaders } from "node:http";

/** A failed outbound request. `message` never contains the URL, so it can be stored and logged. */
export class HttpError extends Error {
  /** Null when no response arrived. */
  readonly status: number | null;
  readonly retryAfterSeconds: number | null;
  readonly responseHeaders: IncomingHttpHeaders;

  constructor(
    message: string,
    status: number | null = null,
    retryAfterSeconds: number | null = null,
    responseHeaders: IncomingHttpHeaders = {},
  ) {
    super(message);
    this.name = "HttpError";
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
    this.responseHeaders = responseHeaders;
  }
}

/** The request timed out. The remote host may have received it, and may still process it. */
export class HttpTimeoutError extends HttpError {
  constructor(timeoutMs: number) {
    super(`Timed out after ${timeoutMs / 1000} s`);
  }
}

/** A download ended because the server is stopping. It is not a failure of the remote host. */
export class DownloadCancelledError extends Error {
  constructor() {
    super("Download cancelled because the server is stopping");
    this.name = "DownloadCancelledError";
  }
}

const MESSAGES_BY_CODE: Record<string, string> = {
  EAI_AGAIN: "DNS lookup failed",
  ENOTFOUND: "DNS lookup failed",
  ECONNREFUSED: "Connection refused",
  ECONNRESET: "Connection closed before the response was complete",
  ERR_TOO_MANY_REDIRECTS: "Too many redirects",
  HPE_HEADER_OVERFLOW: "Response headers are too large",
};

/** Replaces a network error, whose message can contain the URL or an address. */
export function toHttpError(error: unknown, timeoutMs: number): HttpError {
  if (error instanceof HttpError) return error;
  const { name, code = "unknown error", message } = error as NodeJS.ErrnoException;
  if (name === "TimeoutError") return new HttpTimeoutError(timeoutMs);
  // request-filtering-agent sets no error code.
  if (message.includes("is not allowed. Because")) {
    return new HttpError("Private address refused; the host is not in OUTBOUND_ALLOWED_HOSTS");
  }
  return new HttpError(MESSAGES_BY_CODE[code] ?? `Request failed (${code})`);
}
