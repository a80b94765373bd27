import type { Request, Response } from "express";
import type { z } from "zod";

import type { Context } from "../context.ts";
import { authenticateRequest, type CurrentUser } from "../features/auth/current-user.ts";
import { runIdempotently } from "../features/idempotency/run-idempotently.ts";
import { parseWithNullAsOmitted } from "../lib/null-as-omitted.ts";
import { ApiError } from "./api-error.ts";
import { createRequestSignal } from "./request-signal.ts";
import type { UsageLimit } from "./usage-limit.ts";

interface RouteContract<Params, Query, Body, Result> {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** In OpenAPI syntax: `/rules/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** The handler's result is parsed with it, which drops undeclared fields. Without it: 204. */
  response?: z.ZodType<Result>;
  status?: 200 | 201;
  /** For a handler that returns text. The default is JSON. */
  contentType?: "text/csv" | "text/html";
}

interface RouteInput<Params, Query, Body> {
  context: Context;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

type RouteDefinition<Params, Query, Body, Result, Extra> = RouteContract<
  Params,
  Query,
  Body,
  Result
> & {
  handle(input: RouteInput<Params, Query, Body> & Extra): Promise<NoInfer<Result>>;
};

export interface Route extends RouteContract<unknown, unknown, unknown, unknown> {
  isPublic: boolean;
  respond(context: Context, request: Request, response: Response): Promise<void>;
}

function parseInput<Value>(schema: z.ZodType<Value> | undefined, input: unknown): Value {
  if (schema === undefined) return undefined as Value;
  const result = parseWithNullAsOmitted(schema, input ?? {});
  if (result.success) return result.data;

  const fieldErrors = Object.fromEntries(
    result.error.issues.toReversed().map((issue) => [issue.path.join("."), issue.message]),
  );
  const detail = result.error.issues[0]?.message ?? "The request is not valid.";
  throw new ApiError(400, "invalid_request", detail, { fieldErrors });
}

async function runHandler<Params, Query, Body, Result, Extra>(
  route: RouteDefinition<Params, Query, Body, Result, Extra>,
  input: { context: Context; request: Request; response: Response } & Extra,
  userId: string | null,
): Promise<void> {
  const { context, request, response } = input;
  response.status(route.response === undefined ? 204 : (route.status ?? 200));
  const handlerInput = {
    ...input,
    params: parseInput(route.params, request.params),
    query: parseInput(route.query, request.query),
    body: parseInput(route.body, request.body),
  };
  const responseBody = await runIdempotently(context, request, userId, async () => {
    const result = await route.handle(handlerInput);
    return route.response?.parse(result);
  });

  if (route.response === undefined) {
    response.end();
    return;
  }
  response.type(route.contentType ?? "json").send(responseBody);
}

/** Defines a route that needs a bearer token. Its handler also receives the `user`. */
export function defineRoute<Params, Query, Body, Result = void>(
  route: RouteDefinition<Params, Query, Body, Result, { user: CurrentUser }> & {
    /** For an expensive route: one of `usage-limits.ts`. A request above the limit gets a 429. */
    usageLimit?: UsageLimit;
  },
): Route {
  return {
    ...route,
    isPublic: false,
    async respond(context, request, response) {
      const user = await authenticateRequest(context, request);
      const handleRequest = (): Promise<void> =>
        runHandler<Params, Query, Body, Result, { user: CurrentUser }>(
          route,
          { context, request, response, user },
          user.id,
        );
      if (route.usageLimit === undefined) return handleRequest();
      const signal = createRequestSignal(response);
      await route.usageLimit({ userId: user.id, clock: context.clock, signal }, handleRequest);
    },
  };
}

/** Defines a route that needs no user. `authorize` checks any other credential, before the input. */
export function definePublicRoute<Params, Query, Body, Result = void>(
  route: RouteDefinition<Params, Query, Body, Result, object> & {
    authorize?(context: Context, request: Request): void;
  },
): Route {
  return {
    ...route,
    isPublic: route.authorize === undefined,
    async respond(context, request, response) {
      route.authorize?.(context, request);
      await runHandler<Params, Query, Body, Result, object>(
        route,
        { context, request, response },
        null,
      );
    },
  };
}
