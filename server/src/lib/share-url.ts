/** The app handles every path under this URL; see `app.config.ts`. */
export function buildShareBaseUrl(publicUrl: string): string {
  return `${publicUrl}/share/`;
}

export interface ShareTarget {
  collection: "items" | "cves";
  id: string;
}

/** Returns the link that opens the app where it is installed, and a public page elsewhere. */
export function buildShareUrl(publicUrl: string, { collection, id }: ShareTarget): string {
  return `${buildShareBaseUrl(publicUrl)}${collection}/${encodeURIComponent(id)}`;
}
