import type { ReactElement } from "react";

import { TimelineRow } from "@/components/ui/timeline-row";
import { useOpenLink } from "@/hooks/use-open-link";
import { EVENT_APPEARANCES } from "@/lib/cves/evidence-labels";

interface EventRowProps {
  kind: keyof typeof EVENT_APPEARANCES;
  title: string;
  detail: string;
  url?: string | null;
  isConnected?: boolean;
}

/** A piece of exploit evidence, or an event of the timeline. */
export function EventRow({ kind, url, ...rowProps }: EventRowProps): ReactElement {
  const openLink = useOpenLink();
  const { icon, tone } = EVENT_APPEARANCES[kind];
  return (
    <TimelineRow
      {...rowProps}
      icon={icon}
      tone={tone}
      onOpenLink={url ? () => openLink(url) : undefined}
    />
  );
}
