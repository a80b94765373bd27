import { subHours } from "date-fns";
import { range } from "es-toolkit";
import { expect, test } from "vitest";

import { planWithdrawals } from "./plan-withdrawals.ts";

const NOW = new Date("2027-01-10T12:00:00Z");
const STORED_IDS = range(1000, 3000).map((sequence) => `CVE-2024-${sequence}`);

test.each([
  [25, 0, 25],
  [26, 23, 0],
  [26, 24, 26],
  [201, 167, 0],
  [201, 168, 201],
])(
  "of 2,000 listings, %d that are missing for %d hours give %d withdrawals",
  (missingCount, hours, expectedCount) => {
    const missingEntries = STORED_IDS.slice(0, missingCount).map((id) => [
      id,
      subHours(NOW, hours),
    ]);
    const listedIds = new Set(STORED_IDS.slice(missingCount));

    const plan = planWithdrawals(
      new Set(STORED_IDS),
      listedIds,
      Object.fromEntries(missingEntries),
      NOW,
    );

    expect(plan.withdrawnIds).toHaveLength(expectedCount);
  },
);

test("a listing that reappears has its missingSince entry removed", () => {
  const ids = new Set(STORED_IDS);

  expect(planWithdrawals(ids, ids, { "CVE-2024-1000": subHours(NOW, 200) }, NOW)).toEqual({
    withdrawnIds: [],
    missingSince: {},
  });
});
