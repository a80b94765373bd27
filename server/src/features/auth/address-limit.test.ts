import { expect, test } from "vitest";

import { getClientNetwork } from "./address-limit.ts";

test.each([
  ["2001:db8:0:1::1", "2001:0DB8:0000:0001:ffff:ffff:ffff:ffff"],
  ["::ffff:192.0.2.1", "192.0.2.1"],
])("%s and %s share a limit", (first, second) => {
  expect(getClientNetwork(first)).toBe(getClientNetwork(second));
});

test.each([
  ["2001:db8:0:1::1", "2001:db8:0:2::1"],
  ["::ffff:192.0.2.1", "::ffff:192.0.2.2"],
  ["unknown", "192.0.2.1"],
])("%s and %s have separate limits", (first, second) => {
  expect(getClientNetwork(first)).not.toBe(getClientNetwork(second));
});
