import { useMutation, useQueryClient } from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import { useNamePrompt } from "@/hooks/search/use-name-prompt";
import type { SavedSearch } from "@/hooks/search/use-saved-searches";
import { useSearch } from "@/hooks/search/use-search";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";
import { useServices } from "@/services/services";

interface SavedSearchActions {
  runSearch: () => void;
  renameSearch: () => void;
  deleteSearch: () => void;
}

export function useSavedSearchActions(savedSearch: SavedSearch): SavedSearchActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = useServices();
  const { showToast, showErrorToast } = useToast();
  const { replaceSearch } = useSearch();
  const promptForName = useNamePrompt();
  const params = { path: { id: savedSearch.id } };

  function reloadList(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: queryKeys.search.saved });
  }

  // A failure only leaves the new-match count as it was, so it is not reported.
  const runMutation = useMutation({
    mutationFn: () => unwrapData(api.POST("/searches/{id}/run", { params })),
    onSuccess: reloadList,
  });
  const renameMutation = useMutation({
    mutationFn: (name: string) =>
      unwrapData(api.PATCH("/searches/{id}", { params, body: { name } })),
    onSuccess: reloadList,
  });
  const deleteMutation = useMutation({
    mutationFn: () => unwrapData(api.DELETE("/searches/{id}", { params })),
    onSuccess: () => {
      showToast("Saved search deleted");
      return reloadList();
    },
    onError: showErrorToast,
  });

  function runSearch(): void {
    // Cached results could lack the matches that the count announced.
    void queryClient.invalidateQueries({ queryKey: queryKeys.search.allResults });
    replaceSearch({ query: savedSearch.query, filters: savedSearch.filters });
    runMutation.mutate();
  }

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${savedSearch.name}”?`,
      message: "Sevline will stop counting its new matches.",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate();
  }

  const renameOptions = { title: "Rename search", initialValue: savedSearch.name };
  return {
    runSearch,
    renameSearch: () => void promptForName(renameOptions, renameMutation.mutateAsync),
    deleteSearch: () => void confirmAndDelete(),
  };
}
