import { compile } from "html-to-text";

import { cleanText } from "../../../lib/plain-text.ts";

const BLOCK_ELEMENTS = [
  "h1",
  "h2",
  "h3",
  "h4",
  "h5",
  "h6",
  "blockquote",
  "table",
  "td",
  "th",
  "dt",
  "dd",
  "figure",
];
const SKIPPED_ELEMENTS = ["img", "hr", "iframe", "script", "style", "svg", "figcaption"];

const convertHtml = compile({
  wordwrap: false,
  limits: { maxDepth: 100, maxInputLength: undefined },
  selectors: [
    { selector: "a", format: "inline" },
    { selector: "ul", options: { itemPrefix: " • " } },
    ...BLOCK_ELEMENTS.map((selector) => ({ selector, format: "block" })),
    ...SKIPPED_ELEMENTS.map((selector) => ({ selector, format: "skip" })),
  ],
});

/** An unpaired start tag is text, as in the title "XSS through the <svg> element". */
const MARKUP_PATTERN = /<\/[a-z][a-z\d]*>|<(?:br|p)\s*\/?>|<(?:img|p|div)\s+\w+=/i;
const TWICE_ESCAPED_BREAK_PATTERN = /&lt;(?:br|\/?p)\s*\/?&gt;/gi;

const TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;

/** The HTML parser's time is quadratic in the number of unclosed tags. */
const MAX_TAG_COUNT = 10_000;

/** Discards the structure of a field with more than `MAX_TAG_COUNT` tags, and keeps its text. */
function limitTags(html: string): string {
  const tagCount = html.match(TAG_PATTERN)?.length ?? 0;
  return tagCount > MAX_TAG_COUNT ? html.replace(TAG_PATTERN, " ") : html;
}

/** Converts a feed's field, which holds either HTML or text with entities, to one line of text. */
export function toPlainText(field: string = ""): string {
  if (!/[<&]/.test(field)) return cleanText(field);
  const html = MARKUP_PATTERN.test(field) ? field : field.replaceAll("<", "&lt;");
  return cleanText(convertHtml(limitTags(html.replace(TWICE_ESCAPED_BREAK_PATTERN, "<br>"))));
}
