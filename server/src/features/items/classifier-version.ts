import { createHash } from "node:crypto";

import { z } from "zod";

import { listDataFiles, readDataFile } from "../../lib/data-file.ts";

const DATA_FILE_NAMES = [
  "severity-terms.json",
  "change-notes.json",
  "promotional-terms.json",
  "boilerplate.json",
  "tags.json",
  "frameworks.json",
  ...listDataFiles("products"),
];

// The hash covers parsed content, so reformatting a file reclassifies nothing.
const contents = DATA_FILE_NAMES.map((fileName) => readDataFile(fileName, z.unknown()));

/** Changes with the classifiers' data. Items stored under another version are reclassified. */
export const CLASSIFIER_VERSION = createHash("sha256")
  .update(JSON.stringify(contents))
  .digest("hex")
  .slice(0, 16);
