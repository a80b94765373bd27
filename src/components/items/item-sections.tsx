import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ItemAcknowledgement } from "@/components/compliance/item-acknowledgement";
import { ItemCard } from "@/components/items/item-card";
import { ItemCves } from "@/components/items/item-cves";
import { ItemFrameworks } from "@/components/items/item-frameworks";
import { ItemProducts } from "@/components/items/item-products";
import { ItemTags } from "@/components/items/item-tags";
import { CoverageSection } from "@/components/stories/coverage-section";
import { Banner } from "@/components/ui/banner";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Monogram } from "@/components/ui/monogram";
import { SectionHeading } from "@/components/ui/section-heading";
import { useHasDashboard } from "@/hooks/compliance/use-compliance";
import type { ItemDetail } from "@/lib/api/types";
import { useServices } from "@/services/services";

interface ItemSectionsProps {
  item: ItemDetail;
}

const URL_SCHEME_PATTERN = /^https?:\/\/(www\.)?/;

/** The sections of the detail screen that need fields beyond the item's summary. */
export function ItemSections({ item }: ItemSectionsProps): ReactElement {
  const { openLink } = useServices();
  const hasDashboard = useHasDashboard();
  return (
    <>
      {item.isHidden && (
        <Banner
          tone="medium"
          title="Withdrawn"
          message="Its CVE was rejected or its KEV listing removed, so this item has left the feed."
        />
      )}
      {item.cveCount > 0 && <ItemCves item={item} />}
      {item.products.length > 0 && <ItemProducts item={item} />}
      {item.frameworkMatches.length > 0 && <ItemFrameworks matches={item.frameworkMatches} />}
      {hasDashboard && item.frameworkMatches.length > 0 && <ItemAcknowledgement item={item} />}
      {item.story && item.story.itemCount > 1 && <CoverageSection item={item} story={item.story} />}
      <ItemTags tagIds={item.tags} />
      <ListSection title={item.sources.length === 1 ? "Source" : "Sources"}>
        {item.sources.map(({ id, name, url }) => (
          <ListRow
            key={id}
            leading={<Monogram name={name} />}
            title={name}
            subtitle={url.replace(URL_SCHEME_PATTERN, "")}
            subtitleLineCount={1}
            trailing={<Icon name="openLink" size={18} color="secondaryText" />}
            hasChevron={false}
            accessibilityLabel={`Read at ${name}`}
            onPress={() => void openLink(url)}
          />
        ))}
      </ListSection>
      {item.relatedItems.length > 0 && (
        <View style={styles.related}>
          <SectionHeading title="Related" accessory="Same CVE" />
          {item.relatedItems.map((relatedItem) => (
            <ItemCard key={relatedItem.id} item={relatedItem} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({ related: { gap: theme.spacing.cardGap } }));
