import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";
import { getChangeDirection } from "@/lib/epss/trend";
import { formatPoints } from "@/lib/format/scores";

interface EpssChangeBadgeProps {
  /** The 7-day change of the probability, from -1 to 1. */
  change: number;
}

export function EpssChangeBadge({ change }: EpssChangeBadgeProps): ReactElement {
  const amount = `${formatPoints(change)} points in 7 days`;
  switch (getChangeDirection(change)) {
    case "up":
      return <Badge label={`+${amount}`} tone="critical" icon="trendUp" />;
    case "down":
      return <Badge label={`−${amount}`} tone="accent" icon="trendDown" />;
    case "flat":
      return <Badge label="No change in 7 days" />;
  }
}
