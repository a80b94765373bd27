import { MIN_EXPLOITATION_DETAILS } from "@/constants/exploitation";
import { SEVERITY_LABELS } from "@/constants/severities";
import { WEBHOOK_SERVICES } from "@/constants/webhook-services";
import { formatCount } from "@/lib/format/counts";
import { formatEpssThreshold } from "@/lib/format/scores";
import { formatKeyword } from "@/lib/rules/keywords";
import type { RuleTemplateFields } from "@/lib/rules/rule-form";

const CHANNEL_LABELS = {
  push: "Push",
  email: "Email digest",
  slack: WEBHOOK_SERVICES.slack.name,
  teams: WEBHOOK_SERVICES.teams.name,
};

function formatList(labels: string[], emptyLabel: string): string {
  return labels.join(", ") || emptyLabel;
}

function formatChoiceCount(ids: string[], noun: string): string {
  return ids.length === 0 ? "any" : formatCount(ids.length, noun);
}

const FIELD_FORMATTERS: {
  [Name in keyof RuleTemplateFields]: (value: RuleTemplateFields[Name]) => string;
} = {
  name: (name) => `Name: ${name}`,
  includesFollowedProducts: (isOn) => `All followed products: ${isOn ? "on" : "off"}`,
  products: (products) =>
    `Chosen products: ${formatList(
      products.map(({ name }) => name),
      "none",
    )}`,
  keywords: (keywords) => `Keywords: ${formatList(keywords.map(formatKeyword), "none")}`,
  excludeKeywords: (keywords) => `Excluded: ${formatList(keywords.map(formatKeyword), "none")}`,
  productsOnly: (isOn) => `Affected products only: ${isOn ? "on" : "off"}`,
  sourceIds: (ids) => `Sources: ${formatChoiceCount(ids, "source")}`,
  severities: (severities) =>
    `Severity: ${formatList(
      severities.map((severity) => SEVERITY_LABELS[severity]),
      "any",
    )}`,
  minEpss: (minEpss) => `EPSS at least: ${minEpss === null ? "any" : formatEpssThreshold(minEpss)}`,
  minExploitation: (level) =>
    `Exploitation: ${level ? MIN_EXPLOITATION_DETAILS[level].label : "any"}`,
  kevOnly: (isOn) => `Known exploited only: ${isOn ? "on" : "off"}`,
  frameworks: (ids) => `Frameworks: ${formatChoiceCount(ids, "framework")}`,
  channels: (channels) =>
    `Send by: ${formatList(
      channels.map((channel) => CHANNEL_LABELS[channel]),
      "inbox only",
    )}`,
  orgTeamId: (teamId) => (teamId === null ? "Team: none" : "Team: another team"),
};

function describeField<Name extends keyof RuleTemplateFields>(
  name: Name,
  value?: RuleTemplateFields[Name],
): string[] {
  return value === undefined ? [] : [FIELD_FORMATTERS[name](value)];
}

/** Returns a line such as "Keywords: nginx, “ssh”" for each field that `fields` contains. */
export function describeRuleFields(fields: Partial<RuleTemplateFields>): string[] {
  const names = Object.keys(FIELD_FORMATTERS) as (keyof RuleTemplateFields)[];
  return names.flatMap((name) => describeField(name, fields[name]));
}
