import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";

export function KevBadge(): ReactElement {
  return <Badge label="KEV" isSolid icon="exploited" />;
}
