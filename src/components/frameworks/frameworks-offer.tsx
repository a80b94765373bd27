import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FrameworkCardSkeleton } from "@/components/frameworks/framework-card-skeleton";
import { RelevanceNotice } from "@/components/frameworks/relevance-notice";
import { SampleMatchCard } from "@/components/frameworks/sample-match-card";
import { Button } from "@/components/ui/button";
import { ErrorState } from "@/components/ui/error-state";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { ScrollPage } from "@/components/ui/scroll-page";
import { SkeletonGroup } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { getFrameworkIcon } from "@/constants/framework-icons";
import { useFrameworks } from "@/hooks/frameworks/use-frameworks";
import { openPaywall } from "@/hooks/session/use-feature-gate";

/** The Compliance tab for the Free tier. */
export function FrameworksOffer(): ReactElement {
  const { data: frameworks, error, refetch } = useFrameworks();

  function renderFrameworks(): ReactElement {
    if (frameworks) {
      return (
        <ListSection title={`${frameworks.length} frameworks`} badge="Pro">
          {frameworks.map(({ id, name, subject, region }) => (
            <ListRow
              key={id}
              icon={getFrameworkIcon(id)}
              title={name}
              subtitle={`${subject} · ${region}`}
              isLocked
              onPress={() => openPaywall("frameworks")}
            />
          ))}
        </ListSection>
      );
    }
    if (error) {
      return (
        <ErrorState
          title="The frameworks didn't load"
          error={error}
          onRetry={() => void refetch()}
        />
      );
    }
    return (
      <SkeletonGroup>
        <FrameworkCardSkeleton />
        <FrameworkCardSkeleton />
      </SkeletonGroup>
    );
  }

  return (
    <ScrollPage onRefresh={refetch}>
      <View style={styles.offer}>
        <View style={styles.texts}>
          <Text role="heading" variant="title" typeface="serif">
            See what touches your frameworks, and why
          </Text>
          <Text variant="callout" color="secondaryText">
            Each match shows the words that caused it and the control it bears on. Filter, get
            alerts and export by framework.
          </Text>
        </View>
        <SampleMatchCard />
        <Button label="Unlock with Pro" icon="lock" onPress={() => openPaywall("frameworks")} />
      </View>
      {renderFrameworks()}
      <RelevanceNotice />
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 12 },
  texts: { gap: 6, marginBottom: 2 },
});
