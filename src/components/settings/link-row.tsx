import type { ReactElement } from "react";

import { Icon } from "@/components/ui/icon";
import { ListRow, type ListRowProps } from "@/components/ui/list-row";
import { useOpenLink } from "@/hooks/use-open-link";

interface LinkRowProps extends ListRowProps {
  url: string;
  /** Shown when no app handles `url`. */
  failureMessage?: string;
}

/** A row that opens an external URL. */
export function LinkRow({ url, failureMessage, ...rowProps }: LinkRowProps): ReactElement {
  const openLink = useOpenLink();
  return (
    <ListRow
      hasChevron={false}
      trailing={<Icon name="openLink" size={17} color="secondaryText" />}
      onPress={() => openLink(url, failureMessage)}
      {...rowProps}
    />
  );
}
