import { screen } from "@testing-library/react-native";

import type { FollowList } from "@/lib/api/types";

import { buildFollowedProduct } from "../dev/in-memory-api/features/products";
import type { InMemoryApi } from "../dev/in-memory-api/in-memory-api";
import { runAndCloseApp, startOffline } from "./support/offline-steps";
import { renderApp, type RenderAppOptions } from "./support/render-app";
import { advanceTime, pressButton, pressDialogButton } from "./support/user-steps";

const FORTIOS = buildFollowedProduct({ version: "7.4.2" });
const JENKINS = buildFollowedProduct({ id: "jenkins", name: "Jenkins" });

function seedJenkinsTasks({ state }: InMemoryApi) {
  state.taskSummary.products = [
    { productId: "jenkins", openCount: 3, actNowCount: 1, notListedCount: 0 },
  ];
}

async function renderTab(list: Partial<FollowList>, options: RenderAppOptions = {}) {
  const app = await renderApp({
    route: "/products",
    ...options,
    seed(api) {
      Object.assign(api.state.followList, list);
      options.seed?.(api);
    },
  });
  await advanceTime();
  return app;
}

describe("the list", () => {
  test("counts the follows against the limit", async () => {
    await renderTab({ items: [FORTIOS, JENKINS] });

    expect(screen.getByText("2/10")).toBeOnTheScreen();
  });

  test.each(["FortiOS, 7.4.2, nothing open", "Jenkins, No version set · 1 to act on now, 3 open"])(
    "has the row %s",
    async (name) => {
      await renderTab({ items: [FORTIOS, JENKINS] }, { seed: seedJenkinsTasks });

      expect(screen.getByRole("button", { name })).toBeOnTheScreen();
    },
  );

  test("puts a product with open tasks first", async () => {
    await renderTab({ items: [FORTIOS, JENKINS] }, { seed: seedJenkinsTasks });

    expect(screen.getAllByText(/^(FortiOS|Jenkins)$/)[0]).toHaveTextContent("Jenkins");
  });

  test("opens a product", async () => {
    const { getPathname } = await renderTab({ items: [JENKINS] });

    await pressButton(/^Jenkins/);

    expect(getPathname()).toBe("/products/jenkins");
  });

  test("is shown offline", async () => {
    await runAndCloseApp({ seed: (api) => void (api.state.followList.items = [JENKINS]) });

    await startOffline("/products");

    expect(await screen.findByText("Jenkins")).toBeOnTheScreen();
  });

  test("offers the picker while it is empty", async () => {
    const { getPathname } = await renderTab({});

    await pressButton("Choose products");

    expect(getPathname()).toBe("/add-products");
  });

  test("offers a retry when it does not load", async () => {
    await renderTab({}, { seed: (api) => api.setOffline(true) });

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});

describe("a product beyond the limit", () => {
  const items = [FORTIOS, { ...JENKINS, isBeyondLimit: true }];

  test("is marked as paused", async () => {
    await renderTab({ items, limit: 1 });

    expect(screen.getByRole("button", { name: "Jenkins, Paused by your plan" })).toBeOnTheScreen();
  });

  test("navigates to a paywall that shows the limit", async () => {
    await renderTab({ items, limit: 1 });

    await pressButton("See Pro");

    expect(screen.getByText(/^Free follows 10 products/)).toBeOnTheScreen();
  });
});

describe("unfollowing", () => {
  async function openRowMenu(list: Partial<FollowList>) {
    const app = await renderTab(list);
    await app.user.longPress(screen.getByRole("button", { name: /^Jenkins/ }));
    await pressDialogButton("Unfollow");
    return app;
  }

  test("removes the product after a confirmation", async () => {
    const { api } = await openRowMenu({ items: [FORTIOS, JENKINS] });

    await pressDialogButton("Unfollow");

    expect(api.state.followList.items).toEqual([FORTIOS]);
    expect(screen.queryByText("Jenkins")).toBeNull();
  });

  test("restores the product when the request fails", async () => {
    const { api } = await openRowMenu({ items: [JENKINS] });
    api.setOffline(true);

    await pressDialogButton("Unfollow");

    expect(screen.getByText("Jenkins")).toBeOnTheScreen();
  });

  test("warns that a shared list changes for everyone", async () => {
    await openRowMenu({ items: [JENKINS], isShared: true });

    expect(screen.getByText(/leaves the list for everyone/)).toBeOnTheScreen();
  });

  test("shows who can remove another member's product", async () => {
    await openRowMenu({ items: [{ ...JENKINS, canRemove: false }], isShared: true });

    expect(screen.getByText(/^Only an admin/)).toBeOnTheScreen();
  });
});

test("a member copies their own list into the shared one", async () => {
  await renderTab({ items: [JENKINS], isShared: true, copyableCount: 2 }, { tier: "enterprise" });

  await pressButton("Copy in");

  expect(screen.getByText("Copied 2 products")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Copy in" })).toBeNull();
});
