import type { ActionMenuOptions, ConfirmOptions, Dialogs, PromptOptions } from "@/services/dialogs";

export type DialogRequest =
  | { kind: "confirm"; options: ConfirmOptions; resolve: (isConfirmed: boolean) => void }
  | { kind: "menu"; options: ActionMenuOptions }
  | { kind: "prompt"; options: PromptOptions; resolve: (text: string | null) => void };

type DialogListener = (request: DialogRequest) => void;

const listeners = new Set<DialogListener>();

export function subscribeToDialogRequests(listener: DialogListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function requestDialog(request: DialogRequest): void {
  for (const listener of listeners) listener(request);
}

/** Dialogs drawn by `DialogHost`, for platforms that lack a native equivalent. */
export const inAppDialogs: Dialogs = {
  confirm: (options) =>
    new Promise((resolve) => requestDialog({ kind: "confirm", options, resolve })),
  showActionMenu: (options) => requestDialog({ kind: "menu", options }),
  promptText: (options) =>
    new Promise((resolve) => requestDialog({ kind: "prompt", options, resolve })),
};
