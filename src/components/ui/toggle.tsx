import type { ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";

import { playSelectionHaptic } from "@/components/ui/haptics";
import { themes } from "@/constants/theme";
import { useServices } from "@/services/services";

export interface ToggleProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** The platform's switch in the theme's colours. */
export function Toggle({ label, isOn, onChange, isDisabled = false }: ToggleProps): ReactElement {
  const { Switch } = useServices().controls;
  const { theme } = useUnistyles();

  function handleChange(nextIsOn: boolean): void {
    playSelectionHaptic();
    onChange(nextIsOn);
  }

  return (
    <Switch
      accessibilityLabel={label}
      value={isOn}
      disabled={isDisabled}
      onValueChange={handleChange}
      thumbColor={themes.light.colors.card}
      trackColor={{ true: theme.colors.accent, false: theme.colors.separator }}
    />
  );
}
