import { MutationObserver, QueryClient } from "@tanstack/react-query";

import { buildOptimisticOptions } from "@/lib/api/optimistic-mutation";

const QUERY_KEY = ["letters"];

/** Starts one mutation for each of `letters`, which appends it to the cached text. */
async function startChanges(...letters: string[]) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(QUERY_KEY, "");
  const requests: { resolve: () => void; reject: () => void }[] = [];
  const options = buildOptimisticOptions(queryClient, {
    queueName: "appendLetter",
    queryKeys: [QUERY_KEY],
    sendChange: () => new Promise<void>((resolve, reject) => requests.push({ resolve, reject })),
    updateCache: (letter: string) =>
      queryClient.setQueryData<string>(QUERY_KEY, (text) => text + letter),
  });
  for (const letter of letters) {
    new MutationObserver(queryClient, options).mutate(letter).catch(() => {});
  }
  await jest.advanceTimersByTimeAsync(0);

  async function settleRequest(outcome: "resolve" | "reject") {
    requests.shift()![outcome]();
    await jest.advanceTimersByTimeAsync(0);
  }
  return { queryClient, requests, settleRequest };
}

beforeEach(() => jest.useFakeTimers());

test("every change is cached before its request has finished", async () => {
  const { queryClient } = await startChanges("a", "b");

  expect(queryClient.getQueryData(QUERY_KEY)).toBe("ab");
});

test("requests are sent one at a time", async () => {
  const { requests } = await startChanges("a", "b");

  expect(requests).toHaveLength(1);
});

test("a failure keeps the changes that are still queued", async () => {
  const { queryClient, settleRequest } = await startChanges("a", "b");

  await settleRequest("reject");

  expect(queryClient.getQueryData(QUERY_KEY)).toBe("b");
});

test("a second failure does not restore the first failed change", async () => {
  const { queryClient, settleRequest } = await startChanges("a", "b");

  await settleRequest("reject");
  await settleRequest("reject");

  expect(queryClient.getQueryData(QUERY_KEY)).toBe("");
});

test("a failure does not restore data that was cleared meanwhile", async () => {
  const { queryClient, settleRequest } = await startChanges("a");
  queryClient.removeQueries();

  await settleRequest("reject");

  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined();
});

test("the query is invalidated only after the last change", async () => {
  const { queryClient, settleRequest } = await startChanges("a", "b");

  await settleRequest("resolve");
  expect(queryClient.getQueryState(QUERY_KEY)?.isInvalidated).toBe(false);

  await settleRequest("resolve");
  expect(queryClient.getQueryState(QUERY_KEY)?.isInvalidated).toBe(true);
});
