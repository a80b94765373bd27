import { expect, test } from "vitest";

import dueDateCases from "../../../test/shared-cases/kev-due-date.json" with { type: "json" };
import { insertItem } from "../../../test/test-items.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser } from "../../../test/test-users.ts";
import { buildCveTitle } from "./entry.ts";

const server = setUpTestServer();
const CVE_ID = "CVE-2027-1000";

async function getSummary(fields: Parameters<typeof insertItem>[1]) {
  const { id } = await insertItem(server, fields);
  const { api } = await createTestUser(server);
  return (await api.get(`/items/${id}`).expect(200)).body;
}

test.each(dueDateCases)(
  "on $today, $dueDates are due $expected",
  async ({ today, dueDates, expected }) => {
    server.clock.set(`${today}T23:00:00Z`);

    const summary = await getSummary({ kevDueDates: dueDates });

    expect(summary.kevDueDate).toBe(expected);
  },
);

test("a title that the server built is returned with its two parts", async () => {
  const summary = await getSummary({ ...buildCveTitle("Gateway flaw", CVE_ID), cveIds: [CVE_ID] });

  expect(summary).toMatchObject({
    title: `Gateway flaw (${CVE_ID})`,
    headline: "Gateway flaw",
    titleCveId: CVE_ID,
  });
});

test("a publisher's title has no parts", async () => {
  const summary = await getSummary({ title: `Gateway flaw (${CVE_ID})`, cveIds: [CVE_ID] });

  expect(summary).toMatchObject({ headline: null, titleCveId: null });
});
