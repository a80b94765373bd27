import { router } from "expo-router";
import type { ReactElement } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { ScrollPage } from "@/components/ui/scroll-page";
import { useIsSignedIn } from "@/hooks/session/use-session";

export default function NotFoundScreen(): ReactElement {
  const isSignedIn = useIsSignedIn();
  return (
    <ScrollPage>
      <EmptyState
        icon="link"
        title="Nothing at this link"
        message="It may be mistyped or out of date."
        action={{
          label: "Go to Sevline",
          onPress: () => router.dismissTo(isSignedIn ? "/feed" : "/welcome"),
        }}
      />
    </ScrollPage>
  );
}
