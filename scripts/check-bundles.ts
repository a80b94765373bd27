import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = "dist/_expo/static/js";
const DEV_MODULE_PATTERN = /^\/(server\/)?(dev|test|e2e)\//;

/** Lists the modules of a platform's exported bundle, as paths from the project root. */
function listModulePaths(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

for (const platform of ["ios", "android"]) {
  const modulePaths = listModulePaths(platform);
  if (!modulePaths.includes("/index.ts")) {
    throw new Error(`The ${platform} source map does not list the production entry, /index.ts`);
  }
  const devModulePaths = modulePaths.filter((modulePath) => DEV_MODULE_PATTERN.test(modulePath));
  if (devModulePaths.length > 0) {
    throw new Error(`The ${platform} bundle holds dev modules: ${devModulePaths.join(", ")}`);
  }
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/`);
}
