import { useInfiniteQuery } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";

import { QueryList } from "@/components/ui/query-list";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { NetworkError } from "@/lib/api/errors";
import { cursorPagination, flattenPages } from "@/lib/api/pagination";

import { renderScreen } from "../../../test/support/render-app";
import { advanceTime, setOnline } from "../../../test/support/user-steps";

function renderList(
  fetchPage: (cursor?: string) => Promise<{ items: string[]; nextCursor: string | null }>,
) {
  return renderScreen(function List() {
    const query = useInfiniteQuery({
      ...cursorPagination,
      queryKey: ["rows"],
      queryFn: ({ pageParam }) => fetchPage(pageParam),
    });
    return (
      <QueryList
        query={query}
        items={flattenPages(query.data)}
        getItemKey={(item) => item}
        renderItem={(item) => <Text>{item}</Text>}
        skeleton={<Skeleton />}
        emptyState={<Text>No rows</Text>}
      />
    );
  });
}

test("skeletons show during the first load", async () => {
  await renderList(() => new Promise(() => {}));

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("a list without items shows its empty state", async () => {
  await renderList(async () => ({ items: [], nextCursor: null }));

  expect(await screen.findByText("No rows")).toBeOnTheScreen();
});

test("a failed first load shows the cause and can be retried", async () => {
  const fetchPage = jest
    .fn()
    .mockRejectedValueOnce(new NetworkError("unreachable"))
    .mockResolvedValue({ items: ["First"], nextCursor: null });
  const { user } = await renderList(fetchPage);
  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();

  await user.press(screen.getByRole("button", { name: "Try again" }));

  expect(await screen.findByText("First")).toBeOnTheScreen();
});

test("a failed next page keeps the loaded items and can be retried", async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: ["First"], nextCursor: "1" })
    .mockRejectedValueOnce(new NetworkError("timeout"))
    .mockResolvedValue({ items: ["Second"], nextCursor: null });
  const { user } = await renderList(fetchPage);

  await user.press(await screen.findByRole("button", { name: "Try again" }));

  expect(await screen.findByText("Second")).toBeOnTheScreen();
  expect(screen.getByText("First")).toBeOnTheScreen();
});

test("a failed next page is retried without reloading the first", async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce({ items: ["First"], nextCursor: "1" })
    .mockRejectedValueOnce(new NetworkError("timeout"))
    .mockResolvedValue({ items: ["Second"], nextCursor: null });
  await renderList(fetchPage);
  await screen.findByText("The rest didn't load");

  await advanceTime(2100);

  expect(fetchPage.mock.calls).toEqual([[undefined], ["1"], ["1"]]);
});

test("paging resumes after a reconnection", async () => {
  const firstPage = { items: ["First"], nextCursor: "1" };
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(firstPage)
    .mockRejectedValueOnce(new NetworkError("unreachable"))
    .mockResolvedValueOnce(firstPage)
    .mockResolvedValue({ items: ["Second"], nextCursor: null });
  await renderList(fetchPage);
  await screen.findByText("The rest didn't load");

  await setOnline(false);
  await setOnline(true);

  expect(await screen.findByText("Second")).toBeOnTheScreen();
});
