import { router } from "expo-router";
import type { ReactElement } from "react";

import { FrameworkProgress } from "@/components/compliance/framework-progress";
import { TouchableCard } from "@/components/ui/card";
import { SwipeRow } from "@/components/ui/swipe-row";
import { useTogglePin } from "@/hooks/frameworks/use-toggle-pin";
import type { Schemas } from "@/lib/api/types";
import { formatOpenCount, formatProgress } from "@/lib/compliance/labels";
import { selectPeriod, type PeriodDays } from "@/lib/compliance/periods";

interface DashboardFrameworkCardProps {
  framework: Schemas["ComplianceFramework"];
  days: PeriodDays;
}

export function DashboardFrameworkCard({
  framework,
  days,
}: DashboardFrameworkCardProps): ReactElement {
  const { id, name, subject, isPinned } = framework;
  const togglePin = useTogglePin();
  const counts = selectPeriod(framework, days);
  const labelParts = [
    name,
    isPinned && "pinned",
    formatOpenCount(counts),
    counts.total > 0 && formatProgress(counts),
  ];
  return (
    <SwipeRow
      actions={[
        {
          label: isPinned ? "Unpin" : "Pin",
          icon: isPinned ? "unpin" : "pin",
          onPress: () => togglePin(framework),
        },
      ]}
    >
      {(childProps) => (
        <TouchableCard
          {...childProps}
          aria-label={labelParts.filter(Boolean).join(", ")}
          onPress={() => router.push({ pathname: "/review", params: { framework: id, days } })}
        >
          <FrameworkProgress name={name} subject={subject} counts={counts} isPinned={isPinned} />
        </TouchableCard>
      )}
    </SwipeRow>
  );
}
