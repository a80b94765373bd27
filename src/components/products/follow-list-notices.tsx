import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { useToast } from "@/components/ui/toast";
import { useCopyOwnFollows } from "@/hooks/products/use-follow-mutations";
import { openPaywall, useFeatureGate } from "@/hooks/session/use-feature-gate";
import type { FollowList } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

interface FollowLimitBannerProps {
  title: string;
  message: string;
}

/** Explains the plan's limit, and offers Pro if that would raise it. */
export function FollowLimitBanner(bannerProps: FollowLimitBannerProps): ReactElement {
  const { isLocked } = useFeatureGate("more_products");
  const action = { label: "See Pro", onPress: () => openPaywall("more_products") };
  return <Banner tone="high" icon="lock" action={isLocked ? action : undefined} {...bannerProps} />;
}

/** The products beyond the plan's limit, and those that a member can copy to the shared list. */
export function FollowListNotices({ list }: { list: FollowList }): ReactElement {
  const { showToast } = useToast();
  const { mutate: copyOwnFollows, isPending } = useCopyOwnFollows();
  const pausedCount = list.items.filter(({ isBeyondLimit }) => isBeyondLimit).length;
  const copyableText = formatCount(list.copyableCount, "product");
  return (
    <>
      {pausedCount > 0 && (
        <FollowLimitBanner
          title={`${formatCount(pausedCount, "product is", "products are")} paused`}
          message={`Your plan follows the ${list.limit} you added first. Unfollow one to resume the next.`}
        />
      )}
      {list.copyableCount > 0 && (
        <Banner
          icon="organisation"
          title="Your organisation shares one list"
          message={`It replaces your own, which has ${copyableText} that it lacks.`}
          action={{
            label: "Copy in",
            isLoading: isPending,
            onPress: () =>
              copyOwnFollows(undefined, { onSuccess: () => showToast(`Copied ${copyableText}`) }),
          }}
        />
      )}
    </>
  );
}
