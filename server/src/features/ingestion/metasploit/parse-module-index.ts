import { uniq } from "es-toolkit";
import { z } from "zod";

import { cveIdSchema } from "../../cves/schemas.ts";
import {
  parseJson,
  parseJsonDocument,
  parseValidElements,
  publishedTextSchema,
} from "../json-document.ts";
import { type ByteStream, splitJsonDocument } from "../json-stream.ts";

const DOCUMENT_NAME = "Metasploit's module index";
/** The index is an object with a member for each module. */
const MODULE_DEPTH = 1;

const exploitTypeSchema = z.object({ type: z.literal("exploit") });

const moduleSchema = z.object({
  name: publishedTextSchema,
  path: z.string().regex(/^(?:\/\w[\w.+-]*)+$/),
  references: z.array(z.unknown()),
});

export interface IndexedModule {
  path: string;
  name: string;
  cveIds: string[];
}

export interface ModuleIndex {
  /** The exploit modules that name a CVE. */
  modules: IndexedModule[];
  /** Exploit modules without a CVE, and modules of other types, which include scanners. */
  filteredCount: number;
  rejectedCount: number;
}

function addModule(index: ModuleIndex, element: unknown): void {
  if (!exploitTypeSchema.safeParse(element).success) {
    index.filteredCount += 1;
    return;
  }
  const module = moduleSchema.safeParse(element).data;
  const cveIds = uniq(parseValidElements(module?.references ?? [], cveIdSchema));
  if (module === undefined) index.rejectedCount += 1;
  else if (cveIds.length === 0) index.filteredCount += 1;
  else index.modules.push({ path: module.path, name: module.name, cveIds });
}

/** Throws when `body` is incomplete or lists no exploit for any CVE. */
export async function parseModuleIndex(body: ByteStream): Promise<ModuleIndex> {
  const index: ModuleIndex = { modules: [], filteredCount: 0, rejectedCount: 0 };
  for await (const { kind, bytes } of splitJsonDocument(body, MODULE_DEPTH)) {
    if (kind === "element") addModule(index, parseJson(bytes, DOCUMENT_NAME));
    else parseJsonDocument(bytes, z.looseObject({}), DOCUMENT_NAME);
  }
  if (index.modules.length === 0) throw new Error(`${DOCUMENT_NAME} lists no exploit for a CVE`);
  return index;
}
