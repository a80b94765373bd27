import { createContext } from "react";

/** Lets a `Form` tell the `FormSheet` around it whether closing would lose anything. */
export const ReportUnsavedChangesContext = createContext<
  ((hasUnsavedChanges: boolean) => void) | null
>(null);
