import { createGunzip } from "node:zlib";

import { range } from "es-toolkit";
import { z } from "zod";

import { getErrorMessage } from "../../lib/error-message.ts";

/** The real file is about 10 MB after decompression, and its longest line about 65 characters. */
export const MAX_DECOMPRESSED_BYTES = 50_000_000;
const MAX_LINE_LENGTH = 500;

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);
const CHUNK_BYTES = 16 * 1024;

const COLUMN_NAMES = "cve,epss,percentile";
const ROW_PATTERN = /^CVE-\d{4}-\d{4,19},([\d.eE+-]{1,24}),([\d.eE+-]{1,24})$/;

export interface EpssFile {
  modelVersion: string;
  scoreDate: string;
  /** Validated CSV rows, in chunks. Iteration throws at the first invalid row. */
  rowChunks: AsyncIterable<string>;
}

/** A file that is served with `Content-Encoding: gzip` arrives already decompressed. */
async function* readTextChunks(bytes: Buffer): AsyncGenerator<string> {
  if (!bytes.subarray(0, GZIP_SIGNATURE.length).equals(GZIP_SIGNATURE)) {
    for (const offset of range(0, bytes.length, CHUNK_BYTES)) {
      yield bytes.toString("utf8", offset, offset + CHUNK_BYTES);
    }
    return;
  }
  try {
    yield* createGunzip().end(bytes).setEncoding("utf8");
  } catch (error) {
    throw new Error(`EPSS file is not valid gzip: ${getErrorMessage(error)}`, { cause: error });
  }
}

/** Yields the non-empty lines in batches: awaiting each of 300,000 lines would dominate the cost. */
async function* readLineBatches(bytes: Buffer): AsyncGenerator<string[], undefined> {
  let partialLine = "";
  let byteCount = 0;
  for await (const chunk of readTextChunks(bytes)) {
    byteCount += Buffer.byteLength(chunk);
    if (byteCount > MAX_DECOMPRESSED_BYTES) {
      throw new Error(`EPSS file exceeds ${MAX_DECOMPRESSED_BYTES / 1e6} MB after decompression`);
    }
    const lines = (partialLine + chunk).split("\n");
    partialLine = lines.pop() ?? "";
    if (partialLine.length > MAX_LINE_LENGTH) {
      throw new Error(`EPSS file has a line of more than ${MAX_LINE_LENGTH} characters`);
    }
    const batch = lines.map((line) => line.trim()).filter((line) => line !== "");
    if (batch.length > 0) yield batch;
  }
  if (partialLine.trim() !== "") yield [partialLine.trim()];
}

function isProbability(text: string | undefined): boolean {
  return Number(text) >= 0 && Number(text) <= 1;
}

function validateRows(rows: string[]): string {
  for (const row of rows) {
    const [, score, percentile] = ROW_PATTERN.exec(row) ?? [];
    if (!isProbability(score) || !isProbability(percentile)) {
      throw new Error(`EPSS file has a malformed row: ${JSON.stringify(row.slice(0, 80))}`);
    }
  }
  return [...rows, ""].join("\n");
}

async function* readRowChunks(
  firstRows: string[],
  batches: AsyncIterable<string[]>,
): AsyncGenerator<string> {
  yield validateRows(firstRows);
  for await (const rows of batches) yield validateRows(rows);
}

/** Reads the two header lines of an EPSS file, gzipped or plain. The rows are decompressed on demand. */
export async function openEpssFile(bytes: Buffer): Promise<EpssFile> {
  if (bytes.length === 0) throw new Error("EPSS file is empty");
  const batches = readLineBatches(bytes);
  const [comment, columnNames, ...firstRows] = (await batches.next()).value ?? [];
  if (comment === undefined) throw new Error("EPSS file is empty");

  const modelVersion = /^#.*\bmodel_version:([\w.-]+)/.exec(comment)?.[1];
  const scoreDate = z.iso.date().safeParse(/\bscore_date:([\d-]+)/.exec(comment)?.[1]).data;
  if (modelVersion === undefined || scoreDate === undefined) {
    throw new Error("EPSS file does not start with a model_version and a score_date");
  }
  if (columnNames !== COLUMN_NAMES) throw new Error(`EPSS file lacks the columns ${COLUMN_NAMES}`);
  return { modelVersion, scoreDate, rowChunks: readRowChunks(firstRows, batches) };
}
