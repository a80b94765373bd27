import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { addTestMember, createTestOrg } from "./test-orgs.ts";
import { setUpTestServer } from "./test-server.ts";

type Method = "get" | "post" | "put" | "patch" | "delete";

const PUBLIC_ROUTES = [
  "get /.well-known/apple-app-site-association",
  "get /.well-known/assetlinks.json",
  "get /account/delete",
  "get /digest/unsubscribe",
  "get /health",
  "get /privacy",
  "get /share/cves/{id}",
  "get /share/items/{id}",
  "get /terms",
  "post /account/delete",
  "post /auth/backup",
  "post /auth/refresh",
  "post /auth/reset/confirm",
  "post /auth/reset/request",
  "post /auth/signin",
  "post /auth/signout",
  "post /auth/signup",
  "post /auth/totp",
  "post /digest/unsubscribe",
];

const MEMBER_ORG_ROUTES = ["get /orgs/current", "post /orgs/current/leave"];

/** Passes the validation of every admin route, so that only the role can cause a rejection. */
const ADMIN_REQUEST_BODY = {
  name: "Example",
  role: "admin",
  email: "analyst@example.com",
  url: "http://127.0.0.1:9/",
};

const openApiDocument: { paths: Record<string, Record<Method, { security: object[] }>> } =
  JSON.parse(readFileSync(new URL("../openapi.json", import.meta.url), "utf8"));

const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { security }]) => ({
    name: `${method} ${path}`,
    method: method as Method,
    url: path.replace("{channel}", "slack").replace(/\{\w+\}/g, randomUUID()),
    isDeclaredPublic: security.length === 0,
  })),
);

const protectedOperations = operations.filter(({ name }) => !PUBLIC_ROUTES.includes(name));

const adminOperations = operations.filter(
  ({ name, url }) => url.startsWith("/orgs/current") && !MEMBER_ORG_ROUTES.includes(name),
);

const server = setUpTestServer({ environment: { BILLING_WEBHOOK_SECRET: "billing-test-secret" } });

test("the API declares exactly the listed routes as public", () => {
  const declaredNames = operations
    .filter(({ isDeclaredPublic }) => isDeclaredPublic)
    .map(({ name }) => name);

  expect(declaredNames.toSorted()).toEqual(PUBLIC_ROUTES);
});

test.each(protectedOperations)(
  "$name rejects a missing or invalid token",
  async ({ method, url }) => {
    const withoutToken = await server.api[method](url);
    const withInvalidToken = await server.api[method](url).auth("invalid", { type: "bearer" });

    expect([withoutToken.status, withInvalidToken.status]).toEqual([401, 401]);
  },
);

test.each(adminOperations)("$name rejects a member", async ({ method, url }) => {
  const { orgId } = await createTestOrg(server);
  const member = await addTestMember(server, orgId);

  const response = await member.api[method](url).send(
    method === "get" ? undefined : ADMIN_REQUEST_BODY,
  );

  expect(response.body).toMatchObject({ status: 403, code: "admin_only" });
});
