import type { ReactElement } from "react";

import { Text } from "@/components/ui/text";
import { getSeverityDotColor } from "@/constants/severities";
import type { Severity } from "@/lib/api/types";

interface StoryRankProps {
  rank: number;
  severity: Severity;
}

export function StoryRank({ rank, severity }: StoryRankProps): ReactElement {
  return (
    <Text variant="title" typeface="serif" color={getSeverityDotColor(severity)} isTabular>
      {rank}
    </Text>
  );
}
