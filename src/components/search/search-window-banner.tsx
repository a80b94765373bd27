import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useSearchWindowDays } from "@/hooks/search/use-search-window-days";
import { openPaywall, useFeatureGate } from "@/hooks/session/use-feature-gate";
import { formatShortDate } from "@/lib/format/dates";

/** Reports that a date was clamped to `start`, the beginning of the tier's window. */
export function SearchWindowBanner({ start }: { start: Date | string }): ReactElement {
  const windowDays = useSearchWindowDays();
  const { isLocked } = useFeatureGate("search_history");
  return (
    <Banner
      icon="calendar"
      message={`Your plan searches the last ${windowDays} days, so results start on ${formatShortDate(start)}.`}
      action={
        isLocked
          ? { label: "Get 90 days", onPress: () => openPaywall("search_history") }
          : undefined
      }
    />
  );
}
