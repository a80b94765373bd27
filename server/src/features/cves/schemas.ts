import { z } from "zod";

import { exploitationSchema } from "../../lib/exploitation.ts";
import { severitySchema } from "../../lib/severity.ts";
import { productRefsSchema } from "../products/schemas.ts";
import { exploitEvidenceSchema } from "./exploit-evidence.ts";
import { REFERENCE_KINDS } from "./references/classify-reference.ts";

export const cveIdSchema = z
  .string()
  .trim()
  .toUpperCase()
  .overwrite((text) => text.replaceAll(/[\p{Dash}\u00ad]/gu, "-"))
  .regex(/^CVE-\d{4}-\d{4,19}$/i, "This is not a CVE id.");

export const cveParamsSchema = z.object({ id: cveIdSchema });

const affectedProductSchema = z
  .object({
    vendor: z.string().describe("Empty when the record names none."),
    product: z.string(),
    versions: z.array(z.string()).describe("Versions and ranges, such as `>= 2.0, < 2.15.0`."),
  })
  .meta({ id: "AffectedProduct" });

const weaknessSchema = z.object({ id: z.string(), name: z.string().nullable() });

const linkSchema = z.object({
  url: z.string().describe("An `http` or `https` URL."),
  label: z.string().describe("Its publisher's name for it, else its host."),
});

const referenceSchema = linkSchema
  .extend({ kind: z.enum(REFERENCE_KINDS) })
  .meta({ id: "CveReference" });

const fixSchema = z
  .object({
    productId: z.string(),
    productName: z.string().describe("With its release, such as `Windows Server 2019`."),
    affectedRange: z.string().describe("For display, such as `7.4.0 to 7.4.2`."),
    fixedVersion: z.string().nullable().describe("Null unless a record states one."),
  })
  .meta({ id: "Fix" });

export const cveSchema = z
  .object({
    id: z.string(),
    title: z.string().nullable().describe("Null when the CVE is rejected or nothing describes it."),
    description: z.string().describe("Empty while only an item or EPSS knows the id."),
    publishedAt: z.date().nullable().describe("Null until a record has arrived."),
    isRejected: z.boolean(),
    severity: severitySchema.describe("As for an item that names only this CVE."),
    severityBasis: z.string().describe("One line that says why the CVE has its severity."),
    cvssScore: z.number().nullable(),
    cvssSeverity: severitySchema.describe("The band of `cvssScore`; KEV does not raise it."),
    cvssVector: z.string().nullable(),
    cvssVersion: z.string().nullable(),
    cvssScorer: z.string().nullable().describe("Who gave the score, such as `NVD`."),
    weakness: weaknessSchema.nullable().describe("The first of `weaknesses`."),
    weaknesses: z.array(weaknessSchema).describe("The most specific comes first."),
    references: z
      .array(referenceSchema)
      .describe("Grouped by `kind`. The first advisory is the likeliest to be the vendor's own."),
    solution: z.string().nullable().describe("The CNA's text, with its line breaks."),
    workaround: z.string().nullable().describe("The CNA's text, with its line breaks."),
    epss: z.number().nullable(),
    epssPercentile: z.number().nullable(),
    epssDate: z.string().nullable(),
    affectedProducts: z.array(affectedProductSchema),
    fixes: z
      .array(fixSchema)
      .describe("By product, starting with the one that the CVE is about; newest branch first."),
    knownAs: z.array(z.string()).describe("Well-known names, such as `Log4Shell`."),
    exploitation: exploitationSchema,
    exploitationEvidence: z.array(exploitEvidenceSchema).describe("The strongest first."),
    products: productRefsSchema,
    kev: z.boolean(),
    kevDateAdded: z.string().nullable(),
    kevDueDate: z.string().nullable(),
    kevRequiredAction: z.string().nullable(),
    kevLinks: z.array(linkSchema).describe("The links in the listing's notes."),
    kevRemark: z.string().nullable().describe("The sentences in the listing's notes."),
    kevRansomware: z.enum(["known", "unknown"]).nullable(),
  })
  .meta({ id: "Cve" });

export type Cve = z.infer<typeof cveSchema>;

/** A CVE as a list shows it. */
export const cveSummarySchema = cveSchema
  .pick({
    id: true,
    title: true,
    knownAs: true,
    isRejected: true,
    severity: true,
    cvssScore: true,
    epss: true,
    exploitation: true,
    kev: true,
  })
  .meta({ id: "CveSummary" });
