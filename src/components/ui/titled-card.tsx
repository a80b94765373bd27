import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { SectionHeading } from "@/components/ui/section-heading";

interface TitledCardProps {
  title: string;
  children: ReactNode;
}

export function TitledCard({ title, children }: TitledCardProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 6 }, card: { gap: 14 } });
