import { router, type NativeStackNavigationOptions } from "expo-router";
import { Platform } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { IconButton } from "@/components/ui/icon-button";
import { useHasTransparentHeader } from "@/components/ui/screen-insets";
import { ICONS } from "@/constants/icons";
import { FONT_FAMILIES } from "@/constants/typography";
import { useServices } from "@/services/services";

type HeaderOptions = Record<"tab" | "pushed" | "modal", NativeStackNavigationOptions>;

/** iOS 26 fades content beneath a clear bar. On earlier versions it would show through the title. */
const HAS_CLEAR_HEADER = Platform.OS === "ios" && Number.parseInt(Platform.Version, 10) >= 26;

/** Returns the stack options for a tab's root screen, a pushed screen and a modal. */
export function useStackOptions(): HeaderOptions {
  const { theme } = useUnistyles();
  const { renderHeader } = useServices().chrome;
  const hasTransparentHeader = useHasTransparentHeader();

  const pushed: NativeStackNavigationOptions = {
    title: "",
    header: renderHeader,
    headerShadowVisible: false,
    headerTintColor: theme.colors.text,
    headerTitleStyle: { fontFamily: FONT_FAMILIES.semibold, color: theme.colors.text },
    headerBackButtonDisplayMode: "minimal",
    // VoiceOver would otherwise read the previous route's name, "(tabs)".
    headerBackTitle: "Back",
    headerTransparent: hasTransparentHeader,
    headerStyle: { backgroundColor: HAS_CLEAR_HEADER ? "transparent" : theme.colors.page },
    contentStyle: { backgroundColor: theme.colors.page },
  };

  return {
    pushed,
    tab: {
      ...pushed,
      headerLargeTitleEnabled: true,
      headerLargeTitleShadowVisible: false,
      headerLargeTitleStyle: { fontFamily: FONT_FAMILIES.bold, color: theme.colors.text },
    },
    modal: {
      ...pushed,
      presentation: "modal",
      headerTitleAlign: "center",
      headerLeft: () => <IconButton icon="close" label="Close" isFilled onPress={router.back} />,
      // iOS gives these items precedence over `headerLeft`.
      unstable_headerLeftItems: () => [
        {
          type: "button",
          label: "Close",
          icon: { type: "sfSymbol", name: ICONS.close.ios },
          onPress: router.back,
        },
      ],
    },
  };
}
