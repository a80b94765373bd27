import { z } from "zod";

import { assertEntryCount } from "./entry-limit.ts";
import type { RawEntry } from "./raw-entry.ts";

const textSchema = z
  .union([z.string(), z.number().transform(String)])
  .optional()
  .catch(undefined);

const jsonFeedItemSchema = z
  .object({
    id: textSchema,
    url: textSchema,
    external_url: textSchema,
    title: textSchema,
    summary: textSchema,
    content_html: textSchema,
    content_text: textSchema,
    date_published: textSchema,
    date_modified: textSchema,
    tags: z.array(textSchema).catch([]),
  })
  .transform((item): RawEntry => ({
    guid: item.id,
    link: item.url ?? item.external_url,
    title: item.title,
    summary: item.summary,
    content: item.content_html ?? item.content_text,
    dates: [item.date_published, item.date_modified],
    categories: item.tags,
  }));

/** CSRC appends a publication's stage to its title without a separator. */
const DRAFT_STAGE_PATTERN = /(?<=\S)(Initial|Second|Third|Final|\d(?:nd|rd|th)) \w+ Draft$/;

const csrcEntrySchema = z
  .object({
    id: textSchema,
    link: textSchema,
    title: textSchema,
    summary: textSchema,
    content: textSchema,
    published: textSchema,
    updated: textSchema,
  })
  .transform(({ id, title, published, updated, ...entry }): RawEntry => ({
    ...entry,
    guid: id,
    title: title?.replace(DRAFT_STAGE_PATTERN, " ($&)"),
    dates: [published, updated],
  }));

const documentSchema = z.union([
  z.object({ items: z.array(jsonFeedItemSchema.catch({})) }).transform(({ items }) => items),
  z.object({ entries: z.array(csrcEntrySchema.catch({})) }).transform(({ entries }) => entries),
]);

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch (cause) {
    throw new Error("Document is truncated or is not valid JSON", { cause });
  }
}

/** Reads JSON Feed or the format of NIST's Computer Security Resource Center (CSRC). */
export function readJsonFeed(json: string): RawEntry[] {
  const result = documentSchema.safeParse(parseJson(json));
  if (!result.success) throw new Error('Document is JSON with no "items" or "entries" array');
  assertEntryCount(result.data.length);
  return result.data;
}
