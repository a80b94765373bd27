import AsyncStorage from "@react-native-async-storage/async-storage";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { UnistylesRuntime } from "react-native-unistyles";

import type { AppThunk } from "@/store/thunk";

export type Appearance = "system" | "light" | "dark";

const APPEARANCE_KEY = "sevline.appearance";

export const appearanceSlice = createSlice({
  name: "appearance",
  initialState: "system" as Appearance,
  reducers: {
    appearanceChanged: (_state, action: PayloadAction<Appearance>) => action.payload,
  },
});

function applyAppearance(appearance: Appearance): AppThunk {
  return async (dispatch, _getState, { services }) => {
    services.setNativeColorScheme(appearance === "system" ? "unspecified" : appearance);
    UnistylesRuntime.setAdaptiveThemes(appearance === "system");
    if (appearance !== "system") UnistylesRuntime.setTheme(appearance);
    dispatch(appearanceSlice.actions.appearanceChanged(appearance));
  };
}

export function restoreAppearance(): AppThunk {
  return async (dispatch) => {
    const storedValue = await AsyncStorage.getItem(APPEARANCE_KEY);
    if (storedValue === "light" || storedValue === "dark")
      await dispatch(applyAppearance(storedValue));
  };
}

export function changeAppearance(appearance: Appearance): AppThunk {
  return async (dispatch) => {
    await dispatch(applyAppearance(appearance));
    await AsyncStorage.setItem(APPEARANCE_KEY, appearance);
  };
}
