import path from "node:path";

import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import { type SourceDefinition, sourceDefinitionSchema } from "./source-definition.ts";

/** Reads `sourcesFile`, or the built-in catalogue when it is undefined. */
export function loadCatalogue(sourcesFile: string | undefined): SourceDefinition[] {
  const filePath = sourcesFile === undefined ? "sources.json" : path.resolve(sourcesFile);
  return readDataFile(filePath, z.array(sourceDefinitionSchema));
}
