/**
 * Returns a function that gives concurrent calls with equal arguments one shared result. Nothing
 * is kept once that result settles. Arguments are compared as JSON, and callers must not mutate
 * the result.
 */
export function sharePendingCalls<Input, Output>(
  run: (input: Input) => Promise<Output>,
): (input: Input) => Promise<Output> {
  const pendingCalls = new Map<string, Promise<Output>>();
  return (input) => {
    const key = JSON.stringify(input);
    const call = pendingCalls.get(key) ?? run(input).finally(() => pendingCalls.delete(key));
    pendingCalls.set(key, call);
    return call;
  };
}
