import { Secret } from "otpauth";
import { expect, test } from "vitest";

import { buildTotpUri, findTotpStep } from "./totp.ts";

const RFC_SECRET = Secret.fromUTF8("12345678901234567890").base32;

const toDate = (seconds: number) => new Date(seconds * 1000);

test.each([
  [59, "287082"],
  [1_111_111_109, "081804"],
  [1_111_111_111, "050471"],
  [1_234_567_890, "005924"],
  [2_000_000_000, "279037"],
  [20_000_000_000, "353130"],
])("accepts RFC 6238's SHA-1 vector at time %i", (seconds, code) => {
  expect(findTotpStep(RFC_SECRET, code, toDate(seconds))).toBe(Math.floor(seconds / 30));
});

test.each([29, 89])("accepts a code one step away, at time %i", (seconds) => {
  expect(findTotpStep(RFC_SECRET, "287082", toDate(seconds))).toBe(1);
});

test("rejects a code that is two steps old", () => {
  expect(findTotpStep(RFC_SECRET, "287082", toDate(90))).toBeNull();
});

test("accepts a code that was pasted with a space", () => {
  expect(findTotpStep(RFC_SECRET, "287 082", toDate(59))).toBe(1);
});

test("the URI names the issuer and the account", () => {
  expect(buildTotpUri(RFC_SECRET, "analyst@example.com")).toContain(
    `otpauth://totp/Sevline:analyst%40example.com?issuer=Sevline&secret=${RFC_SECRET}`,
  );
});
