import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { WEBHOOK_SERVICES } from "@/constants/webhook-services";
import { useDismissMissedPosts, useSendMissedPosts } from "@/hooks/orgs/use-team-requests";
import { useRunAction } from "@/hooks/use-run-action";
import type { TeamWebhook } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import type { MenuItem } from "@/services/dialogs";
import { useServices } from "@/services/services";

interface MissedPostsOfferProps {
  teamId: string;
  webhook: TeamWebhook;
}

/** Offers an admin to send the posts that were skipped while a webhook was stopped. */
export function MissedPostsOffer({ teamId, webhook }: MissedPostsOfferProps): ReactElement {
  const { channel, missedPostCount } = webhook;
  const { dialogs } = useServices();
  const runAction = useRunAction();
  const sendMissedPosts = useSendMissedPosts({ id: teamId, channel });
  const dismissMissedPosts = useDismissMissedPosts({ id: teamId, channel });
  const { shortName } = WEBHOOK_SERVICES[channel];
  const alertCount = formatCount(missedPostCount, "alert");
  const title = `${shortName} missed ${alertCount}`;

  const items: MenuItem[] = [
    {
      label: "Send now",
      icon: "send",
      onPress: () =>
        void runAction({
          sendRequest: sendMissedPosts,
          successMessage: `Sending ${alertCount} to ${shortName}`,
        }),
    },
    {
      label: "Don't send",
      icon: "exclude",
      onPress: () =>
        void runAction({ sendRequest: dismissMissedPosts, successMessage: "Left unsent" }),
    },
  ];

  return (
    <Banner
      icon="history"
      title={title}
      message={`You can still send ${missedPostCount === 1 ? "it" : "them"}.`}
      action={{ label: "Review", onPress: () => dialogs.showActionMenu({ title, items }) }}
    />
  );
}
