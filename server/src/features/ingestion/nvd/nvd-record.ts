import { z } from "zod";

import { cveIdSchema } from "../../cves/schemas.ts";
import { publishedTextSchema } from "../json-document.ts";

const optionalTextSchema = publishedTextSchema.optional();

function createListSchema<Schema extends z.ZodType>(
  elementSchema: Schema,
): z.ZodDefault<z.ZodArray<Schema>> {
  return z.array(elementSchema).default([]);
}

/** NVD's timestamps are UTC without a zone suffix. */
const timestampSchema = z.iso
  .datetime({ local: true })
  .transform((text) => new Date(text.endsWith("Z") ? text : `${text}Z`));

const localizedTextsSchema = createListSchema(z.object({ lang: z.string(), value: z.string() }));

const cvssMetricSchema = z.object({
  source: publishedTextSchema,
  cvssData: z.object({
    version: publishedTextSchema,
    vectorString: publishedTextSchema,
    baseScore: z.number().min(0).max(10),
  }),
});

const cpeMatchSchema = z.object({
  vulnerable: z.boolean(),
  criteria: publishedTextSchema,
  versionStartIncluding: optionalTextSchema,
  versionStartExcluding: optionalTextSchema,
  versionEndIncluding: optionalTextSchema,
  versionEndExcluding: optionalTextSchema,
});

const affectedVersionSchema = z.object({
  version: optionalTextSchema,
  status: z.string().optional(),
  versionType: z.string().optional(),
  lessThan: optionalTextSchema,
  lessThanOrEqual: optionalTextSchema,
});

const affectedDataSchema = z.object({
  vendor: optionalTextSchema,
  product: optionalTextSchema,
  packageName: optionalTextSchema,
  collectionURL: z.string().optional(),
  defaultStatus: z.string().optional(),
  versions: createListSchema(affectedVersionSchema),
});

/** The parts of a record in NVD's CVE API 2.0 that are read. */
export const nvdRecordSchema = z.object({
  id: cveIdSchema,
  sourceIdentifier: z.string().optional(),
  published: timestampSchema,
  vulnStatus: z.string().optional(),
  descriptions: localizedTextsSchema,
  // The keys are named because `metrics` also holds assessments that are not CVSS.
  metrics: z
    .object({
      cvssMetricV40: createListSchema(cvssMetricSchema),
      cvssMetricV31: createListSchema(cvssMetricSchema),
      cvssMetricV30: createListSchema(cvssMetricSchema),
      cvssMetricV2: createListSchema(cvssMetricSchema),
    })
    .prefault({}),
  weaknesses: createListSchema(z.object({ description: localizedTextsSchema })),
  configurations: createListSchema(
    z.object({ nodes: createListSchema(z.object({ cpeMatch: createListSchema(cpeMatchSchema) })) }),
  ),
  affected: createListSchema(z.object({ affectedData: createListSchema(affectedDataSchema) })),
});

export type NvdRecord = z.output<typeof nvdRecordSchema>;
export type CvssMetric = z.output<typeof cvssMetricSchema>;
export type CpeMatch = z.output<typeof cpeMatchSchema>;
export type AffectedData = z.output<typeof affectedDataSchema>;
export type AffectedVersion = z.output<typeof affectedVersionSchema>;
