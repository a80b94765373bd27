import { execFile } from "node:child_process";
import { cp, mkdtemp, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { expect, onTestFinished, test } from "vitest";

import { setUpLoopbackHost } from "../loopback-host.ts";
import { SERVER_DIRECTORY } from "./build-server.ts";
import { createInstallation } from "./installation.ts";

const host = setUpLoopbackHost();

/** Holds only the files that docs/deployment.md lists. */
async function createDeployedCopy() {
  const directory = await mkdtemp(path.join(tmpdir(), "sevline-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  for (const name of ["dist", "data", "migrations", "package.json"]) {
    await cp(path.join(SERVER_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  await symlink(path.join(SERVER_DIRECTORY, "node_modules"), path.join(directory, "node_modules"));
  return directory;
}

test("a deployed copy lists its sources", async () => {
  const installation = await createInstallation(host);
  await installation.startServer({ SERVER_ROLE: "api" });

  const { stdout } = await promisify(execFile)(
    "npm",
    ["--silent", "run", "cli", "--", "sources", "list"],
    {
      cwd: await createDeployedCopy(),
      env: { PATH: process.env.PATH, DATABASE_URL: installation.database.url },
    },
  );

  expect(JSON.parse(stdout.split("\n")[0])).toMatchObject({ status: "pending", lastError: null });
});
