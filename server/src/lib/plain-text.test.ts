import { describe, expect, it } from "vitest";

import { cleanText, truncateText } from "./plain-text.ts";

describe("cleanText", () => {
  it("collapses white space", () => {
    expect(cleanText(" one\r\n\ttwo\u00a0three ")).toBe("one two three");
  });

  it("removes NUL, unpaired surrogates and direction overrides", () => {
    expect(cleanText("a\0b\ud800c\u202ed 🔒")).toBe("abcd 🔒");
  });

  it("keeps 30 combining marks of a longer run", () => {
    expect(cleanText(`x${"\u0316".repeat(100_000)} y`)).toBe(`x${"\u0316".repeat(30)} y`);
  });
});

describe("truncateText", () => {
  it("keeps text that fits", () => {
    expect(truncateText("one two", 7)).toBe("one two");
  });

  it("truncates at a word boundary", () => {
    expect(truncateText("one two, three", 12)).toBe("one two…");
  });

  it("truncates text without spaces between characters", () => {
    expect(truncateText("🔒🔒🔒🔒", 6)).toBe("🔒🔒…");
  });
});
