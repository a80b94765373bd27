import { StyleSheet } from "react-native-unistyles";

import { themes } from "@/constants/theme";

type AppThemes = typeof themes;

declare module "react-native-unistyles" {
  export interface UnistylesThemes extends AppThemes {}
}

// Each entry imports this module first: it must run before any `StyleSheet.create` call.
StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
