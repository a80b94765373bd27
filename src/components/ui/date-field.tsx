import type { ReactElement } from "react";

import type { DateFieldProps } from "@/services/controls";
import { useServices } from "@/services/services";

/** A compact date control, sized for the trailing edge of a row. */
export function DateField(props: DateFieldProps): ReactElement {
  const { controls } = useServices();
  return <controls.DateField {...props} />;
}
