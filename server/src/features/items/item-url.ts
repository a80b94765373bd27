/** Only named parameters are removed: for some publishers the query string identifies the page. */
const TRACKING_PARAMETER =
  /^(utm_\w+|pk_\w+|mtm_\w+|vs_(f|cat|type|p|k)|fbclid|gclid|msclkid|mc_[ce]id|mkt_tok|_hsenc|_hsmi)(=|$)/i;

/** A fragment that selects a page of a single-page site, not a position in one document. */
const ROUTE_FRAGMENT = /^#[/!]/;

function listKeptParameters({ search }: URL): string[] {
  const parameters = search.slice(1).split("&");
  return parameters.filter((parameter) => parameter !== "" && !TRACKING_PARAMETER.test(parameter));
}

export function removeTrackingParameters(link: string): string {
  const url = new URL(link);
  url.search = listKeptParameters(url).join("&");
  return url.href;
}

/** Returns equal text for links to one page. The result is a comparison key, not a URL. */
export function normalizeUrl(link: string): string {
  const url = new URL(link);
  const host = url.host.replace(/^www\./, "");
  const path = url.pathname.replace(/\/$/, "");
  const query = listKeptParameters(url).toSorted().join("&");
  return `${host}${path}?${query}${ROUTE_FRAGMENT.test(url.hash) ? url.hash : ""}`;
}
