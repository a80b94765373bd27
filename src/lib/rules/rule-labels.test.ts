import type { AlertRule } from "@/lib/api/types";

import { buildRule, buildRulePreview } from "../../../dev/in-memory-api/features/rules";
import { formatMatchRate } from "./preview-labels";
import { formatRuleSummary } from "./rule-labels";

it.each<[Partial<AlertRule>, string]>([
  [{}, "openssl · any source"],
  [{ keywords: [] }, "Any topic · any source"],
  [{ keywords: [], kevOnly: true }, "Anything CISA lists as exploited"],
  [
    { keywords: ["fortios", "pan-os", '"vpn"'], minEpss: 0.1 },
    "fortios, pan-os or “vpn” · EPSS 10% or more",
  ],
  [{ keywords: [], includesFollowedProducts: true }, "Your products · any source"],
  [
    { keywords: [], includesFollowedProducts: true, orgTeamId: "team-1" },
    "Your organisation's products · any source",
  ],
  [
    { keywords: [], includesFollowedProducts: true, products: [{ id: "sudo", name: "Sudo" }] },
    "Your products or Sudo · any source",
  ],
  [{ keywords: ["saml"], products: [{ id: "sudo", name: "Sudo" }] }, "Sudo · saml · any source"],
  [{ keywords: ["a", "b", "c", "d"], sourceIds: ["nvd"] }, "a, b or 2 more · 1 source"],
  [
    { keywords: ["php"], productsOnly: true, excludeKeywords: ["plugin"] },
    "php in affected products · not plugin",
  ],
])("summarises %j as %s", (fields, expected) => {
  expect(formatRuleSummary(buildRule(fields), [])).toBe(expected);
});

it("summarises a framework rule by the framework's name", () => {
  expect(formatRuleSummary(buildRule({ keywords: [] }), ["PCI DSS"])).toBe("PCI DSS · any source");
});

it.each([
  [2, "less than 1 a week"],
  [16, "about 4 a week"],
  [360, "about 12 a day"],
])("describes %i matches in 30 days as %s", (count, expected) => {
  expect(formatMatchRate(buildRulePreview([count]))).toBe(expected);
});
