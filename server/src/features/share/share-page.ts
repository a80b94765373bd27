import { compact } from "es-toolkit";

import type { Config } from "../../config.ts";
import { renderPage } from "../../http/html-page.ts";
import { CVE_NOTICE, NVD_NOTICE } from "../../lib/data-notices.ts";
import { type Html, html } from "../../lib/html.ts";
import { truncateText } from "../../lib/plain-text.ts";
import { type Severity, SEVERITY_LABELS } from "../../lib/severity.ts";
import { buildShareUrl, type ShareTarget } from "../../lib/share-url.ts";
import { SHARE_STYLE_SHEET } from "./share-style.ts";

/** Equals `scheme` in the app's app.json. A link to the page's own host stays in the browser. */
const APP_URL_PREFIX = "sevline://";
const MAX_PREVIEW_LENGTH = 200;

interface SharePage {
  target: ShareTarget;
  /** Names the page in tabs and link previews. */
  title: string;
  /** `title` without an appended CVE id, which the page shows on the card. */
  headline: string;
  summary: string;
  severity: Severity;
  kev: boolean;
  byline: string;
  original: { label: string; url: string };
  /** The reason for the subject's withdrawal, if it is withdrawn. */
  withdrawal: string | null;
  hasCveData: boolean;
  details: Html;
}

const COMMON_HEAD = html`<meta name="robots" content="noindex" />
  <style>${SHARE_STYLE_SHEET}</style>`;

function renderPreviewMetadata(config: Config, page: SharePage): Html {
  const facts = [SEVERITY_LABELS[page.severity], page.kev && "Known exploited"];
  const description = truncateText(
    page.withdrawal ?? compact([...facts, page.summary]).join(" · "),
    MAX_PREVIEW_LENGTH,
  );
  return html`<meta name="description" content="${description}" />
    <meta property="og:type" content="article" />
    <meta property="og:site_name" content="Sevline" />
    <meta property="og:title" content="${page.title}" />
    <meta property="og:description" content="${description}" />
    <meta property="og:url" content="${buildShareUrl(config.PUBLIC_URL, page.target)}" />
    <meta name="twitter:card" content="summary" />`;
}

function renderFooter(config: Config, hasCveData: boolean): Html {
  const links = Object.entries({
    "App Store": config.APP_STORE_URL,
    "Google Play": config.PLAY_STORE_URL,
    Privacy: `${config.PUBLIC_URL}/privacy`,
    Terms: `${config.PUBLIC_URL}/terms`,
  }).flatMap(([label, url]) => (url ? [html`<a href="${url}">${label}</a>`] : []));
  return html`<footer>
    <small>Sevline tells you about the vulnerabilities that affect you.</small>
    ${hasCveData ? html`<small>${NVD_NOTICE} EPSS scores come from FIRST, and KEV listings from CISA.</small><small>${CVE_NOTICE}</small>` : null}
    <small>${links}</small>
  </footer>`;
}

export function renderSharePage(config: Config, page: SharePage): string {
  const { target, severity, original, withdrawal, summary } = page;
  const heading = html`<div class="overline">
      <span class="badge tone-${severity}">${SEVERITY_LABELS[severity]}</span>
      ${page.kev ? html`<span class="badge kev" title="Known exploited">KEV</span>` : null}
      <small>${page.byline}</small>
    </div>
    <h1>${page.headline}</h1>`;
  const content = html` ${withdrawal ? html`<p class="notice tone-unknown">${withdrawal}</p>` : null}
    ${summary ? html`<p class="summary">${summary}</p>` : null}
    <div class="actions">
      <a href="${APP_URL_PREFIX}${target.collection}/${target.id}">Open in Sevline</a>
      <a href="${original.url}" rel="noreferrer">${original.label}</a>
    </div>
    ${page.details} ${renderFooter(config, page.hasCveData)}`;
  const head = html`${renderPreviewMetadata(config, page)}${COMMON_HEAD}`;
  return renderPage(page.title, content, { head, heading });
}

export function renderNotFoundPage(config: Config): string {
  const content = html`<p class="summary">
      The link may be incomplete, or Sevline has no record of this item or CVE.
    </p>
    <div class="actions"><a href="${APP_URL_PREFIX}feed">Open Sevline</a></div>
    ${renderFooter(config, false)}`;
  return renderPage("Nothing at this link", content, { head: COMMON_HEAD });
}
