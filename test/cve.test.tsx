import { screen } from "@testing-library/react-native";
import { range } from "es-toolkit";
import { setStringAsync } from "expo-clipboard";

import type { Cve } from "@/lib/api/types";

import { buildCve, getDateDaysAgo } from "../dev/in-memory-api/features/cves";
import { buildItem } from "../dev/in-memory-api/features/items";
import { renderApp } from "./support/render-app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const CVE_ID = "CVE-2027-10001";

function renderCve(overrides: Partial<Cve> = {}) {
  return renderApp({
    route: `/cves/${CVE_ID}`,
    seed: (api) => {
      api.state.cves = [buildCve(overrides)];
      api.state.items = [buildItem({ title: "Gateway advisory", cveIds: [CVE_ID] })];
    },
  });
}

test("the CVSS score is shown with its version, scorer, summary and vector", async () => {
  await renderCve();

  for (const text of ["9.8", "CVSS 3.1", "Scored by NVD", "Network · No login", /^CVSS:3.1\/AV/]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("a severity that differs from the score's is shown with its basis", async () => {
  const severityBasis = "Raised to High: known exploited";
  await renderCve({ cvssScore: 5.3, cvssSeverity: "medium", severity: "high", severityBasis });

  expect(await screen.findByText(severityBasis)).toBeOnTheScreen();
  expect(screen.queryByText("Medium")).toBeNull();
});

test("the id can be copied", async () => {
  const { user } = await renderCve();

  await user.press(await screen.findByRole("button", { name: `Copy ${CVE_ID}` }));

  expect(setStringAsync).toHaveBeenCalledWith(CVE_ID);
  expect(await screen.findByText(`Copied ${CVE_ID}`)).toBeOnTheScreen();
});

test.each([
  [3, /^EPSS 84.2%, 99th percentile, Scored/],
  [4, /^EPSS 84.2%, 99th percentile, Stale/],
])("a score that is %d days old is shown as %s", async (dayCount, name) => {
  await renderCve({ epssDate: getDateDaysAgo(dayCount) });

  expect(await screen.findByRole("button", { name })).toBeOnTheScreen();
});

test("a CVE without an EPSS score shows a notice and requests no trend", async () => {
  const { api } = await renderCve({ epss: null, epssPercentile: null, epssDate: null });

  expect(await screen.findByText("Not scored yet")).toBeOnTheScreen();
  expect(api.getRequests("GET /cves/{id}/epss")).toHaveLength(0);
});

test("a KEV listing shows the days left, the required action and ransomware use", async () => {
  await renderCve({
    kev: true,
    exploitation: "active",
    kevDueDate: getDateDaysAgo(-3),
    kevRequiredAction: "Apply the update.",
    kevRansomware: "known",
  });

  expect(await screen.findByText("Due in 3 days")).toBeOnTheScreen();
  expect(screen.getByText("Apply the update.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Ransomware: Known use")).toBeOnTheScreen();
});

test("a due date years past is stated without an overdue count", async () => {
  await renderCve({ kev: true, exploitation: "active", kevDueDate: "2021-11-17" });

  expect(await screen.findByLabelText("Due: 17 Nov 2021")).toBeOnTheScreen();
  expect(screen.queryByText(/overdue/)).toBeNull();
});

test("KEV's standard text is collapsed under its links", async () => {
  const kevRequiredAction = "Follow the directive (see URL in Notes). ".repeat(4).trim();
  const kevLinks = [{ url: "https://agency.example/1", label: "Directive" }];
  const { user } = await renderCve({
    kev: true,
    exploitation: "active",
    kevRequiredAction,
    kevLinks,
  });
  expect(await screen.findByRole("link", { name: "Directive" })).toBeOnTheScreen();
  expect(screen.queryByText(kevRequiredAction)).toBeNull();

  await user.press(screen.getByRole("button", { name: "CISA's required action" }));

  expect(screen.getByText(kevRequiredAction)).toBeOnTheScreen();
});

test("the exploitation level is shown with its evidence", async () => {
  const url = "https://modules.example/1";
  await renderCve({
    exploitation: "weaponized",
    exploitationEvidence: [
      { kind: "metasploit_module", level: "weaponized", label: "Gateway RCE", url },
    ],
  });

  expect(await screen.findByLabelText("Exploitation: Public exploit")).toBeOnTheScreen();
  expect(screen.getByRole("link", { name: "Metasploit module, Gateway RCE" })).toBeOnTheScreen();
});

test("references are grouped by kind, and a long group expands on request", async () => {
  const references = range(5).map((index) => ({
    kind: "patch" as const,
    url: `https://code.example/${index}`,
    label: `Commit ${index}`,
  }));
  const { user } = await renderCve({ references });
  expect(await screen.findByRole("heading", { name: "Patches" })).toBeOnTheScreen();
  expect(screen.queryByText("Commit 4")).toBeNull();

  await user.press(screen.getByRole("button", { name: "Show all 5 links" }));

  expect(screen.getByText("Commit 4")).toBeOnTheScreen();
});

test("the timeline lists the CVE's events", async () => {
  const event = { date: "2021-03-04", isFirstSeen: false, label: null, url: null };
  await renderApp({
    route: `/cves/${CVE_ID}`,
    seed: ({ state }) => {
      state.cves = [buildCve()];
      state.timelines[CVE_ID] = [
        { ...event, kind: "epss_increase", previousScore: 0.4, score: 0.725 },
      ];
    },
  });

  expect(await screen.findByText("EPSS rose from 40.0% to 72.5%")).toBeOnTheScreen();
});

test("a rejected CVE shows no scores", async () => {
  await renderCve({ isRejected: true, cvssScore: null, cvssVector: null });

  expect(await screen.findByText("Rejected")).toBeOnTheScreen();
  expect(screen.queryByText("84.2%")).toBeNull();
});

test("a CVE without a record shows a notice and no fix status", async () => {
  await renderCve({ publishedAt: null, fixes: [] });

  expect(await screen.findByText("No record yet")).toBeOnTheScreen();
  expect(screen.queryByText("No fixed version stated")).toBeNull();
});

test("the items that reference the CVE are listed", async () => {
  await renderCve();

  expect(await screen.findByRole("button", { name: /^Gateway advisory/ })).toBeOnTheScreen();
});

test("an unknown id has no record", async () => {
  await renderApp({ route: "/cves/CVE-1999-0000" });

  expect(await screen.findByText("No record of this CVE")).toBeOnTheScreen();
});
