import { useWindowDimensions } from "react-native";

const MIN_WINDOW_WIDTH = 375;

/** Whether a CVE id fits untruncated between the header's buttons. */
export function useHasHeaderId(): boolean {
  return useWindowDimensions().width >= MIN_WINDOW_WIDTH;
}
