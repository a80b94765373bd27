import { Stack } from "expo-router";
import { useEffect, useRef, type ReactElement } from "react";
import type { SearchBarCommands } from "react-native-screens";
import { useUnistyles } from "react-native-unistyles";

import type { SearchBarProps } from "@/services/navigation-chrome";

export function NativeSearchBar({
  value,
  placeholder,
  onChangeText,
  onSubmit,
}: SearchBarProps): ReactElement {
  const { theme } = useUnistyles();
  const searchBarRef = useRef<SearchBarCommands>(null);
  const nativeTextRef = useRef("");

  // The native bar is uncontrolled, so a value that was not typed into it is set through its ref.
  useEffect(() => {
    if (value === nativeTextRef.current) return;
    nativeTextRef.current = value;
    searchBarRef.current?.setText(value);
  }, [value]);

  return (
    <Stack.SearchBar
      ref={searchBarRef}
      placeholder={placeholder}
      autoCapitalize="none"
      hideNavigationBar={false}
      hideWhenScrolling={false}
      obscureBackground={false}
      tintColor={theme.colors.accent}
      textColor={theme.colors.text}
      hintTextColor={theme.colors.secondaryText}
      headerIconColor={theme.colors.text}
      onChangeText={({ nativeEvent }) => {
        nativeTextRef.current = nativeEvent.text;
        onChangeText(nativeEvent.text);
      }}
      onSearchButtonPress={onSubmit}
    />
  );
}
