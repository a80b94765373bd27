import { z } from "zod";

function isTimeZone(name: string): boolean {
  try {
    return new Intl.DateTimeFormat("en", { timeZone: name }).resolvedOptions().timeZone !== "";
  } catch {
    return false;
  }
}

/** Accepts a domain without a dot, which an existing account may have. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "This email address is too long.")
  .regex(z.regexes.html5Email, "Enter a valid email address.");

export const newEmailSchema = emailSchema.regex(
  /\.[a-z][a-z\d-]+$/,
  "Enter the whole address, such as you@example.com.",
);

export const passwordSchema = z
  .string()
  .min(1, "Enter your password.")
  .max(256, "Use at most 256 characters.");

export const newPasswordSchema = z
  .string()
  .min(8, "Use at least 8 characters.")
  .max(256, "Use at most 256 characters.");

export const timezoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, "Choose a time zone such as Europe/London.");

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: "Tokens" });

export type Tokens = z.infer<typeof tokensSchema>;

export const codeSchema = z
  .string()
  .trim()
  .min(1, "Enter the code.")
  .max(64, "This code is too long.");

const totpChallengeSchema = z
  .object({ challengeToken: z.string().describe("For `/auth/totp` or `/auth/backup`.") })
  .meta({ id: "TotpChallenge" });

export const signInResultSchema = z.union([tokensSchema, totpChallengeSchema]);

export type SignInResult = z.infer<typeof signInResultSchema>;
