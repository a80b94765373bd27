import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";

import concurrently from "concurrently";

if (!existsSync("server/node_modules")) {
  console.error("The server's packages are missing. Install them with: npm ci --prefix server");
  process.exit(1);
}

// Runs first, so that its error message is not lost in Metro's output.
const databaseCheck = spawnSync(process.execPath, ["--import", "tsx", "dev/check-database.ts"], {
  cwd: "server",
  stdio: "inherit",
});
if (databaseCheck.status !== 0) process.exit(1);

const { result } = concurrently(
  [
    { name: "server", command: "node --import tsx dev/main.ts {@}", cwd: "server" },
    { name: "app", command: "expo start dev --dev-client --port 8081" },
  ],
  { additionalArguments: process.argv.slice(2), raw: true, killOthersOn: ["failure", "success"] },
);
result.catch(() => process.exit(1));
