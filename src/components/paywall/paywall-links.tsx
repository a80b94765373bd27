import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { useOpenLink } from "@/hooks/use-open-link";
import { useServices } from "@/services/services";

/** The terms and privacy links, after any link in `children`. */
export function PaywallLinks({ children }: { children?: ReactElement }): ReactElement {
  const { apiUrl } = useServices();
  const openLink = useOpenLink();
  return (
    <View style={styles.links}>
      {children}
      <Button
        label="Terms"
        variant="plain"
        size="small"
        onPress={() => openLink(`${apiUrl}/terms`)}
      />
      <Button
        label="Privacy"
        variant="plain"
        size="small"
        onPress={() => openLink(`${apiUrl}/privacy`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: 10,
    marginTop: -10,
  },
});
