import { ApiError, NetworkError } from "@/lib/api/errors";
import { createRetrySafeSave } from "@/lib/api/retry-safe-save";

/** The first calls reject with `errors`, and the others resolve to "stored <values>". */
async function saveSequentially(valuesOfEachSave: string[], ...errors: Error[]) {
  const sendValues = jest.fn(async (values: string) => `stored ${values}`);
  for (const error of errors) sendValues.mockRejectedValueOnce(error);
  const saveValues = createRetrySafeSave(sendValues);
  for (const values of valuesOfEachSave) await saveValues(values).catch(() => null);
  return sendValues.mock.calls;
}

const TIMEOUT = new NetworkError("timeout");
const VALIDATION_ERROR = new ApiError(400, {});

test("edited values are sent with the result of the unconfirmed attempt", async () => {
  expect(await saveSequentially(["a", "b"], TIMEOUT)).toEqual([
    ["a", undefined],
    ["a", undefined],
    ["b", "stored a"],
  ]);
});

test("unchanged values are sent once more", async () => {
  expect(await saveSequentially(["a", "a"], TIMEOUT)).toHaveLength(2);
});

test("a rejected attempt is not repeated", async () => {
  expect((await saveSequentially(["a", "b"], VALIDATION_ERROR)).map(([values]) => values)).toEqual([
    "a",
    "b",
  ]);
});

test("edited values are sent when the repeated attempt is rejected", async () => {
  expect((await saveSequentially(["a", "b"], TIMEOUT, VALIDATION_ERROR)).at(-1)).toEqual([
    "b",
    undefined,
  ]);
});

test("edited values are not sent while the earlier attempt stays unconfirmed", async () => {
  const calls = await saveSequentially(["a", "b"], TIMEOUT, TIMEOUT);
  expect(calls.map(([values]) => values)).toEqual(["a", "a"]);
});

test("a save after a successful one has no earlier result", async () => {
  expect((await saveSequentially(["a", "b", "c"], TIMEOUT)).at(-1)).toEqual(["c", undefined]);
});
