import type { ReactElement } from "react";

import { LinkRow } from "@/components/settings/link-row";
import { ListRow } from "@/components/ui/list-row";
import { Monogram } from "@/components/ui/monogram";
import { TintedIcon } from "@/components/ui/tinted-icon";
import type { Schemas } from "@/lib/api/types";
import { formatRelativeTime } from "@/lib/format/dates";

type Source = Schemas["Source"];

function describeLastSuccess({ delayKind, lastSuccessAt }: Source, now: Date): string {
  if (lastSuccessAt === null) return "Waiting for its first update";
  return `${delayKind === "silent" ? "Checked" : "Updated"} ${formatRelativeTime(lastSuccessAt, now)}`;
}

function describeStatus(source: Source, now: Date): string {
  const successText = describeLastSuccess(source, now);
  return source.lastError ? `${source.lastError}\n${successText}` : successText;
}

export function SourceRow({ source, now }: { source: Source; now: Date }): ReactElement {
  const rowProps = {
    title: source.name,
    subtitle: describeStatus(source, now),
    leading:
      source.status === "delayed" ? (
        <TintedIcon icon="warning" tone="high" />
      ) : (
        <Monogram name={source.shortName} />
      ),
  };
  return source.homepage ? (
    <LinkRow {...rowProps} url={source.homepage} />
  ) : (
    <ListRow {...rowProps} />
  );
}
