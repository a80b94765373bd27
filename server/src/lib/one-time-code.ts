import { randomInt } from "node:crypto";

import { hashSecret, type Keys } from "./secrets.ts";

/** Omits 0, O, 1, I and L, which are easy to misread. */
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";
const GROUP_LENGTH = 5;

function generateGroup(): string {
  const characters = Array.from({ length: GROUP_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  );
  return characters.join("");
}

/** A random 49-bit code for manual entry, such as `7KQ2M-X9TPD`. */
export function generateOneTimeCode(): string {
  return `${generateGroup()}-${generateGroup()}`;
}

/** Removes the case, spacing and punctuation that typing or pasting a code changes. */
export function normalizeOneTimeCode(code: string): string {
  return code
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, "");
}

/** The form in which a code is stored and looked up. */
export function hashOneTimeCode(keys: Keys, code: string): string {
  return hashSecret(keys, normalizeOneTimeCode(code));
}
