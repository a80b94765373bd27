import { describe, expect, it, vi } from "vitest";

async function loadVersion(editedFileName?: string) {
  vi.resetModules();
  vi.doMock("../../lib/data-file.ts", async (importOriginal) => ({
    ...(await importOriginal<object>()),
    readDataFile: (fileName: string) => ({ isEdited: fileName === editedFileName }),
  }));
  return (await import("./classifier-version.ts")).CLASSIFIER_VERSION;
}

describe("CLASSIFIER_VERSION", () => {
  it("is the same for the same data", async () => {
    expect(await loadVersion()).toBe(await loadVersion());
  });

  it.each(["severity-terms.json", "tags.json", "frameworks.json", "products/network.json"])(
    "changes when %s changes",
    async (fileName) => {
      expect(await loadVersion(fileName)).not.toBe(await loadVersion());
    },
  );
});
