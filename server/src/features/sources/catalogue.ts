import path from "node:path";

import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import { type SourceDefinition, sourceDefinitionSchema } from "./source-definition.ts";

function readIds(fileName: string, key: "tags" | "frameworks"): Set<string> {
  const data = readDataFile(fileName, z.object({ [key]: z.array(z.object({ id: z.string() })) }));
  return new Set(data[key]?.map(({ id }) => id));
}

const catalogueSchema = z.array(sourceDefinitionSchema).superRefine((catalogue, context) => {
  const knownIds = {
    tags: readIds("tags.json", "tags"),
    frameworks: readIds("frameworks.json", "frameworks"),
  };
  for (const [index, source] of catalogue.entries()) {
    const addIssue = (field: string, message: string): void =>
      context.addIssue({ code: "custom", path: [index, field], message });

    if (catalogue.findIndex(({ id }) => id === source.id) !== index) {
      addIssue("id", `Duplicate source id "${source.id}"`);
    }
    for (const field of ["tags", "frameworks"] as const) {
      for (const id of source[field].filter((value) => !knownIds[field].has(value))) {
        addIssue(field, `"${id}" is not an id in ${field}.json`);
      }
    }
  }
});

/** Reads `sourcesFile`, or the built-in catalogue when it is undefined. */
export function loadCatalogue(sourcesFile: string | undefined): SourceDefinition[] {
  const filePath = sourcesFile === undefined ? "sources.json" : resolveUserPath(sourcesFile);
  return readDataFile(filePath, catalogueSchema);
}

/** `npm --prefix server` changes the working directory and leaves the caller's in `INIT_CWD`. */
export function resolveUserPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? "", filePath);
}
