import { createContext } from "react";

interface SheetDraft {
  /** The form's unsaved values, or null when closing would lose nothing. */
  draft: object | null;
  setDraft: (draft: object | null) => void;
}

/** Lets a `FormSheet` keep the values of its `Form`, which unmounts while another route is on top. */
export const SheetDraftContext = createContext<SheetDraft | null>(null);
