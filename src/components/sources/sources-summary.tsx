import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";

export function SourcesSummary({ sources }: { sources: Schemas["Source"][] }): ReactElement {
  const currentCount = sources.filter((source) => source.status === "ok").length;
  const hasDelay = sources.some((source) => source.status === "delayed");
  return (
    <Card style={styles.card}>
      <Text variant="title" isTabular>
        {currentCount} of {sources.length} up to date
      </Text>
      <ProgressBar fraction={currentCount / sources.length} label="Sources up to date" />
      <Text variant="caption" color="secondaryText">
        {hasDelay
          ? "News from a delayed source can be late or missing. Sevline keeps trying."
          : "Advisories are checked every 5 minutes, and news every 15."}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
