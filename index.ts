import "@/unistyles";
import { registerApp } from "@/register-app";
import { createRuntime } from "@/runtime";
import { createDeviceServices } from "@/services/device/device-services";
import { registerNotificationHandlers } from "@/services/device/notification-handlers";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's URL at build time.");

const runtime = createRuntime(createDeviceServices(apiUrl));
registerNotificationHandlers(runtime);
registerApp(runtime);
