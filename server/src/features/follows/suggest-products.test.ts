import { beforeEach, describe, expect, it } from "vitest";

import { saveProductCve } from "../../../test/test-products.ts";
import { setUpTestServer } from "../../../test/test-server.ts";
import { createTestUser, type TestUser } from "../../../test/test-users.ts";

const server = setUpTestServer();
let user: TestUser;

beforeEach(async () => {
  user = await createTestUser(server);
});

async function getSuggestions(query: object) {
  return (await user.api.get("/products").query(query).expect(200)).body.items;
}

async function resolveList(text: string) {
  return (await user.api.post("/products/resolve").send({ text }).expect(200)).body;
}

async function listRecognised(text: string) {
  const { recognised } = await resolveList(text);
  return recognised.map(({ product, version }) => [product.id, version]);
}

describe("GET /products", () => {
  it.each([
    ["FortiGate", "fortios"],
    ["forti gate", "fortios"],
    ["fortig", "fortios"],
    ["fortinet", "fortios"],
    ["FortiGate 7.4.2", "fortios"],
    ["panos", "pan-os"],
    ["palo alto", "pan-os"],
    ["asa", "cisco-asa"],
    ["citrix netscaler", "netscaler"],
    ["windows", "windows"],
    ["Windows Server 2019", "windows-server"],
    ["ＪＥＮＫＩＮＳ", "jenkins"],
    ["jenkns", "jenkins"],
    ["wordpres", "wordpress"],
  ])("puts first for “%s” %s", async (q, id) => {
    expect((await getSuggestions({ q }))[0]?.id).toBe(id);
  });

  it("starts with a vendor's common products, regardless of their names", async () => {
    const products = await getSuggestions({ q: "vmware", limit: 3 });

    expect(products.map(({ id }) => id)).toContain("vcenter");
  });

  it("reports which alias matched", async () => {
    expect((await getSuggestions({ q: "fortigate" }))[0]).toMatchObject({
      name: "FortiOS",
      vendor: "Fortinet",
      matchedAlias: "FortiGate",
    });
  });

  it("lists uncurated products after curated ones, by their number of CVEs", async () => {
    await saveProductCve(server, { id: "CVE-2027-0001", vendor: "Acme", product: "Jenkins Theme" });
    for (const id of ["CVE-2027-0002", "CVE-2027-0003"]) {
      await saveProductCve(server, { id, vendor: "Acme", product: "Widgets for Jenkins" });
    }

    const names = (await getSuggestions({ q: "jenkins" })).map(({ name }) => name);

    expect([names[0], ...names.slice(-2)]).toEqual([
      "Jenkins",
      "Widgets for Jenkins",
      "Jenkins Theme",
    ]);
  });

  it("omits an uncurated product whose only CVE was rejected", async () => {
    const names = { vendor: "Acme", product: "Zyxwv" };
    await saveProductCve(server, names);
    await saveProductCve(server, { ...names, isRejected: true });

    expect(await getSuggestions({ q: "zyxwv" })).toEqual([]);
  });

  it.each(["", " ", "%", "':* | !(", "&&", "\\", "😀"])("finds nothing for “%s”", async (q) => {
    expect(await getSuggestions({ q })).toEqual([]);
  });

  it("lists a whole category, starting with its suggestions", async () => {
    const [category] = (await user.api.get("/products/categories").expect(200)).body.items;

    const products = await getSuggestions({ category: category.id });

    expect(products).toHaveLength(category.productCount);
    expect(products.slice(0, category.suggestedProducts.length)).toMatchObject(
      category.suggestedProducts,
    );
  });

  it("is offered together with keyword suggestions", async () => {
    const { body } = await user.api.get("/rules/suggestions?q=FortiGate").expect(200);

    expect(body.products[0]).toMatchObject({ id: "fortios" });
  });
});

describe("POST /products/resolve", () => {
  it.each([
    "FortiGate, jenkins",
    "FORTIOS\r\n\r\nJenkins\n",
    "- Fortinet FortiGate\n- Jenkins.",
    "• FortiGate • Jenkins",
    "1. FortiGate\n2) Jenkins",
    '"FortiGate";"Jenkins"',
    "FortiGate and Jenkins",
    "FortiGate, and Jenkins",
    "FortiGate (HQ)\nFortiOS\nJenkins",
    "Firewalls: FortiGate\nCI: Jenkins",
  ])("reads two products in %j", async (text) => {
    expect(await resolveList(text)).toMatchObject({
      recognised: [{ product: { id: "fortios" } }, { product: { id: "jenkins" } }],
      unrecognised: [],
    });
  });

  it.each([
    ["FortiGate 7.4.2", "fortios", "7.4.2"],
    ["FortiGate v7.4.2", "fortios", "7.4.2"],
    ["FortiGate (7.4.2)", "fortios", "7.4.2"],
    ["FortiGate - 7.4.2", "fortios", "7.4.2"],
    ["FortiGate version 7.4.2", "fortios", "7.4.2"],
    ["FortiGate 7.4.2 (HQ)", "fortios", "7.4.2"],
    ["FortiGate\t7.4.2", "fortios", "7.4.2"],
    ["FortiGate 100F 7.4.2", "fortios", "7.4.2"],
    ["nginx:1.27.1", "nginx", "1.27.1"],
    ["PAN-OS 10.2.9-h1", "pan-os", "10.2.9-h1"],
    ["Cisco ASA 9.16(4)57", "cisco-asa", "9.16(4)57"],
    ["Windows Server 2019", "windows-server", "2019"],
    ["Windows 11 23H2", "windows", "11 23H2"],
    ["Ivanti Connect Secure,22.7R2.6", "ivanti-connect-secure", "22.7R2.6"],
  ])("reads “%s” as %s %s", async (text, id, version) => {
    expect(await listRecognised(text)).toEqual([[id, version]]);
  });

  it("keeps neither of two versions of one product", async () => {
    expect(await listRecognised("FortiGate 7.4.2, FortiOS 7.2.1")).toEqual([["fortios", null]]);
  });

  it.each(["Fortinet", "Jenkins Git plugin", "fortigat", "Our billing app"])(
    "returns “%s” unrecognised",
    async (text) => {
      expect(await resolveList(text)).toMatchObject({ recognised: [], unrecognised: [{ text }] });
    },
  );

  it("returns suggestions for an unrecognised entry", async () => {
    const { unrecognised } = await resolveList("fortigat 7.4.2");

    expect(unrecognised[0].version).toBe("7.4.2");
    expect(unrecognised[0].suggestions[0].id).toBe("fortios");
  });

  it("recognises an uncurated name only while one product has it", async () => {
    await saveProductCve(server, { id: "CVE-2027-0001", vendor: "Acme", product: "Form 7" });
    expect(await listRecognised("form 7 5.9")).toEqual([["acme.form7", "5.9"]]);

    await saveProductCve(server, { id: "CVE-2027-0002", vendor: "Other", product: "Form 7" });
    expect(await listRecognised("form 7 5.9, acme form 7")).toEqual([["acme.form7", null]]);
  });

  it("rejects more entries than any plan can follow", async () => {
    const text = Array.from({ length: 1001 }, (_, index) => `app${index}`).join("\n");

    await user.api.post("/products/resolve").send({ text }).expect(400);
  });
});
