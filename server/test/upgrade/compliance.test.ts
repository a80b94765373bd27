import { expect, test } from "vitest";

import { setUpUpgradedServer } from "./upgraded-server.ts";

const ACKNOWLEDGED_ITEM_ID = "73f4538d-1327-481a-851c-e94fdf0a69d6";
const ADMIN_ID = "d5700c16-1f69-4875-a539-8fe39600a080";
const MEMBER_ID = "497c56cf-6488-4b51-a6bb-9ad2f2fe2162";

const { signInAs } = setUpUpgradedServer(`insert into framework_pins values
  ('${ADMIN_ID}', 'pci-dss'), ('${MEMBER_ID}', 'pci-dss'), ('${MEMBER_ID}', 'gdpr')`);

async function listPinnedIds({ getBody }: Awaited<ReturnType<typeof signInAs>>): Promise<string[]> {
  const frameworks: { id: string; isPinned: boolean }[] = (await getBody("/frameworks")).items;
  return frameworks.filter(({ isPinned }) => isPinned).map(({ id }) => id);
}

test("an acknowledgement becomes the first entry of its history", async () => {
  const { getBody } = await signInAs("admin");

  expect((await getBody(`/compliance/items/${ACKNOWLEDGED_ITEM_ID}/history`)).events).toMatchObject(
    [
      {
        type: "resolved",
        resolution: "remediated",
        note: "Script inventory updated.",
        author: { email: "member@example.com" },
        at: "2027-01-09T15:00:00.000Z",
      },
    ],
  );
});

test("stored items are counted before they are reclassified", async () => {
  const { getBody } = await signInAs("admin");

  expect((await getBody("/compliance/items?status=acknowledged")).items).toMatchObject([
    { item: { id: ACKNOWLEDGED_ITEM_ID } },
  ]);
});

test("an organisation has the pins of all its members", async () => {
  expect(await listPinnedIds(await signInAs("admin"))).toEqual(["pci-dss", "gdpr"]);
});

test("a member who leaves has their own pins again", async () => {
  const [admin, member] = [await signInAs("admin"), await signInAs("member")];
  await admin.api.delete("/frameworks/gdpr/pin").expect(204);

  await member.api.post("/orgs/current/leave").expect(204);

  expect(await listPinnedIds(member)).toEqual(["pci-dss", "gdpr"]);
});
