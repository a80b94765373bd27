import { compact, uniqBy } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useCollapsedList } from "@/components/ui/use-collapsed-list";
import { openProduct } from "@/hooks/products/open-product";
import { countCollapsedRows, groupFixRows, type FixGroup, type FixRow } from "@/lib/cves/fix-rows";

/** With more products than this, the button counts products instead of rows. */
const MAX_PRODUCTS_FOR_ROW_COUNT = 4;
const ROW_INSET = 8;

function describeRow({ affectedRange, fixedVersion, isMatch }: FixRow): string {
  const fix = fixedVersion === null ? "no fix stated" : `fixed in ${fixedVersion}`;
  return compact([affectedRange, isMatch && "your version", fix]).join(", ");
}

function VersionRow({ row }: { row: FixRow }): ReactElement {
  return (
    <View style={[styles.row, styles.versionRow, row.isMatch && styles.matchingRow]}>
      <Text
        variant="caption"
        typeface={/\d/.test(row.affectedRange) ? "mono" : "sans"}
        weight={row.isMatch ? "semibold" : "regular"}
        style={styles.range}
      >
        {row.affectedRange}
      </Text>
      {row.fixedVersion === null ? (
        <Text variant="caption" color="secondaryText" align="right" style={styles.fix}>
          Not stated
        </Text>
      ) : (
        <Text
          variant="caption"
          typeface="mono"
          weight="semibold"
          color="accent"
          align="right"
          style={styles.fix}
        >
          {row.fixedVersion}
        </Text>
      )}
    </View>
  );
}

function ProductRows({
  group: { productId, productName, rows },
}: {
  group: FixGroup;
}): ReactElement {
  // A CVE that an earlier release stored on the phone has no product ids.
  const isLinked = productId !== "";
  const label = `${productName}: ${rows.map(describeRow).join("; ")}`;
  const content = (
    <>
      <View style={styles.product}>
        <Text variant="callout" weight="semibold" numberOfLines={2} style={styles.productName}>
          {productName}
        </Text>
        {isLinked && <Icon name="chevronRight" size={15} color="secondaryText" />}
      </View>
      {rows.map((row, index) => (
        <VersionRow key={index} row={row} />
      ))}
    </>
  );
  return isLinked ? (
    <Touchable aria-label={label} onPress={() => openProduct(productId)} style={styles.group}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.group}>
      {content}
    </View>
  );
}

/** "Affected / Fixed in" rows under their products, each of which opens its screen. */
export function FixTable({ rows }: { rows: FixRow[] }): ReactElement {
  const productCount = uniqBy(rows, ({ productId }) => productId).length;
  const { visibleItems, disclosure } = useCollapsedList(
    rows,
    countCollapsedRows(rows),
    productCount > MAX_PRODUCTS_FOR_ROW_COUNT
      ? `Show all ${productCount} products`
      : `Show all ${rows.length} version ranges`,
  );
  return (
    <View>
      <View style={styles.table}>
        <View aria-hidden style={[styles.row, styles.headings]}>
          <Text variant="label" color="secondaryText">
            Affected
          </Text>
          <Text variant="label" color="secondaryText">
            Fixed in
          </Text>
        </View>
        {groupFixRows(visibleItems).map((group, index) => (
          <ProductRows key={index} group={group} />
        ))}
      </View>
      {disclosure && <View style={styles.disclosure}>{disclosure}</View>}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The highlight extends into the card's padding, so that the text stays aligned with the rest.
  table: { marginHorizontal: -ROW_INSET },
  row: { flexDirection: "row", justifyContent: "space-between", gap: 12 },
  headings: {
    marginHorizontal: ROW_INSET,
    paddingBottom: 6,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: theme.colors.separator,
  },
  group: { minHeight: theme.minTouchSize, paddingTop: 8 },
  product: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingHorizontal: ROW_INSET,
    paddingBottom: 1,
  },
  productName: { flexShrink: 1 },
  versionRow: { paddingHorizontal: ROW_INSET, paddingVertical: 4 },
  matchingRow: {
    marginVertical: 2,
    paddingVertical: 7,
    borderRadius: theme.radius.tile,
    borderCurve: "continuous",
    backgroundColor: theme.tints.accent,
  },
  // Without `fontVariant`, the font draws ">=" as a ligature with a gap on each side.
  range: { flex: 1, fontVariant: ["no-contextual"] },
  fix: { maxWidth: "55%" },
  disclosure: { marginTop: -4, marginBottom: -10 },
}));
