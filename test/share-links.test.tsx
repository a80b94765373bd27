import { screen } from "@testing-library/react-native";

import { buildCve } from "../dev/in-memory-api/features/cves";
import { buildItem } from "../dev/in-memory-api/features/items";
import { renderApp } from "./support/render-app";
import { pressButton } from "./support/user-steps";

const item = buildItem({ title: "Gateway advisory" });
const cve = buildCve({ description: "A crafted request runs commands." });

function openLink(path: string) {
  return renderApp({
    route: `https://api.test${path}`,
    seed: (api) => {
      api.state.items = [item];
      api.state.cves = [cve];
    },
  });
}

describe.each([
  [`/share/items/${item.id}`, item.title],
  [`/share/cves/${cve.id}`, cve.description],
])("%s", (path, expectedText) => {
  test("opens its screen", async () => {
    await openLink(path);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("navigates back to the feed", async () => {
    const { getPathname } = await openLink(path);

    await pressButton("Back");

    expect(getPathname()).toBe("/feed");
  });

  test("is the link that its screen shares", async () => {
    const { services } = await openLink(path);
    await screen.findByText(expectedText);

    await pressButton("Share");

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining(`\nhttp://api.test${path}`),
    );
  });
});
