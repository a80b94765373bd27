import {
  addKeywords,
  findShortKeyword,
  listExcludedKeywordTexts,
  toggleWholeWord,
} from "./keywords";

describe("addKeywords", () => {
  it("splits on commas and new lines and drops blanks", () => {
    expect(addKeywords([], " C++ ,\r\n.NET,, \npan-os")).toEqual(['"C++"', '".NET"', "pan-os"]);
  });

  it("starts a keyword of up to 4 characters as a whole word", () => {
    expect(addKeywords([], "tor, java, nginx")).toEqual(['"tor"', '"java"', "nginx"]);
  });

  it("leaves a stored short keyword unchanged, also when it is typed again", () => {
    expect(addKeywords(["ssl"], "SSL")).toEqual(["ssl"]);
  });

  it("drops an unpaired quote", () => {
    expect(addKeywords([], '"java, nginx"')).toEqual(['"java"', "nginx"]);
  });

  it("keeps the first spelling of a keyword that differs only in case", () => {
    expect(addKeywords(["OpenSSL"], "openssl")).toEqual(["OpenSSL"]);
  });

  it("reads a phone's curly quotes as a whole word", () => {
    expect(addKeywords([], "“ssh”")).toEqual(['"ssh"']);
  });

  it("ignores quotes without text", () => {
    expect(addKeywords([], '"", "')).toEqual([]);
  });
});

describe("toggleWholeWord", () => {
  it("quotes a keyword in its position", () => {
    expect(toggleWholeWord(["rce", "php"], "rce")).toEqual(['"rce"', "php"]);
  });

  it("merges a keyword with an equal one", () => {
    expect(toggleWholeWord(["ssh", '"ssh"'], '"ssh"')).toEqual(["ssh"]);
  });
});

describe("findShortKeyword", () => {
  it("finds a keyword of 4 characters", () => {
    expect(findShortKeyword(["java", "nginx"])).toBe("java");
  });

  it("skips whole words", () => {
    expect(findShortKeyword(['"go"'])).toBeUndefined();
  });
});

describe("listExcludedKeywordTexts", () => {
  it("ignores case, accents, quotes and the kind of hyphen", () => {
    expect(
      listExcludedKeywordTexts(['"Café"', "pan-os", "nginx"], ["cafe", '"PAN–OS"', "nginx plus"]),
    ).toEqual(["Café", "pan-os"]);
  });
});
