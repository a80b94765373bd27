export interface ShareTarget {
  collection: "items" | "cves";
  id: string;
}

/** Returns the link that opens the app where it is installed, and a public page elsewhere. */
export function buildShareUrl(apiUrl: string, { collection, id }: ShareTarget): string {
  return `${apiUrl.replace(/\/+$/, "")}/share/${collection}/${encodeURIComponent(id)}`;
}
