import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const API_URL = "https://api.sevline.example";
const INFO_PLIST = "ios/Sevline/Info.plist";
const ENTITLEMENTS = "ios/Sevline/Sevline.entitlements";
const ANDROID_MANIFEST = "android/app/src/main/AndroidManifest.xml";

const EXPECTED_SETTINGS = [
  {
    name: "scene manifest",
    file: INFO_PLIST,
    pattern: /UIApplicationSceneManifest.*UISceneDelegateClassName<\/key>\s*<string>\w+/s,
  },
  {
    name: "scene delegate's React Native factory",
    file: "ios/Sevline/AppDelegate.swift",
    pattern: /class AppDelegate: .*ExpoReactNativeFactoryProvider/,
  },
  {
    name: "background mode for pushes",
    file: INFO_PLIST,
    pattern: /UIBackgroundModes<\/key>\s*<array>.*<string>remote-notification</s,
  },
  { name: "push entitlement", file: ENTITLEMENTS, pattern: /<key>aps-environment</ },
  {
    name: "associated domain",
    file: ENTITLEMENTS,
    pattern: /associated-domains<\/key>\s*<array>\s*<string>applinks:api\.sevline\.example</,
  },
  {
    name: "verified intent filter for share links",
    file: ANDROID_MANIFEST,
    pattern:
      /autoVerify="true".*scheme="https" android:host="api\.sevline\.example" android:pathPrefix="\/share\/"/s,
  },
  { name: "iOS URL scheme", file: INFO_PLIST, pattern: /CFBundleURLSchemes.*<string>sevline</s },
  { name: "Android URL scheme", file: ANDROID_MANIFEST, pattern: /android:scheme="sevline"/ },
  {
    name: "AsyncStorage size limit",
    file: "android/gradle.properties",
    pattern: /^AsyncStorage_db_size_in_MB=50$/m,
  },
];

/**
 * Prebuild needs no SDK. It runs on a copy, so that the developer's native projects are not
 * overwritten.
 */
function generateNativeProjects(outputDirectory: string): void {
  for (const name of ["app.json", "app.config.ts", "package.json", "assets"]) {
    cpSync(name, path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(outputDirectory, "node_modules"));
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: outputDirectory,
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL },
    stdio: "inherit",
  });
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "sevline-prebuild-"));
try {
  generateNativeProjects(outputDirectory);
  for (const { name, file, pattern } of EXPECTED_SETTINGS) {
    if (!pattern.test(readFileSync(path.join(outputDirectory, file), "utf8"))) {
      throw new Error(`The generated ${file} lacks the ${name}: no match for ${pattern}`);
    }
    console.log(`${file}: ${name}`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
