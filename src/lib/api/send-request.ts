import { NetworkError } from "@/lib/api/errors";

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface OutgoingRequest {
  url: string;
  method: string;
  headers: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
}

const REQUEST_TIMEOUT_MS = 8000;

/** The statuses besides 2xx with which a captive portal serves its login page. */
const PORTAL_STATUSES = [401, 403, 407, 511];

/** The API returns only JSON or CSV, so markup means that the request was intercepted. */
function isCaptivePortalPage({ ok, status, headers }: Response, text: string): boolean {
  const isMarkup = headers.get("content-type")?.includes("html") || /^\s*</.test(text);
  return isMarkup && (ok || PORTAL_STATUSES.includes(status));
}

/**
 * Sends `request` and buffers the response as text, so that the timeout also covers a stalled
 * body. Throws `NetworkError` when no complete response of the server arrives, unless the caller
 * aborted.
 */
export async function sendRequest(
  fetch: Fetch,
  { url, signal, ...init }: OutgoingRequest,
): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener("abort", abortRequest);

  let response: Response;
  let text: string;
  try {
    response = await fetch(url, { ...init, signal: controller.signal });
    text = await response.text();
  } catch (error) {
    if (signal?.aborted) throw error;
    throw new NetworkError(controller.signal.aborted ? "timeout" : "unreachable", { cause: error });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }

  if (isCaptivePortalPage(response, text)) throw new NetworkError("intercepted");
  return new Response(text || null, { status: response.status, headers: [...response.headers] });
}
