import { uniqBy } from "es-toolkit";

interface KevLink {
  url: string;
  /** CISA's label for the link, such as "BOD 26-04". */
  name?: string;
}

interface KevNotes {
  links: KevLink[];
  /** The sentences between the links. */
  remark: string | null;
}

/** A semicolon separates links, with or without a space. */
const URL_PATTERN = /(https?:\/\/(?:(?![;,]https?:)[^\s"<>])+)/i;
const NAME_PATTERN = /^([\p{Lu}][\w -]{1,40}):$/u;
/** "For more information, please see:" introduces the link that follows a remark. */
const LINK_INTRODUCTION_PATTERN = /(?:^|(?<=\. ))(?:(?!\. ).)*(?::|\bsee|\bat|\bvisit)$/i;
const MIN_REMARK_LENGTH = 25;

function trimSeparators(text: string): string {
  return text.replace(/^[\s;,]+|[\s;,]+$/g, "");
}

/** Splits the `notes` of a KEV listing, which mix named links, bare links and sentences. */
export function parseKevNotes(notes: string): KevNotes {
  const links: KevLink[] = [];
  const remarks: string[] = [];
  // The capturing group makes text and URLs alternate.
  const parts = notes.split(URL_PATTERN);
  for (let index = 0; index < parts.length; index += 2) {
    const text = trimSeparators(parts[index] ?? "");
    const url = parts[index + 1]?.replace(/[;,.]+$/, "");
    if (url !== undefined && URL.canParse(url))
      links.push({ url, name: NAME_PATTERN.exec(text)?.[1] });

    const remark = text.replace(LINK_INTRODUCTION_PATTERN, "").trim();
    if (remark.length >= MIN_REMARK_LENGTH) remarks.push(remark);
  }
  return { links: uniqBy(links, ({ url }) => url), remark: remarks.join(" ") || null };
}
