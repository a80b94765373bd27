import { onlineManager } from "@tanstack/react-query";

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

/** What a proxy answers while the server behind it is down. */
const UNAVAILABLE_STATUSES = [502, 503, 504];

/**
 * Sends `request` and buffers the response as text, so that the timeout also covers a stalled
 * body. Throws `NetworkError` when no complete response arrives, unless the caller aborted.
 * The outcome sets the online state, since a connected phone may still not reach the server.
 */
export async function sendRequest(
  fetch: Fetch,
  { url, signal, ...init }: OutgoingRequest,
): Promise<Response> {
  const wasOffline = !onlineManager.isOnline();
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  if (signal?.aborted) abortRequest();
  signal?.addEventListener("abort", abortRequest);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const text = await response.text();
    const isAvailable = !UNAVAILABLE_STATUSES.includes(response.status);
    // Only a request sent after a failure shows a recovery. One sent beside it would trigger the
    // refetch on reconnect, and a route that keeps failing would then be retried in a tight loop.
    if (wasOffline || !isAvailable) onlineManager.setOnline(isAvailable);
    return new Response(text || null, { status: response.status, headers: [...response.headers] });
  } catch (error) {
    if (signal?.aborted) throw error;
    onlineManager.setOnline(false);
    throw new NetworkError(controller.signal.aborted ? "timeout" : "unreachable", { cause: error });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}
