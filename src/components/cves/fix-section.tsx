import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FixTable } from "@/components/cves/fix-table";
import { Button } from "@/components/ui/button";
import { FoldedText } from "@/components/ui/folded-text";
import { Icon } from "@/components/ui/icon";
import { SectionHeading } from "@/components/ui/section-heading";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { getToneColorName } from "@/constants/theme";
import { useCveFollows } from "@/hooks/cves/use-cve-follows";
import { openProduct } from "@/hooks/products/open-product";
import { useNow } from "@/hooks/use-now";
import { useOpenLink } from "@/hooks/use-open-link";
import type { Cve } from "@/lib/api/types";
import { listFixRows } from "@/lib/cves/fix-rows";
import { describeFixStatus, describeFollowStatus, type FixStatus } from "@/lib/cves/fix-status";
import { getKevDeadline } from "@/lib/items/kev-deadline";

interface CveProps {
  cve: Cve;
}

/** Further followed products are the first in the table. */
const MAX_STATUS_COUNT = 3;

function StatusLine({ status, deadline }: { status: FixStatus; deadline?: string }): ReactElement {
  return (
    <View style={styles.status}>
      <Icon name={status.icon} size={21} color={getToneColorName(status.tone)} />
      <View style={styles.statusTexts}>
        <View style={styles.statusTitle}>
          <Text role="heading" variant="subtitle" style={styles.shrinkable}>
            {status.title}
          </Text>
          {deadline && (
            <Text variant="caption" weight="semibold" color="critical">
              {deadline}
            </Text>
          )}
        </View>
        {status.detail && (
          <Text variant="caption" color="secondaryText">
            {status.detail}
          </Text>
        )}
      </View>
    </View>
  );
}

function Guidance({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View style={styles.guidance}>
      <SectionHeading title={title} isFlush />
      <FoldedText text={text} lineCount={3} label={`Show full ${title.toLowerCase()}`} />
    </View>
  );
}

/** Opens the vendor's advisory, or the patch when there is none. */
function AdvisoryButton({ cve }: CveProps): ReactElement | null {
  const openLink = useOpenLink();
  const link = cve.references.find(({ kind }) => kind === "advisory" || kind === "patch");
  if (link === undefined) return null;
  const label = link.kind === "advisory" ? "Vendor advisory" : "View the patch";
  return (
    <Button
      variant="secondary"
      icon="openLink"
      label={label}
      accessibilityLabel={`${label}, ${link.label}`}
      onPress={() => openLink(link.url)}
    />
  );
}

/** What to do about a CVE: whether the user's version is affected, what fixes it, and where to read on. */
export function FixSection({ cve }: CveProps): ReactElement {
  const follows = useCveFollows(cve);
  const deadline = getKevDeadline(cve.kevDueDate, useNow())?.label;
  return (
    <View style={styles.section}>
      {follows.slice(0, MAX_STATUS_COUNT).map((follow, index) => (
        <Touchable key={follow.id} onPress={() => openProduct(follow.id)} style={styles.follow}>
          <StatusLine
            status={describeFollowStatus(follow)}
            deadline={index === 0 && follow.versionStatus !== "not_listed" ? deadline : undefined}
          />
        </Touchable>
      ))}
      {(follows.length === 0 || cve.publishedAt === null) && (
        <StatusLine
          status={describeFixStatus(cve)}
          deadline={follows.length === 0 ? deadline : undefined}
        />
      )}
      {cve.fixes.length > 0 && <FixTable rows={listFixRows(cve.fixes, follows)} />}
      <AdvisoryButton cve={cve} />
      {cve.solution !== null && <Guidance title="Solution" text={cve.solution} />}
      {cve.workaround !== null && <Guidance title="Workaround" text={cve.workaround} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: 14 },
  follow: { minHeight: theme.minTouchSize, marginBottom: -4 },
  status: { flexDirection: "row", alignItems: "flex-start", gap: 8 },
  statusTexts: { flex: 1, gap: 1 },
  statusTitle: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  shrinkable: { flexShrink: 1 },
  guidance: { gap: 2 },
}));
