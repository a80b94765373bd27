import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "@/constants/theme";

interface SpinnerProps {
  color?: ColorName;
}

export function Spinner({ color = "secondaryText" }: SpinnerProps): ReactElement {
  const { theme } = useUnistyles();
  return <ActivityIndicator aria-label="Loading" color={theme.colors[color]} />;
}
