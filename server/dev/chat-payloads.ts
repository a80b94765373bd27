import { AdaptiveCard, SerializationContext, Versions } from "adaptivecards";
import { z } from "zod";

function createSlackTextSchema(maxLength: number): z.ZodType {
  const text = z.string().min(1).max(maxLength);
  return z.union([
    z.strictObject({ type: z.literal("plain_text"), text, emoji: z.boolean().optional() }),
    z.strictObject({ type: z.literal("mrkdwn"), text, verbatim: z.boolean().optional() }),
  ]);
}

const slackBlockSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("divider") }),
  z.object({
    type: z.literal("header"),
    text: z.object({ type: z.literal("plain_text"), text: z.string().min(1).max(150) }),
  }),
  z.object({
    type: z.literal("section"),
    text: createSlackTextSchema(3000),
    fields: z.array(createSlackTextSchema(2000)).max(10).optional(),
  }),
  z.object({
    type: z.literal("context"),
    elements: z.array(createSlackTextSchema(3000)).min(1).max(10),
  }),
]);

const slackPayloadSchema = z.object({
  text: z.string().min(1).max(40_000),
  blocks: z.array(slackBlockSchema).max(50).optional(),
});

/** Parses `content` with Microsoft's own SDK, at the newest version that Teams renders. */
function isValidCard(content: object): boolean {
  const card = new AdaptiveCard();
  const parseContext = new SerializationContext(Versions.v1_5);
  card.parse(content, parseContext);
  const problemCount = parseContext.eventCount + card.validateProperties().validationEvents.length;
  return problemCount === 0 && card.getItemCount() > 0;
}

const teamsAttachmentSchema = z.object({
  contentType: z.literal("application/vnd.microsoft.card.adaptive"),
  contentUrl: z.null(),
  content: z.looseObject({ version: z.string().regex(/^1\.[0-5]$/) }).refine(isValidCard),
});

const teamsPayloadSchema = z.object({
  type: z.literal("message"),
  attachments: z.array(teamsAttachmentSchema).min(1),
});

/** Checks Slack's documented limits, for the block types that Sevline sends. */
export function isSlackPayload(payload: unknown): boolean {
  return slackPayloadSchema.safeParse(payload).success;
}

/** Checks the Workflows envelope and its cards. */
export function isTeamsPayload(payload: unknown): boolean {
  return teamsPayloadSchema.safeParse(payload).success;
}

/** Every `text` and `url` string at any depth of `payload`. */
export function listPayloadTexts(payload: unknown): string[] {
  if (typeof payload !== "object" || payload === null) return [];
  return Object.entries(payload).flatMap(([key, value]) =>
    typeof value === "string" && ["text", "url"].includes(key) ? [value] : listPayloadTexts(value),
  );
}
