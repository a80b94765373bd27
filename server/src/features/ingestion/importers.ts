import type { SourceDefinition } from "../sources/source-definition.ts";
import { importCveList } from "./cve-list/import-cve-list.ts";
import { importEpss } from "./import-epss.ts";
import { importFeed } from "./import-feed.ts";
import type { Importer } from "./importer.ts";
import { importKev } from "./kev/import-kev.ts";
import { importMetasploit } from "./metasploit/import-metasploit.ts";
import { importNvd } from "./nvd/import-nvd.ts";

export const IMPORTERS: Record<SourceDefinition["parserId"], Importer> = {
  feed: importFeed,
  nvd: importNvd,
  cve_list: importCveList,
  kev: importKev,
  epss: importEpss,
  metasploit: importMetasploit,
};
