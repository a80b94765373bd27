import { expect, test } from "vitest";
import { z } from "zod";

import { setUpTestServer } from "../../../test/test-server.ts";
import { deriveKeys } from "../../lib/secrets.ts";
import { signToken, verifyToken } from "./signed-token.ts";

const KIND = { audience: "test", lifetimeSeconds: 60, claimsSchema: z.object({ id: z.string() }) };
const CLAIMS = { id: "a" };

const server = setUpTestServer();

function encodeParts(...parts: string[]) {
  return parts.map((part) => Buffer.from(part).toString("base64url")).join(".");
}

test.each([
  [59, CLAIMS],
  [60, null],
])("after %i seconds a token of 60 gives %j", (seconds, expected) => {
  const token = signToken(server.context, KIND, CLAIMS);

  server.clock.advance({ seconds });

  expect(verifyToken(server.context, KIND, token)).toEqual(expected);
});

test("a token of another kind is rejected", () => {
  const token = signToken(server.context, { ...KIND, audience: "other" }, CLAIMS);

  expect(verifyToken(server.context, KIND, token)).toBeNull();
});

test("a token of another key is rejected", () => {
  const token = signToken({ ...server.context, keys: deriveKeys("other secret") }, KIND, CLAIMS);

  expect(verifyToken(server.context, KIND, token)).toBeNull();
});

test.each([
  ["empty", ""],
  ["unsigned", encodeParts('{"alg":"none"}', '{"id":"a","aud":"test"}', "")],
  ["not JSON", encodeParts('{"alg":"HS256","typ":"JWT"}', "{", "signature")],
])("a token that is %s is rejected", (_name, token) => {
  expect(verifyToken(server.context, KIND, token)).toBeNull();
});
