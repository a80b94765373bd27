const { expo } = require("../app.json");

// Native settings come from the development build, which is made from the root's app.json.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  ios: { bundleIdentifier: expo.ios.bundleIdentifier },
  android: { package: expo.android.package },
  platforms: [...expo.platforms, "web"],
  web: { output: "single", favicon: "../assets/images/splash.png" },
  extra: { router: { sitemap: false } },
  experiments: { ...expo.experiments, typedRoutes: false },
};
