import "@expo/metro-runtime";
import "@/unistyles";
import { Platform } from "react-native";

import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/device/device-services";
import type { Services } from "@/services/services";

import testLogins from "../server/dev/test-logins.json";
import { getApiUrl } from "./api-url";
import { browserServices } from "./preview/browser-services";
import { loadPreviewFonts } from "./preview/fonts";

const services: Services = {
  ...createDeviceServices(getApiUrl()),
  testLogins,
};

if (Platform.OS === "web") {
  void loadPreviewFonts().then(() => registerApp({ ...services, ...browserServices }));
} else {
  registerApp(services);
}
