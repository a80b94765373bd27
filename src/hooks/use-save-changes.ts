import { isEqual, pick } from "es-toolkit";

import { hasErrorCode } from "@/lib/api/errors";
import { useServices } from "@/services/services";

interface Edit<Fields extends object, Result> {
  /** The stored values as last displayed. */
  original: NoInfer<Fields>;
  edited: Fields;
  /** Receives the fields that differ, with their original values in `expected`. */
  sendChanges: (body: Partial<Fields> & { expected: Partial<Fields> }) => Promise<Result>;
  /** Returns one user-facing line for each of `values`. */
  describeValues: (values: Partial<Fields>) => string[] | Promise<string[]>;
}

type SaveChanges = <Fields extends object, Result>(edit: Edit<Fields, Result>) => Promise<Result>;

/**
 * Returns a function that saves only the edited fields. If another client changed one of them
 * first, it shows their value and requests confirmation. It rejects when the user declines, so that
 * the form keeps its text.
 */
export function useSaveChanges(): SaveChanges {
  const { dialogs } = useServices();

  return function saveChanges<Fields extends object, Result>(
    edit: Edit<Fields, Result>,
  ): Promise<Result> {
    const { original, edited, sendChanges, describeValues } = edit;
    const fieldNames = Object.keys(edited) as (keyof Fields)[];
    const changedNames = fieldNames.filter((name) => !isEqual(edited[name], original[name]));

    async function sendWithExpectedValues(expected: Partial<Fields>): Promise<Result> {
      try {
        return await sendChanges({ ...(pick(edited, changedNames) as Partial<Fields>), expected });
      } catch (error) {
        if (!hasErrorCode(error, "edit_conflict")) throw error;
        const currentValues = error.currentValues as Partial<Fields>;
        const shouldReplace = await dialogs.confirm({
          title: "Changed while you were editing",
          message: ["It now reads:", ...(await describeValues(currentValues))].join("\n"),
          confirmLabel: "Replace with mine",
          cancelLabel: "Keep editing",
          isDestructive: true,
        });
        if (!shouldReplace) throw error;
        return sendWithExpectedValues({ ...expected, ...currentValues });
      }
    }

    return sendWithExpectedValues(pick(original, changedNames) as Partial<Fields>);
  };
}
