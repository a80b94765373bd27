import { fireEvent, screen } from "@testing-library/react-native";

import { buildItem } from "../dev/in-memory-api/features/items";
import { chooseCardMenuItem } from "./support/feed-steps";
import { renderApp } from "./support/render-app";
import { findButton, getDialog } from "./support/screen-queries";
import { pressButton } from "./support/user-steps";

const ITEM = buildItem({ id: "gateway", title: "Gateway flaw" });
const CARD_NAME = /^Gateway flaw/;

function renderFeed() {
  return renderApp({ seed: (api) => void (api.state.items = [ITEM]) });
}

test("Share sends the title and the item's link", async () => {
  const { services } = await renderFeed();

  await chooseCardMenuItem(CARD_NAME, "Share");

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    "Gateway flaw\nhttp://api.test/share/items/gateway",
  );
});

test("Read the original opens the publisher's page", async () => {
  const { services } = await renderFeed();

  await chooseCardMenuItem(CARD_NAME, "Read the original");

  expect(services.openLink).toHaveBeenCalledWith(ITEM.url);
});

test("a bookmarked card is labelled as bookmarked", async () => {
  await renderFeed();

  await chooseCardMenuItem(CARD_NAME, "Bookmark");

  expect(await findButton(/^Gateway flaw.*, bookmarked$/)).toBeOnTheScreen();
});

test("a bookmarked card is in the Bookmarks view", async () => {
  const { user } = await renderFeed();
  await chooseCardMenuItem(CARD_NAME, "Bookmark");

  await pressButton("Views");
  await user.press(getDialog().getByText("Bookmarks"));

  expect(await screen.findByText(/^1 of 200 bookmarks/)).toBeOnTheScreen();
});

test("a screen reader has the menu's items as actions", async () => {
  await renderFeed();

  fireEvent(await findButton(CARD_NAME), "accessibilityAction", {
    nativeEvent: { actionName: "Mark read" },
  });

  expect(await findButton(/^Gateway flaw.*, read$/)).toBeOnTheScreen();
});
