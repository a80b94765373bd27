import { parseArgs } from "node:util";

import { checkSource } from "./cli/check-source.ts";
import { listSources } from "./cli/list-sources.ts";
import { getErrorMessage } from "./lib/error-message.ts";

const USAGE = "Usage: cli sources check <sourceId> [--file <path>] | cli sources list";

/** Returns the values to print, one a line. */
async function runCommand(): Promise<object[]> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { file: { type: "string" } },
  });
  const [group, command, sourceId] = positionals;
  if (group === "sources" && command === "list") return listSources(process.env);
  if (group === "sources" && command === "check" && sourceId !== undefined) {
    const {
      entries,
      counts,
      warnings = [],
    } = await checkSource(process.env, sourceId, values.file);
    for (const warning of warnings) process.stderr.write(`${warning}\n`);
    const skipped = Object.entries(counts).map(([name, count]) => `${count} ${name}`);
    process.stderr.write(`${sourceId}: ${[`${entries.length} printed`, ...skipped].join(", ")}\n`);
    return entries;
  }
  throw new Error(USAGE);
}

// A reader such as `head` closes the pipe early.
process.stdout.on("error", () => process.exit());

try {
  for (const value of await runCommand()) process.stdout.write(`${JSON.stringify(value)}\n`);
} catch (error) {
  process.stderr.write(`${getErrorMessage(error)}\n`);
  process.exitCode = 1;
}
