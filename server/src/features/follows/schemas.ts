import { z } from "zod";

import { exploitationSchema } from "../../lib/exploitation.ts";
import { severitySchema } from "../../lib/severity.ts";
import { TIER_LIMITS } from "../entitlements/tier-limits.ts";
import { productIdSchema, productRefSchema } from "../products/schemas.ts";

export const MAX_VERSION_LENGTH = 60;

/** The longest list of any tier. */
export const MAX_LIST_LENGTH = TIER_LIMITS.enterprise.maxFollowedProducts;

export const productParamsSchema = z.object({ id: productIdSchema });

export const versionSchema = z
  .string()
  .overwrite((text) => text.replaceAll(/[\p{Cf}\p{Cs}]/gu, "").replaceAll(/[\s\p{Cc}]+/gu, " "))
  .trim()
  .max(MAX_VERSION_LENGTH, `A version can have up to ${MAX_VERSION_LENGTH} characters.`);

export const VERSION_STATUSES = ["affected", "not_listed", "unknown"] as const;

export const versionStatusSchema = z.enum(VERSION_STATUSES).meta({ id: "VersionStatus" });

export type VersionStatus = z.infer<typeof versionStatusSchema>;

export const productSchema = z
  .object({
    ...productRefSchema.shape,
    vendor: z.string().describe("Empty when no record names one."),
    isCurated: z.boolean(),
    categoryName: z.string().nullable().describe("Null unless the product is curated."),
    aliases: z.array(z.string()).describe("Everyday names, such as FortiGate for FortiOS."),
    cveCount: z.int().describe("Of any age."),
  })
  .meta({ id: "Product" });

export type Product = z.infer<typeof productSchema>;

export const productSuggestionSchema = z
  .object({
    ...productSchema.shape,
    matchedAlias: z.string().nullable().describe("The alias that matched, when the name did not."),
  })
  .meta({ id: "ProductSuggestion" });

export type ProductSuggestion = z.infer<typeof productSuggestionSchema>;

export const productCategorySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    suggestedProducts: z.array(productSchema),
    productCount: z.int().describe("`GET /products?category=` lists them all."),
  })
  .meta({ id: "ProductCategory" });

export type ProductCategory = z.infer<typeof productCategorySchema>;

export const resolvedListSchema = z
  .object({
    recognised: z.array(
      z
        .object({
          text: z.string().describe("The entry as it was pasted."),
          product: productSchema,
          version: z.string().nullable(),
        })
        .meta({ id: "RecognisedEntry" }),
    ),
    unrecognised: z.array(
      z
        .object({
          text: z.string(),
          version: z.string().nullable(),
          suggestions: z.array(productSuggestionSchema).describe("For the user to choose from."),
        })
        .meta({ id: "UnrecognisedEntry" }),
    ),
  })
  .meta({ id: "ResolvedProductList" });

export type ResolvedList = z.infer<typeof resolvedListSchema>;

export const followedProductSchema = z
  .object({
    ...productSchema.shape,
    version: z.string().nullable(),
    followedAt: z.date(),
    isBeyondLimit: z.boolean().describe("It is kept, but unused until the plan covers it."),
    canRemove: z.boolean().describe("False for a member who did not add it to the shared list."),
  })
  .meta({ id: "FollowedProduct" });

export type FollowedProduct = z.infer<typeof followedProductSchema>;

export const followListSchema = z
  .object({
    items: z.array(followedProductSchema).describe("The whole list, oldest first."),
    nextCursor: z.null(),
    limit: z.int(),
    isShared: z.boolean().describe("It is the list of the caller's organisation."),
    copyableCount: z.int().describe("Products on a member's own list that the shared one lacks."),
  })
  .meta({ id: "FollowList" });

export type FollowListResponse = z.infer<typeof followListSchema>;

export const productDetailSchema = z
  .object({
    ...productSchema.shape,
    monthlyCounts: z
      .array(z.object({ month: z.string(), cveCount: z.int(), exploitedCount: z.int() }))
      .describe("12 UTC months such as `2027-01`, ending with the current one."),
    follow: z.union([followedProductSchema, z.null()]),
  })
  .meta({ id: "ProductDetail" });

export type ProductDetail = z.infer<typeof productDetailSchema>;

export const productCveSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    publishedAt: z.date(),
    severity: severitySchema,
    cvssScore: z.number().nullable(),
    epss: z.number().nullable(),
    kev: z.boolean(),
    exploitation: exploitationSchema,
    versionStatus: versionStatusSchema.nullable().describe("Null without a `version`."),
    fixedVersion: z.string().nullable().describe("The fix for `version`, if it is affected."),
  })
  .meta({ id: "ProductCve" });

export type ProductCve = z.infer<typeof productCveSchema>;

export const versionCheckSchema = z
  .object({
    affectedCount: z.int(),
    unknownCount: z.int(),
    notListedCount: z.int(),
    uncheckedCount: z.int().describe("Older CVEs of a product that has too many to check at once."),
    fixedVersion: z.string().nullable().describe("The lowest that fixes `fixedCount` CVEs."),
    fixedCount: z.int().describe("Less than `affectedCount` when some state no fix."),
  })
  .meta({ id: "VersionCheck" });

export type VersionCheck = z.infer<typeof versionCheckSchema>;

export const cveFollowSchema = z
  .object({
    ...productRefSchema.shape,
    version: z.string().nullable(),
    versionStatus: versionStatusSchema.nullable().describe("Null without a `version`."),
    fixedVersion: z.string().nullable(),
    affectedRange: z.string().nullable().describe("That of the row of `Cve.fixes` that matched."),
  })
  .meta({ id: "CveFollowedProduct" });

export type CveFollow = z.infer<typeof cveFollowSchema>;
