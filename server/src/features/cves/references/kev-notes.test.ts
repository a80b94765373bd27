import { describe, expect, it } from "vitest";

import { parseKevNotes } from "./kev-notes.ts";

describe("parseKevNotes", () => {
  it.each([" ; ", ";", ";  ", ", ", " "])("splits links that %j separates", (separator) => {
    const urls = ["https://acme.com/a_(1)", "https://acme.com/b?x=1"];

    expect(parseKevNotes(urls.join(separator)).links.map(({ url }) => url)).toEqual(urls);
  });

  it("names a link by the words before it", () => {
    expect(parseKevNotes("https://acme.com/a ; BOD 26-04: https://cisa.gov/bod")).toEqual({
      links: [{ url: "https://acme.com/a" }, { url: "https://cisa.gov/bod", name: "BOD 26-04" }],
      remark: null,
    });
  });

  it("keeps a remark without the words that introduce its link", () => {
    const notes = "Other products embed this library. For details, please see: https://acme.com/a.";

    expect(parseKevNotes(notes)).toEqual({
      links: [{ url: "https://acme.com/a" }],
      remark: "Other products embed this library.",
    });
  });

  it("takes only valid http(s) links", () => {
    expect(parseKevNotes("javascript:alert(1) ; ftp://acme.com/a ; https://[").links).toEqual([]);
  });
});
