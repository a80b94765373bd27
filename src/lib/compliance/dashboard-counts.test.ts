import type { ComplianceDashboard } from "@/lib/api/types";
import { applyStatusChange, getAcknowledgedPercent } from "@/lib/compliance/dashboard-counts";
import { applyPin } from "@/lib/compliance/pins";

const NOW = new Date("2026-06-30T12:00:00Z");
const COUNTS = { total: 10, acknowledged: 4, open: 6 };
const ITEM = { frameworks: ["gdpr"], publishedAt: "2026-06-20T12:00:00Z", kevDueDates: [] };

const DASHBOARD: ComplianceDashboard = {
  days: 30,
  totals: COUNTS,
  overdueCount: 2,
  frameworks: ["gdpr", "hipaa", "nis2"].map((id) => ({
    id,
    name: id,
    shortName: id,
    subject: id,
    isPinned: false,
    last30Days: COUNTS,
    last90Days: COUNTS,
    overdueCount: 1,
  })),
};

describe("applyStatusChange", () => {
  it("counts an item once in the totals and once in each of its frameworks", () => {
    const item = { ...ITEM, frameworks: ["gdpr", "nis2"] };

    const { totals, frameworks } = applyStatusChange(DASHBOARD, [item], "acknowledged", NOW);

    expect(totals).toEqual({ total: 10, acknowledged: 5, open: 5 });
    expect(frameworks.map(({ last30Days }) => last30Days.open)).toEqual([5, 6, 5]);
  });

  it("changes only the 90-day counts for an item older than 30 days", () => {
    const item = { ...ITEM, publishedAt: "2026-05-01T12:00:00Z" };

    const { totals, frameworks } = applyStatusChange(DASHBOARD, [item], "acknowledged", NOW);

    expect(totals).toEqual(COUNTS);
    expect(frameworks[0]).toMatchObject({ last30Days: { open: 6 }, last90Days: { open: 5 } });
  });

  it("subtracts an overdue item of any age from the past-due counts", () => {
    const item = { ...ITEM, publishedAt: "2025-01-01T12:00:00Z", kevDueDates: ["2025-01-22"] };

    const { overdueCount, frameworks } = applyStatusChange(DASHBOARD, [item], "acknowledged", NOW);

    expect([overdueCount, frameworks[0]?.overdueCount]).toEqual([1, 0]);
  });

  it("keeps the totals for an item outside the pinned frameworks", () => {
    const frameworks = applyPin(DASHBOARD.frameworks, { id: "hipaa", isPinned: true });

    const { totals } = applyStatusChange({ ...DASHBOARD, frameworks }, [ITEM], "acknowledged", NOW);

    expect(totals).toEqual(COUNTS);
  });

  it("adds a reopened item to overdueCount only from the day after its due date", () => {
    const items = ["2026-06-29", "2026-06-30"].map((date) => ({ ...ITEM, kevDueDates: [date] }));

    expect(applyStatusChange(DASHBOARD, items, "open", NOW).overdueCount).toBe(3);
  });
});

describe("getAcknowledgedPercent", () => {
  it("stays below 100 while one item is open", () => {
    expect(getAcknowledgedPercent({ total: 1000, acknowledged: 999, open: 1 })).toBe(99);
  });

  it("is null without items", () => {
    expect(getAcknowledgedPercent({ total: 0, acknowledged: 0, open: 0 })).toBeNull();
  });
});
