import { nanoid } from "@reduxjs/toolkit";
import type { Middleware } from "openapi-fetch";

import { ApiError, isOutcomeUnknown } from "@/lib/api/errors";
import type { paths } from "@/lib/api/schema";

/** These are POST requests only because of the size of their input. */
const READ_ONLY_PATHS: string[] = [
  "/compliance/closure-preview",
  "/items/offline",
  "/products/resolve",
  "/rules/preview",
] satisfies (keyof paths)[];

interface Write {
  /** The method, URL and body. */
  fingerprint: string;
  idempotencyKey: string;
}

/** Returns the first segment of `schemaPath`, such as "rules". */
function getResourceName(schemaPath: string): string {
  return schemaPath.split("/")[1] ?? "";
}

async function readError(response: Response): Promise<ApiError> {
  const problem: unknown = await response
    .clone()
    .json()
    .catch(() => null);
  return new ApiError(response.status, problem);
}

/**
 * Sends an `Idempotency-Key` with every write. A write whose outcome is unknown keeps its key when
 * it is repeated, so the server applies it once. Another write to the resource discards that key,
 * because an identical request is then a new operation.
 */
export function createIdempotencyMiddleware(): Middleware {
  const writesByRequest = new WeakMap<Request, Write>();
  const unconfirmedWrites = new Map<string, Write>();

  function retainIdempotencyKey(request: Request, schemaPath: string): void {
    const write = writesByRequest.get(request);
    if (write) unconfirmedWrites.set(getResourceName(schemaPath), write);
  }

  return {
    async onRequest({ request, schemaPath }) {
      if (request.method === "GET" || READ_ONLY_PATHS.includes(schemaPath)) return;
      const fingerprint = [request.method, request.url, await request.clone().text()].join(" ");
      const resourceName = getResourceName(schemaPath);
      const unconfirmedWrite = unconfirmedWrites.get(resourceName);
      unconfirmedWrites.delete(resourceName);

      const isRepeat = unconfirmedWrite?.fingerprint === fingerprint;
      const write = isRepeat ? unconfirmedWrite : { fingerprint, idempotencyKey: nanoid() };
      writesByRequest.set(request, write);
      request.headers.set("idempotency-key", write.idempotencyKey);
    },
    async onResponse({ request, response, schemaPath }) {
      if (!response.ok && isOutcomeUnknown(await readError(response)))
        retainIdempotencyKey(request, schemaPath);
    },
    onError: ({ request, schemaPath }) => retainIdempotencyKey(request, schemaPath),
  };
}
