import { useChangeTasks } from "@/hooks/tasks/use-change-tasks";
import { useApi } from "@/hooks/use-api";
import { useSaveChanges } from "@/hooks/use-save-changes";
import { unwrapData } from "@/lib/api/client";
import type { FollowedProduct, Schemas, TaskChange } from "@/lib/api/types";
import { describeVersion } from "@/lib/products/product-labels";

/** The open tasks that `version` closes. */
export type VersionPreview = Schemas["VersionUpdatePreview"] & { version: string };

interface VersionUpdate {
  fetchPreview: (version: string) => Promise<VersionPreview>;
  /** Stores the version and resolves the previewed tasks in one write, and offers to undo it. */
  saveUpdate: (preview: VersionPreview, note: string) => Promise<void>;
}

export function useVersionUpdate(follow: FollowedProduct): VersionUpdate {
  const api = useApi();
  const saveChanges = useSaveChanges();
  const { sendCommand, reportChange } = useChangeTasks();
  const productId = follow.id;

  return {
    async fetchPreview(version) {
      const params = { query: { productId, version } };
      return { ...(await unwrapData(api.GET("/tasks/version-preview", { params }))), version };
    },
    async saveUpdate({ version, closedTaskIds: taskIds }, note) {
      const change = await saveChanges<{ version: string | null }, TaskChange>({
        original: { version: follow.version },
        edited: { version },
        sendChanges: ({ expected }) =>
          sendCommand({ kind: "update", productId, version, taskIds, note, expected }),
        describeValues: (values) => [describeVersion(values.version)],
      });
      reportChange(change, `resolved by ${version}`);
    },
  };
}
