import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { type Html, html } from "../../lib/html.ts";
import { SEVERITY_LABELS } from "../../lib/severity.ts";
import { buildShareUrl } from "../../lib/share-url.ts";
import { toUtcDate } from "../../lib/utc-date.ts";
import type { ItemSummary } from "../items/item-summary.ts";

/** Formats a `YYYY-MM-DD` date, or the UTC date of a time, as "9 Jan 2027". */
export function formatDate(date: string | Date): string {
  return format(parseISO(typeof date === "string" ? date : toUtcDate(date)), "d MMM yyyy");
}

export function formatByline({ sources, publishedDate, publishedAt }: ItemSummary): string {
  return `${sources.map(({ name }) => name).join(", ")} · ${formatDate(publishedDate ?? publishedAt)}`;
}

export function renderItemLinks(
  publicUrl: string,
  heading: string,
  items: ItemSummary[],
): Html | null {
  if (items.length === 0) return null;
  const rows = items.map(
    (item) =>
      html`<li>
        <a href="${buildShareUrl(publicUrl, { collection: "items", id: item.id })}">
          <small>${SEVERITY_LABELS[item.severity]} · ${formatByline(item)}</small
          >${item.headline ?? item.title}
        </a>
      </li>`,
  );
  return html`<h2>${heading}</h2>
    <ul>
      ${rows}
    </ul>`;
}
