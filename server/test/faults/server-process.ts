import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

import supertest from "supertest";
import { onTestFinished } from "vitest";

import { SERVER_DIRECTORY } from "./build-server.ts";
import { waitUntil } from "./wait-until.ts";

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the production entry until the test ends, and resolves once it listens. */
export async function startServerProcess(environment: Record<string, string>) {
  const child = spawn(process.execPath, ["dist/main.js"], {
    cwd: SERVER_DIRECTORY,
    env: { PATH: process.env.PATH, PORT: "0", ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitCode = once(child, "close").then(([code]) => code as number | null);
  const logLines: string[] = [];
  createInterface(child.stdout).on("line", (line) => logLines.push(line));
  const findLog = (text: string) => logLines.find((line) => line.includes(text));

  /** Resolves to the exit code, which is null when the signal itself ended the process. */
  function stop(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }
  onTestFinished(async () => {
    await stop("SIGKILL");
  });

  await waitUntil(() => findLog("Server started") ?? child.exitCode).not.toBeNull();
  const startLine = findLog("Server started");
  if (startLine === undefined) throw new Error(`The server exited:\n${logLines.join("\n")}`);
  const port: number = JSON.parse(startLine).port;

  return {
    port,
    /** A client without a token. */
    api: supertest(`http://127.0.0.1:${port}`),
    logLines,
    stop,
    waitForLog: (text: string) => waitUntil(() => findLog(text)).toBeDefined(),
  };
}
