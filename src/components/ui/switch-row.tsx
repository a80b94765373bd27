import type { ReactElement } from "react";

import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { Toggle, type ToggleProps } from "@/components/ui/toggle";

interface SwitchRowProps
  extends
    Pick<ListRowProps, "title" | "subtitle" | "icon" | "iconTone">,
    Omit<ToggleProps, "label"> {
  /** Replaces the switch with a lock and makes the row call `onLockedPress`. */
  isLocked?: boolean;
  onLockedPress?: () => void;
}

export function SwitchRow({
  isOn,
  onChange,
  isDisabled,
  isLocked = false,
  onLockedPress,
  ...rowProps
}: SwitchRowProps): ReactElement {
  if (isLocked) return <ListRow {...rowProps} isLocked onPress={onLockedPress} />;
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Toggle label={rowProps.title} isOn={isOn} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  );
}
