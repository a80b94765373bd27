import { omit } from "es-toolkit";

import { upsertRows } from "../../db/bulk-rows.ts";
import type { Transaction } from "../../db/database.ts";
import { type TaskRow, tasks } from "./tables.ts";

export function saveTaskRows(tx: Transaction, rows: TaskRow[]): Promise<void> {
  const writableRows = rows.map((row) => omit(row, ["listId"]));
  return upsertRows(tx, tasks, ["id"], writableRows);
}
