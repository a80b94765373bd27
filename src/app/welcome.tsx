import type { ReactElement } from "react";

import { ScrollScreen } from "@/components/ui/scroll-screen";
import { Text } from "@/components/ui/text";

export default function WelcomeScreen(): ReactElement {
  return (
    <ScrollScreen>
      <Text role="heading" variant="headline" typeface="serif">
        Sevline
      </Text>
    </ScrollScreen>
  );
}
