import { partition } from "es-toolkit";
import { z } from "zod";

import type { CveRecord } from "../../cves/cve-record.ts";
import { findNewestAssessment, mergeReferences } from "../../cves/merge-records.ts";
import { cveIdSchema } from "../../cves/schemas.ts";
import { publishedTextSchema } from "../json-document.ts";
import {
  affectedSchema,
  configurationsSchema,
  createListSchema,
  cvssDataSchema,
  joinAffectedData,
  listWeaknessIds,
  localizedTextsSchema,
  optionalTextSchema,
  recordTimeSchema,
  referencesSchema,
  ssvcSchema,
} from "../record-schemas.ts";

const cvssMetricsSchema = createListSchema(
  z
    .object({ source: publishedTextSchema, cvssData: cvssDataSchema })
    .transform(({ source, cvssData }) => ({ scorer: source, ...cvssData })),
);

const publishedRecordSchema = z.object({
  id: cveIdSchema,
  sourceIdentifier: publishedTextSchema.default(""),
  published: recordTimeSchema,
  lastModified: recordTimeSchema.optional(),
  vulnStatus: z.string().optional(),
  descriptions: localizedTextsSchema,
  metrics: z
    .object({
      cvssMetricV40: cvssMetricsSchema,
      cvssMetricV31: cvssMetricsSchema,
      cvssMetricV30: cvssMetricsSchema,
      cvssMetricV2: cvssMetricsSchema,
      ssvcV203: createListSchema(z.object({ ssvcData: ssvcSchema })),
    })
    .prefault({}),
  weaknesses: createListSchema(
    z.object({ description: createListSchema(z.object({ value: z.string() })) }),
  ),
  configurations: configurationsSchema,
  affected: createListSchema(
    z.object({ source: optionalTextSchema, affectedData: affectedSchema }),
  ),
  references: referencesSchema,
});

function toCveRecord(record: z.output<typeof publishedRecordSchema>): CveRecord {
  const { cvssMetricV40, cvssMetricV31, cvssMetricV30, cvssMetricV2, ssvcV203 } = record.metrics;
  const [cnaLists, thirdPartyLists] = partition(
    record.affected,
    ({ source = record.sourceIdentifier }) => source === record.sourceIdentifier,
  );
  return {
    id: record.id,
    publishedAt: record.published,
    modifiedAt: record.lastModified ?? record.published,
    isRejected: record.vulnStatus === "Rejected",
    assigner: record.sourceIdentifier,
    title: null,
    description: record.descriptions[0] ?? "",
    metrics: [...cvssMetricV40, ...cvssMetricV31, ...cvssMetricV30, ...cvssMetricV2],
    weaknessIds: listWeaknessIds(
      record.weaknesses.flatMap(({ description }) => description.map(({ value }) => value)),
    ),
    affected: joinAffectedData(
      cnaLists.flatMap(({ affectedData }) => affectedData),
      thirdPartyLists.flatMap(({ affectedData }) => affectedData),
    ),
    cpeMatches: record.configurations,
    references: mergeReferences(record.references),
    solutions: [],
    workarounds: [],
    ssvc: findNewestAssessment(ssvcV203.map(({ ssvcData }) => ssvcData)),
  };
}

/** The `cve` object of NVD's CVE API 2.0. */
export const nvdRecordSchema: z.ZodType<CveRecord> = publishedRecordSchema.transform(toCveRecord);
