import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CveCard } from "@/components/cves/cve-card";
import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { SectionHeading } from "@/components/ui/section-heading";
import { useRemainingCves } from "@/hooks/items/use-item";
import { getErrorMessage } from "@/lib/api/errors";
import { flattenPages } from "@/lib/api/pagination";
import type { ItemDetail } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

interface ItemCvesProps {
  item: ItemDetail;
}

export function ItemCves({ item }: ItemCvesProps): ReactElement {
  const query = useRemainingCves(item);
  const loadedCves = [...item.cves, ...(flattenPages(query.data) ?? [])];
  // A score that changes between two pages reorders the list and can repeat a CVE.
  const cves = [...new Map(loadedCves.map((cve) => [cve.id, cve])).values()];
  const hasMore = query.data ? query.hasNextPage : item.cvesNextCursor !== null;
  return (
    <View style={styles.section}>
      {item.cveCount > 1 && (
        <SectionHeading
          title="Vulnerabilities"
          accessory={`${formatCount(item.cveCount, "CVE")}, worst first`}
        />
      )}
      {cves.map((cve, index) => (
        <CveCard key={cve.id} cve={cve} isLinked isTrendDeferred={index > 0} />
      ))}
      {query.error && <Banner tone="critical" message={getErrorMessage(query.error)} />}
      {hasMore && (
        <Button
          variant="secondary"
          label={`Show more CVEs (${item.cveCount - cves.length} left)`}
          isLoading={query.isFetching}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({ section: { gap: theme.spacing.cardGap } }));
