import { useEffect, useState, type ReactElement } from "react";

import { ConfirmDialog } from "@/components/dialogs/confirm-dialog";
import { MenuDialog } from "@/components/dialogs/menu-dialog";
import { PromptDialog } from "@/components/dialogs/prompt-dialog";
import { subscribeToDialogRequests, type DialogRequest } from "@/services/in-app-dialogs";

/** Draws the dialog that `inAppDialogs` last requested. */
export function DialogHost(): ReactElement | null {
  const [request, setRequest] = useState<DialogRequest | null>(null);
  useEffect(() => subscribeToDialogRequests(setRequest), []);
  if (!request) return null;

  function createCloseHandler<Result>(resolve: (result: Result) => void): (result: Result) => void {
    return (result) => {
      setRequest(null);
      resolve(result);
    };
  }

  switch (request.kind) {
    case "confirm":
      return <ConfirmDialog {...request.options} onClose={createCloseHandler(request.resolve)} />;
    case "prompt":
      return <PromptDialog {...request.options} onClose={createCloseHandler(request.resolve)} />;
    case "menu":
      return <MenuDialog {...request.options} onClose={() => setRequest(null)} />;
  }
}
