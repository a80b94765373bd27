import type { SourceDefinition } from "../sources/source-definition.ts";
import { importEpss } from "./import-epss.ts";
import { importFeed } from "./import-feed.ts";
import type { Importer } from "./importer.ts";

export const IMPORTERS: Partial<Record<SourceDefinition["parserId"], Importer>> = {
  feed: importFeed,

  epss: importEpss,
};
