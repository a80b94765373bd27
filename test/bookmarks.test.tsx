import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { buildCve } from "../dev/in-memory-api/features/cves";
import { buildItem } from "../dev/in-memory-api/features/items";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { runAndCloseApp, startOffline } from "./support/offline-steps";
import { renderApp } from "./support/render-app";
import { findButton } from "./support/screen-queries";
import { advanceTime, pressButton, pressDialogButton } from "./support/user-steps";

const LIST_ROUTE = "/feed?view=bookmarks";
const ITEM = buildItem({ id: "old", title: "Old advisory", severityBasis: "Stated by Norvane" });
const CVE = buildCve({ id: "CVE-2020-1000", title: "Old flaw", description: "A stored record." });

function seedRecords(api: InMemoryApi): void {
  api.state.items = [ITEM];
  api.state.cves = [CVE];
}

function seedBookmarks(api: InMemoryApi): void {
  seedRecords(api);
  api.state.bookmarks = [
    { kind: "item", item: ITEM },
    { kind: "cve", cve: CVE },
  ];
}

describe("the header button", () => {
  test.each([
    ["/items/old", { kind: "item", item: { id: "old" } }],
    ["/cves/CVE-2020-1000", { kind: "cve", cve: { id: "CVE-2020-1000" } }],
  ])("bookmarks %s", async (route, expectedBookmark) => {
    const { api } = await renderApp({ route, seed: seedRecords });

    await pressButton("Bookmark");

    expect(await findButton("Remove bookmark")).toBeOnTheScreen();
    await waitFor(() => expect(api.state.bookmarks).toMatchObject([expectedBookmark]));
  });

  test("shows the limit instead of exceeding it", async () => {
    const { api } = await renderApp({
      route: "/items/old",
      seed: (seededApi) => {
        seedRecords(seededApi);
        seededApi.state.bookmarks = [CVE, buildCve()].map((cve) => ({ kind: "cve", cve }));
        seededApi.state.maxBookmarkCount = 2;
      },
    });

    await pressButton("Bookmark");

    expect(screen.getByText(/^You can keep 2 bookmarks/)).toBeOnTheScreen();
    expect(api.getRequests("PUT /me/bookmarks/items/{id}")).toEqual([]);
  });

  test("rolls back a bookmark that the server rejects, and shows the cause", async () => {
    const { api } = await renderApp({ route: "/items/old", seed: seedRecords });
    const problem = { status: 409, code: "bookmark_limit", detail: "No room." };
    api.failNext("PUT /me/bookmarks/items/{id}", problem);

    await pressButton("Bookmark");

    expect(await screen.findByText("No room.")).toBeOnTheScreen();
    expect(await findButton("Bookmark")).toBeOnTheScreen();
  });

  test("sends a bookmark again after a server error", async () => {
    const { api } = await renderApp({ route: "/items/old", seed: seedRecords });
    api.failNext("PUT /me/bookmarks/items/{id}");

    await pressButton("Bookmark");
    await advanceTime(3000);

    expect(api.state.bookmarks).toHaveLength(1);
  });
});

describe("the list", () => {
  test("opens a CVE", async () => {
    const { getPathname } = await renderApp({ route: LIST_ROUTE, seed: seedBookmarks });

    await pressButton(/Old flaw/);

    expect(getPathname()).toBe("/cves/CVE-2020-1000");
  });

  test("removes one bookmark", async () => {
    const { api, user } = await renderApp({ route: LIST_ROUTE, seed: seedBookmarks });

    await user.longPress(await findButton(/Old advisory/));
    await pressDialogButton("Remove bookmark");

    await waitFor(() => expect(api.state.bookmarks).toMatchObject([{ kind: "cve" }]));
    expect(screen.queryByText("Old advisory")).toBeNull();
  });

  test("removes all after a confirmation", async () => {
    const { api } = await renderApp({ route: LIST_ROUTE, seed: seedBookmarks });

    await pressButton("Remove all");
    await pressDialogButton("Remove all");

    expect(await screen.findByText("No bookmarks yet")).toBeOnTheScreen();
    await waitFor(() => expect(api.state.bookmarks).toEqual([]));
  });
});

describe("after an offline restart", () => {
  beforeEach(() =>
    runAndCloseApp({
      seed: (api) => {
        seedBookmarks(api);
        api.setHandler("POST /items/offline", () => ({ versions: [], items: [] }));
      },
    }),
  );

  test.each([
    [LIST_ROUTE, "Old advisory"],
    ["/items/old", "Stated by Norvane"],
    ["/cves/CVE-2020-1000", "A stored record."],
  ])("%s shows its bookmarked content", async (route, expectedText) => {
    await startOffline(route);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  describe("a removal", () => {
    beforeEach(async () => {
      await startOffline("/items/old");
      await pressButton("Remove bookmark");
      await advanceTime(2500);
      screen.unmount();
    });

    test("persists across another offline restart", async () => {
      await startOffline(LIST_ROUTE);

      expect(await screen.findByText("Old flaw")).toBeOnTheScreen();
      expect(screen.queryByText("Old advisory")).toBeNull();
    });

    test("is sent at the next start with a connection", async () => {
      const { api } = await renderApp({ seed: seedBookmarks });

      await waitFor(() => expect(api.state.bookmarks).toMatchObject([{ kind: "cve" }]));
    });

    test("discards the stored details", async () => {
      expect((await AsyncStorage.getAllKeys()).join()).not.toContain("bookmarkedItem");
    });
  });
});

describe("a bookmark made offline", () => {
  async function bookmarkOffline() {
    const { api } = await renderApp({ route: "/cves/CVE-2020-1000", seed: seedRecords });
    await findButton("Bookmark");
    api.setOffline(true);
    await pressButton("Bookmark");
    await advanceTime(2500);
    return api;
  }

  test("is sent when the connection returns", async () => {
    const api = await bookmarkOffline();

    api.setOffline(false);
    await advanceTime(6000);

    expect(api.state.bookmarks).toHaveLength(1);
  });

  test("keeps its details across a restart", async () => {
    await bookmarkOffline();
    screen.unmount();

    await startOffline("/cves/CVE-2020-1000");

    expect(await screen.findByText("A stored record.")).toBeOnTheScreen();
  });
});
