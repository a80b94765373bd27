import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";

export function OfflineBanner(): ReactElement {
  return (
    <Banner
      tone="neutral"
      icon="offline"
      title="You're offline"
      message="This is what's saved on your phone. It updates when Sevline can be reached."
    />
  );
}
