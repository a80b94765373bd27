import { describe, expect, it } from "vitest";

import { buildAffected } from "../../../../test/test-fixes.ts";
import { buildCveRecord } from "../../../../test/test-records.ts";
import type { AffectedVersion } from "../cve-record.ts";
import { buildEmptyCve } from "../derive-cve.ts";
import { findOnlyFixedVersion } from "./only-fix.ts";

describe("findOnlyFixedVersion", () => {
  const fixed = { version: "1.0", lessThan: "1.2" };

  it.each<[string, AffectedVersion[], string | null]>([
    ["one bound", [fixed], "1.2"],
    ["one bound in text", [{ version: "before 1.2" }], "1.2"],
    [
      "one unaffected version",
      [{ version: "1.1" }, { version: "1.2", status: "unaffected" }],
      "1.2",
    ],
    ["no fix", [{ version: "1.0", lessThanOrEqual: "1.2" }], null],
    ["two fixes", [fixed, { version: "2.0", lessThan: "2.1" }], null],
    ["a branch without a fix", [fixed, { version: "2.x" }], null],
  ])("reads a record with %s", (_, versions, expected) => {
    const record = buildCveRecord({ affected: [buildAffected(versions)] });

    expect(findOnlyFixedVersion(buildEmptyCve(record.id), record)).toBe(expected);
  });
});
