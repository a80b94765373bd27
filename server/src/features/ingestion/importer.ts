import { mapValues, sumBy } from "es-toolkit";

import type { Context } from "../../context.ts";
import { isDatabaseUnavailableError } from "../../db/unavailable-error.ts";
import type { Validators } from "../../gateways/http-client.ts";
import { DownloadCancelledError } from "../../gateways/http-error.ts";
import type { SourceDefinition } from "../sources/source-definition.ts";
import type { SourceRow } from "../sources/tables.ts";

/**
 * The number of a document's entries with each outcome. The counts add up to the number of entries.
 */
export interface ImportCounts {
  stored: number;
  updated: number;
  merged: number;
  unchanged: number;
  filtered: number;
  rejected: number;
}

export const ZERO_COUNTS: ImportCounts = {
  stored: 0,
  updated: 0,
  merged: 0,
  unchanged: 0,
  filtered: 0,
  rejected: 0,
};

export function sumCounts(...parts: Partial<ImportCounts>[]): ImportCounts {
  return mapValues(ZERO_COUNTS, (_zero, name) => sumBy(parts, (part) => part[name] ?? 0));
}

/** The poll saves `validators` and `syncCursor`. One that is omitted keeps its stored value. */
export interface ImportResult {
  counts: ImportCounts;
  validators?: Validators;
  /** The dates that the document gives its entries, off-topic ones included. */
  publicationDays?: string[];
  syncCursor?: string | null;
  /** The import stopped with work remaining, so the next poll starts immediately. */
  hasBacklog?: boolean;
  /** The import made progress and then failed. The poll fails, with its backoff reset. */
  error?: unknown;
}

/** Throws `error` when nothing was stored, because only progress resets the source's backoff. */
export function finishImport(partCounts: ImportCounts[], error: unknown): ImportResult {
  if (error !== undefined && partCounts.length === 0) throw error;
  return { counts: sumCounts(...partCounts), error };
}

/** Whether `error` comes from this server, which is stopping or has lost its database. */
export function isInterruption(error: unknown): boolean {
  return error instanceof DownloadCancelledError || isDatabaseUnavailableError(error);
}

/**
 * Fetches and stores what is new in `source`, or throws an error whose message is the cause.
 * `state.lastSuccessAt === null` marks a first import, which must alert no one.
 */
export type Importer = (
  context: Context,
  source: SourceDefinition,
  state: SourceRow,
) => Promise<ImportResult>;
