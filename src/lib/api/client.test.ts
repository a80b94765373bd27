import { createApiClient, unwrapData } from "@/lib/api/client";
import { getErrorMessage } from "@/lib/api/errors";
import type { Fetch } from "@/lib/api/send-request";

import { createMemoryTokenStore } from "../../../test/support/memory-token-store";

const OLD_TOKENS = { accessToken: "old-access", refreshToken: "old-refresh" };
const NEW_TOKENS = { accessToken: "new-access", refreshToken: "new-refresh" };

function createJsonResponse(body: unknown, status = 200) {
  return new Response(JSON.stringify(body), { status });
}

function createClient(fetch: Fetch) {
  const tokenStore = createMemoryTokenStore(OLD_TOKENS);
  const onSessionExpired = jest.fn(tokenStore.clearTokens);
  const api = createApiClient({ baseUrl: "http://api.test", fetch, tokenStore, onSessionExpired });
  return { api, tokenStore, onSessionExpired };
}

/** A client whose server accepts only the new access token and echoes the request body. */
function createExpiredClient() {
  const handleRefresh = jest.fn(async () => createJsonResponse(NEW_TOKENS));
  const client = createClient(async (url, { headers, body }) => {
    if (url.endsWith("/auth/refresh")) return handleRefresh();
    const isAuthorized = new Headers(headers).get("authorization") === "Bearer new-access";
    return isAuthorized ? new Response(body ?? "{}") : createJsonResponse({}, 401);
  });
  return { ...client, handleRefresh };
}

afterEach(() => jest.useRealTimers());

test("a request rejected with 401 is repeated with its body after a refresh", async () => {
  const { api } = createExpiredClient();

  const data = await unwrapData(api.PATCH("/me", { body: { timezone: "Europe/Oslo" } }));

  expect(data).toEqual({ timezone: "Europe/Oslo" });
});

test("a refresh stores the rotated tokens", async () => {
  const { api, tokenStore } = createExpiredClient();

  await api.GET("/me");

  expect(await tokenStore.loadTokens()).toEqual(NEW_TOKENS);
});

test("concurrent requests share one refresh", async () => {
  const { api, handleRefresh } = createExpiredClient();

  await Promise.all([1, 2, 3].map(() => unwrapData(api.GET("/me"))));

  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

test("a rejected refresh token ends the session", async () => {
  const { api, handleRefresh, onSessionExpired } = createExpiredClient();
  handleRefresh.mockResolvedValue(createJsonResponse({}, 401));

  await expect(unwrapData(api.GET("/me"))).rejects.toMatchObject({ status: 401 });
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test("a second 401 ends the session without another refresh", async () => {
  const { api, handleRefresh, onSessionExpired } = createExpiredClient();
  handleRefresh.mockResolvedValue(createJsonResponse({ ...NEW_TOKENS, accessToken: "revoked" }));

  await api.GET("/me");

  expect(handleRefresh).toHaveBeenCalledTimes(1);
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test("a network failure during the refresh keeps the session", async () => {
  const { api, handleRefresh, tokenStore } = createExpiredClient();
  handleRefresh.mockRejectedValue(new TypeError("Network request failed"));

  await expect(api.GET("/me")).rejects.toMatchObject({ reason: "unreachable" });
  expect(await tokenStore.loadTokens()).toEqual(OLD_TOKENS);
});

test("a server failure during the refresh keeps the session", async () => {
  const { api, handleRefresh, tokenStore } = createExpiredClient();
  handleRefresh.mockResolvedValue(createJsonResponse({}, 503));

  await expect(api.GET("/me")).rejects.toMatchObject({ status: 503 });
  expect(await tokenStore.loadTokens()).toEqual(OLD_TOKENS);
});

test("a refresh that finishes after sign-out stores nothing", async () => {
  const { api, handleRefresh, tokenStore } = createExpiredClient();
  handleRefresh.mockImplementation(async () => {
    await tokenStore.clearTokens();
    return createJsonResponse(NEW_TOKENS);
  });

  await api.GET("/me");

  expect(await tokenStore.loadTokens()).toBeNull();
});

test("a request without a response times out after 8 seconds", async () => {
  jest.useFakeTimers();
  const { api } = createClient(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal?.addEventListener("abort", reject)),
  );

  const outcome = api.GET("/me").catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(8000);

  expect(await outcome).toMatchObject({ reason: "timeout" });
});

test("problem details become the error's fields", async () => {
  const problem = {
    status: 423,
    code: "locked",
    detail: "Try later.",
    retryAt: "2027-01-10T10:15:00.000Z",
  };
  const { api } = createClient(async () => createJsonResponse(problem, 423));

  await expect(unwrapData(api.GET("/me"))).rejects.toMatchObject(problem);
});

test("a proxy's HTML error page is not shown to the user", async () => {
  const { api } = createClient(async () => new Response("<h1>Bad Gateway</h1>", { status: 502 }));

  const message = await unwrapData(api.GET("/me")).catch(getErrorMessage);

  expect(message).toBe("Something went wrong. Please try again.");
});
