import { getPlanStatus } from "@/lib/account/plan-status";
import type { Me } from "@/lib/api/types";

const NOW = new Date(2027, 0, 10, 9);

function getDetail(fields: Partial<NonNullable<Me["entitlement"]>> | null): string {
  const expiresAt = new Date(2027, 0, 15, 18).toISOString();
  const entitlement = fields && {
    product: "pro_yearly",
    state: "active",
    expiresAt,
    seats: null,
    ...fields,
  };
  return getPlanStatus({ tier: "pro", entitlement } as Me, NOW).detail;
}

test("a trial counts its remaining days", () => {
  expect(getDetail({ state: "trial" })).toBe("5 days left, until 15 Jan 2027");
});

test("a trial on its last day shows that it ends today", () => {
  const expiresAt = new Date(2027, 0, 10, 18).toISOString();

  expect(getDetail({ state: "trial", expiresAt })).toBe("Ends today");
});

test("a grace period shows the payment deadline", () => {
  expect(getDetail({ state: "grace" })).toContain("Update it by 15 Jan 2027");
});

test("an active subscription shows its renewal date", () => {
  expect(getDetail({})).toBe("Renews 15 Jan 2027 unless cancelled");
});

test("a subscription past its date shows a pending renewal", () => {
  const expiresAt = new Date(2027, 0, 9, 18).toISOString();

  expect(getDetail({ expiresAt })).toBe("Waiting for the renewal due on 9 Jan 2027");
});

test("a paid tier without an entitlement comes from the organisation", () => {
  expect(getDetail(null)).toBe("Through your organisation");
});
