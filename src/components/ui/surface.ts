import { createContext, use } from "react";

import type { ColorName } from "@/constants/theme";

/** The background that a component is drawn on. Cards, list sections and sheets provide "card". */
export const SurfaceContext = createContext<"page" | "card">("page");

/** Returns the neutral fill that contrasts with the enclosing surface. */
export function useControlFill(): ColorName {
  return use(SurfaceContext) === "page" ? "card" : "mutedFill";
}
