import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";

const WEAKNESS_NAMES = readDataFile("weaknesses.json", z.record(z.string(), z.string()));

/** Returns the short name of a CWE id as it reads in mid-sentence, or null for a rare one. */
export function getWeaknessName(weaknessId: string): string | null {
  return WEAKNESS_NAMES[weaknessId] ?? null;
}
