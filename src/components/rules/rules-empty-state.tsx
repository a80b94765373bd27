import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Text } from "@/components/ui/text";
import { TintedIcon } from "@/components/ui/tinted-icon";
import { RULE_TEMPLATES, type RuleTemplate } from "@/constants/rule-templates";
import { openPaywall } from "@/hooks/session/use-feature-gate";
import { useMe } from "@/hooks/session/use-me";

function TemplateRow({ template }: { template: RuleTemplate }): ReactElement {
  const { id, fields, description, icon, iconTone, featureId } = template;
  const { data: me } = useMe();
  const isLocked = featureId !== undefined && me?.limits.featureIds.includes(featureId) === false;
  return (
    <ListRow
      title={fields.name}
      subtitle={description}
      icon={icon}
      iconTone={iconTone}
      isLocked={isLocked}
      onPress={() =>
        isLocked
          ? openPaywall(featureId)
          : router.navigate({ pathname: "/rule", params: { template: id } })
      }
    />
  );
}

/** More compact than `EmptyState`, so that the first templates are visible without scrolling. */
export function RulesEmptyState(): ReactElement {
  return (
    <View style={styles.state}>
      <Card style={styles.card}>
        <TintedIcon icon="alerts" size={48} />
        <View style={styles.texts}>
          <Text role="heading" variant="title" align="center">
            Create your first alert
          </Text>
          <Text variant="callout" color="secondaryText" align="center">
            Choose the products you run, and hear within minutes when something affects them.
          </Text>
        </View>
        <Button size="small" label="Create a rule" onPress={() => router.navigate("/rule")} />
      </Card>
      <ListSection title="Or start from a template">
        {RULE_TEMPLATES.map((template) => (
          <TemplateRow key={template.id} template={template} />
        ))}
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  state: { gap: theme.spacing.sectionGap },
  card: { alignItems: "center", gap: 12, paddingVertical: 20 },
  texts: { gap: 4, maxWidth: 300 },
}));
