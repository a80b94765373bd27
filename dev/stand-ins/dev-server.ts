import { sendRequest } from "@/lib/api/send-request";
import type { Services } from "@/services/services";

/** Calls one of the dev server's `/dev` routes: a POST when `body` is given, and else a GET. */
export type CallDevServer = <Result>(path: string, body?: object) => Promise<Result>;

/** Does not refresh the access token; the app's unread-count poll does so each minute. */
export function createDevServerClient({ apiUrl, fetch, tokenStore }: Services): CallDevServer {
  return async (path, body) => {
    const tokens = await tokenStore.loadTokens();
    if (!tokens) throw new Error(`${path} needs a session.`);
    const response = await sendRequest(fetch, {
      url: `${apiUrl}${path}`,
      method: body ? "POST" : "GET",
      headers: {
        authorization: `Bearer ${tokens.accessToken}`,
        "content-type": "application/json",
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${path} answered with status ${response.status}.`);
    return response.json();
  };
}
