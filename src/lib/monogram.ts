const MONOGRAM_HUES = ["green", "teal", "cyan", "blue", "indigo", "violet"] as const;

export type MonogramHue = (typeof MONOGRAM_HUES)[number];

/** Returns "PA" for "Palo Alto Networks", "NS" for "NetScaler", "CI" for "CISA", "Ci" for "Cisco". */
export function getMonogramLetters(name: string): string {
  const words = name
    .replace(/^The /, "")
    .replaceAll(/(\p{Ll}{2})(\p{Lu})/gu, "$1 $2")
    .match(/[\p{L}\p{N}]+/gu);
  const [firstWord = [], secondWord] = (words ?? []).map((word) => [...word]);
  const [firstLetter = "?", secondLetter = ""] = firstWord;
  return firstLetter.toUpperCase() + (secondWord?.[0]?.toUpperCase() ?? secondLetter);
}

export function getMonogramHue(name: string): MonogramHue {
  const hash = [...name].reduce((sum, letter) => (sum * 47 + letter.charCodeAt(0)) % 65_521, 0);
  return MONOGRAM_HUES[hash % MONOGRAM_HUES.length] ?? "teal";
}
