import { createHash } from "node:crypto";

import { z } from "zod";

import { readDataFile } from "../../lib/data-file.ts";
import { PRODUCTS_VERSION } from "../products/products-version.ts";

const DATA_FILE_NAMES = ["severity-terms.json", "tags.json", "frameworks.json"];

// The hash covers parsed content, so reformatting a file reclassifies nothing.
const contents = DATA_FILE_NAMES.map((fileName) => readDataFile(fileName, z.unknown()));

/** Changes with the classifiers' data. Items stored under another version are reclassified. */
export const CLASSIFIER_VERSION = createHash("sha256")
  .update(JSON.stringify([contents, PRODUCTS_VERSION]))
  .digest("hex")
  .slice(0, 16);
