import createClient, { type Client } from "openapi-fetch";

import { ApiError } from "@/lib/api/errors";
import { createIdempotencyMiddleware } from "@/lib/api/idempotency-keys";
import type { paths } from "@/lib/api/schema";
import { sendRequest, type Fetch, type OutgoingRequest } from "@/lib/api/send-request";
import type { Tokens, TokenStore } from "@/services/token-store";

export type ApiClient = Client<paths>;

const SESSION_ENDED_MESSAGE = "Your session has ended. Sign in again.";

interface ApiClientOptions {
  baseUrl: string;
  fetch: Fetch;
  tokenStore: TokenStore;
  /** Called when the server rejects the session permanently. `reason` is user-facing text. */
  onSessionExpired: (reason: string) => Promise<void>;
}

/** Buffers the body, because a request is sent a second time after a refresh. */
async function toOutgoingRequest(request: Request): Promise<OutgoingRequest> {
  return {
    url: request.url,
    method: request.method,
    headers: Object.fromEntries(request.headers),
    body: (await request.text()) || undefined,
    signal: request.signal,
  };
}

/** Resolves to a call's `data`, and throws `ApiError` when the response is not a 2xx. */
export async function unwrapData<Data>(
  call: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await call;
  if (!response.ok) throw new ApiError(response.status, error);
  return data as Data;
}

/** A client for the public routes. It sends no token and never ends the session. */
export function createAnonymousClient(baseUrl: string, fetch: Fetch): ApiClient {
  return createClient<paths>({
    baseUrl,
    fetch: async (request) => sendRequest(fetch, await toOutgoingRequest(request)),
  });
}

export function createApiClient({
  baseUrl,
  fetch,
  tokenStore,
  onSessionExpired,
}: ApiClientOptions): ApiClient {
  const anonymousClient = createAnonymousClient(baseUrl, fetch);
  let pendingRefresh: Promise<Tokens | null> | null = null;

  function sendWithTokens(request: OutgoingRequest, { accessToken }: Tokens): Promise<Response> {
    return sendRequest(fetch, {
      ...request,
      headers: { ...request.headers, authorization: `Bearer ${accessToken}` },
    });
  }

  /**
   * Resolves to null when the session has ended. A network or server failure throws and keeps it.
   */
  async function refreshTokens({ accessToken, refreshToken }: Tokens): Promise<Tokens | null> {
    const storedTokens = await tokenStore.loadTokens();
    // An earlier refresh or a sign-out finished while the rejected request was in flight.
    if (storedTokens?.accessToken !== accessToken) return storedTokens;

    const { data, error, response } = await anonymousClient.POST("/auth/refresh", {
      body: { refreshToken },
    });
    // A sign-out during the refresh must not be reverted by its result.
    if ((await tokenStore.loadTokens())?.refreshToken !== refreshToken) return null;
    if (response.status === 401) {
      await onSessionExpired(error?.detail ?? SESSION_ENDED_MESSAGE);
      return null;
    }
    if (!data) throw new ApiError(response.status, error);
    await tokenStore.saveTokens(data);
    return data;
  }

  async function fetchWithSession(input: Request): Promise<Response> {
    const request = await toOutgoingRequest(input);
    const tokens = await tokenStore.loadTokens();
    if (!tokens) return sendRequest(fetch, request);

    const response = await sendWithTokens(request, tokens);
    if (response.status !== 401) return response;

    pendingRefresh ??= refreshTokens(tokens).finally(() => {
      pendingRefresh = null;
    });
    const refreshedTokens = await pendingRefresh;
    if (!refreshedTokens) return response;

    const retriedResponse = await sendWithTokens(request, refreshedTokens);
    if (retriedResponse.status === 401) await onSessionExpired(SESSION_ENDED_MESSAGE);
    return retriedResponse;
  }

  const client = createClient<paths>({ baseUrl, fetch: fetchWithSession });
  client.use(createIdempotencyMiddleware());
  return client;
}
