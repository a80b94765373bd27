import { isEqual } from "es-toolkit";

import { isOutcomeUnknown } from "@/lib/api/errors";

/** `earlierResult` is the result of an earlier attempt of the same save, if it was applied. */
export type SendValues<Values, Result> = (
  values: Values,
  earlierResult?: Result,
) => Promise<Result>;

/**
 * For a form that the user can edit between attempts. If the outcome of an attempt is unknown, the
 * next one first repeats it, which its idempotency key makes safe, and passes on its result.
 */
export function createRetrySafeSave<Values, Result>(
  sendValues: SendValues<Values, Result>,
): (values: Values) => Promise<Result> {
  let unconfirmedAttempt: { values: Values } | null = null;
  let earlierResult: Result | undefined;

  async function sendAttempt(values: Values): Promise<Result> {
    unconfirmedAttempt = null;
    try {
      return await sendValues(values, earlierResult);
    } catch (error) {
      if (isOutcomeUnknown(error)) unconfirmedAttempt = { values };
      throw error;
    }
  }

  async function confirmAttempt(values: Values): Promise<void> {
    try {
      earlierResult = await sendAttempt(values);
    } catch (error) {
      // A rejection means that the attempt stored nothing.
      if (isOutcomeUnknown(error)) throw error;
    }
  }

  return async (values) => {
    if (unconfirmedAttempt && !isEqual(unconfirmedAttempt.values, values)) {
      await confirmAttempt(unconfirmedAttempt.values);
    }
    const result = await sendAttempt(values);
    earlierResult = undefined;
    return result;
  };
}
