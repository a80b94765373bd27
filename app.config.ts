import type { ConfigContext, ExpoConfig } from "expo/config";
import { AndroidConfig, withGradleProperties } from "expo/config-plugins";

/**
 * AsyncStorage on Android rejects writes past 6 MB by default, which the stored items can exceed.
 */
const ASYNC_STORAGE_SIZE_MB = 50;

function raiseStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(ASYNC_STORAGE_SIZE_MB),
    ),
  }));
}

/** Adds the server's share links, which the systems verify only over HTTPS. */
function addShareLinks(config: ExpoConfig): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith("https://")) return config;

  const { hostname, pathname } = new URL(`${apiUrl.replace(/\/+$/, "")}/share/`);
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: {
      ...config.android,
      intentFilters: [
        {
          action: "VIEW",
          autoVerify: true,
          category: ["BROWSABLE", "DEFAULT"],
          data: { scheme: "https", host: hostname, pathPrefix: pathname },
        },
      ],
    },
  };
}

/** Extends app.json, which has the `name` and `slug` that the type of `config` leaves optional. */
export default function extendConfig({ config }: ConfigContext): ExpoConfig {
  return raiseStorageLimit(addShareLinks(config as ExpoConfig));
}
