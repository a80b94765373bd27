import { expect, test } from "vitest";

import { parseWebhookUrl } from "./webhook-url.ts";

const TEAMS_ORIGIN = "https://default1.2a.environment.api.powerplatform.com";

test.each([
  ["slack", "https://hooks.slack.com/services/T0/B0/example"],
  ["slack", "https://hooks.slack-gov.com/services/T0/B0/example"],
  ["teams", `${TEAMS_ORIGIN}/workflows/1/invoke?sp=%2Ftriggers%2Fmanual&sig=example`],
  ["teams", "https://a.2a.environment.api.gov.powerplatform.microsoft.us/invoke?sig=a"],
  ["teams", "https://a.2a.environment.api.high.powerplatform.microsoft.us/invoke?sig=a"],
  ["teams", "https://a.2a.environment.api.appsplatform.us/invoke?sig=a"],
] as const)("a %s URL is accepted unchanged: %s", (channel, url) => {
  expect(parseWebhookUrl(channel, url, [])).toBe(url);
});

test("the explicit port that Teams puts in its URLs is accepted", () => {
  expect(parseWebhookUrl("teams", `${TEAMS_ORIGIN}:443/invoke?sig=a`, [])).toBe(
    `${TEAMS_ORIGIN}/invoke?sig=a`,
  );
});

test("a host that the operator allows is accepted", () => {
  const url = "http://chat.example:8065/hooks/1";

  expect(parseWebhookUrl("slack", url, ["chat.example"])).toBe(url);
});

test.each([
  ["slack", "hooks.slack.com/services/a", "whole URL"],
  ["slack", "http://hooks.slack.com/services/a", "https://"],
  ["slack", "https://hooks.slack.com.example.com/services/a", "Incoming Webhook"],
  ["slack", "https://hooks.slack.com:8443/services/a", "Incoming Webhook"],
  ["slack", "https://hooks.slack.com@example.com/services/a", "user name"],
  ["slack", "https://hooks.slack.com/triggers/a", "workflow URL"],
  ["teams", "https://example.webhook.office.com/webhookb2/a", "Office 365 connectors"],
  ["teams", "https://prod-1.westus.logic.azure.com/workflows/a?sig=a", "current URL"],
  ["teams", "https://hooks.slack.com/services/a", "Teams workflow"],
  ["teams", "https://a.environment.api.appsplatform.us.example.com/?sig=a", "Teams workflow"],
  ["teams", `${TEAMS_ORIGIN}/invoke`, "signature"],
] as const)("a %s URL is rejected with an explanation: %s", (channel, url, expected) => {
  expect(() => parseWebhookUrl(channel, url, [])).toThrow(expected);
});
