import type { ConfigContext } from "expo/config";

/** Adds to app.json the server's share links, which the systems verify only over HTTPS. */
export default function addShareLinks({ config }: ConfigContext): ConfigContext["config"] {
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
