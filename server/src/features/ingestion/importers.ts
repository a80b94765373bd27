import type { SourceDefinition } from "../sources/source-definition.ts";
import type { Importer } from "./importer.ts";

export const IMPORTERS: Partial<Record<SourceDefinition["parserId"], Importer>> = {};
