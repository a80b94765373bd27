import type { ReactElement } from "react";

import type { HeaderAction } from "@/services/navigation-chrome";
import { useServices } from "@/services/services";

interface HeaderActionsProps {
  /** Replaces the back or close button. */
  left?: HeaderAction[];
  right?: HeaderAction[];
}

/** Puts actions in the header of the screen that renders it. */
export function HeaderActions({ left, right }: HeaderActionsProps): ReactElement {
  const { Toolbar } = useServices().chrome;
  return (
    <>
      {left && <Toolbar placement="left" actions={left} />}
      {right && <Toolbar placement="right" actions={right} />}
    </>
  );
}
