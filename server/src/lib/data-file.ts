import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { getErrorMessage } from "./error-message.ts";
import { parseWithNullAsOmitted } from "./null-as-omitted.ts";

const DATA_DIRECTORY = path.join(import.meta.dirname, "../../data");

function readJson(absolutePath: string): unknown {
  const text = new TextDecoder().decode(readFileSync(absolutePath));
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`${absolutePath} is not valid JSON: ${getErrorMessage(cause)}`, { cause });
  }
}

/** The JSON files in a directory of `server/data`, sorted, as paths for `readDataFile`. */
export function listDataFiles(directory: string): string[] {
  return readdirSync(path.join(DATA_DIRECTORY, directory))
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => `${directory}/${fileName}`)
    .toSorted();
}

/** Reads and validates a JSON file. A relative `filePath` is resolved against `server/data`. */
export function readDataFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
): z.output<Schema> {
  const absolutePath = path.resolve(DATA_DIRECTORY, filePath);
  const result = parseWithNullAsOmitted(schema, readJson(absolutePath));
  if (!result.success) {
    throw new Error(`${absolutePath} is invalid:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
