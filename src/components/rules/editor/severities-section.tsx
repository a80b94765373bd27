import type { ReactElement } from "react";
import { View } from "react-native";

import { FieldError } from "@/components/rules/editor/field-error";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { SectionHeading } from "@/components/ui/section-heading";
import { useToast } from "@/components/ui/toast";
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
  const { showToast } = useToast();
  const explainFreeSeverity = (): void =>
    showToast("On Free, every rule alerts on Critical items.");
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
              onPress={
                isLocked && isSelected
                  ? explainFreeSeverity
                  : guardAction(() => setValue(toggleValue(severities, severity)))
              }
            />
          );
        })}
      </ChipGroup>
      <FieldError message={error} />
    </View>
  );
}
