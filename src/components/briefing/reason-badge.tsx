import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";
import { getSeverityTone } from "@/constants/severities";
import type { BriefingItem, Severity } from "@/lib/api/types";

interface ReasonBadgeProps {
  reason: BriefingItem["reasons"][number];
  severity: Severity;
}

/** Why a story is in the briefing, in the style of the card badge with the same meaning. */
export function ReasonBadge({ reason: { kind, label }, severity }: ReasonBadgeProps): ReactElement {
  switch (kind) {
    case "followed_product":
      return <Badge label={label} tone="accent" icon="product" />;
    case "kev":
      return <Badge label={label} isSolid icon="exploited" />;
    case "exploitation":
      return <Badge label={label} tone="high" icon="exploit" />;
    case "severity":
      return <Badge label={label} tone={getSeverityTone(severity)} />;
    case "framework":
      return <Badge label={label} tone="accent" />;
    case "topic":
    case "publishers":
      return <Badge label={label} />;
  }
}
