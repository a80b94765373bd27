import Constants from "expo-constants";
import { Platform } from "react-native";

const DEV_SERVER_PORT = 4000;

/**
 * Returns the dev server's URL: port 4000 on Metro's host, unless `EXPO_PUBLIC_API_URL` is set. In
 * a browser, the `sevline.apiUrl` local storage entry takes precedence, so that one export of the
 * preview works against a server on any port.
 */
export function getApiUrl(): string {
  const isBrowser = Platform.OS === "web";
  const storedUrl = isBrowser ? localStorage.getItem("sevline.apiUrl") : null;
  const metroHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];
  return storedUrl ?? process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHost}:${DEV_SERVER_PORT}`;
}
