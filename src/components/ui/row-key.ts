import { createContext } from "react";

/** The key of the item in a list's row. It changes when the list recycles the row for another. */
export const RowKeyContext = createContext<string | null>(null);
