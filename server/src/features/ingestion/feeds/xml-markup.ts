const CDATA = String.raw`<!\[CDATA\[(?:(?!<!\[CDATA\[)[^])*?\]\]>`;
const COMMENT = String.raw`<!--(?:(?!<!--)[^])*?-->`;
const QUOTED_VALUE = String.raw`"(?:(?!</)[^"])*"|'(?:(?!</)[^'])*'`;
const TAG = String.raw`<[/?!]?[\p{L}_][\p{L}\d_:.-]*(?:\s(?:${QUOTED_VALUE}|[^<>"'])*)?/?>`;

/**
 * The elements that contain free text, in which even `<script>` is text. XHTML content is markup.
 */
const TEXT_START_TAG = String.raw`<(?<name>title|description|summary|content(?::encoded)?|category)(?:\s(?![^<>]*xhtml)[^<>]*)?(?<!/)>`;
/**
 * An entry's tag ends the search for an end tag, so that an unclosed element does not consume the
 * next entry.
 */
const TEXT_LESS_THAN = String.raw`<(?!!\[CDATA\[|/?(?:item|entry)\b[^<>]*>\s*<)`;
const TEXT = String.raw`[^<]*(?:(?:${CDATA}|${TEXT_LESS_THAN})[^<]*)*?`;
const TEXT_ELEMENT = String.raw`(?<startTag>${TEXT_START_TAG})(?<text>${TEXT})(?=</\k<name>\s*>)`;

const MARKUP_PATTERN = new RegExp(`${CDATA}|${COMMENT}|${TEXT_ELEMENT}|${TAG}|<`, "giu");
const TEXT_MARKUP_PATTERN = new RegExp(`${CDATA}|<`, "gi");

function escapeLessThan(token: string): string {
  return token === "<" ? "&lt;" : token;
}

/** Escapes each `<` that the publisher did not escape, as in the title "Foo < 2.3 flaw". */
export function escapeBareLessThanSigns(xml: string): string {
  return xml.replace(MARKUP_PATTERN, (token, startTag?: string, _name?: string, text?: string) =>
    text === undefined
      ? escapeLessThan(token)
      : startTag + text.replace(TEXT_MARKUP_PATTERN, escapeLessThan),
  );
}

/** Returns the text before the first entry, then each entry's. Tags in CDATA are not entries. */
export function splitEntries(xml: string, tagName: string): string[] {
  const tagPattern = `<(/?)${tagName}(?:\\s[^<>]*)?>`;
  const tokenPattern = new RegExp(`${CDATA}|${COMMENT}|${tagPattern}`, "gi");
  const tags = Array.from(xml.matchAll(tokenPattern)).filter(([, slash]) => slash !== undefined);
  const entries = tags.flatMap(({ 1: slash, index }, tagIndex) =>
    slash === "" ? `${xml.slice(index, tags[tagIndex + 1]?.index)}</${tagName}>` : [],
  );
  return [xml.slice(0, tags[0]?.index), ...entries];
}
