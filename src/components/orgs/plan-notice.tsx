import type { ReactElement } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { openPaywall } from "@/hooks/session/use-feature-gate";
import type { Organisation } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

/** Explains a lapsed plan to everyone, and exceeded seats to admins. */
export function PlanNotice({ organisation }: { organisation: Organisation }): ReactElement | null {
  const { isEntitlementInForce, seats, role } = organisation;
  const isAdmin = role === "admin";

  if (!isEntitlementInForce) {
    return (
      <>
        <Banner
          tone="high"
          icon="warning"
          title="The Enterprise plan has ended"
          message="Team alerts and the compliance dashboard are paused until an admin renews it. Nothing is deleted."
        />
        {isAdmin && (
          <Button
            label="Renew Enterprise"
            size="small"
            onPress={() => openPaywall("organisation")}
          />
        )}
      </>
    );
  }
  if (!isAdmin || seats.used <= seats.total) return null;
  return (
    <Banner
      tone="high"
      icon="warning"
      title="More members than seats"
      message={`Your plan has ${formatCount(seats.total, "seat")}. Everyone keeps their access, but nobody can join until a seat is free.`}
    />
  );
}
