import { addHours } from "date-fns/addHours";
import { addMinutes } from "date-fns/addMinutes";
import { eq, lte } from "drizzle-orm";
import type { Request } from "express";

import type { Context } from "../../context.ts";
import { ApiError } from "../../http/api-error.ts";
import { decryptSecret, encryptSecret, hashSecret } from "../../lib/secrets.ts";
import { idempotentRequests } from "./tables.ts";

/** After this, a request without a response is treated as abandoned by a crashed server. */
const CLAIM_MINUTES = 2;
const RETENTION_HOURS = 24;

/** Returns false if an earlier request with `requestHash` is running or has a stored response. */
async function claimRequest(
  { db, clock }: Context,
  requestHash: string,
  userId: string | null,
): Promise<boolean> {
  const claim = { encryptedResponse: null, expiresAt: addMinutes(clock.now(), CLAIM_MINUTES) };
  const { rowCount } = await db
    .insert(idempotentRequests)
    .values({ requestHash, userId, ...claim })
    .onConflictDoUpdate({
      target: idempotentRequests.requestHash,
      set: claim,
      setWhere: lte(idempotentRequests.expiresAt, clock.now()),
    });
  return rowCount === 1;
}

async function loadResponse({ db, keys }: Context, requestHash: string): Promise<unknown> {
  const [row] = await db
    .select()
    .from(idempotentRequests)
    .where(eq(idempotentRequests.requestHash, requestHash));
  if (!row?.encryptedResponse) {
    throw new ApiError(409, "request_in_progress", "Still saving. Try again in a moment.");
  }
  return JSON.parse(decryptSecret(keys, row.encryptedResponse));
}

/**
 * A failure is only logged, because the write has committed and the client must still get its
 * response.
 */
async function storeResponse(context: Context, requestHash: string, body: unknown): Promise<void> {
  await context.db
    .update(idempotentRequests)
    .set({
      encryptedResponse: encryptSecret(context.keys, JSON.stringify(body ?? null)),
      expiresAt: addHours(context.clock.now(), RETENTION_HOURS),
    })
    .where(eq(idempotentRequests.requestHash, requestHash))
    .catch((error) => context.logger.error({ error }, "Idempotent response was not stored"));
}

/**
 * Runs `buildResponseBody` once for identical writes with the same `Idempotency-Key` header, and
 * returns its stored result for the repeats. An error is not stored, so a rejected write runs
 * again.
 */
export async function runIdempotently(
  context: Context,
  request: Request,
  userId: string | null,
  buildResponseBody: () => Promise<unknown>,
): Promise<unknown> {
  const { method, originalUrl, body } = request;
  const key = request.get("idempotency-key");
  if (!key || method === "GET") return buildResponseBody();

  const identity = JSON.stringify([key, userId, method, originalUrl, body]);
  const requestHash = hashSecret(context.keys, identity);
  const isClaimed = await claimRequest(context, requestHash, userId);
  if (!isClaimed) return loadResponse(context, requestHash);

  try {
    const responseBody = await buildResponseBody();
    await storeResponse(context, requestHash, responseBody);
    return responseBody;
  } catch (error) {
    await context.db
      .delete(idempotentRequests)
      .where(eq(idempotentRequests.requestHash, requestHash));
    throw error;
  }
}
