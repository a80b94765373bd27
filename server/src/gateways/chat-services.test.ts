import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { isSlackPayload, isTeamsPayload, listPayloadTexts } from "../../dev/chat-payloads.ts";
import type { ChatAlert } from "./chat-message.ts";
import { CHAT_SERVICES } from "./chat-services.ts";

const ALERT: ChatAlert = {
  title: "Backdoor in a compression library",
  url: "https://news.example/backdoor",
  sourceName: "Example News",
  severity: "critical",
  cvssScore: 10,
  epss: 0.842,
  kev: true,
  cveIds: ["CVE-2024-3094"],
  ruleName: "Linux servers",
  matchReason: "“backdoor” in the title",
};

const OVERSIZED_ALERT: ChatAlert = {
  ...ALERT,
  title: "&漢".repeat(5000),
  matchReason: "<😀".repeat(5000),
  url: `https://news.example/?${"&".repeat(1900)}`,
  cveIds: range(500).map((index) => `CVE-2026-${10_000 + index}`),
};

function buildPayload(channel: keyof typeof CHAT_SERVICES, fields: Partial<ChatAlert> = {}) {
  return CHAT_SERVICES[channel].buildMessage([{ ...ALERT, ...fields }]).payload;
}

describe.each(["slack", "teams"] as const)("%s", (channel) => {
  test.each([
    "Critical",
    "CVSS 10.0",
    "EPSS 84.2%",
    "KEV",
    ALERT.title,
    ALERT.matchReason,
    ALERT.url,
  ])("the message shows %s", (expected) => {
    expect(listPayloadTexts(buildPayload(channel)).join("\n")).toContain(expected);
  });

  test("scores that the item lacks are omitted", () => {
    const payload = buildPayload(channel, { cvssScore: null, epss: null, kev: false });

    expect(JSON.stringify(payload)).not.toMatch(/CVSS|EPSS|KEV/);
  });
});

describe("Slack", () => {
  test.each(["title", "ruleName", "matchReason", "sourceName", "url"])(
    "a mention in %s is escaped",
    (field) => {
      const payload = buildPayload("slack", { [field]: "https://news.example/><!channel>" });

      expect(JSON.stringify(payload)).not.toContain("<!channel>");
    },
  );

  test("a title with link syntax is plain text", () => {
    const payload = buildPayload("slack", { title: "*Fix* <https://example.com|here>" });

    expect(payload).toHaveProperty("blocks.1.text", {
      type: "plain_text",
      text: "*Fix* &lt;https://example.com|here&gt;",
      emoji: false,
    });
  });

  test("a pipe in the URL cannot replace the link's label", () => {
    const payload = buildPayload("slack", { url: "https://news.example/a|b" });

    expect(listPayloadTexts(payload)).toContain(
      "<https://news.example/a%7Cb|Read at Example News>",
    );
  });

  test("oversized alerts stay within the block limits", () => {
    const { payload } = CHAT_SERVICES.slack.buildMessage(range(40).map(() => OVERSIZED_ALERT));

    expect(isSlackPayload(payload)).toBe(true);
  });
});

describe("Teams", () => {
  test("a title with Markdown link syntax is a text run", () => {
    const title = "[Fix here](https://example.com)";

    const payload = buildPayload("teams", { title });

    expect(payload).toHaveProperty("attachments.0.content.body.0.items.1.inlines", [
      expect.objectContaining({ type: "TextRun", text: title }),
    ]);
  });

  test("oversized alerts stay within 28 KB", () => {
    const { payload } = CHAT_SERVICES.teams.buildMessage(range(40).map(() => OVERSIZED_ALERT));

    expect(isTeamsPayload(payload)).toBe(true);
    expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThan(28_000);
  });
});
