import { BRAND_COLORS as colors } from "./brand-colors.ts";
import { type Html, html } from "./html.ts";

export interface EmailBody {
  html: string;
  text: string;
}

interface EmailContent {
  heading: string;
  introduction: string;
  body: Html;
  footer: Html;
}

/** Mail clients drop style sheets, so each rule is inline. Nothing is loaded from the network. */
export function renderEmailLayout({ heading, introduction, body, footer }: EmailContent): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body
        style="margin:0;background:${colors.page};color:${colors.text};font:16px/1.4 -apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif"
      >
        <div style="max-width:560px;margin:0 auto;padding:16px;overflow-wrap:anywhere">
          <div
            style="margin-bottom:8px;padding:20px 16px;border-radius:24px;background:${colors.accent};color:${colors.card}"
          >
            <div style="font-size:16px;font-weight:700">Sevline</div>
            <h1 style="margin:20px 0 6px;font:700 28px/1.2 Georgia,serif">${heading}</h1>
            <p style="margin:0">${introduction}</p>
          </div>
          ${body}
          <p style="margin:16px;color:${colors.secondaryText};font-size:13px">${footer}</p>
        </div>
      </body>
    </html>`.markup;
}

interface CodeEmailContent {
  heading: string;
  introduction: string;
  code: string;
  footnote: string;
}

/** An email whose purpose is one code that the reader types into the app. */
export function renderCodeEmail({
  heading,
  introduction,
  code,
  footnote,
}: CodeEmailContent): EmailBody {
  const body = html`<div
    style="padding:28px 16px;border-radius:24px;background:${colors.card};text-align:center;font:700 26px Menlo,Consolas,monospace;letter-spacing:2px"
  >
    ${code}
  </div>`;
  return {
    html: renderEmailLayout({ heading, introduction, body, footer: html`${footnote}` }),
    text: [heading, introduction, code, footnote].join("\n\n"),
  };
}

interface NoticeEmailContent {
  heading: string;
  introduction: string;
  message: string;
  footnote: string;
}

/** An email that reports one event. */
export function renderNoticeEmail({
  heading,
  introduction,
  message,
  footnote,
}: NoticeEmailContent): EmailBody {
  const body = html`<div style="padding:20px 16px;border-radius:24px;background:${colors.card}">
    ${message}
  </div>`;
  return {
    html: renderEmailLayout({ heading, introduction, body, footer: html`${footnote}` }),
    text: [heading, introduction, message, footnote].join("\n\n"),
  };
}
