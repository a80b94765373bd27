import { screen } from "@testing-library/react-native";

import { buildFollowedProduct } from "../dev/in-memory-api/features/products";
import type { RenderAppOptions } from "./support/render-app";
import { renderWithCatalogue } from "./support/render-picker";
import { enterText, pressButton, pressCheckbox } from "./support/user-steps";

describe("the invitation", () => {
  function renderBeforeInvitation(options: RenderAppOptions = {}) {
    return renderWithCatalogue({
      route: "/feed",
      ...options,
      seed(api) {
        api.state.me.hasSeenProductPicker = false;
        options.seed?.(api);
      },
    });
  }

  test("follows a sign-up", async () => {
    await renderBeforeInvitation({ route: "/sign-up", isSignedIn: false });
    await enterText("Email", "reader@example.com");
    await enterText("Password", "correct horse battery");

    await pressButton("Create account");

    expect(await screen.findByText("What do you run?")).toBeOnTheScreen();
  });

  test("is recorded, so that it is shown once", async () => {
    const { api } = await renderBeforeInvitation();

    expect(api.state.me.hasSeenProductPicker).toBe(true);
  });

  test("is skipped to the feed with no rule, even if recording it failed", async () => {
    const { api, getPathname } = await renderBeforeInvitation({
      seed: (api) => api.failNext("PATCH /me"),
    });

    await pressButton("Skip");

    expect([getPathname(), api.state.rules]).toEqual(["/feed", []]);
  });

  test("finishes on the Products tab", async () => {
    const { getPathname } = await renderBeforeInvitation();
    await pressCheckbox("FortiOS");

    await pressButton("Follow 1 product");

    expect(getPathname()).toBe("/products");
  });

  test("is not shown to a user whose list has products", async () => {
    const { getPathname } = await renderBeforeInvitation({
      seed: (api) => void (api.state.followList.items = [buildFollowedProduct()]),
    });

    expect(getPathname()).toBe("/feed");
  });
});
