import type { ReactElement } from "react";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { SwitchRow } from "@/components/ui/switch-row";
import type { ToggleProps } from "@/components/ui/toggle";
import { useFeatureGate, openPaywall } from "@/hooks/session/use-feature-gate";
import type { FeatureId } from "@/lib/api/types";

interface PaidSwitchRowProps
  extends
    Pick<ListRowProps, "title" | "subtitle" | "icon" | "iconTone">,
    Omit<ToggleProps, "label"> {
  featureId: FeatureId;
}

/** A switch for a paid option. While locked, it still shows that a downgraded rule has it on. */
export function PaidSwitchRow({
  featureId,
  isOn,
  onChange,
  isDisabled,
  ...rowProps
}: PaidSwitchRowProps): ReactElement {
  const { isLocked } = useFeatureGate(featureId);
  if (!isLocked) {
    return <SwitchRow {...rowProps} isOn={isOn} onChange={onChange} isDisabled={isDisabled} />;
  }
  return (
    <ListRow
      {...rowProps}
      value={isOn ? "On" : undefined}
      isLocked
      onPress={() => openPaywall(featureId)}
    />
  );
}
