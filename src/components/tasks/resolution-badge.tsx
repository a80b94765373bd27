import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";
import { RESOLUTION_DETAILS } from "@/constants/resolutions";
import type { Resolution } from "@/lib/api/types";

export function ResolutionBadge({ resolution }: { resolution: Resolution }): ReactElement {
  const { label, icon, tone } = RESOLUTION_DETAILS[resolution];
  return <Badge label={label} icon={icon} tone={tone} />;
}
