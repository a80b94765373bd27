/** The placeholder text that records use for a missing value. */
const PLACEHOLDER_PATTERN = /^(?:n\/?a|unknown|unspecified|not applicable|none)$/i;

const LEGAL_SUFFIX_PATTERN =
  /(?:[\s,_-]+(?:inc|incorporated|corp|corporation|co|company|ltd|limited|llc|plc|pty|pvt|gmbh|kg|ag|se|ab|as|oy|s\.?a|s\.?a\.?s|s\.?r\.?l|s\.?r\.?o|s\.?p\.?a|b\.?v|k\.?k|projects?|foundation|group|team|software|systems|technology|technologies)\.?|\.(?:com|org|net|io))+$/i;

export function isPlaceholder(name: string): boolean {
  return !/[\p{L}\p{N}]/u.test(name) || PLACEHOLDER_PATTERN.test(name.trim());
}

const SIGN_NAMES: Record<string, string> = {
  "&": "and",
  "+": "plus",
  "#": "sharp",
  "™": "",
};

function toKeyText(character: string): string {
  return SIGN_NAMES[character] ?? character.normalize("NFKD").replace(/[^\p{L}\p{N}]/gu, "");
}

/** Ignores case, accents, spaces and punctuation, except the signs of "C++" and "C#". */
export function toNameKey(name: string): string {
  const key = name.toLowerCase().replaceAll(" ", "");
  // Most names return here, and `replace` with a function is slow even without a match.
  return /^[a-z\d]*$/.test(key) ? key : key.replace(/[^a-z\d]/gu, toKeyText);
}

/** Returns `key` whole if nothing would remain. */
export function removePrefix(key: string, prefix: string): string {
  return key.startsWith(prefix) && key !== prefix ? key.slice(prefix.length) : key;
}

export function removeParentheses(name: string): string {
  return name.replace(/\s*\([^()]*\)/g, "").trim() || name;
}

/** "The Acme Software Co., Ltd. (ASC)" becomes "Acme". */
export function removeLegalSuffixes(vendor: string): string {
  return removeParentheses(vendor).replace(/^the /i, "").replace(LEGAL_SUFFIX_PATTERN, "");
}
