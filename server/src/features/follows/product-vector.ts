import { compact, uniq } from "es-toolkit";

import { toNameKey } from "../products/name-key.ts";

/** Keeps a lexeme under PostgreSQL's limit of 2,046 bytes. */
const MAX_KEY_LENGTH = 200;

/** The keys of the words of `text`. A key has only letters and digits. */
export function splitNameWords(text: string): string[] {
  return compact(text.split(/[^\p{L}\p{N}\p{M}\p{Cf}+#]+/u).map(toNameKey));
}

function quoteLexeme(key: string): string {
  return `'${key.length > MAX_KEY_LENGTH ? [...key].slice(0, MAX_KEY_LENGTH).join("") : key}'`;
}

/** The `tsquery` for the products whose name, with or without the vendor, equals `text`. */
export function formatExactQuery(text: string): string {
  return quoteLexeme(`=${toNameKey(text)}`);
}

/** The `tsquery` for the products in which each word of `text` starts a word, or `text` the name. */
export function formatPrefixQuery(text: string): string {
  const wordQueries = splitNameWords(text).map((word) => `${quoteLexeme(word)}:*`);
  return `(${wordQueries.join(" & ")}) | ${formatExactQuery(text)}:*`;
}

/** A `tsvector` literal with the product's words and its whole names, which start with `=`. */
export function buildProductVector({ name, vendor }: { name: string; vendor: string }): string {
  const fullName = `${vendor} ${name}`;
  const wordLexemes = splitNameWords(fullName).map(quoteLexeme);
  return uniq([...wordLexemes, formatExactQuery(name), formatExactQuery(fullName)]).join(" ");
}
