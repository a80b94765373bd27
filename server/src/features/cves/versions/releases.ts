const IGNORED_WORDS = new Set(["version", "edition", "windows", "server", "microsoft"]);

/** The words that identify a release: `11` and `22h2` for both `11 version 22H2` and `11 22h2`. */
export function listReleaseWords(release: string): string[] {
  const words = release
    .toLowerCase()
    .replace(/(?:cumulative update|cu) ?(?=\d)/g, "cu")
    .replace(/(?:service pack|sp) ?(?=\d)/g, "sp")
    .match(/[a-z\d]+(?:\.\d+)*/g);
  return words?.filter((word) => !IGNORED_WORDS.has(word)) ?? [];
}

export function toReleaseKey(release: string | undefined): string {
  return release === undefined ? "" : listReleaseWords(release).join(" ");
}
