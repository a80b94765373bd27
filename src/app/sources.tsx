import { Stack } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SearchBar } from "@/components/navigation/search-bar";
import { ListSkeleton } from "@/components/settings/list-skeleton";
import { SourceRow } from "@/components/sources/source-row";
import { SourcesSummary } from "@/components/sources/sources-summary";
import { EmptyState } from "@/components/ui/empty-state";
import { ListSection } from "@/components/ui/list-section";
import { QueryList } from "@/components/ui/query-list";
import { useSources } from "@/hooks/sources/use-sources";
import { useNow } from "@/hooks/use-now";
import { groupSources } from "@/lib/sources/group-sources";

export default function SourcesScreen(): ReactElement {
  const sourcesQuery = useSources();
  const now = useNow();
  const [filterText, setFilterText] = useState("");
  const sources = sourcesQuery.data;
  return (
    <>
      <Stack.Screen options={{ title: "Sources" }} />
      <SearchBar value={filterText} onChangeText={setFilterText} placeholder="Filter sources" />
      <QueryList
        query={sourcesQuery}
        items={sources && groupSources(sources, filterText)}
        getItemKey={(group) => group.title}
        renderItem={(group) => (
          <View style={styles.group}>
            <ListSection title={group.title} accessory={String(group.sources.length)}>
              {group.sources.map((source) => (
                <SourceRow key={source.id} source={source} now={now} />
              ))}
            </ListSection>
          </View>
        )}
        header={sources && filterText === "" && <SourcesSummary sources={sources} />}
        skeleton={<ListSkeleton rowCount={3} />}
        emptyState={
          <EmptyState
            icon="source"
            title="No source found"
            message="Try a publisher's name, or a type such as vendor."
            action={{ label: "Clear filter", onPress: () => setFilterText("") }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ group: { paddingTop: 10 } });
