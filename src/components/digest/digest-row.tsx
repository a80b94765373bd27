import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { useDigest } from "@/hooks/digest/use-digest";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";
import { formatDigestSchedule } from "@/lib/format/digest";

export function DigestRow(): ReactElement {
  const { data: digest } = useDigest();
  const { isLocked, guardAction } = useFeatureGate("digests");
  const { data: me } = useMe();
  const isOn = digest !== undefined && digest.frequency !== "off" && !isLocked;
  return (
    <ListRow
      title="Email digest"
      value={digest && !isLocked ? formatDigestSchedule(digest) : undefined}
      subtitle={isOn && me?.isEmailConfirmed === false ? "Confirm your address first" : undefined}
      icon="mail"
      iconTone="low"
      isLocked={isLocked}
      onPress={guardAction(() => router.push("/digest"))}
    />
  );
}
