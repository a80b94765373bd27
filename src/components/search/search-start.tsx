import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RecentQuerySection } from "@/components/search/recent-query-section";
import { SavedSearchSection } from "@/components/search/saved-search-section";
import { Chip, ChipGroup } from "@/components/ui/chip";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { ScrollPage } from "@/components/ui/scroll-page";
import { SectionHeading } from "@/components/ui/section-heading";
import { SUGGESTED_SEARCHES } from "@/constants/suggested-searches";
import { useTags } from "@/hooks/items/use-tags";
import { useSavedSearches } from "@/hooks/search/use-saved-searches";
import { useSearch } from "@/hooks/search/use-search";
import { useSearchWindowDays } from "@/hooks/search/use-search-window-days";
import { EMPTY_FILTERS } from "@/lib/search/filters";

const VISIBLE_TAG_COUNT = 10;

/** What the Search tab shows without a query or a filter. */
export function SearchStart(): ReactElement {
  const { replaceSearch } = useSearch();
  const { refetch: reloadSavedSearches } = useSavedSearches();
  const { data: tags } = useTags();
  const windowDays = useSearchWindowDays();
  return (
    <ScrollPage onRefresh={reloadSavedSearches}>
      <RecentQuerySection />
      <SavedSearchSection />
      <ListSection
        title="Suggested"
        footer={`Search covers titles, summaries, CVE ids and products from the last ${windowDays} days. Put a phrase in quotes to match it exactly.`}
      >
        {SUGGESTED_SEARCHES.map(({ title, description, icon, tone, filters }) => (
          <ListRow
            key={title}
            title={title}
            subtitle={description}
            icon={icon}
            iconTone={tone}
            onPress={() => replaceSearch({ filters })}
          />
        ))}
      </ListSection>
      {tags && (
        <View style={styles.tags}>
          <SectionHeading title="Browse by tag" />
          <ChipGroup>
            {tags.slice(0, VISIBLE_TAG_COUNT).map(({ id, name }) => (
              <Chip
                key={id}
                label={name}
                onPress={() => replaceSearch({ filters: { ...EMPTY_FILTERS, tag: [id] } })}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ tags: { gap: 2 } });
