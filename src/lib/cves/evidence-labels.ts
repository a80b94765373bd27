import { compact } from "es-toolkit";

import type { IconName } from "@/constants/icons";
import type { Tone } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";
import { formatShortDate } from "@/lib/format/dates";
import { formatCvss, formatEpss } from "@/lib/format/scores";

type TimelineEvent = Schemas["TimelineEvent"];

/** Each kind of exploit evidence is also a kind of event. */
export const EVENT_APPEARANCES: Record<
  TimelineEvent["kind"],
  { icon: IconName; tone: Tone; title: string }
> = {
  kev_listing: { icon: "exploited", tone: "critical", title: "Added to KEV" },
  ssvc_active: { icon: "exploited", tone: "critical", title: "CISA reports attacks" },
  metasploit_module: { icon: "exploit", tone: "high", title: "Metasploit module" },
  ssvc_poc: { icon: "exploit", tone: "medium", title: "CISA reports a proof of concept" },
  exploit_reference: { icon: "exploit", tone: "medium", title: "Exploit published" },
  epss_increase: { icon: "trendUp", tone: "high", title: "EPSS rose" },
  score_change: { icon: "severity", tone: "low", title: "CVSS changed" },
  published: { icon: "document", tone: "accent", title: "Published" },
};

function formatScoreChange({ previousScore, score }: TimelineEvent): string {
  if (score === null) return "CVSS score withdrawn";
  if (previousScore === null) return `Scored CVSS ${formatCvss(score)}`;
  const verb = score > previousScore ? "rose" : "fell";
  return `CVSS ${verb} from ${formatCvss(previousScore)} to ${formatCvss(score)}`;
}

export function formatEventTitle(event: TimelineEvent): string {
  const { kind, label, previousScore, score } = event;
  if (kind === "score_change") return formatScoreChange(event);
  if (kind === "published" && label) return `Published by ${label}`;
  if (kind === "epss_increase" && previousScore !== null && score !== null) {
    return `EPSS rose from ${formatEpss(previousScore)} to ${formatEpss(score)}`;
  }
  return EVENT_APPEARANCES[kind].title;
}

/** Returns "First seen 6 Jan · exploit-db.com". */
export function formatEventDetail(event: TimelineEvent, now: Date): string {
  const { kind, date, isFirstSeen, label, score } = event;
  const dateText =
    date === null
      ? "Date unknown"
      : `${isFirstSeen ? "First seen " : ""}${formatShortDate(date, now)}`;
  const fact = kind === "published" ? score !== null && `CVSS ${formatCvss(score)}` : label;
  return compact([dateText, fact]).join(" · ");
}
