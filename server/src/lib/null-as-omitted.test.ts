import { expect, test } from "vitest";
import { z } from "zod";

import { parseWithNullAsOmitted } from "./null-as-omitted.ts";

const schema = z.object({
  name: z.string(),
  teamId: z.string().nullable().optional(),
  filters: z.object({ tags: z.array(z.string()).default([]) }).optional(),
});

test("null in an optional field gives its default, at any depth", () => {
  const { data } = parseWithNullAsOmitted(schema, { name: "a", filters: { tags: null } });

  expect(data).toEqual({ name: "a", filters: { tags: [] } });
});

test("null is kept where it has a meaning", () => {
  const { data } = parseWithNullAsOmitted(schema, { name: "a", teamId: null, filters: null });

  expect(data).toEqual({ name: "a", teamId: null });
});

test("null in a required field is an error", () => {
  expect(parseWithNullAsOmitted(schema, { name: null }).success).toBe(false);
});
