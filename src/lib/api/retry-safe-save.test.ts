import { ApiError, NetworkError } from "@/lib/api/errors";
import { createRetrySafeSave } from "@/lib/api/retry-safe-save";

/** The first calls reject with `errors`, and the others resolve to "stored <values>". */
async function saveInTurn(valuesOfEachSave: string[], ...errors: Error[]) {
  const sendValues = jest.fn(async (values: string) => `stored ${values}`);
  for (const error of errors) sendValues.mockRejectedValueOnce(error);
  const saveValues = createRetrySafeSave(sendValues);
  for (const values of valuesOfEachSave) await saveValues(values).catch(() => null);
  return sendValues.mock.calls;
}

const TIMEOUT = new NetworkError("timeout");
const REFUSAL = new ApiError(400, {});

test("edited values build on the result of the unconfirmed attempt", async () => {
  expect(await saveInTurn(["a", "b"], TIMEOUT)).toEqual([
    ["a", undefined],
    ["a", undefined],
    ["b", "stored a"],
  ]);
});

test("unchanged values are sent once more", async () => {
  expect(await saveInTurn(["a", "a"], TIMEOUT)).toHaveLength(2);
});

test("a refused attempt is not repeated", async () => {
  expect((await saveInTurn(["a", "b"], REFUSAL)).map(([values]) => values)).toEqual(["a", "b"]);
});

test("edited values are sent when the repeated attempt is refused", async () => {
  expect((await saveInTurn(["a", "b"], TIMEOUT, REFUSAL)).at(-1)).toEqual(["b", undefined]);
});

test("edited values wait while the earlier attempt stays unconfirmed", async () => {
  const calls = await saveInTurn(["a", "b"], TIMEOUT, TIMEOUT);
  expect(calls.map(([values]) => values)).toEqual(["a", "a"]);
});

test("a save after a successful one builds on nothing", async () => {
  expect((await saveInTurn(["a", "b", "c"], TIMEOUT)).at(-1)).toEqual(["c", undefined]);
});
