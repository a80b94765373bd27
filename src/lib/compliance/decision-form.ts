import { object, string } from "yup";

import type { Acknowledgement } from "@/lib/api/types";

export type Decision = Pick<Acknowledgement, "resolution" | "note">;

export const DEFAULT_DECISION: Decision = { resolution: "reviewed", note: "" };

const MAX_NOTE_LENGTH = 1000;

export const decisionSchema = object({
  note: string().trim().max(MAX_NOTE_LENGTH, "Use at most 1,000 characters."),
});
