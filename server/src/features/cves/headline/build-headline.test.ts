import { describe, expect, it } from "vitest";

import { buildCveRecord } from "../../../../test/test-records.ts";
import type { CveRecord } from "../cve-record.ts";
import { buildEmptyCve, deriveCve } from "../derive-cve.ts";

function getHeadline(vendor: string, product: string, fields: Partial<CveRecord> = {}) {
  const affected = [{ vendor, product, versions: [] }];
  const record = buildCveRecord({ affected, weaknessIds: ["CWE-89"], ...fields });
  return deriveCve({ cve: buildEmptyCve(record.id), record }).headline;
}

describe("a CNA's title", () => {
  it.each([
    ["Quillpad Remote Code Execution Vulnerability", "Quillpad Remote Code Execution"],
    ["Quillpad <= 4.2.7 - Stored Cross-Site Scripting", "Quillpad: Stored Cross-Site Scripting"],
    ["Quillpad before 2.1.0 Session Fixation", "Quillpad: Session Fixation"],
    [
      "WordPress Quillpad plugin <= 1.2 - SQL Injection vulnerability",
      "Quillpad for WordPress: SQL Injection",
    ],
    ["Private notes open in a shared window", "Quillpad: Private notes open in a shared window"],
    [`Quillpad account takeover via ${"a long parameter ".repeat(6)}`, "Quillpad account takeover"],
  ])("%s becomes %s", (title, expectedHeadline) => {
    expect(getHeadline("Quillpad", "Quillpad", { title })).toBe(expectedHeadline);
  });

  it.each([
    "Quillpad is vulnerable to multiple issues",
    "Security Bulletin for January",
    "CVE-2027-0001",
    "https://quillpad.example/ Quillpad flaw",
    "Quillpad mishandles input ".repeat(5),
  ])("%s is not used", (title) => {
    expect(getHeadline("Quillpad", "Quillpad", { title })).toBe("Quillpad: SQL injection");
  });
});

describe("a title from the product and weakness", () => {
  it.each([
    ["quillcms", "cms", "Quill CMS is a site builder.", "Quill CMS"],
    ["acme", "server", "The server trusts a header.", "acme server"],
    ["jdoe42", "noteflow", "NoteFlow before 2.0 trusts a header.", "NoteFlow"],
    ["https://acme.example/", "Acme Addons", "A query is not escaped.", "Acme Addons"],
    [
      "Unknown",
      "Gallery – The Best Photos",
      "The Gallery WordPress plugin errs.",
      "Gallery for WordPress",
    ],
    [
      "Red Hat",
      "Red Hat Enterprise Linux 10",
      "A flaw was found in libquill. It errs.",
      "libquill",
    ],
    ["n/a", "n/a", "An issue was discovered in Acme Shop before 2.1.", "Acme Shop"],
    [
      "Microsoft",
      "Microsoft 365 Apps",
      "A flaw in Microsoft Office Excel allows an unauthorized attacker to act.",
      "Microsoft Office Excel",
    ],
  ])("names %s %s as the description does", (vendor, product, description, expectedName) => {
    expect(getHeadline(vendor, product, { description })).toBe(`${expectedName}: SQL injection`);
  });

  it("names a distribution's package, not the distribution", () => {
    const affected = [
      {
        vendor: "Red Hat",
        product: "Red Hat Enterprise Linux 10",
        packageName: "quilld",
        versions: [],
      },
    ];

    expect(getHeadline("", "", { affected })).toBe("quilld: SQL injection");
  });

  it("names the product that the description is about, not the first that bundles it", () => {
    const headline = getHeadline("n/a", "n/a", {
      description: "VMware vCenter runs a crafted query.",
      cpeMatches: ["cloud_foundation", "vcenter_server"].map((name) => ({
        criteria: `cpe:2.3:a:vmware:${name}:8.0:*:*:*:*:*:*:*`,
      })),
    });

    expect(headline).toBe("vCenter Server: SQL injection");
  });

  it.each([
    [
      "The issue was addressed with more checks. An app may read notes.",
      "Quillpad: An app may read notes",
    ],
    ["Quillpad has a use-after-free.", "Quillpad: use after free"],
    ["Quillpad lets a local user gain root privileges.", "Quillpad: privilege escalation"],
    ["Quillpad before 2.1 keeps deleted notes. They stay on disk.", "Quillpad keeps deleted notes"],
  ])("reads the flaw from %j when no weakness is stated", (description, expectedHeadline) => {
    expect(getHeadline("Quillpad", "Quillpad", { description, weaknessIds: [] })).toBe(
      expectedHeadline,
    );
  });
});
