import type { ReactElement } from "react";

import { Badge } from "@/components/ui/badge";

export function FollowedBadge(): ReactElement {
  return <Badge label="You run this" tone="accent" icon="product" />;
}
