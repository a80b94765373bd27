import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Monogram } from "@/components/ui/monogram";
import { Spinner } from "@/components/ui/spinner";
import { SEVERITY_LABELS } from "@/constants/severities";
import { useOpenCoverage, useOpenItem } from "@/hooks/items/use-open-item";
import { useCoverage } from "@/hooks/stories/use-coverage";
import { useNow } from "@/hooks/use-now";
import { getErrorMessage } from "@/lib/api/errors";
import { flattenPages } from "@/lib/api/pagination";
import type { ItemSummary, Story } from "@/lib/api/types";
import { formatAge } from "@/lib/format/dates";
import { formatSourceLabel, getPublicationDate } from "@/lib/items/item-labels";

interface CoverageSectionProps {
  item: ItemSummary;
  story: Story;
}

const ROW_COUNT = 4;

function CoverageRow({ item, isRecord }: { item: ItemSummary; isRecord: boolean }): ReactElement {
  const now = useNow();
  const openItem = useOpenItem();
  const details = isRecord
    ? [item.titleCveId ?? item.cveIds[0], SEVERITY_LABELS[item.severity]]
    : [formatSourceLabel(item), formatAge(getPublicationDate(item), now)];
  return (
    <ListRow
      leading={<Monogram name={item.sources[0]?.name ?? ""} />}
      title={item.headline ?? item.title}
      titleLineCount={3}
      subtitle={details.join(" · ")}
      onPress={() => openItem(item)}
    />
  );
}

/** The first of the other items in the story of `item`, and a link to the full list. */
export function CoverageSection({ item, story }: CoverageSectionProps): ReactElement | null {
  const openCoverage = useOpenCoverage();
  const { data, error, refetch } = useCoverage(item.id);
  const otherItems = flattenPages(data);
  if (otherItems?.length === 0) return null;

  return (
    <ListSection
      title={story.isRecordGroup ? "Same product, same day" : "More coverage"}
      accessory={(story.itemCount - 1).toLocaleString("en")}
    >
      {otherItems?.slice(0, ROW_COUNT).map((otherItem) => (
        <CoverageRow key={otherItem.id} item={otherItem} isRecord={story.isRecordGroup} />
      ))}
      {otherItems && otherItems.length > ROW_COUNT && (
        <ListRow
          icon="list"
          title={story.isRecordGroup ? "See all flaws" : "See all coverage"}
          onPress={() => openCoverage(item)}
        />
      )}
      {!otherItems && (
        <ListRow
          icon={error ? "refresh" : undefined}
          leading={!error && <Spinner />}
          title={error ? "Try again" : "Loading…"}
          subtitle={error ? getErrorMessage(error) : undefined}
          hasChevron={false}
          onPress={error ? () => void refetch() : undefined}
        />
      )}
    </ListSection>
  );
}
