import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from "@tanstack/react-query";

import { useToast } from "@/components/ui/toast";
import { useApi } from "@/hooks/use-api";
import { useOptimisticMutation } from "@/hooks/use-optimistic-mutation";
import { useRunAction } from "@/hooks/use-run-action";
import { useSaveChanges } from "@/hooks/use-save-changes";
import { unwrapData } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import { queryKeys } from "@/lib/api/query-keys";
import type { FollowedProduct, FollowList } from "@/lib/api/types";
import { describeVersion } from "@/lib/products/product-labels";

type FollowInput = Pick<FollowedProduct, "id" | "version">;

/** The responses that the server computes from the follow list. */
const DEPENDENT_QUERY_KEYS = [
  queryKeys.items.myProductsFeeds,
  queryKeys.rules.previews,
  queryKeys.tasks.all,
];

function updateCachedFollows(
  queryClient: QueryClient,
  update: (follows: FollowedProduct[]) => FollowedProduct[],
): void {
  queryClient.setQueryData<FollowList>(
    queryKeys.products.followed,
    (list) => list && { ...list, items: update(list.items) },
  );
}

/** A write whose response is the whole list. It shows the cause of a failure. */
function useListMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<FollowList>,
): UseMutationResult<FollowList, Error, Variables> {
  const queryClient = useQueryClient();
  const { showErrorToast } = useToast();
  return useMutation({
    mutationFn: sendRequest,
    async onSuccess(list) {
      await queryClient.cancelQueries({ queryKey: queryKeys.products.followed });
      queryClient.setQueryData(queryKeys.products.followed, list);
      for (const queryKey of DEPENDENT_QUERY_KEYS) void queryClient.invalidateQueries({ queryKey });
    },
    onError(error) {
      void queryClient.invalidateQueries({ queryKey: queryKeys.products.followed });
      // The query client opens the paywall on `tier_limit`.
      if (!hasErrorCode(error, "tier_limit")) showErrorToast(error);
    },
  });
}

/** Follows all of the products or none. A null `version` keeps a stored one. */
export function useFollowProducts(): UseMutationResult<FollowList, Error, FollowInput[]> {
  const api = useApi();
  return useListMutation((inputs) => {
    const products = inputs.map(({ id, version }) => ({ id, version }));
    return unwrapData(api.POST("/me/products", { body: { products } }));
  });
}

/** Adds a member's own products to their organisation's list. */
export function useCopyOwnFollows(): UseMutationResult<FollowList, Error, void> {
  const api = useApi();
  return useListMutation(() => unwrapData(api.POST("/me/products/copy")));
}

/** Saves a version with the one in `follow` as the expected value, and prompts on a conflict. */
export function useSaveVersion(
  follow: FollowInput,
): UseMutationResult<FollowedProduct, Error, string | null> {
  const api = useApi();
  const queryClient = useQueryClient();
  const saveChanges = useSaveChanges();
  const params = { path: { id: follow.id } };
  return useMutation({
    mutationFn: (version) =>
      saveChanges({
        original: { version: follow.version },
        edited: { version },
        sendChanges: (body) => unwrapData(api.PUT("/me/products/{id}", { params, body })),
        describeValues: (values) => [describeVersion(values.version)],
      }),
    onSuccess: (saved) =>
      updateCachedFollows(queryClient, (follows) =>
        follows.map((other) => (other.id === saved.id ? saved : other)),
      ),
    onSettled() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.products.followed });
      void queryClient.invalidateQueries({ queryKey: queryKeys.tasks.all });
    },
  });
}

/**
 * Returns a function that requests confirmation, then removes the product immediately, and restores
 * it on a failure.
 */
export function useConfirmUnfollow(isShared: boolean): (follow: FollowedProduct) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const runAction = useRunAction();
  const { showWarningToast } = useToast();
  const { mutateAsync: unfollowProduct } = useOptimisticMutation({
    queueName: "unfollowProduct",
    queryKeys: [queryKeys.products.followed],
    dependentQueryKeys: DEPENDENT_QUERY_KEYS,
    sendChange: (id: string) =>
      unwrapData(api.DELETE("/me/products/{id}", { params: { path: { id } } })),
    updateCache: (id) =>
      updateCachedFollows(queryClient, (follows) => follows.filter((other) => other.id !== id)),
  });

  return ({ id, name, canRemove }) => {
    if (!canRemove) {
      return showWarningToast("Only an admin, or whoever added this product, can remove it.");
    }
    void runAction({
      confirmation: {
        title: `Unfollow ${name}?`,
        message: isShared
          ? "It leaves the list for everyone in your organisation, with its open tasks. Their history is kept."
          : "It leaves My products and your to-do list, and rules for everything you follow stop covering it.",
        confirmLabel: "Unfollow",
        isDestructive: true,
      },
      sendRequest: () => unfollowProduct(id),
      successMessage: `Unfollowed ${name}`,
    });
  };
}
