import type { UseQueryResult } from "@tanstack/react-query";
import { upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Badge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Skeleton } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import type { VersionCheck } from "@/lib/api/types";
import {
  describeFixCoverage,
  describeUndecidedCves,
  describeVersionCheck,
} from "@/lib/products/product-labels";

interface VersionFigureProps {
  label: string;
  version: string;
  isFix?: boolean;
}

/** A longer version uses a smaller font, so that two fit side by side. */
const MAX_LARGE_VERSION_LENGTH = 8;

function VersionFigure({ label, version, isFix = false }: VersionFigureProps): ReactElement {
  const align = isFix ? "right" : "left";
  return (
    <View accessible style={styles.figure}>
      <Text variant="caption" color="secondaryText" align={align}>
        {label}
      </Text>
      <Text
        variant={version.length > MAX_LARGE_VERSION_LENGTH ? "subtitle" : "title"}
        typeface="mono"
        color={isFix ? "accent" : "text"}
        align={align}
      >
        {version}
      </Text>
    </View>
  );
}

function CheckResult({ check }: { check: VersionCheck }): ReactElement {
  if (check.fixedVersion) {
    return (
      <>
        <Icon name="arrowRight" color="secondaryText" />
        <VersionFigure label={describeFixCoverage(check)} version={check.fixedVersion} isFix />
      </>
    );
  }
  const label = upperFirst(describeVersionCheck(check));
  if (check.affectedCount > 0) return <Badge tone="critical" label={label} />;
  if (check.unknownCount > 0) return <Badge tone="medium" icon="help" label="May be affected" />;
  return <Badge tone="accent" icon="check" label={label} />;
}

interface VersionComparisonProps {
  version: string;
  checkQuery: UseQueryResult<VersionCheck>;
}

/** The user's version beside the one that fixes its flaws, or else beside its status. */
export function VersionComparison({ version, checkQuery }: VersionComparisonProps): ReactElement {
  const check = checkQuery.data;
  const note = check && describeUndecidedCves(check);
  return (
    <>
      <View style={styles.figures}>
        <VersionFigure label="Your version" version={version} />
        {check && <CheckResult check={check} />}
        {checkQuery.isPending && <Skeleton width={110} height={36} />}
        {checkQuery.isLoadingError && <Badge icon="warning" label="Couldn't check" />}
      </View>
      {note && (
        <Text variant="caption" color="secondaryText">
          {note}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  // Sized by its content, so that the row wraps instead of a version.
  figure: { flexGrow: 1, maxWidth: "100%" },
});
