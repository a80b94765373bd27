/** The schemas that NVD's records and the CVE List's share. */
import { uniq } from "es-toolkit";
import { z } from "zod";

import { cleanText } from "../../lib/plain-text.ts";
import {
  type AffectedData,
  type CpeMatch,
  type RecordReference,
  SSVC_EXPLOITATION_LEVELS,
  type SsvcAssessment,
} from "../cves/cve-record.ts";
import { publishedTextSchema } from "./json-document.ts";

export const optionalTextSchema = publishedTextSchema.optional();

/** Omits a malformed element, so that the rest of its record is kept. */
export function createListSchema<Element>(
  elementSchema: z.ZodType<Element>,
): z.ZodDefault<z.ZodType<Element[]>> {
  return z
    .array(elementSchema.nullable().catch(null))
    .catch([])
    .transform((elements) => elements.filter((element) => element !== null))
    .default(() => []);
}

/** A time without a zone suffix is UTC. */
export const recordTimeSchema = z.iso
  .datetime({ local: true, offset: true })
  .transform((text) => new Date(/(Z|[+-]\d\d:\d\d)$/.test(text) ? text : `${text}Z`).toISOString());

function cleanLines(text: string): string {
  const lines = text.split(/\r\n?|\n/).map(cleanText);
  return lines
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim();
}

/** The English elements of a list of `{lang, value}`, else its first, with their line breaks. */
export const localizedTextsSchema = createListSchema(
  z.object({ lang: z.string().default("en"), value: z.string() }),
).transform((texts) => {
  const englishTexts = texts.filter(({ lang }) => /^en/i.test(lang));
  const selectedTexts = englishTexts.length > 0 ? englishTexts : texts.slice(0, 1);
  return uniq(selectedTexts.map(({ value }) => cleanLines(value))).filter((text) => text !== "");
});

export const cvssDataSchema = z
  .object({
    version: publishedTextSchema,
    vectorString: publishedTextSchema,
    baseScore: z.number().min(0).max(10),
  })
  .transform(({ version, vectorString, baseScore }) => ({
    version,
    vector: vectorString,
    score: baseScore,
  }));

/** NVD writes the option's name in lower case, and the CVE List capitalises it. */
export const ssvcSchema: z.ZodType<SsvcAssessment | null> = z
  .object({
    timestamp: recordTimeSchema,
    options: createListSchema(
      z.object({ exploitation: z.string().optional(), Exploitation: z.string().optional() }),
    ),
  })
  .transform(({ timestamp, options }) => {
    const values = options.map((option) =>
      (option.exploitation ?? option.Exploitation)?.toLowerCase(),
    );
    const exploitation = SSVC_EXPLOITATION_LEVELS.find((level) => values.includes(level));
    return exploitation ? { exploitation, assessedAt: timestamp } : null;
  });

const cpeMatchSchema = z.object({
  vulnerable: z.boolean(),
  criteria: publishedTextSchema,
  versionStartIncluding: optionalTextSchema,
  versionStartExcluding: optionalTextSchema,
  versionEndIncluding: optionalTextSchema,
  versionEndExcluding: optionalTextSchema,
});

/** The vulnerable CPEs of a list of configurations. */
export const configurationsSchema: z.ZodType<CpeMatch[]> = createListSchema(
  z.object({ nodes: createListSchema(z.object({ cpeMatch: createListSchema(cpeMatchSchema) })) }),
).transform((configurations) =>
  configurations
    .flatMap(({ nodes }) => nodes.flatMap(({ cpeMatch }) => cpeMatch))
    .filter(({ vulnerable }) => vulnerable)
    .map(({ vulnerable: _vulnerable, ...match }) => match),
);

const affectedVersionSchema = z.object({
  version: optionalTextSchema,
  status: optionalTextSchema,
  versionType: optionalTextSchema,
  lessThan: optionalTextSchema,
  lessThanOrEqual: optionalTextSchema,
  changes: z.array(z.object({ at: publishedTextSchema, status: publishedTextSchema })).optional(),
});

export const affectedSchema: z.ZodType<AffectedData[]> = createListSchema(
  z.object({
    vendor: optionalTextSchema,
    product: optionalTextSchema,
    packageName: optionalTextSchema,
    collectionURL: optionalTextSchema,
    repo: optionalTextSchema,
    platforms: z.array(publishedTextSchema).optional(),
    modules: z.array(publishedTextSchema).optional(),
    cpes: z.array(publishedTextSchema).optional(),
    defaultStatus: optionalTextSchema,
    versions: createListSchema(affectedVersionSchema),
  }),
);

export const referencesSchema: z.ZodType<RecordReference[]> = createListSchema(
  z.object({
    url: publishedTextSchema.refine((url) => /^https?:\/\//i.test(url) && URL.canParse(url)),
    name: optionalTextSchema,
    tags: createListSchema(
      z.string().transform((tag) => cleanText(tag).toLowerCase().replaceAll(" ", "-")),
    ),
  }),
);

export function joinAffectedData(
  cnaData: AffectedData[],
  thirdPartyData: AffectedData[],
): AffectedData[] {
  return [...cnaData, ...thirdPartyData.map((data) => ({ ...data, isThirdParty: true }))];
}

/** Omits values that are not CWE ids, such as `NVD-CWE-noinfo`. */
export function listWeaknessIds(values: string[]): string[] {
  return uniq(values.filter((value) => /^CWE-\d+$/.test(value)));
}
