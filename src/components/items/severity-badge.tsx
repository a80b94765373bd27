import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";
import { getSeverityTone, SEVERITY_LABELS } from "@/constants/severities";
import type { Severity } from "@/lib/api/types";

interface SeverityBadgeProps {
  severity: Severity;
}

export function SeverityBadge({ severity }: SeverityBadgeProps): ReactElement {
  return <Badge label={SEVERITY_LABELS[severity]} tone={getSeverityTone(severity)} />;
}
