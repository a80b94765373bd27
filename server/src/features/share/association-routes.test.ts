import { describe, expect, test } from "vitest";

import { setUpTestServer } from "../../../test/test-server.ts";
import { parseConfig } from "../../config.ts";

const APPLE_PATH = "/.well-known/apple-app-site-association";
const ANDROID_PATH = "/.well-known/assetlinks.json";
const FINGERPRINT = `${"AB:".repeat(31)}CD`;

describe("with the identifiers set", () => {
  const server = setUpTestServer({
    environment: {
      IOS_TEAM_ID: "ABCDE12345",
      PUSH_IOS_TOPIC: "com.example.ios",
      ANDROID_PACKAGE: "com.example.android",
      ANDROID_CERT_SHA256: `${FINGERPRINT}, ${FINGERPRINT.toLowerCase()}`,
    },
  });

  test("Apple's file gives the app the share paths only", async () => {
    const { body } = await server.api.get(APPLE_PATH).expect("Content-Type", /application\/json/);

    expect(body).toEqual({
      applinks: {
        details: [{ appIDs: ["ABCDE12345.com.example.ios"], components: [{ "/": "/share/*" }] }],
      },
    });
  });

  test("Android's file names the package and each certificate in upper case", async () => {
    const { body } = await server.api.get(ANDROID_PATH);

    expect(body).toEqual([
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: "com.example.android",
          sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
        },
      },
    ]);
  });
});

describe("without the identifiers", () => {
  const server = setUpTestServer();

  test.each([APPLE_PATH, ANDROID_PATH])("%s is not found", async (path) => {
    expect((await server.api.get(path)).status).toBe(404);
  });
});

test.each(["IOS_TEAM_ID", "ANDROID_CERT_SHA256"])("a malformed %s is rejected", (name) => {
  expect(() => parseConfig({ [name]: "abc" })).toThrow(`${name}: must be`);
});
