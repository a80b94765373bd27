import type { FollowedProduct, FollowList } from "@/lib/api/types";

/** The follows that rules and My products use: those within the plan's limit. */
export function listActiveFollows(list: FollowList | undefined): FollowedProduct[] {
  return list?.items.filter(({ isBeyondLimit }) => !isBeyondLimit) ?? [];
}
