import "@expo/metro-runtime";
import "@/unistyles";
import { Platform } from "react-native";

import { registerApp } from "@/register-app";
import { createRuntime } from "@/runtime";
import { createDeviceServices } from "@/services/device/device-services";
import { registerNotificationHandlers } from "@/services/device/notification-handlers";
import type { Services } from "@/services/services";

import testLogins from "../server/dev/test-logins.json";
import { getApiUrl } from "./api-url";
import { presentBrowserNotification } from "./preview/browser-notifications";
import { browserServices } from "./preview/browser-services";
import { preventClippedScroll } from "./preview/clipped-scroll";
import { keepCoveredScreensLaidOut } from "./preview/covered-screens";
import { suppressClickAfterDrag } from "./preview/drag-click";
import { loadPreviewFonts } from "./preview/fonts";
import { watchColorScheme } from "./preview/theme-sync";
import { createDevServerClient } from "./stand-ins/dev-server";
import { createFakeBilling } from "./stand-ins/fake-billing";
import { createFakePush } from "./stand-ins/fake-push";
import type { PresentPush } from "./stand-ins/fake-push-gateway";
import { presentLocalNotification } from "./stand-ins/local-notification";

/** Adds the fake billing, the fake push and the test logins to `services`. */
function addStandIns(services: Services, presentPush: PresentPush): Services {
  const callDevServer = createDevServerClient(services);
  return {
    ...services,
    ...createFakePush(services, callDevServer, presentPush),
    billing: createFakeBilling(callDevServer),
    testLogins,
  };
}

const deviceServices = createDeviceServices(getApiUrl());

if (Platform.OS === "web") {
  const services = addStandIns(
    { ...deviceServices, ...browserServices },
    presentBrowserNotification,
  );
  watchColorScheme();
  preventClippedScroll();
  keepCoveredScreensLaidOut();
  suppressClickAfterDrag();
  void loadPreviewFonts().then(() => registerApp(createRuntime(services)));
} else {
  const runtime = createRuntime(addStandIns(deviceServices, presentLocalNotification));
  registerNotificationHandlers(runtime);
  registerApp(runtime);
}
