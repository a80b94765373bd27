import { listCvssMetricLabels, summarizeCvssVector } from "@/lib/cves/cvss-vector";

test.each([
  ["AV:N/AC:M/Au:S/C:P/I:P/A:N", "Network · Login"],
  ["CVSS:3.1/AV:N/AC:L/PR:N/UI:N/S:U/C:H/I:H/A:H", "Network · No login"],
  ["CVSS:3.0/AV:L/AC:L/PR:H/UI:R/S:C/C:H/I:N/A:N", "Local · Admin login · User action"],
  [
    "CVSS:4.0/AV:A/AC:L/AT:N/PR:L/UI:P/VC:H/VI:H/VA:H/SC:N/SI:N/SA:N/MAV:N/AU:Y",
    "Adjacent network · User login · Passive user action",
  ],
])("the vector %s is shown as %s", (vector, expected) => {
  expect(summarizeCvssVector(vector)).toBe(expected);
});

test("a malformed vector has no summary", () => {
  expect(summarizeCvssVector("AV:X/unscored")).toBe("");
});

test("a v2 vector lists only its own six metrics", () => {
  expect(listCvssMetricLabels("AV:N/AC:M/Au:N/C:C/I:P/A:N")).toEqual([
    { label: "Attack from", valueLabel: "Network" },
    { label: "Access needed", valueLabel: "No login" },
    { label: "Complexity", valueLabel: "Medium" },
    { label: "Confidentiality impact", valueLabel: "Complete" },
    { label: "Integrity impact", valueLabel: "Partial" },
    { label: "Availability impact", valueLabel: "None" },
  ]);
});

test("the safety metric of v4 is not parsed as the scope of v3", () => {
  expect(listCvssMetricLabels("CVSS:4.0/AV:N/S:P")).toEqual([
    { label: "Attack from", valueLabel: "Network" },
  ]);
});
