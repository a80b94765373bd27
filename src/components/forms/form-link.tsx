import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";

/** A secondary action between a form's last field and its submit button. */
export function FormLink(buttonProps: { label: string; onPress: () => void }): ReactElement {
  return (
    <View style={styles.link}>
      <Button variant="plain" size="small" {...buttonProps} />
    </View>
  );
}

const styles = StyleSheet.create({ link: { alignItems: "flex-end", marginVertical: -10 } });
