import { useEffect, useState } from "react";

/** Returns `value` once it has been unchanged for `delayMs`, and `initialValue` before that. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs: number,
  initialValue = value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
