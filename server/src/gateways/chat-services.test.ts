import { range } from "es-toolkit";
import { describe, expect, test } from "vitest";

import { isSlackPayload, isTeamsPayload, listPayloadTexts } from "../../dev/chat-payloads.ts";
import type { ChatAlert } from "./chat-message.ts";
import { CHAT_SERVICES } from "./chat-services.ts";

const ALERT: ChatAlert = {
  title: "Backdoor in a compression library",
  url: "https://news.example/backdoor",
  shareUrl: "https://sevline.example/share/items/0b9d6f0e-5a53-4c55-9d0c-6f5b1f6f2a10",
  sourceName: "Example News",
  severity: "critical",
  cvssScore: 10,
  epss: 0.842,
  kev: true,
  fixedVersion: "5.6.2",
  cveIds: ["CVE-2024-3094"],
  ruleName: "Linux servers",
  matchReason: "“backdoor” in the title",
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
    "Fixed in 5.6.2",
    ALERT.title,
    ALERT.matchReason,
    ALERT.url,
    ALERT.shareUrl,
  ])("the message shows %s", (expected) => {
    expect(listPayloadTexts(buildPayload(channel)).join("\n")).toContain(expected);
  });

  test("scores that the item lacks are omitted", () => {
    const payload = buildPayload(channel, { cvssScore: null, epss: null, kev: false });

    expect(JSON.stringify(payload)).not.toMatch(/CVSS|EPSS|KEV/);
  });
});

describe.each(["a", "漢", "😀", "&", '"', "\\", "\u0001"])(
  "with every field full of %j",
  (character) => {
    const text = character.repeat(20_000);
    const alerts = [300, 900, 1900, 20_000].flatMap((urlLength) =>
      range(10).map(() => ({
        ...ALERT,
        title: text,
        sourceName: text,
        ruleName: text,
        fixedVersion: text,
        url: `https://news.example/?${character.repeat(urlLength)}`,
        cveIds: range(500).map(() => `CVE-2026-${"1".repeat(5000)}`),
      })),
    );

    test("a Slack message stays within the block limits", () => {
      expect(isSlackPayload(CHAT_SERVICES.slack.buildMessage(alerts).payload)).toBe(true);
    });

    test("a full Teams card stays under 13,000 bytes", () => {
      const { payload } = CHAT_SERVICES.teams.buildMessage(alerts);

      expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThan(13_000);
    });

    test("any one alert fits into a Teams card", () => {
      const counts = alerts.map((alert) => CHAT_SERVICES.teams.buildMessage([alert]).alertCount);

      expect(counts).toEqual(alerts.map(() => 1));
    });
  },
);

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
});

describe("Teams", () => {
  test("a title with Markdown link syntax is a text run", () => {
    const title = "[Fix here](https://example.com)";

    const payload = buildPayload("teams", { title });

    expect(payload).toHaveProperty("attachments.0.content.body.0.items.1.inlines", [
      expect.objectContaining({ type: "TextRun", text: title }),
    ]);
  });

  test.each([
    ["one alert", CHAT_SERVICES.teams.buildMessage([ALERT]).payload],
    ["a full group", CHAT_SERVICES.teams.buildMessage(range(40).map(() => ALERT)).payload],
    ["a notice", CHAT_SERVICES.teams.buildNotice("A test")],
  ])("the Adaptive Cards SDK accepts %s", (_name, payload) => {
    expect(isTeamsPayload(payload)).toBe(true);
  });

  test("the Adaptive Cards SDK rejects an unknown property value", () => {
    const json = JSON.stringify(buildPayload("teams")).replace("Attention", "Red");

    expect(isTeamsPayload(JSON.parse(json))).toBe(false);
  });
});

test("Slack shows a fixed version as plain text", () => {
  const { blocks } = buildPayload("slack", { fixedVersion: "_2024_R2_" });

  expect(blocks[0].fields).toMatchObject([
    { type: "plain_text", text: expect.stringContaining("Fixed in _2024_R2_") },
  ]);
});
