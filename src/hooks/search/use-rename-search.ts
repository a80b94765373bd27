import { useMutation, useQueryClient } from "@tanstack/react-query";

import type { SavedSearch } from "@/hooks/search/use-saved-searches";
import { useApi } from "@/hooks/use-api";
import { useSaveChanges } from "@/hooks/use-save-changes";
import { unwrapData } from "@/lib/api/client";
import { queryKeys } from "@/lib/api/query-keys";

/**
 * Returns a function that renames `original`, and requests confirmation if its stored name has
 * changed.
 */
export function useRenameSearch(): (original: SavedSearch, name: string) => Promise<SavedSearch> {
  const api = useApi();
  const queryClient = useQueryClient();
  const saveChanges = useSaveChanges();
  const { mutateAsync } = useMutation({
    mutationFn: ({ original, name }: { original: SavedSearch; name: string }) =>
      saveChanges({
        original,
        edited: { name },
        sendChanges: ({ expected }) => {
          const params = { path: { id: original.id } };
          return unwrapData(api.PATCH("/searches/{id}", { params, body: { name, expected } }));
        },
        describeValues: (values) => [`Name: ${values.name}`],
      }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: queryKeys.search.saved }),
  });
  return async (original, name) =>
    name === original.name ? original : mutateAsync({ original, name });
}
