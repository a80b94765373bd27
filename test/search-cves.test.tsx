import { screen } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";

import { buildCve } from "../dev/in-memory-api/features/cves";
import { renderApp } from "./support/render-app";
import { findButton } from "./support/screen-queries";

const LOG4SHELL = buildCve({ id: "CVE-2021-44228", knownAs: ["Log4Shell"] });

function renderSearch(query: string, cve: Schemas["NamedCve"]) {
  return renderApp({
    route: `/search?q=${query}`,
    seed: ({ state }) => {
      state.cves = [LOG4SHELL];
      state.searchPageOverrides = { namedCves: [cve] };
    },
  });
}

test("a named CVE opens its screen", async () => {
  const { user, getPathname } = await renderSearch("log4shell", { ...LOG4SHELL, hasRecord: true });

  await user.press(await findButton(/^CVE-2021-44228, Log4Shell/));

  expect(getPathname()).toBe("/cves/CVE-2021-44228");
});

test("a named CVE replaces the count of 0 and the advice on spelling", async () => {
  await renderSearch("log4shell", { ...LOG4SHELL, hasRecord: true });

  expect(await screen.findByText("Nothing matches in the last 30 days.")).toBeOnTheScreen();
  expect(screen.queryByText(/0 results|spelling/)).toBeNull();
});

test("an id without a record shows a notice, and links to cve.org", async () => {
  await renderSearch("CVE-2027-9999", { ...buildCve({ id: "CVE-2027-9999" }), hasRecord: false });

  expect(await screen.findByText("Sevline has no record of this CVE")).toBeOnTheScreen();
  expect(await findButton("Look it up on cve.org")).toBeOnTheScreen();
});
