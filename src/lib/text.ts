import { deburr } from "es-toolkit/string";

/** Removes differences of case, accent and character width, and invisible characters. */
export function foldText(text: string): string {
  return deburr(text.normalize("NFKD").replaceAll(/[\p{M}\p{Cf}]/gu, "")).toLowerCase();
}

/** Keeps the first of the `texts` that differ only in case. */
export function removeDuplicateTexts(texts: string[]): string[] {
  const keys = texts.map((text) => text.toLowerCase());
  return texts.filter((text, index) => keys.indexOf(text.toLowerCase()) === index);
}
