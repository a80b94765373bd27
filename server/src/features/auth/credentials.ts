import { eq } from "drizzle-orm";

import type { Context } from "../../context.ts";
import { ApiError } from "../../http/api-error.ts";
import { hashPassword, verifyPassword } from "./password-hash.ts";
import { consumeRateLimit, refundRateLimit } from "./rate-limit.ts";
import { type UserRow, users } from "./tables.ts";

const WRONG_PASSWORDS_PER_EMAIL = { name: "password", maxAttempts: 10, windowSeconds: 15 * 60 };

interface Credentials {
  email: string;
  password: string;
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

  const detail = "This email address already has an account. Sign in instead.";
  throw new ApiError(409, "email_taken", detail, { fieldErrors: { email: detail } });
}

/** Returns null alike for an unknown address and for a wrong password. */
export async function findUserByCredentials(
  context: Context,
  { email, password }: Credentials,
): Promise<UserRow | null> {
  // Consumed before the check, so that concurrent guesses cannot exceed the limit.
  await consumeRateLimit(context, WRONG_PASSWORDS_PER_EMAIL, email);
  const [user] = await context.db.select().from(users).where(eq(users.email, email));
  const isPasswordCorrect = await verifyPassword(user?.passwordHash, password);
  if (user === undefined || !isPasswordCorrect) return null;

  await refundRateLimit(context, WRONG_PASSWORDS_PER_EMAIL, email);
  return user;
}
