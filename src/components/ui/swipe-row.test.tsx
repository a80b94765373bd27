import { act } from "@testing-library/react-native";
import { useState } from "react";

import { RowKeyContext } from "@/components/ui/row-key";
import { SwipeRow } from "@/components/ui/swipe-row";
import { Text } from "@/components/ui/text";

import { renderScreen } from "../../../test/support/render-app";

const mockReset = jest.fn();

// Jest runs no gesture, so the test observes the call that closes the row.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () => ({
  __esModule: true,
  default: function Swipeable({ ref, children }: { ref: object; children: object }) {
    require("react").useImperativeHandle(ref, () => ({ reset: mockReset }));
    return children;
  },
}));

async function renderRow() {
  const setRow = jest.fn();
  await renderScreen(function Row() {
    const [row, setState] = useState({ key: "first", title: "Unread" });
    setRow.mockImplementation(setState);
    return (
      <RowKeyContext value={row.key}>
        <SwipeRow actions={[]}>{() => <Text>{row.title}</Text>}</SwipeRow>
      </RowKeyContext>
    );
  });
  mockReset.mockClear();
  return setRow;
}

test("a row closes when it is recycled for another item", async () => {
  const setRow = await renderRow();

  act(() => setRow({ key: "second", title: "Unread" }));

  expect(mockReset).toHaveBeenCalledTimes(1);
});

test("a row stays open when its own item changes", async () => {
  const setRow = await renderRow();

  act(() => setRow({ key: "first", title: "Read" }));

  expect(mockReset).not.toHaveBeenCalled();
});
