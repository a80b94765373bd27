import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { createTestRule, publishEntries } from "../../../test/test-alerts.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();

const createProUser = () => createTestUser(server, { tier: "pro" });

describe("POST /rules", () => {
  it("gives a Free user's rule the critical severity and push by default", async () => {
    const user = await createTestUser(server);
    await createTestRule(user, { name: " OpenSSL ", keywords: ["openssl"] });

    expect((await user.api.get("/rules")).body.items).toMatchObject([
      {
        name: "OpenSSL",
        keywords: ["openssl"],
        severities: ["critical"],
        channels: ["push"],
        enabled: true,
        isLimited: false,
        lastMatchedAt: null,
      },
    ]);
  });

  it("gives a Pro user's rule every severity by default", async () => {
    expect(await createTestRule(await createProUser())).toMatchObject({ severities: [] });
  });

  it("stores pasted keywords in normalised form", async () => {
    const rule = await createTestRule(await createProUser(), { keywords: ["nginx, “ssh”\nNGINX"] });

    expect(rule.keywords).toEqual(["nginx", '"ssh"']);
  });

  it("accepts 50 quoted keywords of 80 characters", async () => {
    const keywords = range(50).map((index) => `"${String(index).padStart(80, "k")}"`);

    expect(await createTestRule(await createProUser(), { keywords })).toMatchObject({ keywords });
  });

  it.each([
    [{ name: "  " }, "Give the rule a name."],
    [{ name: "n".repeat(61) }, "A name can have up to 60 characters."],
    [{ keywords: [range(51).join(",")] }, "A rule can have up to 50 keywords."],
    [{ excludeKeywords: ["k".repeat(81)] }, "A keyword can have up to 80 characters."],
    [{ sourceIds: ["gazette"] }, "“gazette” is not a source that Sevline follows."],
    [{ frameworks: ["iso-1"] }, "“iso-1” is not a framework that Sevline knows."],
    [{ minEpss: 10 }, "The minimum EPSS must be between 0% and 100%."],
  ])("rejects invalid input %# with a clear error", async (fields, detail) => {
    const user = await createProUser();
    const response = await user.api.post("/rules").send({ name: "Rule", ...fields });

    expect(response.body).toMatchObject({ status: 400, detail });
  });
});

describe("/rules/{id}", () => {
  it.each(["patch", "put"] as const)("%s changes only the given fields", async (method) => {
    const user = await createProUser();
    const rule = await createTestRule(user, { keywords: ["vpn"], minEpss: 0.1, kevOnly: true });
    const response = await user.api[method](`/rules/${rule.id}`).send({ enabled: false });

    expect(response.body).toEqual({ ...rule, enabled: false });
  });

  it("deletes a rule", async () => {
    const user = await createProUser();
    await user.api.delete(`/rules/${(await createTestRule(user)).id}`).expect(204);

    expect((await user.api.get("/rules")).body.items).toEqual([]);
  });

  it.each(["get", "patch", "delete"] as const)("%s hides another user's rule", async (method) => {
    const rule = await createTestRule(await createProUser());
    const otherUser = await createProUser();

    await otherUser.api[method](`/rules/${rule.id}`).send({ name: "Taken" }).expect(404);
  });

  it("reports when the rule last matched", async () => {
    const user = await createProUser();
    await createTestRule(user, { keywords: ["vpn"] });
    await createTestRule(user, { keywords: ["kernel"] });
    server.clock.set("2027-01-11T08:00:00Z");
    await publishEntries(server, [{ title: "VPN flaw" }]);

    expect((await user.api.get("/rules")).body.items).toMatchObject([
      { lastMatchedAt: "2027-01-11T08:00:00.000Z" },
      { lastMatchedAt: null },
    ]);
  });
});
