import { BRAND_COLORS as colors } from "../lib/brand-colors.ts";
import { type Html, html } from "../lib/html.ts";

const STYLE_SHEET: Html = {
  markup: `
    :root { color-scheme: light dark; --page: ${colors.page}; --card: ${colors.card}; --fill: ${colors.mutedFill}; --text: ${colors.text}; --accent: ${colors.accent}; --on-accent: ${colors.card}; --critical: ${colors.critical}; }
    @media (prefers-color-scheme: dark) {
      :root { --page: #131514; --card: #202422; --fill: #2B302D; --text: #EFEEE8; --accent: #56D0BE; --on-accent: #06211D; --critical: #FF8A7D; }
    }
    body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.55 -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif; }
    main { max-width: 600px; margin: 0 auto; padding: 24px 16px 64px; overflow-wrap: anywhere; }
    header { display: flex; align-items: center; gap: 10px; font-size: 20px; font-weight: 700; }
    h1 { margin: 28px 0 10px; font: 700 32px/1.2 Georgia, serif; }
    h2 { margin: 28px 0 6px; font-size: 19px; }
    p { margin: 0 0 14px; }
    ul { margin: 0 0 14px; padding: 0 16px; border-radius: 20px; background: var(--card); list-style: none; }
    li { padding: 12px 0; }
    li + li { border-top: 1px solid var(--fill); }
    a { color: var(--accent); }
    form { margin: 20px 0; }
    form:has(input), section { margin: 20px 0; padding: 16px; border-radius: 24px; background: var(--card); }
    label { display: block; margin-bottom: 14px; font-size: 14px; font-weight: 600; }
    input, select, button { box-sizing: border-box; width: 100%; min-height: 52px; padding: 0 14px; border: 0; border-radius: 14px; font: inherit; font-size: 16px; }
    input, select { margin-top: 4px; background: var(--fill); color: inherit; font-weight: 400; }
    :focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
    button { background: var(--accent); color: var(--on-accent); font-weight: 600; cursor: pointer; }
    button.destructive { background: var(--critical); }
    [role="alert"] { color: var(--critical); font-weight: 600; }`,
};

const BRAND_MARK = html`<svg width="34" height="34" viewBox="0 0 100 100" aria-hidden="true">
  <rect width="100" height="100" rx="27" fill="var(--accent)" />
  <path
    d="M17 54H31L41 29L54 73L63 47L68 54H71M82.9 54H83"
    fill="none"
    stroke="var(--on-accent)"
    stroke-width="8"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
</svg>`;

interface PageSlots {
  /** Extra metadata and styles. */
  head?: Html;
  /** Replaces the heading that repeats the title. */
  heading?: Html;
}

/** A public page. It has no script and loads nothing. */
export function renderPage(title: string, content: Html, slots: PageSlots = {}): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Sevline</title>
        <style>${STYLE_SHEET}</style>
        ${slots.head ?? null}
      </head>
      <body>
        <main>
          <header>${BRAND_MARK}Sevline</header>
          ${slots.heading ?? html`<h1>${title}</h1>`} ${content}
        </main>
      </body>
    </html>`.markup;
}
