import type { ReactElement } from "react";

import { CHART_HEIGHT } from "@/components/epss/epss-chart";
import { EpssHistoryView } from "@/components/epss/epss-history-view";
import { Banner } from "@/components/ui/banner";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useEpssTrend } from "@/hooks/epss/use-epss";
import { useIsOnline } from "@/hooks/use-is-online";
import { getErrorMessage } from "@/lib/api/errors";
import { formatPoint } from "@/lib/epss/trend";

interface EpssTrendSectionProps {
  cveId: string;
}

/** Loads a scored CVE's history and shows its chart, or why there is none. */
export function EpssTrendSection({ cveId }: EpssTrendSectionProps): ReactElement {
  const { data: trend, error, refetch } = useEpssTrend(cveId);
  const isOnline = useIsOnline();

  if (trend === undefined && error && !isOnline) {
    return <Banner tone="neutral" icon="chart" message="The trend appears when you reconnect." />;
  }
  if (trend === undefined && error) {
    return (
      <Banner
        tone="neutral"
        icon="chart"
        title="The trend didn't load"
        message={getErrorMessage(error)}
        action={{ label: "Try again", onPress: () => void refetch() }}
      />
    );
  }
  if (trend === undefined) {
    return (
      <SkeletonGroup>
        <Skeleton width={150} height={22} radius={11} />
        <Skeleton height={CHART_HEIGHT} radius={14} />
        <Skeleton width={60} />
      </SkeletonGroup>
    );
  }

  const [firstPoint, secondPoint] = trend.points;
  if (secondPoint) return <EpssHistoryView trend={trend} />;
  return (
    <Banner
      tone="neutral"
      icon="chart"
      message={
        firstPoint
          ? `One score so far: ${formatPoint(firstPoint)}. The chart starts with the next one.`
          : "No history yet. The chart starts once two daily scores are in."
      }
    />
  );
}
