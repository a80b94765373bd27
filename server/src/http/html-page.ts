import { BRAND_COLORS as colors } from "../lib/brand-colors.ts";
import { type Html, html } from "../lib/html.ts";

const STYLE_SHEET: Html = {
  markup: `
    body { margin: 0; background: ${colors.page}; color: ${colors.text}; font: 17px/1.5 system-ui, sans-serif; }
    main { max-width: 600px; margin: 0 auto; padding: 32px 16px 64px; overflow-wrap: anywhere; }
    header { color: ${colors.accent}; font-size: 18px; font-weight: 700; }
    h1 { margin: 16px 0; font: 700 32px/1.2 Georgia, serif; }
    h2 { margin: 28px 0 4px; font-size: 19px; }
    a { color: ${colors.accent}; }
    form, section { margin: 16px 0; padding: 16px; border-radius: 24px; background: ${colors.card}; }
    label { display: block; margin-bottom: 14px; font-size: 15px; font-weight: 600; }
    input, select, button { box-sizing: border-box; width: 100%; min-height: 48px; padding: 0 14px; border: 0; border-radius: 14px; font: 17px system-ui, sans-serif; }
    input, select { margin-top: 4px; background: ${colors.mutedFill}; color: inherit; }
    button { background: ${colors.accent}; color: ${colors.card}; font-weight: 600; cursor: pointer; }
    button.destructive { background: ${colors.critical}; }
    [role="alert"] { color: ${colors.critical}; font-weight: 600; }`,
};

/** A public page. It has no script and loads nothing. */
export function renderPage(title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Sevline</title>
        <style>${STYLE_SHEET}</style>
      </head>
      <body>
        <main>
          <header>Sevline</header>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}
