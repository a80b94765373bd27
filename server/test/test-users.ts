import { randomUUID } from "node:crypto";

import { addYears } from "date-fns";
import { eq } from "drizzle-orm";
import supertest from "supertest";

import { createUser } from "../src/features/auth/credentials.ts";
import { ACCESS_TOKEN, startSession } from "../src/features/auth/sessions.ts";
import { signToken, verifyToken } from "../src/features/auth/signed-token.ts";
import { entitlements } from "../src/features/entitlements/tables.ts";
import type { Tier } from "../src/features/entitlements/tier-limits.ts";
import type { TestServer } from "./test-server.ts";

export const TEST_PASSWORD = "correct horse battery";

/** Lets a test advance the clock by days without refreshing. */
const LONG_LIVED_ACCESS_TOKEN = { ...ACCESS_TOKEN, lifetimeSeconds: 10 * 365 * 24 * 3600 };

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Replaces the user's entitlements with one that grants `tier` for a year, as a renewal would. */
export async function setTier({ context }: TestServer, userId: string, tier: Tier, seats = 5) {
  const [previous] = await context.db
    .delete(entitlements)
    .where(eq(entitlements.userId, userId))
    .returning();
  if (tier === "free") return;
  await context.db.insert(entitlements).values({
    userId,
    orgId: tier === "enterprise" ? previous?.orgId : null,
    product: tier === "pro" ? "pro_yearly" : "enterprise",
    state: "active",
    seats: tier === "enterprise" ? seats : null,
    expiresAt: addYears(context.clock.now(), 1),
    occurredAt: context.clock.now(),
  });
}

/** Creates a signed-in user. `api` sends the user's bearer token. */
export async function createTestUser(
  server: TestServer,
  { tier = "free" as Tier, email = `${randomUUID()}@example.com`, timezone = "UTC" } = {},
) {
  const { context } = server;
  const { id } = await createUser(context, { email, timezone, password: TEST_PASSWORD });
  await setTier(server, id, tier);
  const { accessToken, refreshToken } = await startSession(context, id);
  const claims = verifyToken(context, ACCESS_TOKEN, accessToken);
  const token = signToken(context, LONG_LIVED_ACCESS_TOKEN, claims!);
  const api = supertest.agent(server.httpServer).auth(token, { type: "bearer" });
  return { id, email, refreshToken, api };
}

export function signIn({ api }: TestServer, email: string, password = TEST_PASSWORD) {
  return api.post("/auth/signin").send({ email, password });
}
