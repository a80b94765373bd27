import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen } from "@testing-library/react-native";

import { findButton, getDialog } from "./screen-queries";
import { advanceTime } from "./user-steps";

/** The row height that `native-mocks.ts` reports to FlashList. */
const ROW_HEIGHT = 100;

export async function scrollToRow(rowIndex: number): Promise<void> {
  const scrollView = screen.UNSAFE_getByType(FlashList).findByType("RCTScrollView" as never);
  fireEvent.scroll(scrollView, {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } },
  });
  await advanceTime();
}

export async function chooseCardMenuItem(cardName: RegExp, itemLabel: string): Promise<void> {
  fireEvent(await findButton(cardName), "longPress");
  await advanceTime(0);
  fireEvent.press(getDialog().getByText(itemLabel));
  await advanceTime();
}

export function getTimeMinutesAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}
