import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { Platform } from "react-native";

/** Exceeds the iOS dismissal animation, whose end the navigator does not report for a modal. */
const MODAL_DISMISSAL_MS = Platform.OS === "ios" ? 600 : 0;

/**
 * Returns whether the screen can present a `Modal`: it has focus, and the route that covered it has
 * finished closing. iOS drops a presentation that starts earlier, and `Modal` does not retry it.
 */
export function useCanPresent(): boolean {
  const isFocused = useIsFocused();
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsCovered(!isFocused), isFocused ? MODAL_DISMISSAL_MS : 0);
    return () => clearTimeout(timer);
  }, [isFocused]);

  return isFocused && !isCovered;
}
