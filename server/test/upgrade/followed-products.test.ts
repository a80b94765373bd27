import { expect, test } from "vitest";

import { CVE_RECLASSIFICATION } from "../../src/features/ingestion/reclassify-cves.ts";
import { requestVersion, runDuePasses } from "../../src/features/items/reclassification.ts";
import { takeItemChanges } from "../test-items.ts";
import { setUpUpgradedServer } from "./upgraded-server.ts";

const { server, signInAs } = setUpUpgradedServer();

test("an existing account is invited to pick its products", async () => {
  const { getBody } = await signInAs("free");

  expect(await getBody("/me")).toMatchObject({ hasSeenProductPicker: false });
});

test("stored CVEs and their items get their products without a match job", async () => {
  await takeItemChanges(server);
  await requestVersion(server.context, CVE_RECLASSIFICATION);
  await runDuePasses(server.context, CVE_RECLASSIFICATION, new AbortController().signal);

  const { getBody } = await signInAs("free");
  expect((await getBody("/products/acme.billing/cves")).items).toMatchObject([
    { id: "CVE-2027-1002" },
  ]);
  expect((await getBody("/items/search?productId=acme.billing")).items).toHaveLength(1);
  expect(await takeItemChanges(server)).toEqual([]);
});
