import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { sortBy } from "es-toolkit";

export interface NvdElement {
  cve: { id: string; published: string; lastModified: string };
}

export interface KevListing {
  dateAdded: string;
}

export interface ListDocument {
  cveMetadata: { cveId: string; datePublished?: string; dateUpdated: string };
}

/** The files of a capture directory, by kind. */
export interface Captures {
  feedsBySourceId: Map<string, Buffer>;
  /** The newest copy of each record. */
  nvdElements: NvdElement[];
  kevListings: KevListing[];
  listDocuments: ListDocument[];
  /** Each file's content is decompressed. */
  epssFilesByDate: Map<string, string>;
  metasploitIndex: Buffer | null;
  ignoredPaths: string[];
}

function readCapture(filePath: string): Buffer {
  const bytes = readFileSync(filePath);
  return filePath.endsWith(".gz") ? gunzipSync(bytes) : bytes;
}

/** Returns false for a document of no known kind. */
function addJsonDocument(captures: Captures, filePath: string): boolean {
  const document = JSON.parse(new TextDecoder().decode(readCapture(filePath)));
  if (document.catalogVersion) captures.kevListings = document.vulnerabilities;
  else if (document.vulnerabilities) captures.nvdElements.push(...document.vulnerabilities);
  else if (document.cveMetadata) captures.listDocuments.push(document);
  else return false;
  return true;
}

function addFile(captures: Captures, filePath: string, feedIds: string[]): void {
  const fileName = path.basename(filePath);
  const sourceId = fileName.replace(/\.\w+$/, "");
  const scoreDate = /^epss_scores-([\d-]{10})\.csv\.gz$/.exec(fileName)?.[1];

  if (feedIds.includes(sourceId)) captures.feedsBySourceId.set(sourceId, readCapture(filePath));
  else if (scoreDate) captures.epssFilesByDate.set(scoreDate, readCapture(filePath).toString());
  else if (fileName.includes("modules_metadata_base"))
    captures.metasploitIndex = readCapture(filePath);
  else if (!/\.json(\.gz)?$/.test(fileName) || !addJsonDocument(captures, filePath)) {
    captures.ignoredPaths.push(filePath);
  }
}

/** Reads `directory` and its subdirectories. A feed's file is named after one of `feedIds`. */
export function readCaptures(directory: string, feedIds: string[]): Captures {
  const captures: Captures = {
    feedsBySourceId: new Map(),
    nvdElements: [],
    kevListings: [],
    listDocuments: [],
    epssFilesByDate: new Map(),
    metasploitIndex: null,
    ignoredPaths: [],
  };
  for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
    if (entry.isDirectory()) continue;
    const filePath = path.join(entry.parentPath, entry.name);
    try {
      addFile(captures, filePath, feedIds);
    } catch (cause) {
      throw new Error(`Capture ${filePath} cannot be read`, { cause });
    }
  }
  const oldestFirst = sortBy(captures.nvdElements, [({ cve }) => cve.lastModified]);
  const elementsById = new Map(oldestFirst.map((element) => [element.cve.id, element]));
  return { ...captures, nvdElements: [...elementsById.values()] };
}
