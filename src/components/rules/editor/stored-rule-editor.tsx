import type { ReactElement } from "react";

import { RuleEditor } from "@/components/rules/editor/rule-editor";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useRuleSnapshot } from "@/hooks/rules/use-rules";

const SECTION_HEIGHTS = [52, 64, 44, 312, 104];

/** Loads the rule with `ruleId` and then edits it. */
export function StoredRuleEditor({ ruleId }: { ruleId: string }): ReactElement {
  const { data: rule, error, refetch } = useRuleSnapshot(ruleId);
  if (rule) return <RuleEditor rule={rule} />;
  return (
    <ScrollPage>
      <QueryPlaceholder query={{ error, refetch }}>
        <SkeletonGroup>
          {SECTION_HEIGHTS.map((height) => (
            <Skeleton key={height} height={height} radius={20} />
          ))}
        </SkeletonGroup>
      </QueryPlaceholder>
    </ScrollPage>
  );
}
