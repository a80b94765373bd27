import { describe, expect, it } from "vitest";

import { findArticleProducts } from "./article-products.ts";

const NEWS = { type: "industry" };
const CERT = { type: "international" };

const findIds = (title, summary = "", publisher = NEWS) =>
  findArticleProducts({ title, summary }, [publisher]).map(({ id }) => id);

describe("findArticleProducts", () => {
  it.each([
    ["Attackers exploit FortiGate zero-day", ["fortios"]],
    ["Chrome 150 Patches 12 Security Vulnerabilities", ["chrome"]],
    ["Flaws in Windows, macOS and Linux allow escalation", ["windows", "macos", "linux-kernel"]],
    ["Windows Server flaw gives domain access", ["windows-server"]],
    ["Emergency patch for Cisco ISE closes a zero-day", ["cisco-ise"]],
    ["Cisco IOS XE bug is under attack", ["cisco-ios-xe"]],
    ["WordPress flaw forces theme installs", ["wordpress"]],
    ["WooCommerce plugin flaw leaks orders", ["woocommerce"]],
    ["Notepad++ vulnerability allows hijacking", ["notepad-plus-plus"]],
    ["Hackers exploit FortiOS flaw to wipe ESXi", ["fortios"]],
    ["Veeam Agent flaw gives SYSTEM rights on Windows", ["veeam-agent"]],
    ["VMware closes a flaw in Workstation and Fusion", ["vmware-workstation", "vmware-fusion"]],
    ["Zyxel fixes a flaw in nine switches", ["zyxel-switches"]],
    ["SonicWall patches Secure Mobile Access (SMA) 1000 flaw", ["sonicwall-sma-1000"]],
    ["TeamViewer Linux flaw gives root", ["teamviewer"]],
    ["Agency breached via Windows zero-day", ["windows"]],
    ["Joomla warns of a critical flaw", ["joomla"]],
    ["Okta spots attacks on a Tomcat flaw", ["tomcat"]],
    ["Backdoored Langflow release steals keys", ["langflow"]],
    ["Redis2Shell exploitation grows", ["redis"]],
    ["Java4Shell flaw is exploited in Keycloak", ["keycloak"]],
  ])("finds the products of: %s", (title, expectedIds) => {
    expect(findIds(title)).toEqual(expectedIds);
  });

  it.each([
    "New malware for Windows exploits a router flaw",
    "Android spyware exploits an unknown bug",
    "WordPress Gallery plugin flaw allows XSS",
    "Gallery flaw exposes 100,000 WordPress sites",
    "Malicious Chrome extension exploits a wallet bug",
    "Windows security update breaks printing",
    "Fake TeamCity installer exploits a driver bug",
    "Crypto exchange flaw drains wallets",
    "Edge Device Flaws Lead The Year",
    "A weak salt causes a flaw in password hashing",
    "Defenders Race To Patch A Router Flaw",
    "Ransomware wipes ESXi without exploiting a flaw",
    "Workstation flaw lets guests escape",
    "Widget for Windows flaw gives SYSTEM rights",
    "Outlook bug hides the search box",
    "Okta doubles its bug bounty for critical flaws",
    "Internet Key Exchange flaw crashes gateways",
    "Notepad flaw opens links",
    "Confluence gets a new editor",
  ])("finds none in: %s", (title) => {
    expect(findIds(title)).toEqual([]);
  });

  it("takes a title's product when only the summary states the flaw", () => {
    const ids = findIds("Thousands of NetScaler servers are exposed", "The flaw leaks sessions.");
    expect(ids).toEqual(["netscaler"]);
  });

  it("takes a product that a text about a flaw names with a version", () => {
    expect(findIds("A flaw is closed", "The change is in Tomcat 11.0.2.")).toEqual(["tomcat"]);
  });

  it("takes a platform at the start of a title with a version", () => {
    const ids = findIds("Firefox 150.1 is out", "It closes a flaw in libpng.");
    expect(ids).toEqual(["firefox", "libpng"]);
  });

  it("ignores a sentence that denies the flaw", () => {
    const ids = findIds(
      "Advisory",
      "A flaw affects FortiWeb. FortiMail is not affected by the flaw.",
    );
    expect(ids).toEqual(["fortiweb"]);
  });

  it("ignores the products that a flaw is not present in", () => {
    const ids = findIds(
      "FortiWeb flaw",
      "The issue affects one product and is not present in FortiMail.",
    );
    expect(ids).toEqual(["fortiweb"]);
  });

  it("reads a list of affected products", () => {
    const summary = "The following are affected: • Firefox – before 140 • Thunderbird – before 139";
    expect(findIds("Mozilla security advisory", summary, CERT)).toEqual(["firefox", "thunderbird"]);
  });

  it("accepts an ambiguous name from the vendor's own source", () => {
    const ids = findIds("SA-1 DSM", "A vulnerability allows access.", { vendor: "Synology" });
    expect(ids).toEqual(["synology-dsm"]);
  });

  it("takes only the vendor's products from the body of its advisory", () => {
    const summary = "A flaw in FortiSIEM allows access. The flaw affects Windows agents.";
    expect(findIds("Input validation", summary, { vendor: "Fortinet" })).toEqual(["fortisiem"]);
  });

  it("gives a distribution's advisory the distribution", () => {
    const ids = findIds("USN-1-1: OpenSSL vulnerabilities", "", { vendor: "Ubuntu" });
    expect(ids).toEqual(["openssl", "ubuntu"]);
  });

  it("reads the stored statements of an advisory", () => {
    const flawStatements = ["We are disclosing vulnerabilities in Ivanti Sentry."];
    const article = { title: "Monthly update", summary: "We care.", flawStatements };
    expect(findArticleProducts(article, [CERT])).toMatchObject([{ id: "ivanti-sentry" }]);
  });
});
