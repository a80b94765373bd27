import { ApiError, getErrorMessage } from "@/lib/api/errors";
import type { PromptOptions } from "@/services/dialogs";
import { useServices } from "@/services/services";

type NamePromptOptions = Pick<PromptOptions, "title" | "message" | "initialValue">;

type PromptForName = (
  options: NamePromptOptions,
  saveName: (name: string) => Promise<unknown>,
) => Promise<void>;

/** These open their own screen or dialog, and another attempt would fail the same way. */
const LIMIT_ERROR_CODES = ["tier_limit", "saved_search_limit"];

/**
 * Prompts for a saved search's name. If saving fails, prompts again with the cause and the typed
 * name.
 */
export function useNamePrompt(): PromptForName {
  const { dialogs } = useServices();

  return async function promptForName(options, saveName) {
    const name = await dialogs.promptText({ ...options, fieldLabel: "Name", confirmLabel: "Save" });
    if (name === null) return;
    await saveName(name.trim()).catch(async (error: unknown) => {
      if (error instanceof ApiError && LIMIT_ERROR_CODES.includes(error.code)) return;
      const message = getErrorMessage(error);
      await promptForName({ ...options, message, initialValue: name }, saveName);
    });
  };
}
