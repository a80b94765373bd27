import { beforeEach, expect, test } from "vitest";

import { insertItem } from "./test-items.ts";
import { setUpTestServer } from "./test-server.ts";
import { createTestUser, type TestUser } from "./test-users.ts";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server, { tier: "pro" });
  for (const severity of ["high", "unknown"] as const) {
    await insertItem(server, { title: severity, severity, feedViews: ["latest"] });
  }
});

test.each(["/items", "/items/search"])("%s selects unrated items", async (path) => {
  const { body } = await user.api.get(path).query({ severity: "unknown" });

  expect(body.items).toMatchObject([{ title: "unknown" }]);
});

test("a rule selects unrated items", async () => {
  const { body } = await user.api.post("/rules/preview").send({ severities: ["unknown"] });

  expect(body.latestItems).toMatchObject([{ title: "unknown" }]);
});
