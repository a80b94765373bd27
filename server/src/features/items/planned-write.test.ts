import { describe, expect, it, vi } from "vitest";

import { setUpTestServer } from "../../../test/test-server.ts";
import { cves } from "../cves/tables.ts";
import { organisations } from "../orgs/tables.ts";
import { runPlannedWrite } from "./planned-write.ts";

const server = setUpTestServer();

const loadInputs = (executor) => executor.$count(cves);

describe("runPlannedWrite", () => {
  it("plans once while the inputs are unchanged", async () => {
    const buildPlan = vi.fn(async (cveCount) => ({ cveCount }));

    await runPlannedWrite(server.context, { loadInputs, buildPlan, applyPlan: async () => {} });

    expect(buildPlan).toHaveBeenCalledOnce();
  });

  it("applies a new plan when another write commits during planning", async () => {
    const applyPlan = vi.fn();
    async function buildPlan(cveCount) {
      if (cveCount === 0) await server.context.db.insert(cves).values({ id: "CVE-2027-0001" });
      return { cveCount };
    }

    await runPlannedWrite(server.context, { loadInputs, buildPlan, applyPlan });

    expect(applyPlan).toHaveBeenCalledExactlyOnceWith(expect.anything(), { cveCount: 1 });
  });

  it("keeps no row that an outdated plan inserted", async () => {
    const { db } = server.context;
    async function buildPlan(cveCount) {
      if (cveCount === 0) await db.insert(cves).values({ id: "CVE-2027-0001" });
      return { name: `planned with ${cveCount}` };
    }
    const insertNewRows = (tx, { name }) =>
      tx.insert(organisations).values({ name, createdAt: server.clock.now() });

    await runPlannedWrite(server.context, {
      loadInputs,
      buildPlan,
      insertNewRows,
      applyPlan: vi.fn(),
    });

    expect(await db.select().from(organisations)).toMatchObject([{ name: "planned with 1" }]);
  });
});
