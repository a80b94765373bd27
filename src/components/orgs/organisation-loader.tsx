import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { QueryPlaceholder } from "@/components/ui/query-placeholder";
import { ScrollPage } from "@/components/ui/scroll-page";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useOrganisation } from "@/hooks/orgs/use-organisation";
import type { Organisation } from "@/lib/api/types";

function RowSkeleton({ tileSize = 30 }: { tileSize?: number }): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={tileSize} height={tileSize} radius={tileSize * 0.3} />
      <View style={styles.lines}>
        <Skeleton width="65%" />
        <Skeleton width="35%" height={10} />
      </View>
    </View>
  );
}

function OrganisationSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <RowSkeleton tileSize={52} />
        <Skeleton height={6} />
      </Card>
      {["first", "second"].map((key) => (
        <Card key={key} style={styles.card}>
          <RowSkeleton />
          <RowSkeleton />
          <RowSkeleton />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

interface OrganisationLoaderProps {
  /** Receives null when the user has no organisation. */
  children: (organisation: Organisation | null) => ReactNode;
}

/** A scrolling screen with the loading, error and refresh behaviour of the organisation query. */
export function OrganisationLoader({ children }: OrganisationLoaderProps): ReactElement {
  const { data: organisation, error, refetch } = useOrganisation();

  function renderContent(): ReactNode {
    if (organisation !== undefined) return children(organisation);
    return (
      <QueryPlaceholder query={{ error, refetch }}>
        <OrganisationSkeleton />
      </QueryPlaceholder>
    );
  }

  return (
    <ScrollPage hasServerData={organisation !== undefined} onRefresh={refetch}>
      {renderContent()}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, marginBottom: 12 },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  lines: { flex: 1, gap: 8 },
});
