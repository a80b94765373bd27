import { object, string } from "yup";

import type { Resolution } from "@/lib/api/types";

/** `Option` is the set of resolutions that the subject allows. */
export interface Decision<Option extends Resolution = Resolution> {
  resolution: Option;
  note: string;
}

/** A stored decision. `userEmail` is null when its author's account is deleted. */
export interface DecisionRecord extends Decision {
  userEmail: string | null;
  at: string;
}

const MAX_NOTE_LENGTH = 1000;

export const decisionSchema = object({
  note: string().trim().max(MAX_NOTE_LENGTH, "Use at most 1,000 characters.").default(""),
});
