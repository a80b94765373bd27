import { createContext, use } from "react";

import type { ApiClient } from "@/lib/api/client";
import type { Fetch } from "@/lib/api/send-request";
import type { BillingService } from "@/services/billing-service";
import type { Controls } from "@/services/controls";
import type { Dialogs } from "@/services/dialogs";
import type { NavigationChrome } from "@/services/navigation-chrome";
import type { NotificationService } from "@/services/notification-service";
import type { PushRegistry } from "@/services/push-gateway";
import type { Sharing } from "@/services/sharing";
import type { TokenStore } from "@/services/token-store";

export interface TestLogin {
  label: string;
  email: string;
  password: string;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface Services {
  apiUrl: string;
  fetch: Fetch;
  /** Calls `listener` when the phone gains or loses a network. Returns the unsubscriber. */
  watchNetwork(listener: (isConnected: boolean) => void): () => void;
  tokenStore: TokenStore;
  dialogs: Dialogs;
  sharing: Sharing;
  /** Opens a web page in the in-app browser, and any other URL in the app that handles it. */
  openLink(url: string): Promise<void>;
  /** Sets the colour scheme of system-drawn UI: bars, keyboard and alerts. */
  setNativeColorScheme(colorScheme: "light" | "dark" | "unspecified"): void;
  billing: BillingService;
  notifications: NotificationService;
  createPushRegistry(api: ApiClient): PushRegistry;
  controls: Controls;
  chrome: NavigationChrome;
  /** Empty in production. */
  testLogins: TestLogin[];
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error("useServices must be called inside AppProviders.");
  return services;
}
