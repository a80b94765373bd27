import { expect, test } from "vitest";

import { requireExpectedValues } from "./edit-conflict.ts";

const STORED = { name: "Stored", keywords: ["a"], secret: "hidden" };

function getCurrentValues(changes, expected) {
  try {
    requireExpectedValues(STORED, changes, expected);
    return null;
  } catch (error) {
    return error.extensions.currentValues;
  }
}

test("a change of a value that the caller has seen passes", () => {
  expect(getCurrentValues({ keywords: ["b"] }, { keywords: ["a"] })).toBeNull();
});

test("a change of an unseen value is rejected with that value", () => {
  expect(getCurrentValues({ name: "New" }, { name: "Stale" })).toEqual({ name: "Stored" });
});

test("a change to the value that is already stored passes", () => {
  expect(getCurrentValues({ name: "Stored" }, { name: "Stale" })).toBeNull();
});

test("a field outside the changes is neither compared nor revealed", () => {
  expect(getCurrentValues({ name: "New" }, { name: "Stored", secret: "guess" })).toBeNull();
});

test("a change without expected values is unconditional", () => {
  expect(getCurrentValues({ name: "New" }, undefined)).toBeNull();
});
