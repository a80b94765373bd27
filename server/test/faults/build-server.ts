import { execFileSync } from "node:child_process";
import path from "node:path";

export const SERVER_DIRECTORY = path.join(import.meta.dirname, "../..");

/** Compiles `src` once: the tests then run what is deployed, and each start takes half the time. */
export default function buildServer() {
  execFileSync("npm", ["run", "--silent", "build", "--", "--noCheck"], {
    cwd: SERVER_DIRECTORY,
    stdio: "inherit",
  });
}
