import { screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";

import { ItemCard } from "@/components/items/item-card";
import { Text } from "@/components/ui/text";
import type { ItemDetail } from "@/lib/api/types";

import { getDateDaysAgo } from "../dev/in-memory-api/features/cves";
import { buildItem } from "../dev/in-memory-api/features/items";
import { renderScreen } from "./support/render-app";
import { advanceTime } from "./support/user-steps";

function renderCard(
  overrides: Partial<ItemDetail>,
  props?: Partial<ComponentProps<typeof ItemCard>>,
) {
  const item = buildItem(overrides);
  return renderScreen(() => <ItemCard item={item} {...props} />);
}

test("a card's accessible name has its title, severity, deadline, scores, source and age", async () => {
  const kevDueDates = [getDateDaysAgo(-3)];
  await renderCard({ title: "Flaw", kev: true, kevDueDates, cvssScore: 9.8, epss: 0.842 });

  const name =
    "Flaw, Critical, known exploited, Due in 3 days, CVSS 9.8, EPSS 84.2%, CERT-EU, 12m ago";
  expect(screen.getByRole("button", { name })).toBeOnTheScreen();
});

test("a card's text and accessible name include a public exploit", async () => {
  await renderCard({ exploitation: "weaponized" });

  expect(screen.getByRole("button", { name: /Public exploit/ })).toHaveTextContent(
    /Public exploit/,
  );
});

test("the KEV badge replaces the active exploitation badge", async () => {
  await renderCard({ exploitation: "active", kev: true });

  expect(screen.queryByText("Actively exploited")).toBeNull();
});

test("a card's text and accessible name include its fixed version", async () => {
  await renderCard({ fixedVersion: "7.4.3" });

  expect(screen.getByRole("button", { name: /fixed in 7.4.3/ })).toHaveTextContent(
    /Fixed in 7.4.3/,
  );
});

test("a merged item counts its other sources", async () => {
  const sources = ["NCSC", "Cisco", "CCCS"].map((name) => ({ id: name, name, url: "" }));
  await renderCard({ sources });

  expect(screen.getByText(/^NCSC and 2 more/)).toBeOnTheScreen();
});

test("the CVE id of a title gets its own line", async () => {
  await renderCard({ headline: "OpenSSL: out-of-bounds write", titleCveId: "CVE-2027-1000" });

  expect(screen.getByText("OpenSSL: out-of-bounds write")).toBeOnTheScreen();
  expect(screen.getByText("CVE-2027-1000")).toBeOnTheScreen();
});

test("a card omits a null score", async () => {
  await renderCard({ cvssScore: 7.5, epss: null });

  expect(screen.getByText("7.5")).toBeOnTheScreen();
  expect(screen.queryByText("EPSS")).toBeNull();
});

test("a due date years past leaves only the KEV badge", async () => {
  await renderCard({ kev: true, kevDueDates: ["2021-11-17"] });

  expect(screen.getByText("KEV")).toBeOnTheScreen();
  expect(screen.queryByText(/due/i)).toBeNull();
});

test("of several due dates, a card shows the nearest that has not passed since its download", async () => {
  const kevDueDates = [1, -2, -10].map(getDateDaysAgo);
  await renderCard({ kev: true, kevDueDates, kevDueDate: getDateDaysAgo(1) });

  expect(screen.getByText("Due in 2 days")).toBeOnTheScreen();
});

test("a date without a time is shown as that date, regardless of its timestamp's local day", async () => {
  await renderCard({ publishedDate: "2021-11-03", publishedAt: "2021-11-02T11:00:00.000Z" });

  expect(screen.getByText("CERT-EU · 3 Nov 2021")).toBeOnTheScreen();
});

test("a card shows its first framework and counts the others", async () => {
  await renderCard({ frameworkNames: ["HIPAA", "GDPR"] });

  expect(screen.getByText("HIPAA +1")).toBeOnTheScreen();
});

test("the age advances while the card is shown", async () => {
  await renderCard({});

  await advanceTime(2 * 60_000);

  expect(screen.getByText("CERT-EU · 14m")).toBeOnTheScreen();
});

test("an unread card's accessible name starts with Unread", async () => {
  await renderCard({ title: "Flaw" }, { isUnread: true });

  expect(screen.getByRole("button", { name: /^Unread, Flaw/ })).toBeOnTheScreen();
});

test("pressing the footer opens the item", async () => {
  const { user, getPathname } = await renderCard({}, { footer: <Text>Match reason</Text> });

  await user.press(screen.getByText("Match reason"));

  expect(getPathname()).toBe("/items/item-1");
});
