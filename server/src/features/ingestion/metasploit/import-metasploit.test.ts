import { range } from "es-toolkit";
import { describe, expect, it } from "vitest";

import { buildModuleIndex } from "../../../../dev/metasploit-index.ts";
import { setUpLoopbackHost } from "../../../../test/loopback-host.ts";
import {
  createSubscriber,
  listInbox,
  publishEntries,
  setUpAlertServer,
} from "../../../../test/test-alerts.ts";
import { buildSource, TEST_SOURCES } from "../../../../test/test-sources.ts";
import { listCves } from "../../cves/list-cves.ts";
import { getTimeline } from "../../cves/timeline.ts";
import { pollSource } from "../poll-source.ts";

const { server } = setUpAlertServer();
const host = setUpLoopbackHost();

const CVE_ID = "CVE-2027-1001";
const MODULE = { name: "Gateway RCE", slug: "linux/http/gateway", references: [CVE_ID] };

function buildOtherModules(count: number) {
  return range(count).map((index) => ({
    name: `Module ${index}`,
    slug: `other/module_${index}`,
    references: [`CVE-2020-${1000 + index}`],
  }));
}

async function pollBody(body: object | string) {
  const url = host.serve("/modules.json", { body });
  await server.setSources([
    ...TEST_SOURCES,
    buildSource({ id: "metasploit", parserId: "metasploit", url }),
  ]);
  const result = await pollSource(server.context, "metasploit");
  await server.runJobs();
  return result;
}

function pollModules(...modules: Parameters<typeof buildModuleIndex>[0]) {
  return pollBody(buildModuleIndex([...modules, ...buildOtherModules(1)]));
}

async function getCve() {
  return (await listCves(server.context.db, [CVE_ID], { limit: 1 }))[0]!;
}

async function subscribeToArticle() {
  const user = await createSubscriber(server, { minExploitation: "weaponized" });
  await publishEntries(server, [{ cveIds: [CVE_ID] }]);
  return user;
}

it("an exploit module is evidence, with its link", async () => {
  await pollModules({ ...MODULE, references: ["EDB-1", `${CVE_ID} `] });

  expect(await getCve()).toMatchObject({
    exploitation: "weaponized",
    exploitationEvidence: [
      {
        kind: "metasploit_module",
        label: "Gateway RCE",
        url: "https://github.com/rapid7/metasploit-framework/blob/master/modules/exploits/linux/http/gateway.rb",
      },
    ],
  });
});

it("an auxiliary module is not evidence", async () => {
  await pollModules({ ...MODULE, type: "auxiliary" });

  expect((await getCve()).exploitation).toBe("none");
});

it("a module whose path is outside the repository is rejected", async () => {
  const result = await pollModules({ ...MODULE, slug: "../../../../other" });

  expect(result).toMatchObject({ counts: { stored: 1, rejected: 1 } });
});

describe("the first import", () => {
  it("alerts no one", async () => {
    const user = await subscribeToArticle();
    await pollModules(MODULE);

    expect(await listInbox(user)).toEqual([]);
  });

  it("leaves a module undated", async () => {
    await pollModules(MODULE);

    expect(await getTimeline(server.context.db, CVE_ID)).toMatchObject([{ date: null }]);
  });
});

describe("a later import", () => {
  it("fires a rule that the item now matches", async () => {
    const user = await subscribeToArticle();
    await pollModules();
    await pollModules(MODULE);

    expect(await listInbox(user)).toMatchObject([
      { matchReason: "Now has a Metasploit exploit", item: { exploitation: "weaponized" } },
    ]);
  });

  it("dates a new module as first seen", async () => {
    await pollModules();
    await pollModules(MODULE);

    expect(await getTimeline(server.context.db, CVE_ID)).toMatchObject([
      { date: server.clock.now().toISOString(), isFirstSeen: true },
    ]);
  });

  it("does not date a module that moved", async () => {
    await pollModules(MODULE);
    await pollModules({ ...MODULE, slug: "multi/http/gateway" });

    expect(await getTimeline(server.context.db, CVE_ID)).toMatchObject([{ date: null }]);
  });

  it("alerts no one when it completes a partial first copy", async () => {
    const user = await subscribeToArticle();
    await pollModules();
    await pollModules(MODULE, ...buildOtherModules(300));

    expect(await listInbox(user)).toEqual([]);
  });

  it("applies a removal", async () => {
    await pollModules(MODULE);
    await pollModules();

    expect((await getCve()).exploitation).toBe("none");
  });

  it("keeps the modules that a much smaller index lacks", async () => {
    await pollModules(MODULE, ...buildOtherModules(40));
    await pollModules();

    expect((await getCve()).exploitation).toBe("weaponized");
  });

  it.each([
    ["truncated", JSON.stringify(buildModuleIndex(buildOtherModules(3))).slice(0, -20)],
    ["empty", "{}"],
    ["HTML", "<html>Rate limited</html>"],
  ])("fails on an index that is %s, and removes nothing", async (_name, body) => {
    await pollModules(MODULE);

    expect(await pollBody(body)).toMatchObject({ status: "failed" });
    expect((await getCve()).exploitation).toBe("weaponized");
  });
});
