import { unwrapData, type ApiClient } from "@/lib/api/client";
import type { Task } from "@/lib/api/types";
import { taskPageStorage, type StoredTaskPage } from "@/lib/offline/item-storage";

/** The server's limit for one request. */
const PAGE_SIZE = 100;

/** At about 65 kB a page, these fit beside the items in Android's 6 MB database. */
const MAX_PAGE_COUNTS = { open: 10, resolved: 3 };

async function fetchPages(
  api: ApiClient,
  status: keyof typeof MAX_PAGE_COUNTS,
  signal: AbortSignal,
): Promise<Task[][]> {
  const pages: Task[][] = [];
  let cursor: string | undefined;
  do {
    const query = { status, cursor, limit: PAGE_SIZE };
    const page = await unwrapData(api.GET("/tasks", { params: { query }, signal }));
    pages.push(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined && pages.length < MAX_PAGE_COUNTS[status]);
  return pages;
}

/** Replaces the stored tasks with the most urgent open ones and the most recently resolved ones. */
export async function syncOfflineTasks(
  api: ApiClient,
  signal: AbortSignal,
): Promise<StoredTaskPage[]> {
  const [openPages, resolvedPages] = await Promise.all([
    fetchPages(api, "open", signal),
    fetchPages(api, "resolved", signal),
  ]);
  const syncedAt = Date.now();
  const pages = [...openPages, ...resolvedPages].map((tasks, index) => ({
    version: `${syncedAt}.${index}`,
    index,
    tasks,
  }));
  // Signing out aborts the query, and nothing may be stored after that.
  if (!signal.aborted) await taskPageStorage.replaceItems(pages);
  return pages;
}
