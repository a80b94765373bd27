/** Removes differences of case, accent and character width. */
export function foldText(text: string): string {
  return text.normalize("NFKD").replaceAll(/\p{M}/gu, "").toLowerCase();
}

/** Keeps the first of the `texts` that differ only in case. */
export function removeDuplicateTexts(texts: string[]): string[] {
  const keys = texts.map((text) => text.toLowerCase());
  return texts.filter((text, index) => keys.indexOf(text.toLowerCase()) === index);
}
