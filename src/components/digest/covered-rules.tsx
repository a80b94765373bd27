import { uniq } from "es-toolkit";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import type { Schemas } from "@/lib/api/types";
import { formatCount } from "@/lib/format/counts";

function describeCoverage({ coveredRules, coversAllRules }: Schemas["Digest"]): string {
  const ownRules = coversAllRules
    ? "Every rule of yours that is on. To narrow the digest, turn on Email digest in the rules it should cover."
    : "Only the rules that have Email digest turned on.";
  const teamRules = "An admin chooses which of a team's rules are covered.";
  const sentences = coveredRules.map(({ teamName }) => (teamName ? teamRules : ownRules));
  return uniq(sentences).join(" ");
}

export function CoveredRules({ digest }: { digest: Schemas["Digest"] }): ReactElement {
  const { coveredRules } = digest;
  if (coveredRules.length === 0) {
    return (
      <ListSection title="Rules covered" footer="No rule is on, so there is nothing to send yet.">
        <ListRow title="Create a rule" icon="add" onPress={() => router.push("/rule")} />
      </ListSection>
    );
  }
  return (
    <ListSection
      title="Rules covered"
      accessory={formatCount(coveredRules.length, "rule")}
      footer={describeCoverage(digest)}
    >
      {coveredRules.map(({ id, name, teamName }) =>
        teamName ? (
          <ListRow
            key={id}
            title={name}
            subtitle={`Team: ${teamName}`}
            icon="team"
            iconTone="low"
          />
        ) : (
          <ListRow
            key={id}
            title={name}
            icon="alerts"
            onPress={() => router.push({ pathname: "/rule", params: { id } })}
          />
        ),
      )}
    </ListSection>
  );
}
