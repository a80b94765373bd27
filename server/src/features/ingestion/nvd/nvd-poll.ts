import type { Context } from "../../../context.ts";
import type { SourceDefinition } from "../../sources/source-definition.ts";
import type { ImportCounts } from "../importer.ts";
import type { NvdClient } from "./nvd-client.ts";
import type { SyncCursor } from "./sync-cursor.ts";

/** The state that the passes of one poll share. */
export interface NvdPoll {
  context: Context;
  source: SourceDefinition;
  client: NvdClient;
  cursor: SyncCursor;
  startedAt: Date;
  /** The first import was incomplete when the poll started. */
  isFirstImport: boolean;
}

/**
 * One sequence of NVD requests. It stores its position in the database, so it can pause after any
 * page.
 */
export interface NvdPass {
  id: string;
  /** Its failure is logged and does not fail the poll. */
  isOptional?: boolean;
  /** Fetches and stores one page. Returns null, without a request, when nothing is due. */
  readPage(): Promise<ImportCounts | null>;
}
