import type { ReactElement } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/rules/editor/field-error";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { SectionHeading } from "@/components/ui/section-heading";
import { SEVERITIES, SEVERITY_LABELS } from "@/constants/severities";
import { useRuleField } from "@/hooks/rules/use-rule-field";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import type { Severity } from "@/lib/api/types";
import { toggleValue } from "@/lib/toggle-value";

const FREE_SEVERITIES: Severity[] = ["critical"];

export function SeveritiesSection(): ReactElement {
  const { value: storedSeverities, setValue, error } = useRuleField("severities");
  const { isLocked, guardAction } = useFeatureGate("rule_severities");
  const severities = isLocked ? FREE_SEVERITIES : storedSeverities;
  return (
    <View>
      <SectionHeading title="Severity" accessory={severities.length === 0 && "Any severity"} />
      <ChipGroup>
        {SEVERITIES.map((severity) => {
          const isSelected = severities.includes(severity);
          return (
            <Chip
              key={severity}
              label={SEVERITY_LABELS[severity]}
              icon={isSelected && !isLocked ? "check" : undefined}
              isSelected={isSelected}
              isLocked={isLocked && !isSelected}
              onPress={guardAction(() => setValue(toggleValue(severities, severity)))}
            />
          );
        })}
      </ChipGroup>
      <FieldError message={error} />
    </View>
  );
}
