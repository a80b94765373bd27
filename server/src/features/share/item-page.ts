import type { Context } from "../../context.ts";
import { html } from "../../lib/html.ts";
import { getItemDetail } from "../items/item-detail.ts";
import { renderCveCard } from "./cve-card.ts";
import { formatByline, renderItemLinks } from "./page-parts.ts";
import { renderSharePage } from "./share-page.ts";

/** Shows only what publishers made public: nothing of an account, and no paid framework match. */
export async function renderItemPage(context: Context, itemId: string): Promise<string> {
  const { PUBLIC_URL } = context.config;
  const item = await getItemDetail(context, itemId);
  return renderSharePage(context.config, {
    target: { collection: "items", id: item.id },
    title: item.title,
    headline: item.headline ?? item.title,
    summary: item.summary,
    severity: item.severity,
    kev: item.kev,
    byline: formatByline(item),
    original: { label: "Read the original", url: item.url },
    withdrawal: item.isHidden ? "This item was withdrawn by its source." : null,
    hasCveData: item.cveCount > 0,
    details: html`${item.cves.map((cve) => renderCveCard(PUBLIC_URL, cve))}
    ${item.cveCount > item.cves.length ? html`<small>The ${item.cves.length} worst of ${item.cveCount} CVEs. The app lists them all.</small>` : null}
    ${renderItemLinks(PUBLIC_URL, "Related", item.relatedItems)}`,
  });
}
