import { describe, expect, it } from "vitest";

import { resolveProduct } from "./resolve-product.ts";

describe("resolveProduct", () => {
  it.each([
    ["Fortinet", "FortiOS", ["fortios"]],
    ["Microsoft", "Windows 11 Version 23H2", ["windows"]],
    ["Microsoft", "Windows Server 2019 (Server Core installation)", ["windows-server"]],
    ["Cisco", "ASA and FTD", ["cisco-asa", "cisco-ftd"]],
    ["Acme, Inc.", "Widget Pro", ["acme.widgetpro"]],
    ["n/a", "n/a", []],
  ])("resolves %s / %s to %j", (vendor, product, expectedIds) => {
    expect(resolveProduct({ vendor, product }).map(({ id }) => id)).toEqual(expectedIds);
  });
});
