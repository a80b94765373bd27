import { openURL } from "expo-linking";
import { addNetworkStateListener } from "expo-network";
import { openBrowserAsync } from "expo-web-browser";
import { Appearance, Platform, Switch } from "react-native";

import { NativeSearchBar } from "@/components/navigation/native-search-bar";
import { NativeTabBar } from "@/components/navigation/native-tab-bar";
import { NativeToolbar } from "@/components/navigation/native-toolbar";
import { ViewSearchBar } from "@/components/navigation/view-search-bar";
import { ViewToolbar } from "@/components/navigation/view-toolbar";
import { NativeDateField } from "@/components/ui/native-date-field";
import type { BillingService } from "@/services/billing-service";
import { deviceDialogs } from "@/services/device/device-dialogs";
import { deviceNotifications } from "@/services/device/device-notifications";
import { deviceSharing } from "@/services/device/device-sharing";
import { createSecureTokenStore } from "@/services/device/secure-token-store";
import { createServerPushRegistry } from "@/services/push-gateway";
import type { Services } from "@/services/services";

/** The billing service of a build that has no store adapter: it offers no plans. */
const unavailableBilling: BillingService = {
  getPlans: async () => [],
  purchase: (productId) =>
    Promise.reject(new Error(`No billing adapter can purchase ${productId}.`)),
  restore: () => Promise.reject(new Error("No billing adapter can restore purchases.")),
  getEntitlement: async () => null,
};

/** These URLs must open in the store's app, which the in-app browser would bypass. */
const STORE_URL_PATTERN = /^https:\/\/(apps\.apple\.com|play\.google\.com)\//;

async function openLink(url: string): Promise<void> {
  const isWebPage = /^https?:/i.test(url) && !STORE_URL_PATTERN.test(url);
  await (isWebPage ? openBrowserAsync(url) : openURL(url));
}

function watchNetwork(listener: (isConnected: boolean) => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  return () => subscription.remove();
}

export function createDeviceServices(apiUrl: string): Services {
  return {
    apiUrl,
    fetch: (url, init) => fetch(url, init),
    watchNetwork,
    tokenStore: createSecureTokenStore(),
    dialogs: deviceDialogs,
    sharing: deviceSharing,
    openLink,
    setNativeColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
    billing: unavailableBilling,
    notifications: deviceNotifications,
    createPushRegistry: createServerPushRegistry,
    controls: { DateField: NativeDateField, Switch },
    chrome: {
      Tabs: NativeTabBar,
      // The native toolbar draws SF Symbols, which Android lacks.
      Toolbar: Platform.OS === "ios" ? NativeToolbar : ViewToolbar,
      SearchBar: Platform.OS === "ios" ? NativeSearchBar : ViewSearchBar,
    },
    testLogins: [],
  };
}
