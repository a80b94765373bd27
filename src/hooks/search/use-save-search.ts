import { useMutation, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { useToast } from "@/components/ui/toast";
import { useFilterNames } from "@/hooks/search/use-filter-names";
import { useNamePrompt } from "@/hooks/search/use-name-prompt";
import { useRenameSearch } from "@/hooks/search/use-rename-search";
import type { SavedSearch } from "@/hooks/search/use-saved-searches";
import { useApi } from "@/hooks/use-api";
import { unwrapData } from "@/lib/api/client";
import { hasErrorCode, type ApiError } from "@/lib/api/errors";
import { queryKeys } from "@/lib/api/query-keys";
import { createRetrySafeSave } from "@/lib/api/retry-safe-save";
import type { SearchCriteria } from "@/lib/search/filters";
import { suggestSearchName } from "@/lib/search/saved-search-labels";
import { useServices } from "@/services/services";

/** `saveSearch` prompts for a name and saves `criteria` under it. */
export function useSaveSearch(criteria: SearchCriteria): {
  saveSearch: () => void;
  isSaving: boolean;
} {
  const api = useApi();
  const queryClient = useQueryClient();
  const { dialogs } = useServices();
  const { showToast } = useToast();
  const promptForName = useNamePrompt();
  const renameSearch = useRenameSearch();
  const filterNames = useFilterNames(criteria.filters.productId);

  async function showLimitError({ detail }: ApiError): Promise<void> {
    const shouldOpenList = await dialogs.confirm({
      title: "Search not saved",
      message: detail,
      confirmLabel: "Manage",
      cancelLabel: "Not now",
    });
    if (shouldOpenList) router.push("/search/saved");
  }

  const { mutateAsync, isPending } = useMutation({
    mutationFn: (name: string) =>
      unwrapData(api.POST("/searches", { body: { name, ...criteria } })),
    // Also after a failure, because a lost response can hide a stored search.
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.search.saved }),
    onError: (error) => {
      if (hasErrorCode(error, "saved_search_limit")) {
        void showLimitError(error);
      }
    },
  });

  function saveSearch(): void {
    const saveName = createRetrySafeSave<string, SavedSearch>((name, storedSearch) =>
      storedSearch ? renameSearch(storedSearch, name) : mutateAsync(name),
    );
    const promptOptions = {
      title: "Save search",
      message: "Sevline counts its new matches for you.",
      initialValue: suggestSearchName(criteria, filterNames),
    };
    void promptForName(promptOptions, async (name) => {
      await saveName(name);
      showToast("Search saved");
    });
  }

  return { saveSearch, isSaving: isPending };
}
