import type { Fetch } from "@/lib/api/send-request";

import {
  ProblemError,
  type Handler,
  type Handlers,
  type RouteKey,
  type ScriptedProblem,
} from "./handler";
import { matchRoute } from "./match-route";
import { apiHandlers, createApiState, type ApiState } from "./registry";

interface LoggedRequest {
  params: Record<string, string>;
  query: URLSearchParams;
  body: unknown;
  headers: Headers;
}

type UntypedHandler = (request: LoggedRequest & { state: ApiState }) => unknown;

/** The server's routes over plain state. It stores and returns data and enforces no business rule. */
export interface InMemoryApi {
  fetch: Fetch;
  state: ApiState;
  /** Returns the requests that reached the route, oldest first. */
  getRequests(routeKey: RouteKey): LoggedRequest[];
  /** Fails the route's next request with `problem`, by default a 500. Repeated calls are queued. */
  failNext(routeKey: RouteKey, problem?: ScriptedProblem): void;
  setHandler<Key extends RouteKey>(routeKey: Key, handler: Handler<Key, ApiState>): void;
  /** While offline, `fetch` rejects as it does without a connection. */
  setOffline(isOffline: boolean): void;
}

const INTERNAL_ERROR = {
  status: 500,
  code: "internal_error",
  detail: "Something went wrong on our side.",
};

function createResponse(body: unknown, status = 200): Response {
  if (body === undefined) return new Response(null, { status: 204 });
  return new Response(typeof body === "string" ? body : JSON.stringify(body), { status });
}

export function createInMemoryApi(): InMemoryApi {
  const state = createApiState();
  const handlers: Handlers<ApiState> = { ...apiHandlers };
  const requestLog: (LoggedRequest & { routeKey: RouteKey })[] = [];
  const scriptedProblems: Partial<Record<RouteKey, ScriptedProblem[]>> = {};
  let isOffline = false;

  async function runHandler(url: URL, { method, body, headers }: RequestInit): Promise<unknown> {
    const requestLine = `${method} ${url.pathname}`;
    const match = matchRoute(Object.keys(handlers) as RouteKey[], requestLine);
    if (!match) {
      throw new ProblemError({
        status: 501,
        code: "not_implemented",
        detail: `No in-memory handler matches ${requestLine}.`,
      });
    }
    const request = {
      ...match,
      query: url.searchParams,
      body: typeof body === "string" ? JSON.parse(body) : undefined,
      headers: new Headers(headers),
    };
    requestLog.push(request);
    const problem = scriptedProblems[match.routeKey]?.shift();
    if (problem) throw new ProblemError(problem);
    return (handlers[match.routeKey] as unknown as UntypedHandler)({ ...request, state });
  }

  return {
    state,
    async fetch(url, init) {
      if (isOffline) throw new TypeError("Network request failed");
      try {
        return createResponse(await runHandler(new URL(url), init));
      } catch (error) {
        if (!(error instanceof ProblemError)) throw error;
        return createResponse(error.problem, error.problem.status);
      }
    },
    getRequests: (routeKey) => requestLog.filter((request) => request.routeKey === routeKey),
    failNext(routeKey, problem = INTERNAL_ERROR) {
      (scriptedProblems[routeKey] ??= []).push(problem);
    },
    setHandler(routeKey, handler) {
      Object.assign(handlers, { [routeKey]: handler });
    },
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
    },
  };
}
