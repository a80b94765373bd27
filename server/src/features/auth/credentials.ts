import { eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { getOnlyRow } from "../../db/database.ts";
import { ApiError, createFieldError } from "../../http/api-error.ts";
import { hashPassword, verifyPassword } from "./password-hash.ts";
import { clearRateLimit, consumeRateLimit, refundRateLimit } from "./rate-limit.ts";
import { type UserRow, users } from "./tables.ts";

const WRONG_PASSWORDS_PER_EMAIL = { name: "password", maxAttempts: 10, windowSeconds: 15 * 60 };

interface Credentials {
  email: string;
  password: string;
}

export function createEmailTakenError(detail: string): ApiError {
  return new ApiError(409, "email_taken", detail, { fieldErrors: { email: detail } });
}

export async function createUser(
  context: Context,
  { email, password, timezone }: Credentials & { timezone: string },
): Promise<UserRow> {
  const passwordHash = await hashPassword(password);
  const [user] = await context.db
    .insert(users)
    .values({ email, passwordHash, timezone, createdAt: context.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (user !== undefined) return user;
  throw createEmailTakenError("This email address already has an account. Sign in instead.");
}

/** Returns null both for an unknown address and for a wrong password. */
async function findUserByCredentials(
  context: Context,
  { email, password }: Credentials,
): Promise<UserRow | null> {
  // Consumed before the check, so that concurrent attempts cannot exceed the limit.
  await consumeRateLimit(context, WRONG_PASSWORDS_PER_EMAIL, email);
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (user === undefined || !isPasswordCorrect) return null;

  await refundRateLimit(context, WRONG_PASSWORDS_PER_EMAIL, email);
  return user;
}

export async function requireCredentials(
  context: Context,
  credentials: Credentials,
): Promise<UserRow> {
  const user = await findUserByCredentials(context, credentials);
  if (user !== null) return user;
  throw new ApiError(401, "invalid_credentials", "The email address or password is not right.");
}

export async function getUser(context: Context, userId: string): Promise<UserRow> {
  return getOnlyRow(await context.db.select().from(users).where(eq(users.id, userId)));
}

/** Confirms a sensitive action. A wrong password is a 400, because the session itself is valid. */
export async function requirePassword(
  context: Context,
  userId: string,
  password: string,
): Promise<void> {
  const { email } = await getUser(context, userId);
  const user = await findUserByCredentials(context, { email, password });
  if (user === null) throw createFieldError("password", "This password is not right.");
}

/** Resets the rate limit on wrong passwords, once the owner has proved control of the address. */
export function clearWrongPasswords(context: Context, email: string): Promise<void> {
  return clearRateLimit(context, WRONG_PASSWORDS_PER_EMAIL, email);
}
