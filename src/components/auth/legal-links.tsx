import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { useOpenLink } from "@/hooks/use-open-link";
import { useServices } from "@/services/services";

export function LegalLinks(): ReactElement {
  const { apiUrl } = useServices();
  const openLink = useOpenLink();
  return (
    <View style={styles.links}>
      <Button
        label="Terms of use"
        variant="plain"
        size="small"
        onPress={() => openLink(`${apiUrl}/terms`)}
      />
      <Button
        label="Privacy policy"
        variant="plain"
        size="small"
        onPress={() => openLink(`${apiUrl}/privacy`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 16 },
});
