import { fireEvent, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { buildItem } from "../dev/in-memory-api/features/items";
import { scrollToRow } from "./support/feed-steps";
import { renderApp } from "./support/render-app";
import { advanceTime } from "./support/user-steps";

const mockRecordRender = jest.fn();

jest.mock("@/components/items/item-card", () => {
  const { ItemCard } = jest.requireActual("@/components/items/item-card");
  return {
    ItemCard: (props: { item: { id: string } }) => {
      mockRecordRender(props.item.id);
      return <ItemCard {...props} />;
    },
  };
});

async function renderFeed() {
  const app = await renderApp({
    seed: (api) => {
      api.state.items = Array.from({ length: 60 }, (_, index) => buildItem({ id: `${index}` }));
    },
  });
  await advanceTime();
  return app;
}

/** Returns the id of every card render since the previous call, repeats included. */
function takeRenderedIds(): string[] {
  const ids = mockRecordRender.mock.calls.map(([id]) => id);
  mockRecordRender.mockClear();
  return ids;
}

beforeEach(() => mockRecordRender.mockClear());

test("scrolling into the next page renders each new row once and no other row", async () => {
  const { api } = await renderFeed();
  const initialIds = takeRenderedIds();

  for (const rowIndex of [4, 8, 12, 16]) await scrollToRow(rowIndex);

  const renderedIds = takeRenderedIds();
  expect(api.getRequests("GET /items")).toHaveLength(2);
  expect(renderedIds).toContain("20");
  expect(renderedIds.filter((id) => initialIds.includes(id))).toEqual([]);
  expect(renderedIds).toEqual([...new Set(renderedIds)]);
});

test("a refresh renders only the row whose item changed", async () => {
  const { api } = await renderFeed();
  takeRenderedIds();
  api.state.items[2]!.epss = 0.5;

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await advanceTime();

  expect(takeRenderedIds()).toEqual(["2"]);
});
