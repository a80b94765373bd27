import { useFormikContext } from "formik";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SeverityBadge } from "@/components/items/severity-badge";
import { DailyBars } from "@/components/rules/editor/daily-bars";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ListSection } from "@/components/ui/list-section";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { useRulePreview } from "@/hooks/rules/use-rule-preview";
import { useIsOnline } from "@/hooks/use-is-online";
import { getErrorMessage } from "@/lib/api/errors";
import type { ItemSummary, Schemas } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { formatRelativeTime } from "@/lib/format/dates";
import { getPublicationDate } from "@/lib/items/item-labels";
import { formatMatchRate } from "@/lib/rules/preview-labels";
import { toRuleConditions, type RuleFormValues } from "@/lib/rules/rule-form";

function PreviewSummary({ preview }: { preview: Schemas["RulePreview"] }): ReactElement {
  const { count, dailyCounts, isNoisy } = preview;
  return (
    <>
      <View accessible aria-live="polite" style={styles.totals}>
        <Text variant="subtitle" isTabular>
          {count === 0 ? "No matches" : formatCount(count, "match", "matches")}
        </Text>
        {count > 0 && (
          <Text variant="caption" color="secondaryText">
            {formatMatchRate(preview)}
          </Text>
        )}
      </View>
      {count > 0 ? (
        <DailyBars dailyCounts={dailyCounts} color={isNoisy ? "high" : "accent"} />
      ) : (
        <Text variant="caption" color="secondaryText">
          Nothing recent fits. You can still save the rule, and it will alert when something does.
        </Text>
      )}
      {isNoisy && (
        <Banner
          tone="high"
          icon="warning"
          title="More than 10 alerts a day"
          message="Choose products or narrow it down, so that the important ones stand out."
        />
      )}
    </>
  );
}

function MatchedItem({ item }: { item: ItemSummary }): ReactElement {
  return (
    <View accessible style={styles.item}>
      <Text variant="callout" weight="medium" numberOfLines={2}>
        {item.title}
      </Text>
      <View style={styles.itemDetails}>
        <SeverityBadge severity={item.severity} />
        <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.itemSource}>
          {item.sources[0]?.name} · {formatRelativeTime(getPublicationDate(item))}
        </Text>
      </View>
    </View>
  );
}

export function PreviewSection(): ReactElement {
  const { values } = useFormikContext<RuleFormValues>();
  const query = useRulePreview(toRuleConditions(values));
  const { data: preview, error, isPlaceholderData } = query;
  const isOnline = useIsOnline();

  function renderSummary(): ReactElement {
    if (preview) return <PreviewSummary preview={preview} />;
    if (error && !isOnline) {
      return (
        <Text variant="callout" color="secondaryText">
          Matches appear when you reconnect.
        </Text>
      );
    }
    if (error) {
      return (
        <>
          <Text variant="subtitle">The preview didn't load</Text>
          <Text variant="caption" color="secondaryText">
            {getErrorMessage(error)}
          </Text>
          <Button
            variant="secondary"
            size="small"
            label="Try again"
            onPress={() => void query.refetch()}
          />
        </>
      );
    }
    return (
      <SkeletonGroup>
        <Skeleton width="35%" height={21} />
        <Skeleton height={40} />
      </SkeletonGroup>
    );
  }

  return (
    <ListSection title="Last 30 days" accessory={isPlaceholderData && "Updating…"}>
      <View style={styles.summary}>{renderSummary()}</View>
      {preview?.latestItems.map((item) => (
        <MatchedItem key={item.id} item={item} />
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create((theme) => ({
  summary: { gap: 10, padding: theme.spacing.gutter },
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
  item: { gap: 6, paddingHorizontal: theme.spacing.gutter, paddingVertical: 10 },
  itemDetails: { flexDirection: "row", alignItems: "center", gap: 8 },
  itemSource: { flex: 1 },
}));
