import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { HeaderCard } from "@/components/orgs/header-card";
import { PlanNotice } from "@/components/orgs/plan-notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import type { Organisation } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";
import { describeSeatAvailability } from "@/lib/orgs/org-labels";

function SeatUsage({ seats }: Pick<Organisation, "seats">): ReactElement {
  return (
    <View style={styles.seats}>
      <View style={styles.figures}>
        <Text variant="subtitle" isTabular>
          {`${seats.used} of ${formatCount(seats.total, "seat")} used`}
        </Text>
        <Text variant="caption" color="secondaryText" isTabular>
          {describeSeatAvailability(seats)}
        </Text>
      </View>
      <ProgressBar
        label="Seats used"
        fraction={seats.used / seats.total}
        color={seats.used > seats.total ? "high" : "accent"}
      />
    </View>
  );
}

export function OrganisationHeader({ organisation }: { organisation: Organisation }): ReactElement {
  const { name, role, seats, isEntitlementInForce } = organisation;
  return (
    <HeaderCard
      icon="organisation"
      title={name}
      subtitle={role === "admin" ? "You're an admin" : "You're a member"}
    >
      {isEntitlementInForce && <SeatUsage seats={seats} />}
      <PlanNotice organisation={organisation} />
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  seats: { gap: 8 },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: 8,
  },
});
