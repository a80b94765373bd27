import { describe, expect, it } from "vitest";

import { extractFlawStatements } from "./flaw-statements.ts";

const NEWS = { type: "industry" };
const CERT = { type: "international" };

describe("extractFlawStatements", () => {
  const text = "We publish monthly. A flaw was found in Widget. Gadget is not affected.";

  it("keeps the sentences that state a flaw, whether or not they name a curated product", () => {
    expect(extractFlawStatements(text, CERT)).toEqual(["A flaw was found in Widget."]);
  });

  it("keeps nothing of a news article", () => {
    expect(extractFlawStatements(text, NEWS)).toEqual([]);
  });

  it("keeps at most 6,000 characters", () => {
    const longText = Array.from({ length: 1000 }, (_, index) => `Flaw ${index} is new.`).join(" ");
    const { length } = extractFlawStatements(longText, CERT).join("");
    expect(length).toBeGreaterThan(5900);
    expect(length).toBeLessThanOrEqual(6000);
  });
});
