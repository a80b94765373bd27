import { hash, verify } from "@node-rs/argon2";

/** OWASP's minimum for argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** Keyboards encode the same accented character in different ways, so passwords are normalised. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"), ARGON2_OPTIONS);
}

/** Takes as long for a missing account (`passwordHash` undefined) as for a wrong password. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}
