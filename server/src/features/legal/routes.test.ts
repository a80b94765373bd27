import { expect, test } from "vitest";

import { setUpTestServer } from "../../../test/test-server.ts";

const server = setUpTestServer();

test.each(["/privacy", "/terms"])("%s is a public page with the contact address", async (path) => {
  const response = await server.api.get(path);

  expect(response.type).toBe("text/html");
  expect(response.text).toContain("mailto:support@sevline.example");
});
