import { TOTP } from "otpauth";
import { describe, expect, test, vi } from "vitest";

import { createTestUser, signIn } from "../test-users.ts";
import { RELEASE_1_SECRETS, setUpUpgradedServer } from "./upgraded-server.ts";

const { server, pushGateway, signInAs } = setUpUpgradedServer();

describe("accounts", () => {
  async function sendSecondFactor(path: string, code: string) {
    const { challengeToken } = (await signIn(server, "two-factor@example.com")).body;
    return (await server.api.post(path).send({ challengeToken, code })).status;
  }

  test.each([
    ["free", "free"],
    ["pro", "pro"],
    ["admin", "enterprise"],
    ["member", "enterprise"],
  ] as const)("the %s account signs in with the tier %s", async (accountName, tier) => {
    const user = await signInAs(accountName);
    expect(await user.getBody("/me")).toMatchObject({ tier });
  });

  test("a session continues", async () => {
    const refreshToken = RELEASE_1_SECRETS.proRefreshToken;
    const { body } = await server.api.post("/auth/refresh").send({ refreshToken });
    expect(body).toHaveProperty("accessToken");
  });

  test("an authenticator's code is accepted", async () => {
    const totp = new TOTP({ secret: RELEASE_1_SECRETS.totpSecret });
    const code = totp.generate({ timestamp: server.clock.now().getTime() });
    expect(await sendSecondFactor("/auth/totp", code)).toBe(200);
  });

  test("an unused backup code is accepted", async () => {
    expect(await sendSecondFactor("/auth/backup", RELEASE_1_SECRETS.unusedBackupCode)).toBe(200);
  });

  test("a used backup code stays used", async () => {
    expect(await sendSecondFactor("/auth/backup", RELEASE_1_SECRETS.usedBackupCode)).toBe(401);
  });
});

describe("a subscriber's records", () => {
  test("rules keep their conditions and state", async () => {
    const user = await signInAs("pro");
    expect((await user.getBody("/rules")).items).toMatchObject([
      {
        name: "Gateways",
        keywords: ["gateway", '"ssh"'],
        excludeKeywords: ["webinar"],
        channels: ["push", "email"],
        enabled: true,
      },
      {
        name: "Likely exploits",
        minEpss: 0.1,
        kevOnly: true,
        severities: ["critical", "high"],
        sourceIds: ["cisa-kev"],
        enabled: false,
      },
    ]);
  });

  test("alerts keep their read state and reason", async () => {
    const user = await signInAs("pro");
    const { items } = await user.getBody("/alerts");
    const matchReason = "“gateway” in the title";
    expect(items).toHaveLength(3);
    expect(items.filter((alert) => alert.read)).toMatchObject([
      { item: { title: "Gateway vendor names a new chief" }, matchReason },
    ]);
  });

  test("a saved search keeps its filters and its count of new matches", async () => {
    const user = await signInAs("pro");
    expect((await user.getBody("/searches")).items).toMatchObject([
      {
        name: "Gateway news",
        query: "gateway",
        filters: { days: 30, excludeKeyword: ["webinar"] },
        newMatchCount: 4,
      },
    ]);
  });

  test("the digest keeps its schedule", async () => {
    const user = await signInAs("pro");
    expect(await user.getBody("/digest")).toMatchObject({
      frequency: "daily",
      nextSendAt: "2027-01-11T08:00:00.000Z",
    });
  });

  test("a framework stays pinned", async () => {
    const user = await signInAs("pro");
    const { items } = await user.getBody("/frameworks");
    expect(items.filter(({ isPinned }) => isPinned)).toMatchObject([{ id: "pci-dss" }]);
  });
});

describe("items and CVEs", () => {
  test("every item is found by search", async () => {
    const user = await signInAs("pro");
    expect((await user.getBody("/items/search")).items).toHaveLength(11);
  });

  test("a CVE keeps its scores, products and KEV listing", async () => {
    const user = await signInAs("free");
    expect(await user.getBody("/cves/CVE-2027-1001")).toMatchObject({
      cvssScore: 7.5,
      epss: 0.45,
      affectedProducts: [{ vendor: "Acme", product: "Portal" }],
      weakness: { id: "CWE-22" },
      kev: true,
      kevDueDate: "2027-01-21",
    });
  });
});

describe("an organisation", () => {
  test("it keeps its members, team and webhook", async () => {
    const admin = await signInAs("admin");
    expect(await admin.getBody("/orgs/current")).toMatchObject({
      name: "Example Bank",
      seats: { total: 5, used: 2, invited: 1 },
      members: [
        { email: "admin@example.com", role: "admin" },
        { email: "member@example.com", role: "member" },
      ],
      teams: [{ name: "SOC", webhooks: [{ channel: "slack", state: "active" }, {}] }],
    });
  });

  test("an invite can be accepted", async () => {
    const invitee = await createTestUser(server, { email: "invited@example.com" });
    const { body } = await invitee.api
      .post("/orgs/join")
      .send({ code: RELEASE_1_SECRETS.inviteCode });
    expect(body).toMatchObject({ name: "Example Bank" });
  });

  test("an acknowledgement keeps its author and note", async () => {
    const admin = await signInAs("admin");
    expect((await admin.getBody("/compliance/items?status=acknowledged")).items).toMatchObject([
      {
        acknowledgement: {
          resolution: "remediated",
          note: "Script inventory updated.",
          userEmail: "member@example.com",
        },
      },
    ]);
  });
});

describe("queued jobs", () => {
  /** Runs the jobs with a Slack that accepts every post, and returns the posts. */
  async function runQueuedJobs() {
    const postJson = vi
      .spyOn(server.context.gateways.http, "postJson")
      .mockResolvedValue({ status: 200, body: "ok", retryAfterSeconds: null });
    await server.runJobs({ withRetries: true });
    return postJson.mock.calls.map(([url, json]) => ({ url, text: JSON.stringify(json) }));
  }

  function getPushedText(token: string) {
    const sends = pushGateway.sends.filter((send) => send.token === token);
    return JSON.stringify(sends.map(({ payload }) => payload));
  }

  function findMail(address: string) {
    return server.smtpSink.messages.find(({ to }) => JSON.stringify(to).includes(address));
  }

  test("a queued push is sent", async () => {
    await runQueuedJobs();
    expect(getPushedText("member-device")).toContain("PCI DSS deadline moves");
  });

  test("a push that was sent is not repeated", async () => {
    await runQueuedJobs();
    expect(getPushedText("pro-device")).not.toContain("Gateway firmware update released");
  });

  test("a queued item is matched and pushed", async () => {
    await runQueuedJobs();
    expect(getPushedText("pro-device")).toContain("Gateway outage traced to a certificate");
  });

  test.each(["PCI DSS deadline moves", "PCI DSS assessors get a new template"])(
    "the queued post “%s” reaches the team's webhook once",
    async (title) => {
      const posts = await runQueuedJobs();
      expect(posts.filter(({ text }) => text.includes(title))).toMatchObject([
        { url: "http://127.0.0.1:9/services/T0/B0/soc" },
      ]);
    },
  );

  test("a queued digest is mailed", async () => {
    await runQueuedJobs();
    expect(findMail("pro@example.com")?.text).toContain("Gateway firmware update released");
  });

  test("a queued reset code is mailed", async () => {
    await runQueuedJobs();
    expect(findMail("free@example.com")?.text).toMatch(/\w{5}-\w{5}/);
  });
});
