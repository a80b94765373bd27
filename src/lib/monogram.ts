import { SOURCE_MONOGRAM_LETTERS } from "@/constants/source-monograms";

const MONOGRAM_HUES = ["green", "teal", "cyan", "blue", "indigo", "violet"] as const;

export type MonogramHue = (typeof MONOGRAM_HUES)[number];

/** Returns "PA" for "Palo Alto Networks", "NS" for "NetScaler", "CI" for "CISA", "Ng" for "nginx". */
function getInitials(name: string): string {
  const words = name
    .replace(/^The /, "")
    .replaceAll(/(\p{Ll}{2})(\p{Lu})/gu, "$1 $2")
    .match(/[\p{L}\p{N}]+/gu);
  const [firstWord = [], secondWord] = (words ?? []).map((word) => [...word]);
  const [firstLetter = "?", secondLetter = ""] = firstWord;
  return firstLetter.toUpperCase() + (secondWord?.[0]?.toUpperCase() ?? secondLetter);
}

export function getMonogramLetters(name: string): string {
  return SOURCE_MONOGRAM_LETTERS.get(name) ?? getInitials(name);
}

export function getMonogramHue(name: string): MonogramHue {
  const hash = [...name].reduce((sum, letter) => (sum * 47 + letter.charCodeAt(0)) % 65_521, 0);
  return MONOGRAM_HUES[hash % MONOGRAM_HUES.length] ?? "teal";
}
