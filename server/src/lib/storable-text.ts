/** Removes NUL and unpaired surrogates, which PostgreSQL rejects in `text` and `jsonb`. */
export function toStorableText(text: string): string {
  return text.replaceAll("\0", "").replace(/\p{Surrogate}/gu, "");
}
