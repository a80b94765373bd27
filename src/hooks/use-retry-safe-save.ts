import { useState } from "react";

import { createRetrySafeSave, type SendValues } from "@/lib/api/retry-safe-save";

/** One `createRetrySafeSave` for the component's lifetime. It keeps the first `sendValues`. */
export function useRetrySafeSave<Values, Result>(
  sendValues: SendValues<Values, Result>,
): (values: Values) => Promise<Result> {
  const [saveValues] = useState(() => createRetrySafeSave(sendValues));
  return saveValues;
}
