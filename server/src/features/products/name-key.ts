/** What records put where they have no value. */
const PLACEHOLDER_PATTERN = /^(?:n\/?a|unknown|unspecified|not applicable|none|\W*)$/iu;

const LEGAL_SUFFIX_PATTERN =
  /(?:[\s,_-]+(?:inc|incorporated|corp|corporation|co|company|ltd|limited|llc|plc|pty|pvt|gmbh|kg|ag|se|ab|as|oy|s\.?a|s\.?a\.?s|s\.?r\.?l|s\.?r\.?o|s\.?p\.?a|b\.?v|k\.?k|project|foundation|group|team|software|systems|technology|technologies)\.?|\.(?:com|org|net|io))+$/i;

export function isPlaceholder(name: string): boolean {
  return toNameKey(name) === "" || PLACEHOLDER_PATTERN.test(name.trim());
}

/** Ignores case, accents, spaces and punctuation, except the signs of "C++" and "C#". */
export function toNameKey(name: string): string {
  return name
    .normalize("NFKD")
    .toLowerCase()
    .replaceAll("&", "and")
    .replaceAll("+", "plus")
    .replace(/(?<=[a-z])#/g, "sharp")
    .replace(/[^\p{L}\p{N}]/gu, "");
}

export function removeParentheses(name: string): string {
  return name.replace(/\s*\([^()]*\)/g, "").trim() || name;
}

/** "The Acme Software Co., Ltd. (ASC)" becomes "Acme". */
export function removeLegalSuffixes(vendor: string): string {
  return removeParentheses(vendor).replace(/^the /i, "").replace(LEGAL_SUFFIX_PATTERN, "");
}
