import { expect, test } from "vitest";

import { parseConfig } from "./config.ts";

const requiredVariables = {
  DATABASE_URL: "postgres://127.0.0.1/sevline",
  APP_SECRET: "s".repeat(32),
  PUBLIC_URL: "https://sevline.example/",
  CONTACT_EMAIL: "support@sevline.example",
};

test("names every missing variable", () => {
  expect(() => parseConfig({})).toThrow(
    "DATABASE_URL: required; APP_SECRET: required; PUBLIC_URL: required; CONTACT_EMAIL: required",
  );
});

test("rejects an APP_SECRET shorter than 32 characters", () => {
  expect(() => parseConfig({ ...requiredVariables, APP_SECRET: "short" })).toThrow("APP_SECRET");
});

test("treats an empty variable as unset", () => {
  expect(parseConfig({ ...requiredVariables, SMTP_URL: "" }).SMTP_URL).toBeUndefined();
});

test("removes the trailing slash of PUBLIC_URL", () => {
  expect(parseConfig(requiredVariables).PUBLIC_URL).toBe("https://sevline.example");
});

test("splits a host list on commas", () => {
  const config = parseConfig({ ...requiredVariables, OUTBOUND_ALLOWED_HOSTS: "a.test, b.test" });

  expect(config.OUTBOUND_ALLOWED_HOSTS).toEqual(["a.test", "b.test"]);
});
