import { describe, expect, it } from "vitest";

import { findAbsorbingProductId, resolveCpe, resolveProduct } from "./resolve-product.ts";

const resolveIds = (vendor, product, hints = {}) =>
  resolveProduct({ vendor, product, ...hints }).map(({ id }) => id);
const resolveCpeIds = (name, targetSoftware = "*") =>
  resolveCpe(`cpe:2.3:a:${name}:*:*:*:*:*:${targetSoftware}:*:*`).map(({ id }) => id);

describe("resolveProduct", () => {
  it.each([
    ["Fortinet", "Fortinet FortiOS", "fortios"],
    ["Cisco", "Cisco Secure Firewall Adaptive Security Appliance (ASA) Software", "cisco-asa"],
    ["Cloud Software Group", "NetScaler ADC", "netscaler"],
    ["NetScaler", "Gateway", "netscaler"],
    ["Broadcom", "VMware vCenter Server", "vcenter"],
    ["n/a", "Pulse Connect Secure", "ivanti-connect-secure"],
    ["Apache Software Foundation", "Apache HTTP Server", "apache-http-server"],
    ["Oracle Corporation", "HTTP Server", "oracle-http-server"],
    ["Cisco", "IOS", "cisco-ios"],
    ["Apple", "iOS", "ios"],
    ["SonicWall", "SMA100", "sonicwall-sma-100"],
    ["SonicWall", "SMA1000 Appliances", "sonicwall-sma-1000"],
    ["Microsoft", "Microsoft Edge for Android", "edge"],
    ["Microsoft", ".NET Framework 3.5 AND 4.8 on Windows Server 2019", "dotnet-framework"],
    ["Android", "Framework", "android"],
    ["OpenSSL Projects", "OpenSSL Library", "openssl"],
  ])("resolves %s / %s to %s", (vendor, product, expectedId) => {
    expect(resolveIds(vendor, product)).toEqual([expectedId]);
  });

  it.each([
    ["Windows 11 Version 23H2", "windows", "11 23H2"],
    ["Windows Server 2019 (Server Core installation)", "windows-server", "2019"],
    ["Windows Server, version 1909", "windows-server", "1909"],
    ["Microsoft Exchange Server Subscription Edition", "exchange-server", "Subscription Edition"],
    ["Microsoft 365 Apps for Enterprise", "microsoft-office", undefined],
  ])("reads %s as %s with the release %s", (product, id, release) => {
    const products = resolveProduct({ vendor: "Microsoft", product });
    expect(products.map((resolved) => [resolved.id, resolved.release])).toEqual([[id, release]]);
  });

  it.each([
    ["Cisco", "ASA and FTD", ["cisco-asa", "cisco-ftd"]],
    ["Apple", "iOS, iPadOS, and macOS", ["ios", "macos"]],
    ["n/a", "VMware ESXi, Workstation", ["esxi", "vmware-workstation"]],
    ["n/a", "BIG-IP; BIG-IQ", ["big-ip", "big-iq"]],
  ])("splits the list %s / %s", (vendor, product, expectedIds) => {
    expect(resolveIds(vendor, product)).toEqual(expectedIds);
  });

  it.each([
    ["n/a", "n/a"],
    ["Acme", "-"],
    ["Apple", "Multiple Products"],
    ["Microsoft", "Microsoft"],
  ])("finds no product in %s / %s", (vendor, product) => {
    expect(resolveIds(vendor, product)).toEqual([]);
  });

  it("uses the package of an entry without a product", () => {
    expect(resolveIds(undefined, undefined, { packageName: "glibc" })).toEqual(["glibc"]);
  });

  it.each([
    ["Jenkins Project", "Jenkins Git Plugin", "jenkins.git"],
    ["Jenkins Project", "Jenkins 360 Scanner Plugin", "jenkins.360scanner"],
    ["WordPress", "File Manager Plugin", "wordpress.filemanager"],
    ["Unknown", "WordPress 2 Step Login", "wordpress2steplogin.wordpress2steplogin"],
    ["Unknown", "WordPress & Slack Bridge", "wordpressandslackbridge.wordpressandslackbridge"],
    ["Atlassian", "Questions For Confluence", "atlassian.questionsforconfluence"],
    ["acme.com", "Gallery extension for Joomla", "acme.gallery"],
    ["Microsoft", "Azure Storage for WordPress", "wordpress.azurestorageforwordpress"],
  ])("distinguishes the plug-in %s / %s from its host", (vendor, product, expectedId) => {
    expect(resolveIds(vendor, product)).toEqual([expectedId]);
  });

  it.each([
    ["Cloudflare", "Cloudflare", "wordpress.cloudflare"],
    ["Automattic", "WooCommerce", "woocommerce"],
    ["WordPress", "WordPress", "wordpress"],
  ])("resolves %s / %s from the WordPress registry to %s", (vendor, product, expectedId) => {
    const collectionURL = "https://wordpress.org/plugins";
    expect(resolveIds(vendor, product, { collectionURL })).toEqual([expectedId]);
  });

  it.each([
    ["Acme Software Co., Ltd.", "Acme Widget-Pro"],
    ["ACME GmbH", "Widget Pro™ (WP)"],
    ["Acmé", "widget pro 2.1"],
  ])("gives %s / %s the id of its other spellings", (vendor, product) => {
    expect(resolveIds(vendor, product)).toEqual(["acme.widgetpro"]);
  });

  it("distinguishes names that differ in a sign", () => {
    const ids = ["Lib C", "Lib C++", "Lib C#"].flatMap((product) => resolveIds("Acme", product));
    expect(new Set(ids).size).toBe(3);
  });

  it("keeps the letters of other scripts in an id", () => {
    expect(resolveIds("示例", "门户")).toEqual(["示例.门户"]);
  });

  it("limits the length of an id", () => {
    expect(resolveIds("v".repeat(5000), "p".repeat(5000))[0].length).toBeLessThanOrEqual(200);
  });
});

describe("resolveCpe", () => {
  it.each([
    ["paloaltonetworks:pan-os", "pan-os"],
    ["linux:linux_kernel", "linux-kernel"],
    ["linuxfoundation:containerd", "containerd"],
    ["apple:iphone_os", "ios"],
    ["veeam:veeam_backup_\\&_replication", "veeam-backup"],
    ["f5:big-ip_access_policy_manager", "big-ip"],
    ["acme:widget_pro_firmware", "acme.widgetpro"],
  ])("resolves %s to %s", (name, expectedId) => {
    expect(resolveCpeIds(name)).toEqual([expectedId]);
  });

  it("agrees with the CNA on a plug-in", () => {
    expect(resolveCpeIds("jenkins:git", "jenkins")).toEqual(["jenkins.git"]);
  });

  it("agrees with the CNA on a project without a vendor", () => {
    expect(resolveCpeIds("widgetlib_project:widgetlib")).toEqual(resolveIds("n/a", "WidgetLib"));
  });
});

describe("findAbsorbingProductId", () => {
  it.each([
    ["fortinet.fortios", "fortios"],
    ["zohocorp.opmanager", "manageengine-opmanager"],
    ["f5.bigipanalytics", "big-ip"],
    ["openssl.openssl", "openssl"],
    ["jenkins.git", undefined],
    ["acme.widgetpro", undefined],
    ["fortios", undefined],
  ])("maps %s to %s", (productId, expectedId) => {
    expect(findAbsorbingProductId(productId)).toBe(expectedId);
  });
});
