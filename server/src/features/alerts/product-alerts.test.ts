import { beforeEach, describe, expect, it } from "vitest";

import {
  createTestRule,
  listAllAlerts,
  listInbox,
  publishEntries,
  setUpAlertServer,
} from "../../../test/test-alerts.ts";
import { insertItem } from "../../../test/test-items.ts";
import { addTestMember, createTestOrg, createTestTeam } from "../../../test/test-orgs.ts";
import {
  CURATED_IDS,
  followProducts,
  FORTIOS,
  JENKINS,
  saveProductCve,
} from "../../../test/test-products.ts";
import { buildCveRecord } from "../../../test/test-records.ts";
import { createTestUser, setTier, type TestUser } from "../../../test/test-users.ts";
import { saveRecords } from "../ingestion/save-cves.ts";

const { server } = setUpAlertServer();
const CVE_ID = "CVE-2027-0001";
const FOLLOWED = { includesFollowedProducts: true };
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

function publishItem(title = "Update released") {
  server.clock.advance({ minutes: 1 });
  return publishEntries(server, [{ title, cveIds: [CVE_ID], statedSeverity: "critical" }]);
}

async function publishFlaw(fields: Parameters<typeof saveProductCve>[1] = {}) {
  await saveProductCve(server, fields);
  await publishItem();
}

async function listReasons(reader = user) {
  return (await listInbox(reader)).map(({ matchReason }) => matchReason);
}

describe("a rule with chosen products", () => {
  it("is allowed on Free, and names its products", async () => {
    const rule = await createTestRule(user, { productIds: ["fortios"] });

    expect(rule.products).toEqual([FORTIOS]);
  });

  it("rejects an unknown product", async () => {
    const rule = { name: "Edge", productIds: ["nobody.nothing"] };

    const { body } = await user.api.post("/rules").send(rule).expect(400);

    expect(body.fieldErrors).toHaveProperty("productIds");
  });

  it("fires for a flaw in one of them", async () => {
    await createTestRule(user, { productIds: ["jenkins", "fortios"] });

    await publishFlaw();

    expect(await listReasons()).toEqual(["Affects FortiOS"]);
  });

  it("marks its alert, and no other rule's, as a product match", async () => {
    await createTestRule(user, { name: "By product", productIds: ["fortios"] });
    await createTestRule(user, { name: "By keyword", keywords: ["update"] });

    await publishFlaw();

    const flags = (await listAllAlerts(user)).map((alert) => [
      alert.ruleName,
      alert.isProductMatch,
    ]);
    expect(Object.fromEntries(flags)).toEqual({ "By product": true, "By keyword": false });
  });

  it("needs its keywords too", async () => {
    await createTestRule(user, { productIds: ["fortios"], keywords: ["ransomware"] });

    await publishFlaw();

    expect(await listReasons()).toEqual([]);
  });

  it.each([
    ["jenkins", { vendor: "Jenkins Project", product: "Jenkins Git Plugin" }],
    ["wordpress", { vendor: "Acme", product: "Forms for WordPress" }],
  ])("ignores a plug-in of %s", async (productId, names) => {
    await createTestRule(user, { productIds: [productId] });

    await publishFlaw(names);

    expect(await listReasons()).toEqual([]);
  });
});

describe("a rule with followed products", () => {
  beforeEach(async () => {
    await createTestRule(user, FOLLOWED);
  });

  it("matches nothing while the list is empty", async () => {
    await publishFlaw();

    expect(await listReasons()).toEqual([]);
  });

  it("applies a follow immediately", async () => {
    await publishFlaw();
    await followProducts(user, ["fortios"]);

    await publishItem("Second advisory");

    expect(await listReasons()).toEqual(["You follow FortiOS"]);
  });

  it("applies an unfollow immediately", async () => {
    await followProducts(user, ["fortios"]);
    await publishFlaw();
    await user.api.delete("/me/products/fortios");

    await publishItem("Second advisory");

    expect(await listReasons()).toHaveLength(1);
  });

  it("fires although the version is not listed", async () => {
    await user.api.put("/me/products/fortios").send({ version: "7.4.3" });

    await publishFlaw({ fixedIn: "7.4.3" });

    expect(await listReasons()).toHaveLength(1);
  });

  it("fires when an item gains the product", async () => {
    await followProducts(user, ["fortios"]);
    await publishItem();

    await saveProductCve(server);
    await server.runJobs();

    expect(await listReasons()).toEqual(["You follow FortiOS"]);
  });

  it("does not fire when a write without alerts adds the product", async () => {
    await followProducts(user, ["fortios"]);
    await publishItem();
    const affected = [{ vendor: "Fortinet", product: "FortiOS", versions: [] }];

    await saveRecords(server.context, "nvd", [buildCveRecord({ affected })], {
      shouldAlert: false,
    });
    await server.runJobs();

    expect(await listReasons()).toEqual([]);
  });

  it("does not fire for a change to an item that is older than the follow", async () => {
    await publishItem();
    server.clock.advance({ minutes: 1 });
    await followProducts(user, ["fortios"]);

    await saveProductCve(server);
    await server.runJobs();

    expect(await listReasons()).toEqual([]);
  });

  it("adds what changed to the reason", async () => {
    const metric = { scorer: "nvd@nist.gov", version: "3.1", vector: "CVSS:3.1/AV:N" };
    await followProducts(user, ["fortios"]);
    await publishFlaw({ metrics: [{ ...metric, score: 5.3 }] });

    await saveProductCve(server, { metrics: [{ ...metric, score: 9.8 }] });
    await server.runJobs();

    expect(await listReasons()).toEqual(["You follow FortiOS · Now Critical: CVSS 9.8"]);
  });

  it("ignores a follow beyond the limit", async () => {
    await setTier(server, user.id, "pro");
    await followProducts(user, [
      ...CURATED_IDS.filter((id) => id !== "fortios").slice(0, 10),
      "fortios",
    ]);
    await setTier(server, user.id, "free");

    await publishFlaw();

    expect(await listReasons()).toEqual([]);
  });
});

describe("in an organisation", () => {
  it("a member's rule uses the shared list", async () => {
    const { admin, orgId } = await createTestOrg(server);
    const member = await addTestMember(server, orgId);
    await createTestRule(member, FOLLOWED);
    await followProducts(admin, ["fortios"]);

    await publishFlaw();

    expect(await listReasons(member)).toEqual(["You follow FortiOS"]);
  });

  it("a team's rule uses the shared list after its author has left", async () => {
    const { admin, orgId } = await createTestOrg(server);
    const author = await addTestMember(server, orgId, "admin");
    const { teamId } = await createTestTeam(admin, [admin]);
    await createTestRule(author, { ...FOLLOWED, orgTeamId: teamId });
    await followProducts(author, ["fortios"]);
    await author.api.post("/orgs/current/leave").expect(204);

    await publishFlaw();

    expect(await listReasons(admin)).toEqual(["Your organisation follows FortiOS"]);
  });
});

describe("the preview", () => {
  beforeEach(async () => {
    for (const products of [[FORTIOS], [FORTIOS, JENKINS], [JENKINS], []]) {
      await insertItem(server, { products, severity: "critical" });
    }
  });

  it.each([
    [[], { productIds: ["fortios"] }, 2],
    [[], FOLLOWED, 0],
    [["jenkins"], FOLLOWED, 2],
    [["jenkins"], { ...FOLLOWED, productIds: ["fortios"] }, 3],
  ])("with the follows %j counts for %j %i items", async (productIds, conditions, count) => {
    await followProducts(user, productIds).expect(200);

    const { body } = await user.api.post("/rules/preview").send(conditions).expect(200);

    expect(body.count).toBe(count);
  });
});
