import { readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

const DATA_DIRECTORY = path.join(import.meta.dirname, "../../data");

/** Reads and validates a JSON file. A relative `filePath` is resolved against `server/data`. */
export function readDataFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): z.output<Schema> {
  const absolutePath = path.resolve(DATA_DIRECTORY, filePath);
  const result = schema.safeParse(JSON.parse(new TextDecoder().decode(readFileSync(absolutePath))));
  if (!result.success) {
    throw new Error(`${absolutePath} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
