import { describe, expect, it } from "vitest";

import { normalizeUrl, removeTrackingParameters } from "./item-url.ts";

const URL_TEXT = "https://news.example/article?id=7&page=2";

describe("normalizeUrl", () => {
  it.each([
    "http://www.NEWS.example/article/?id=7&page=2",
    "https://news.example/article?page=2&id=7#comments",
    "https://news.example/article?utm_source=rss&id=7&pk_campaign=feed&page=2",
  ])("treats %s as the same page", (url) => {
    expect(normalizeUrl(url)).toBe(normalizeUrl(URL_TEXT));
  });

  it.each([
    "https://news.example/article?id=8&page=2",
    "https://news.example/Article?id=7&page=2",
    "https://news.example/article?id=7&page=2#/advisory/9",
  ])("treats %s as another page", (url) => {
    expect(normalizeUrl(url)).not.toBe(normalizeUrl(URL_TEXT));
  });
});

describe("removeTrackingParameters", () => {
  it("removes a parameter that holds encoded further ones", () => {
    const url = "https://vendor.example/advisory?vs_f=Advisory%26vs_cat=Security";

    expect(removeTrackingParameters(url)).toBe("https://vendor.example/advisory");
  });

  it("leaves other parameters and the fragment as they were written", () => {
    const url = "https://news.example/docs?category=a%20b&document=c+d#part";

    expect(removeTrackingParameters(url)).toBe(url);
  });
});
