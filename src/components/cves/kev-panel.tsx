import { compact } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DisclosureButton } from "@/components/ui/disclosure-button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { useNow } from "@/hooks/use-now";
import { useOpenLink } from "@/hooks/use-open-link";
import type { Cve } from "@/lib/api/types";
import { formatShortDate } from "@/lib/format/dates";

interface KevPanelProps {
  cve: Cve;
}

/** A longer instruction is CISA's standard wording, which is the same for most listings. */
const MAX_UNCOLLAPSED_LENGTH = 110;

function KevLinks({ links }: { links: Cve["kevLinks"] }): ReactElement {
  const openLink = useOpenLink();
  return (
    <View style={styles.links}>
      {links.map(({ url, label }) => (
        <Touchable
          key={url}
          role="link"
          aria-label={label}
          onPress={() => openLink(url)}
          style={styles.link}
        >
          <Text variant="caption" weight="medium" numberOfLines={1} style={styles.linkLabel}>
            {label}
          </Text>
          <Icon name="openLink" size={14} color="secondaryText" />
        </Touchable>
      ))}
    </View>
  );
}

export function KevPanel({ cve }: KevPanelProps): ReactElement {
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const { kevDueDate, kevDateAdded, kevLinks } = cve;
  const instruction = compact([cve.kevRequiredAction, cve.kevRemark]).join("\n\n");
  const isLong = instruction.length > MAX_UNCOLLAPSED_LENGTH;
  const isUsedByRansomware = cve.kevRansomware === "known";
  const facts = [
    { label: "Due", value: kevDueDate && formatShortDate(kevDueDate, now) },
    { label: "Added", value: kevDateAdded && formatShortDate(kevDateAdded, now) },
    {
      label: "Ransomware",
      value: isUsedByRansomware ? "Known use" : "Unknown",
      isHighlighted: isUsedByRansomware,
    },
  ].filter((fact) => fact.value);

  return (
    <View style={styles.panel}>
      <View style={styles.title}>
        <Icon name="exploited" size={17} color="critical" />
        <Text role="heading" variant="callout" weight="semibold" color="critical">
          Known exploited
        </Text>
      </View>
      <View style={styles.facts}>
        {facts.map(({ label, value, isHighlighted }) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <Text variant="footnote" color="secondaryText">
              {label}
            </Text>
            <Text variant="caption" weight="semibold" color={isHighlighted ? "critical" : "text"}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      {kevLinks.length > 0 && <KevLinks links={kevLinks} />}
      {instruction !== "" && (!isLong || isExpanded) && (
        <Text variant="callout">{instruction}</Text>
      )}
      {isLong && (
        <View style={styles.disclosure}>
          <DisclosureButton
            label="CISA's required action"
            isExpanded={isExpanded}
            onChange={setIsExpanded}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  panel: {
    gap: 8,
    padding: 12,
    borderRadius: theme.radius.control,
    borderCurve: "continuous",
    backgroundColor: theme.tints.critical,
  },
  title: { flexDirection: "row", alignItems: "center", gap: 4 },
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: 20, rowGap: 6 },
  links: { flexDirection: "row", flexWrap: "wrap", columnGap: 16, marginVertical: -8 },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    minHeight: theme.minTouchSize,
    maxWidth: "100%",
  },
  linkLabel: { flexShrink: 1, textDecorationLine: "underline" },
  disclosure: { marginTop: -8, marginBottom: -10 },
}));
