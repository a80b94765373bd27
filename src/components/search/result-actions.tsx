import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { useExportResults } from "@/hooks/search/use-export-results";
import { useSaveSearch } from "@/hooks/search/use-save-search";
import { useSavedSearches } from "@/hooks/search/use-saved-searches";
import { useFeatureGate } from "@/hooks/session/use-feature-gate";
import { isSameSearch, type SearchCriteria } from "@/lib/search/filters";

function SaveButton({ criteria }: { criteria: SearchCriteria }): ReactElement {
  const { isLocked, guardAction } = useFeatureGate("saved_searches");
  const { saveSearch, isSaving } = useSaveSearch(criteria);
  const { data: savedSearches } = useSavedSearches();

  if (savedSearches?.some((savedSearch) => isSameSearch(savedSearch, criteria))) {
    return (
      <Button
        variant="secondary"
        size="small"
        icon="check"
        label="Saved"
        onPress={() => router.push("/search/saved")}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      size="small"
      icon={isLocked ? "lock" : "bookmark"}
      label="Save search"
      accessibilityLabel={isLocked ? "Save search, locked" : undefined}
      isLoading={isSaving}
      onPress={guardAction(saveSearch)}
    />
  );
}

interface ResultActionsProps {
  criteria: SearchCriteria;
  hasResults: boolean;
}

/** A search without results can still be saved, to count its future matches. */
export function ResultActions({ criteria, hasResults }: ResultActionsProps): ReactElement {
  const { isLocked, guardAction } = useFeatureGate("csv_export");
  const { mutate: exportResults, isPending: isExporting } = useExportResults();
  return (
    <View style={styles.actions}>
      <View style={styles.action}>
        <SaveButton criteria={criteria} />
      </View>
      <View style={styles.action}>
        <Button
          variant="secondary"
          size="small"
          icon={isLocked ? "lock" : "export"}
          label={isExporting ? "Exporting…" : "Export CSV"}
          accessibilityLabel={isLocked ? "Export CSV, locked" : undefined}
          isLoading={isExporting}
          isDisabled={!hasResults}
          onPress={guardAction(() => exportResults(criteria))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: theme.spacing.cardGap },
  action: { flexGrow: 1 },
}));
