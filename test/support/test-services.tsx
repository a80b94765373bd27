import { View } from "react-native";

import type { DateFieldProps } from "@/services/controls";
import { inAppDialogs } from "@/services/in-app-dialogs";
import { createServerPushRegistry } from "@/services/push-gateway";
import type { Services } from "@/services/services";
import type { Tokens } from "@/services/token-store";

import type { InMemoryApi } from "../../dev/in-memory-api/in-memory-api";
import { previewChrome } from "../../dev/preview/preview-chrome";
import { createMemoryNotifications } from "../../dev/stand-ins/memory-notifications";
import { createMemoryTokenStore } from "./memory-token-store";
import { TestSwitch } from "./test-switch";

/** Choose a date with `fireEvent(screen.getByLabelText(label), "change", date)`. */
function TestDateField({ label, ...dateProps }: DateFieldProps) {
  return <View accessible aria-label={label} {...dateProps} />;
}

/** Services whose side effects are Jest mocks and whose bars and dialogs can be queried by role. */
export function createTestServices(api: InMemoryApi, tokens: Tokens | null): Services {
  return {
    apiUrl: "http://api.test",
    fetch: api.fetch,
    watchNetwork: () => () => {},
    tokenStore: createMemoryTokenStore(tokens),
    dialogs: inAppDialogs,
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      deleteSharedFiles: jest.fn(async () => {}),
    },
    openLink: jest.fn(async () => {}),
    setNativeColorScheme: jest.fn(),
    billing: {
      getPlans: jest.fn(async () => []),
      purchase: jest.fn(async () => "cancelled" as const),
      restore: jest.fn(async () => {}),
      getEntitlement: jest.fn(async () => null),
    },
    notifications: createMemoryNotifications(),
    createPushRegistry: createServerPushRegistry,
    controls: { DateField: TestDateField, Switch: TestSwitch },
    chrome: previewChrome,
    testLogins: [],
  };
}
