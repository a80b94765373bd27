import { z } from "zod";

import { DIGEST_FREQUENCIES } from "./tables.ts";

export const digestInputSchema = z.object({
  frequency: z.enum(DIGEST_FREQUENCIES).optional(),
  hour: z.int().min(0).max(23).optional(),
  weekday: z.int().min(1).max(7).optional().describe("1 is Monday."),
});

export type DigestInput = z.infer<typeof digestInputSchema>;

export const digestSchema = digestInputSchema
  .required()
  .extend({
    timezone: z.string(),
    nextSendAt: z
      .date()
      .nullable()
      .describe(
        "Null while the digest is off or the tier lacks it. Nothing is sent to an unconfirmed address.",
      ),
    nextSendDate: z.iso.date().nullable().describe("The day of `nextSendAt` in `timezone`."),
    coversAllRules: z
      .boolean()
      .describe("True when none of the user's own enabled rules has the email channel."),
    coveredRules: z.array(
      z
        .object({ id: z.string(), name: z.string(), teamName: z.string().nullable() })
        .meta({ id: "CoveredRule" }),
    ),
  })
  .meta({ id: "Digest" });

export type Digest = z.infer<typeof digestSchema>;
